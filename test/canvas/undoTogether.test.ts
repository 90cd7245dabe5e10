import { creation, newId, update } from '@corkloom/core';
import { Driver } from './Driver';

let canvas, earlier;
beforeEach(async () => {
  canvas = await Driver.open();
  earlier = canvas.note(100, 100, { content: { text: 'Theirs' } });
});

const versionsOf = id => {
  const { content, replaced } = canvas.record(id);
  return [content.text, ...replaced.map(({ value }) => value.text)];
};

describe('undoing a new card', () => {
  let added;
  beforeEach(() => {
    canvas.select(earlier);
    canvas.press('arrowright', 'n');
    added = canvas.typedId;
    canvas.editor.typing.changeContent(added, { text: 'Mine' });
    canvas.editor.typing.stop();
  });

  it.each([
    ['written in', () => update('cards', added, { content: { text: 'Mine, and more' } })],
    ['joined', () => creation('arrows', newId(), { fromCardId: earlier, toCardId: added })],
  ])('leaves it, and says so, once someone has %s it', async (_name, change) => {
    await canvas.elsewhere(change());
    const before = canvas.tables;
    canvas.run('undo');
    expect(canvas.tables).toEqual(before);
    expect(canvas.editor.notice.get()).toEqual({ name: 'builtOn' });
    canvas.run('undo');
    expect(canvas.record(earlier).x).toBe(100);
  });

  it('takes it away if someone has only moved it', async () => {
    await canvas.elsewhere(update('cards', added, { x: 900 }));
    canvas.run('undo');
    expect([canvas.record(added), canvas.editor.notice.get()]).toEqual([undefined, null]);
  });
});

describe('a card’s other versions', () => {
  beforeEach(async () => {
    for (const text of ['Second', 'Mine'])
      await canvas.elsewhere({ ...update('cards', earlier, { content: { text } }), basedOn: 0 });
    expect(versionsOf(earlier)).toEqual(['Mine', 'Theirs', 'Second']);
  });

  it('come back when deleting it is undone', async () => {
    canvas.select(earlier);
    canvas.press('delete');
    canvas.run('undo');
    await canvas.client.sync();
    expect([versionsOf(earlier), canvas.client.state.queue]).toEqual([
      ['Mine', 'Theirs', 'Second'],
      [],
    ]);
  });

  it('are offered again when restoring one is undone', async () => {
    canvas.editor.typing.changeContent(earlier, { text: 'Theirs' });
    canvas.run('undo');
    await canvas.client.sync();
    expect(versionsOf(earlier)).toEqual(['Mine', 'Second', 'Theirs']);
  });
});
