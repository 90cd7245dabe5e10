import { deletion, update } from '@corkloom/core';
import { paste, takeSelection } from '@corkloom/app/src/canvas/actions/clipboard';
import { chordOf, escape } from '@corkloom/app/src/canvas/actions/keyboard';
import { Driver } from './Driver';

let canvas, a, b;
beforeEach(async () => {
  canvas = await Driver.open({ plan: 'free' });
  a = canvas.note(100, 100, { content: { text: 'First' } });
  b = canvas.note(500, 400, { content: { text: 'Second' } });
});

function fillTo(count) {
  while (canvas.editor.scene.nodes.size + canvas.all('arrows').length < count)
    canvas.note(5000, 5000);
}

describe('selecting', () => {
  it('selects on a tap, and edits on a tap on the words', () => {
    canvas.tap(canvas.middle(a));
    expect([canvas.selection, canvas.typedId]).toEqual([[a], undefined]);
    canvas.tap(canvas.middle(b), { claim: { by: 'words' } });
    expect([canvas.selection, canvas.typedId]).toEqual([[b], b]);
    canvas.tap({ x: 1200, y: 900 });
    expect([canvas.selection, canvas.typedId]).toEqual([[], undefined]);
  });

  it('leaves a tap on a control to the control', () => {
    canvas.tap(canvas.middle(a), { claim: { by: 'control' } });
    expect(canvas.selection).toEqual([]);
  });

  it('sweeps a marquee, adds with Shift, and moves all together', () => {
    const c = canvas.note(1200, 900);
    canvas.drag({ x: 60, y: 60 }, { x: 520, y: 420 });
    canvas.tap(canvas.middle(c), { shift: true });
    canvas.tap(canvas.middle(b), { shift: true });
    canvas.dragBy(canvas.middle(a), 30, 0);
    expect([a, b, c].map(id => canvas.record(id).x)).toEqual([130, 500, 1230]);
  });

  it('goes from card to card by keyboard', () => {
    canvas.select(a);
    canvas.press('alt+arrowright', 'shift+arrowdown', 'arrowdown', 'enter');
    expect([canvas.record(b).y, canvas.typedId]).toEqual([428, b]);
  });
});

describe('moving', () => {
  it('snaps to a neighbour with a guide', () => {
    canvas.dragBy(canvas.middle(b), 0, -296, {
      free: false,
      beforeLift: () => expect(canvas.hints.guides).toHaveLength(1),
    });
    expect(canvas.record(b).y).toBe(100);
  });

  it('changes nothing when Escape cancels the drag', () => {
    canvas.dragBy(canvas.middle(a), 300, 0, { beforeLift: () => escape(canvas.pointers) });
    expect([canvas.record(a).x, canvas.editor.live.lifted.get().size]).toEqual([100, 0]);
  });

  it('lands on top of the card that it is dropped on, and can be sent back', () => {
    canvas.drag(canvas.middle(a), canvas.middle(b));
    expect(canvas.editor.scene.shown.at(-1).id).toBe(a);
    canvas.press('[');
    expect(canvas.editor.scene.shown.at(-1).id).toBe(b);
  });

  it('pans at the edge of the screen, taking the card along', () => {
    canvas.drag(canvas.middle(b), { x: 1998, y: 450 }, { beforeLift: () => canvas.wait(1000) });
    expect(canvas.view.x).toBeLessThan(-500);
    expect(canvas.editor.camera.toScreen(canvas.record(b)).x).toBeCloseTo(1898, -1);
  });

  it('survives the card being deleted elsewhere in the middle of the drag', async () => {
    canvas.send('press', canvas.middle(a));
    canvas.send('move', { x: 900, y: 900 });
    await canvas.elsewhere(deletion('cards', a));
    canvas.send('move', { x: 950, y: 900 });
    canvas.send('release', { x: 950, y: 900 });
    expect([canvas.record(a), canvas.client.state.queue]).toEqual([undefined, []]);
  });
});

