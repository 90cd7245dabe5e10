import { containsRect, overlaps, update } from '@corkloom/core';
import { fileInSection } from '@corkloom/app/src/canvas/actions/arranging';
import { goTo } from '@corkloom/app/src/canvas/actions/navigating';
import { Driver } from './Driver';

let canvas;
beforeEach(async () => {
  canvas = await Driver.open();
});

function sectionWithMember(more = {}) {
  const section = canvas.section(100, 100, 500, 400, more);
  return [section, canvas.note(150, 200, { sectionId: section })];
}

it('takes in the cards that it is drawn round, and grows to hold one that was half caught', () => {
  const [inside, half, outside] = [
    canvas.note(200, 200),
    canvas.note(450, 350),
    canvas.note(550, 200),
  ];
  canvas.run('section');
  canvas.drag(
    { x: 100, y: 100 },
    { x: 600, y: 500 },
    { beforeLift: () => expect(new Set(canvas.hints.targetIds)).toEqual(new Set([inside, half])) },
  );
  const section = canvas.typedId;
  expect([inside, half, outside].map(id => canvas.record(id).sectionId)).toEqual([
    section,
    section,
    null,
  ]);
  expect(containsRect(canvas.record(section), canvas.record(half))).toBe(true);
});

it('wraps a selection inside the section that it shares', () => {
  const [outer, member] = sectionWithMember();
  canvas.select(member);
  canvas.press('mod+g');
  expect(canvas.record(canvas.record(member).sectionId).parentId).toBe(outer);
});

it('lights up under a dragged card, grows to hold it, and lets it go again', () => {
  const [section] = sectionWithMember();
  const card = canvas.note(1000, 800);
  canvas.drag(
    canvas.middle(card),
    { x: 580, y: 480 },
    { beforeLift: () => expect(canvas.hints.targetIds).toEqual([section]) },
  );
  expect(canvas.record(card).sectionId).toBe(section);
  expect(containsRect(canvas.record(section), canvas.record(card))).toBe(true);
  canvas.dragBy(canvas.middle(card), 600, 0);
  expect(canvas.record(card).sectionId).toBeNull();
});

it('carries its members at any depth, and not a card that it only overlaps', () => {
  const outer = canvas.section(100, 100, 900, 600);
  const inner = canvas.section(150, 200, 400, 300, { parentId: outer });
  const [member, stranger] = [canvas.note(200, 300, { sectionId: inner }), canvas.note(700, 300)];
  const queued = canvas.client.state.queue.length;
  canvas.dragBy(canvas.title(outer), 50, 70);
  expect([inner, member, stranger].map(id => canvas.record(id))).toMatchObject([
    { x: 200, y: 270 },
    { x: 250, y: 370 },
    { x: 700, y: 300, sectionId: null },
  ]);
  expect(canvas.client.state.queue).toHaveLength(queued + 1);
});

it('takes in and lets go of cards as it is resized', () => {
  const [section, member] = sectionWithMember();
  const neighbour = canvas.note(700, 200);
  canvas.select(section);
  canvas.dragBy({ x: 600, y: 500 }, 400, 0);
  expect(canvas.record(neighbour).sectionId).toBe(section);
  canvas.dragBy({ x: 100, y: 100 }, 400, 0);
  expect(canvas.record(member)).toMatchObject({ x: 150, sectionId: null });
});

it('fits to its contents', () => {
  const [section] = sectionWithMember();
  canvas.select(section);
  canvas.run('fitToContents');
  expect(canvas.record(section)).toMatchObject({ x: 134, y: 152, w: 232, h: 164 });
});

it('does not move, resize or go while it is locked', () => {
  const [section] = sectionWithMember({ locked: true });
  canvas.select(section);
  canvas.press('arrowright', 'alt+shift+arrowright', 'delete', 'shift+delete');
  canvas.dragBy(canvas.title(section), 100, 100);
  expect(canvas.record(section)).toMatchObject({ x: 100, y: 100, w: 500 });
});

it('files cards into free space without a drag, and back out', () => {
  const [section, member] = sectionWithMember();
  const cards = [0, 1, 2, 3, 4, 5].map(step => canvas.note(1200, 100 + step * 120));
  fileInSection(canvas.editor, canvas.editor.scene.nodesOf(cards), section);
  const members = [member, ...cards].map(id => canvas.record(id));
  expect(
    members.every(card => card.sectionId === section && containsRect(canvas.record(section), card)),
  ).toBe(true);
  expect(
    members.filter(card => members.some(other => other !== card && overlaps(card, other))),
  ).toEqual([]);

  fileInSection(canvas.editor, canvas.editor.scene.nodesOf([member]), null);
  expect(canvas.record(member).sectionId).toBeNull();
  expect(overlaps(canvas.record(member), canvas.record(section))).toBe(false);
});

it('never forms a cycle when two devices nest two sections in each other', async () => {
  const [a, b] = [canvas.section(0, 0, 300, 300), canvas.section(1000, 0, 300, 300)];
  await canvas.client.sync();
  await canvas.client.setOnline(false);
  fileInSection(canvas.editor, canvas.editor.scene.nodesOf([a]), b);
  await canvas.elsewhere(update('sections', b, { parentId: a }));
  await canvas.client.setOnline(true);
  expect([canvas.record(a).parentId, canvas.record(b).parentId]).toEqual([null, a]);
  expect(canvas.client.state.queue).toEqual([]);
});

