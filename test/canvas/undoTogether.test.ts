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

  it.each(['the same visit', 'a later visit'])(
    'leaves it if someone wrote in it during %s',
    async visit => {
      const { typing } = canvas.editor;
      if (visit === 'a later visit') {
        typing.stop();
        typing.start(added);
        typing.changeContent(added, { text: 'Mine again' });
      }
      await canvas.elsewhere(update('cards', added, { content: { text: 'Their words' } }));
      typing.changeContent(added, { text: 'Mine still' });
      canvas.run('undo', 'undo');
      expect(versionsOf(added)).toContain('Their words');
    },
  );

  it('takes it away if someone has only moved it', async () => {
    await canvas.elsewhere(update('cards', added, { x: 900 }));
    canvas.run('undo');
    expect([canvas.record(added), canvas.editor.notice.get()]).toEqual([undefined, null]);
  });
});

it('a section that someone has named keeps its members when wrapping is undone', async () => {
  canvas.select(earlier);
  canvas.press('mod+g');
  const [{ id }] = canvas.all('sections');
  await canvas.elsewhere(update('sections', id, { title: 'Venue' }));
  canvas.run('undo');
  expect(canvas.record(earlier).sectionId).toBe(id);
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
