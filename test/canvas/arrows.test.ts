import { overlaps } from '@corkloom/core';
import { restyle } from '@corkloom/app/src/canvas/actions/arranging';
import { Driver } from './Driver';

describe.each([
  ['mouse', false],
  ['finger', true],
])('arrows by %s', (_name, isTouch) => {
  let canvas, a, b;
  beforeEach(async () => {
    canvas = await Driver.open({ isTouch });
    a = canvas.note(100, 300);
    b = canvas.note(900, 300);
    canvas.select(a);
  });

  it('joins two cards from a handle, with a preview and a lit target', () => {
    canvas.drag(canvas.handle('right'), canvas.middle(b), {
      beforeLift: () => {
        expect(canvas.hints).toMatchObject({
          targetIds: [b],
          sketch: { route: { to: { x: 900 } } },
        });
        expect(canvas.all('arrows')).toEqual([]);
      },
    });
    expect(canvas.all('arrows')).toMatchObject([
      { fromCardId: a, toCardId: b, fromSide: null, toSide: null },
    ]);
  });

  it('pins the end that is let go on the dot of a side', () => {
    canvas.drag(canvas.handle('right'), canvas.side(b, 'top'));
    expect(canvas.all('arrows')).toMatchObject([{ toCardId: b, toSide: 'top' }]);
  });

  it('joins with the arrow tool, by a drag or by two taps', () => {
    canvas.select();
    canvas.run('arrow');
    canvas.drag(canvas.middle(a), canvas.middle(b));
    canvas.run('arrow');
    canvas.tap(canvas.middle(b));
    canvas.tap(canvas.middle(a));
    expect(canvas.all('arrows').map(arrow => arrow.fromCardId)).toEqual([a, b]);
    expect(canvas.editor.tool.get()).toBe('select');
  });

  it('prefers a card to its section, and takes a section by its title or border only', () => {
    const section = canvas.section(600, 600, 600, 400);
    const member = canvas.note(700, 700, { sectionId: section });
    for (const target of [
      canvas.middle(member),
      canvas.title(section),
      { x: 1200, y: 900 },
      { x: 1000, y: 900 },
    ]) {
      canvas.select(a);
      canvas.drag(canvas.handle('bottom'), target);
    }
    expect(canvas.all('arrows').map(arrow => arrow.toCardId ?? arrow.toSectionId)).toEqual([
      member,
      section,
      section,
      canvas.typedId,
    ]);
    expect(canvas.record(canvas.typedId).sectionId).toBe(section);
  });

  it('makes a joined note on empty space, as one undo step with its typing', () => {
    canvas.drag(canvas.handle('bottom'), { x: 200, y: 800 });
    const note = canvas.typedId;
    expect(canvas.all('arrows')).toMatchObject([{ fromCardId: a, toCardId: note }]);
    canvas.editor.typing.changeContent(note, { text: 'Next' });
    canvas.run('undo');
    expect([canvas.record(note), ...canvas.all('arrows')]).toEqual([undefined]);
    canvas.run('redo');
    expect(canvas.record(note).content.text).toBe('Next');
  });

  it('makes nothing when let go on the card that it started from', () => {
    canvas.drag(canvas.handle('right'), canvas.middle(a));
    expect([canvas.all('cards').length, canvas.all('arrows').length]).toEqual([2, 0]);
  });

  it('fans notes out into free space when a handle is tapped', () => {
    for (let count = 0; count < 3; count += 1) {
      canvas.select(a);
      canvas.tap(canvas.handle('right'));
    }
    const made = canvas.all('arrows').map(arrow => canvas.record(arrow.toCardId));
    expect(made.map(({ x }) => x)).toEqual([364, 364, 364]);
    expect(
      made.filter(card =>
        canvas.all('cards').some(other => other !== card && overlaps(other, card)),
      ),
    ).toEqual([]);
  });

  it('moves an end to another card, and leaves it when let go on nothing', () => {
    const c = canvas.note(900, 700);
    const arrow = canvas.arrow(a, b, { toSide: 'left' });
    canvas.tap(canvas.middle(arrow));
    canvas.drag(canvas.handle('to'), { x: 1500, y: 1200 });
    expect(canvas.record(arrow)).toMatchObject({ toCardId: b, toSide: 'left' });
    canvas.drag(canvas.handle('to'), canvas.middle(c));
    expect(canvas.record(arrow)).toMatchObject({ fromCardId: a, toCardId: c, toSide: null });
  });

  it('puts an unconnected card into the arrow that it is dropped on, and no other card', () => {
    const arrow = canvas.arrow(a, b, { label: 'then', dash: true });
    const [loose, joined] = [canvas.note(500, 800), canvas.note(1200, 800)];
    const other = canvas.arrow(joined, canvas.note(1600, 800));
    const spot = canvas.middle(arrow);
    canvas.select(joined);
    canvas.drag(canvas.middle(joined), spot);
    expect(canvas.all('arrows')).toHaveLength(2);
    canvas.run('undo');

    canvas.select(loose);
    canvas.drag(canvas.middle(loose), spot, {
      beforeLift: () => expect(canvas.hints.targetIds).toEqual([arrow]),
    });
    expect(canvas.all('arrows').filter(({ id }) => id !== other)).toMatchObject([
      { id: arrow, fromCardId: a, toCardId: loose, label: 'then' },
      { fromCardId: loose, toCardId: b, label: null, dash: true },
    ]);
    canvas.run('undo');
    expect([
      canvas.record(arrow).toCardId,
      canvas.record(loose).y,
      canvas.all('arrows').length,
    ]).toEqual([b, 800, 2]);
  });
});

it('reverses an arrow with its pinned sides, and jumps to either end', async () => {
  const canvas = await Driver.open();
  const [card, section] = [canvas.note(100, 100), canvas.section(9000, 100, 400, 300)];
  const arrow = canvas.given('arrows', { fromCardId: card, toSectionId: section, fromSide: 'top' });
  canvas.select(arrow);
  canvas.press('r');
  expect(canvas.record(arrow)).toMatchObject({
    fromSectionId: section,
    fromCardId: null,
    toCardId: card,
    fromSide: null,
    toSide: 'top',
  });
  canvas.press(',');
  expect(canvas.selection).toEqual([section]);
  expect(canvas.editor.camera.centre()).toEqual({ x: 9200, y: 250 });
});

it('draws the next arrow in the style that was last chosen', async () => {
  const canvas = await Driver.open();
  const a = canvas.note(100, 100);
  const style = { route: 'elbow', heads: 'both', dash: true, color: 'mint' };
  canvas.select(canvas.arrow(a, canvas.note(600, 100)));
  restyle(canvas.editor, style);
  canvas.select(a);
  canvas.press('mod+arrowdown');
  expect(canvas.all('arrows')).toMatchObject([style, style]);
});
