import {
  Edit,
  EMPTY_TABLES,
  Scene,
  type CardContent,
  type CardKindName,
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

  card(
    section: NodeKey | null,
    [x, y, w, h]: Place,
    kind: CardKindName,
    content: object,
    color?: PaletteName,
  ): NodeKey {
    return this.add('cards', { x, y, w, h }, { kind, content, color }, section?.id ?? null);
  }

  note(section: NodeKey | null, place: Place, text: string, color?: PaletteName): NodeKey {
    return this.card(section, place, 'note', { text }, color);
  }

  checklist(
    section: NodeKey,
    place: Place,
    title: string,
    done: string[],
    open: string[],
  ): NodeKey {
    const items = [...done, ...open].map(text => ({ text, done: done.includes(text) }));
    return this.card(section, place, 'checklist', { title, items });
  }

  table(section: NodeKey, place: Place, pairs: [string, string][]): NodeKey {
    return this.card(section, place, 'table', {
      rows: pairs.map(([c1, c2]) => ({ cells: { c1, c2 } })),
    });
  }

  /** A pen stroke through the points that `at` gives from 0 to 1. */
  ink(color: PaletteName, at: (share: number) => [number, number]): void {
    const points = Array.from({ length: 33 }, (_, step) => at(step / 32));
    this.create('strokes', { points, color, width: 3 });
  }
}

/** The first Saturday from 12 June on, and a deposit that is still to come, whenever the plan is made. */
function weddingDates(): { heading: string; deposit: string; replies: string } {
  const today = new Date();
  const year = today.getFullYear() + Number(today > new Date(today.getFullYear(), 1, 14));
  const day = 18 - new Date(year, 5, 12).getDay();
  return { heading: `Saturday ${day} June`, deposit: `${year}-02-14`, replies: `${year}-04-30` };
}

export interface WeddingFiles {
  image: Partial<CardContent<'image'>>;
  file: Partial<CardContent<'file'>>;
}

export function orchardWedding({ image, file }: WeddingFiles): Operation[] {
  const plan = new Plan();
  const dates = weddingDates();
  plan.card(null, [-2, -8, 300, 46], 'heading', { text: dates.heading });
  plan.ink('peach', share => [130 + 104 * share, 40 - 4 * Math.sin(share * 2.6)]);

  const venue = plan.section('Venue', 'sky', [0, 56, 456, 392]);
  const lawn = plan.card(venue, [16, 104, 200, 152], 'image', {
    caption: 'South lawn at six',
    ...image,
  });
  const sign = plan.checklist(
    venue,
    [256, 114, 184, 158],
    'Before we sign',
    ['Site visit', 'Power for band'],
    ['Rain plan', 'Parking for 60'],
  );
  const gate = plan.card(venue, [16, 296, 200, 136], 'map', {
    label: 'Orchard gate',
    pin: [51.1789, -1.8262],
  });
  const deposit = plan.card(venue, [256, 356, 184, 76], 'date', {
    label: 'Deposit',
    date: dates.deposit,
  });

  const food = plan.section('Food and drink', 'mint', [580, 0, 480, 318]);
  const caterers = plan.table(
    food,
    [596, 50, 210, 125],
    [
      ['Caterer', 'Per head'],
      ['Field Kitchen', '£48'],
      ['Olive & Rye', '£55'],
      ['Smokehouse', '£41'],
    ],
  );
  const tasting = plan.checklist(
    food,
    [858, 48, 186, 129],
    'Tasting',
    ['Book a date'],
    ['Vegan main', 'Wine pairing'],
  );
  plan.card(food, [596, 220, 210, 82], 'counter', { label: 'Vegetarian plates', count: 18 });
  const speeches = plan.card(food, [858, 220, 186, 82], 'timer', {
    label: 'Speeches',
    seconds: 720,
  });

  const look = plan.section('Look and feel', 'lilac', [580, 396, 480, 272]);
  const brief = plan.card(look, [596, 444, 250, 100], 'quote', {
    text: 'Like a long family lunch,\nnot a ceremony.',
    source: 'First meeting',
  });
  plan.note(
    look,
    [596, 560, 250, 92],
    '**Flowers**\nApple blossom if it lasts,\notherwise sweet peas.',
    'amber',
  );
  plan.card(look, [862, 444, 182, 128], 'colorSwatch', { name: 'Sage', hex: '#8a9a7b' });
  plan.card(look, [862, 588, 182, 64], 'file', file);

  const guests = plan.section('Guests', 'amber', [0, 528, 456, 140]);
  const form = plan.card(guests, [16, 576, 200, 76], 'link', {
    title: 'Reply form',
    url: 'https://example.com/anna-and-tom',
  });
  const replies = plan.card(guests, [256, 576, 184, 76], 'date', {
    label: 'Replies due',
    date: dates.replies,
  });
  plan.card(null, [716, 340, 220, 32], 'text', { text: 'Keep it all under £14,000' }, 'rose');
  plan.ink('rose', share => {
    const [angle, spread] = [3.6 + share * 6.7, 1 + share * 0.12];
    return [
      812 + 118 * spread * Math.cos(angle),
      357 + 21 * spread * Math.sin(angle) - 3 * Math.cos(angle),
    ];
  });

  plan.connect(lawn, gate, {});
  plan.connect(sign, caterers, { label: 'then book' });
  plan.connect(caterers, tasting, {});
  plan.connect(tasting, speeches, {});
  plan.connect(deposit, brief, { route: 'elbow' });
  plan.connect(venue, guests, { label: 'once signed', dash: true });
  plan.connect(form, replies, {});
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