it('folds without writing, takes a dropped card, and unfolds for a search', () => {
  const [section, member] = sectionWithMember();
  const card = canvas.note(1000, 800);
  const { queue } = canvas.client.state;
  canvas.tap({ x: 118, y: 120 });
  expect(canvas.editor.scene.shownAs(member).id).toBe(section);
  expect(canvas.client.state.queue).toBe(queue);

  canvas.drag(canvas.middle(card), canvas.title(section));
  expect(canvas.record(card).sectionId).toBe(section);
  goTo(canvas.editor, member);
  expect([canvas.editor.scene.shownAs(member).id, ...canvas.selection]).toEqual([member, member]);
});

it('leaves its cards to the outer section when deleted, unless deleted with contents', () => {
  const outer = canvas.section(0, 0, 900, 700);
  const [inner, member] = sectionWithMember({ parentId: outer });
  canvas.select(inner);
  canvas.run('delete');
  expect(canvas.record(member).sectionId).toBe(outer);
  canvas.run('undo');
  expect(canvas.record(member).sectionId).toBe(inner);
  canvas.select(inner);
  canvas.run('deleteWithContents');
  expect([...canvas.editor.scene.nodes.keys()]).toEqual([outer]);
});

it('duplicates deeply, sharing nothing with the original', () => {
  const outer = canvas.section(0, 0, 900, 700);
  const [, member] = sectionWithMember({ parentId: outer });
  canvas.arrow(member, canvas.note(650, 200, { sectionId: outer }));
  canvas.arrow(member, canvas.note(1500, 1200));
  const everything = () => [
    ...canvas.all('sections'),
    ...canvas.all('cards'),
    ...canvas.all('arrows'),
  ];
  const originals = everything();
  canvas.select(outer);
  canvas.run('duplicate');
  const copies = everything().filter(record => !originals.includes(record));
  expect(copies).toHaveLength(5);
  expect(originals.filter(({ id }) => JSON.stringify(copies).includes(id))).toEqual([]);
  expect(overlaps(canvas.record(canvas.selection[0]), canvas.record(outer))).toBe(false);
});

it('tidies along its arrows as one step, saved before the cards have slid there', async () => {
  canvas = await Driver.open({ reducedMotion: false });
  const section = canvas.section(100, 100, 1200, 900);
  const ids = [
    [900, 700],
    [200, 200],
    [500, 800],
  ].map(([x, y]) => canvas.note(x, y, { sectionId: section }));
  canvas.arrow(ids[0], ids[1]);
  canvas.arrow(ids[1], ids[2]);
  canvas.select(section);
  canvas.press('t');
  expect(ids.map(id => canvas.record(id))).toMatchObject([
    { x: 200, y: 200 },
    { x: 464, y: 200 },
    { x: 728, y: 200 },
  ]);
  expect(canvas.editor.live.rects.get().get(ids[0])).toMatchObject({ x: 900, y: 700 });
  canvas.wait(400);
  expect(canvas.editor.live.lifted.get().size).toBe(0);
  canvas.run('undo');
  expect([canvas.record(ids[0]).x, canvas.record(section).w]).toEqual([900, 1200]);
});

it('moves its neighbours aside when it grows without a drag, as one undo step', () => {
  const top = canvas.section(100, 100, 232, 164);
  const member = canvas.note(116, 148, { sectionId: top });
  const below = canvas.section(100, 300, 232, 164);
  const [carried, last, aside] = [
    canvas.note(116, 348, { sectionId: below }),
    canvas.note(100, 474),
    canvas.note(600, 300),
  ];
  const tops = () => [below, carried, last, aside].map(id => canvas.record(id).y);
  canvas.select(member);
  canvas.press('mod+arrowdown');
  expect([canvas.record(top).h, ...tops()]).toEqual([316, 440, 488, 614, 300]);
  canvas.run('undo');
  expect(tops()).toEqual([300, 348, 474, 300]);
});

describe('what a folded section hides', () => {
  let section, member;
  beforeEach(() => {
    [section, member] = sectionWithMember();
    canvas.editor.setFolded([section], true);
  });

  it('is not covered by a new card, or by a copy of the section', () => {
    canvas.editor.camera.jumpTo({ x: 650, y: 450, zoom: 1 });
    canvas.press('n');
    const added = canvas.typedId;
    canvas.select(section);
    canvas.run('duplicate');
    for (const id of [added, ...canvas.selection])
      expect(overlaps(canvas.record(id), canvas.record(section))).toBe(false);
  });

  it('stays in the section when nudged, and is let go when the outline closes', () => {
    canvas.press('o');
    canvas.select(member);
    canvas.press('arrowright', 'o', 'delete');
    expect(canvas.record(member)).toMatchObject({ x: 154, sectionId: section });
  });
});

it.each([false, true])(
  'a duplicate stays in a full section, which grows (folded: %s)',
  isFolded => {
    const section = canvas.section(100, 100, 240, 180);
    const member = canvas.note(120, 160, { sectionId: section });
    canvas.editor.setFolded([section], isFolded);
    canvas.press('o');
    canvas.select(member);
    canvas.run('duplicate');
    const copy = canvas.all('cards').find(({ id }) => id !== member);
    expect(copy.sectionId).toBe(section);
    expect(containsRect(canvas.record(section), copy)).toBe(true);
    expect(overlaps(canvas.record(member), copy)).toBe(false);
  },
);