describe('the clipboard', () => {
  it('carries cards into another project, with the arrows that have both ends', () => {
    canvas.arrow(a, b, { label: 'then' });
    canvas.arrow(b, canvas.note(900, 900));
    canvas.select(a, b);
    canvas.run('cut');
    const text = canvas.client.device.clipboardText;
    expect([text, canvas.all('cards').length]).toEqual(['First\n\nSecond', 1]);

    const other = new Driver(canvas.client);
    paste(other.editor, { text });
    const ends = other
      .all('arrows')
      .map(arrow => [arrow.fromCardId, arrow.toCardId].map(id => other.record(id).content.text));
    expect(ends).toEqual([['First', 'Second']]);
  });

  it('makes nothing, and prompts, when the plan has too little room', () => {
    fillTo(49);
    canvas.select(a, b);
    canvas.run('duplicate');
    expect(canvas.all('cards')).toHaveLength(49);
    expect(canvas.client.state.status.limitHit).toMatchObject({
      limit: 'elements',
      details: { used: 49, added: 2 },
    });
  });
});

describe('undo', () => {
  it('brings back a card and its arrows under the same ids', async () => {
    const arrow = canvas.arrow(a, b, { label: 'then' });
    canvas.select(a);
    canvas.run('delete');
    await canvas.client.sync();
    expect(canvas.all('arrows')).toEqual([]);
    canvas.run('undo');
    await canvas.client.sync();
    expect([
      canvas.record(a).content.text,
      canvas.record(arrow).label,
      canvas.client.state.queue,
    ]).toEqual(['First', 'then', []]);
  });

  it('reverts only the fields that this device changed', async () => {
    canvas.dragBy(canvas.middle(a), 50, 0);
    await canvas.elsewhere(update('cards', a, { y: 777, content: { text: 'Theirs' } }));
    canvas.run('undo');
    expect(canvas.record(a)).toMatchObject({ x: 100, y: 777, content: { text: 'Theirs' } });
  });

  it('passes over a step whose card someone else deleted', async () => {
    canvas.dragBy(canvas.middle(a), 50, 0);
    canvas.dragBy(canvas.middle(b), 50, 0);
    await canvas.elsewhere(deletion('cards', b));
    canvas.run('undo');
    expect([canvas.record(a).x, canvas.record(b), canvas.editor.history.canUndo.get()]).toEqual([
      100,
      undefined,
      false,
    ]);
  });

  it('takes back a whole visit to a card, its growth included', () => {
    const { typing } = canvas.editor;
    typing.start(a);
    for (const [text, height] of [
      ['First,', 60],
      ['First, and', 120],
      ['First, and more', 160],
    ]) {
      typing.changeContent(a, { text });
      typing.reportHeight(typing.toMeasure.get(), height);
    }
    expect(canvas.record(a).h).toBe(160);
    canvas.run('undo');
    expect(canvas.record(a)).toMatchObject({ h: 100, content: { text: 'First' }, replaced: [] });
  });

  it('stays available when the plan has no room for it', () => {
    canvas.select(a);
    canvas.run('delete');
    fillTo(50);
    canvas.run('undo');
    expect([canvas.record(a), canvas.client.state.status.limitHit.limit]).toEqual([
      undefined,
      'elements',
    ]);
    canvas.client.write(canvas.projectId, deletion('cards', b));
    canvas.run('undo');
    expect(canvas.record(a)).toBeDefined();
  });
});

it('keeps what someone else typed into the card that is being typed in', async () => {
  const { typing } = canvas.editor;
  typing.start(a);
  typing.changeContent(a, { text: 'Mine' });
  await canvas.elsewhere(update('cards', a, { content: { text: 'Theirs' } }));
  expect(typing.session.get().draft).toEqual({ text: 'Mine' });
  typing.changeContent(a, { text: 'Mine, continued' });
  await canvas.client.sync();
  expect(canvas.record(a)).toMatchObject({
    content: { text: 'Mine, continued' },
    replaced: [{ value: { text: 'Theirs' } }],
  });
});

it.each([
  [{ key: 'z', code: 'KeyZ', ctrlKey: true }, 'mod+z'],
  [{ key: 'Z', code: 'KeyZ', metaKey: true, shiftKey: true }, 'mod+shift+z'],
  [{ key: 'z', code: 'KeyY', ctrlKey: true }, 'mod+z'],
  [{ key: 'ئ', code: 'KeyZ', ctrlKey: true }, 'mod+z'],
  [{ key: '!', code: 'Digit1', shiftKey: true }, 'shift+1'],
  [{ key: '؟', code: 'Slash', shiftKey: true }, '?'],
])('reads %j as %s', (press, chord) => expect(chordOf(press)).toBe(chord));

it('cuts only what is not locked', () => {
  canvas.select(a, b, canvas.note(900, 100, { locked: true }));
  paste(canvas.editor, takeSelection(canvas.editor, 'cut'));
  expect(canvas.all('cards')).toHaveLength(3);
});
