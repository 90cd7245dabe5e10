import {
  Edit,
  EMPTY_TABLES,
  Scene,
  type NodeKey,
  type Operation,
  type PaletteName,
} from '@corkloom/core';

type Place = [x: number, y: number, w: number, h: number];

class Plan extends Edit {
  constructor() {
    super(new Scene(EMPTY_TABLES));
  }

  section(title: string, color: PaletteName, [x, y, w, h]: Place): NodeKey {
    return this.add('sections', { x, y, w, h }, { title, color }, null);
  }

  note(section: NodeKey | null, [x, y, w, h]: Place, text: string, color?: PaletteName): NodeKey {
    return this.add(
      'cards',
      { x, y, w, h },
      { kind: 'note', content: { text }, color },
      section?.id ?? null,
    );
  }
}

export function orchardWedding(): Operation[] {
  const plan = new Plan();
  const venue = plan.section('Venue', 'sky', [0, 56, 456, 392]);
  const lawn = plan.note(venue, [16, 104, 200, 110], 'Ceremony on the south lawn at six');
  const sign = plan.note(
    venue,
    [256, 114, 184, 158],
    'Before we sign: rain plan, and parking for 60',
  );
  const gate = plan.note(venue, [16, 296, 200, 136], 'Guests arrive by the orchard gate');
  const deposit = plan.note(venue, [256, 332, 184, 100], 'Deposit due 14 February');
  const food = plan.section('Food and drink', 'mint', [580, 0, 480, 316]);
  const caterers = plan.note(food, [596, 48, 210, 124], 'Compare three caterers');
  const tasting = plan.note(food, [858, 48, 186, 124], 'Tasting, with a vegan main');
  const look = plan.section('Look and feel', 'lilac', [580, 396, 480, 272]);
  const brief = plan.note(look, [596, 444, 250, 100], 'Like a long family lunch, not a ceremony.');
  plan.note(look, [596, 560, 250, 92], 'Apple blossom if it lasts, otherwise sweet peas.', 'amber');
  plan.connect(lawn, gate, {});
  plan.connect(sign, caterers, { label: 'then book' });
  plan.connect(caterers, tasting, {});
  plan.connect(deposit, brief, { route: 'elbow' });
  return plan.operations();
}

export function cafeRebrand(): Operation[] {
  const plan = new Plan();
  const brief = plan.section('Brief', 'sky', [0, 0, 232, 304]);
  const call = plan.note(
    brief,
    [16, 48, 200, 88],
    'Regulars love the room, but nobody can read the sign',
  );
  const quote = plan.note(brief, [16, 200, 200, 88], 'Quote for logo, menu and shop sign');
  const design = plan.section('Design', 'peach', [380, 0, 496, 304]);
  const sketches = plan.note(
    design,
    [396, 124, 200, 88],
    'Three logo sketches, warm and simple',
    'amber',
  );
  const menu = plan.note(design, [660, 48, 200, 88], 'Menu in two sizes, on uncoated stock');
  const sign = plan.note(design, [660, 200, 200, 88], 'Hand-painted shop sign');
  plan.connect(call, quote, {});
  plan.connect(quote, sketches, { label: 'once agreed' });
  plan.connect(sketches, menu, {});
  plan.connect(sketches, sign, {});
  return plan.operations();
}
