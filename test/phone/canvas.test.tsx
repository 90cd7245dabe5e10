import { handlesOf, REACH } from '@corkloom/app/src/canvas/editor/handles';
import { fireEvent, screen } from '@testing-library/react-native';
import { PhoneCanvas } from './PhoneCanvas';
import { settle } from './renderApp';

const NOTES = [
  { x: 0, y: 0, content: { text: 'Soil' } },
  { x: 0, y: 300, content: { text: 'Seeds' } },
];
const shifted = ({ x, y }, right, down) => ({ x: x + right, y: y + down });

test('a double tap makes a note there, ready to type in', async () => {
  const canvas = await PhoneCanvas.open();
  const point = { x: 180, y: 300 };
  const world = canvas.editor.camera.toWorld(point);
  await canvas.tap(point);
  await canvas.tap(point);
  fireEvent.changeText(screen.getByDisplayValue(''), 'Water');
  await settle(3000);

  const [note, ...others] = Object.values(canvas.saved.cards);
  expect(others).toEqual([]);
  expect(note.content.text).toBe('Water');
  expect(Math.abs(note.x + note.w / 2 - world.x)).toBeLessThanOrEqual(1);
});

test('a drag across a card pans, and moves nothing', async () => {
  const canvas = await PhoneCanvas.open(NOTES);
  const { view, writeCount } = canvas;
  const from = canvas.centreOf(canvas.ids[0]);
  await canvas.drag(from, shifted(from, 60, 80));
  expect(canvas.view).toEqual({ ...shifted(view, 60, 80), zoom: 1 });
  expect(canvas.writeCount).toBe(writeCount);
});

test('a pinch zooms about the point between the fingers', async () => {
  const canvas = await PhoneCanvas.open(NOTES);
  const before = canvas.centreOf(canvas.ids[0]);
  await canvas.pinch(before, 2);
  expect(canvas.view.zoom).toBeCloseTo(2);
  expect(canvas.centreOf(canvas.ids[0])).toEqual({
    x: expect.closeTo(before.x),
    y: expect.closeTo(before.y),
  });
});

test('a hold lifts a card, and dropping it writes once', async () => {
  const canvas = await PhoneCanvas.open(NOTES);
  const { ids, writeCount } = canvas;
  const from = canvas.centreOf(ids[0]);
  await canvas.hold(from);
  expect(canvas.client.device.hapticCues).toEqual(['lift']);
  await canvas.slide(from, shifted(from, 48, 72));
  expect(canvas.writeCount).toBe(writeCount);
  await canvas.lift(shifted(from, 48, 72));
  expect(canvas.saved.cards[ids[0]]).toMatchObject({ x: 48, y: 72 });
  expect(canvas.writeCount).toBe(writeCount + 1);
});

test('a drag that the system cancels changes nothing, and the next touch works', async () => {
  const canvas = await PhoneCanvas.open(NOTES);
  const { view, writeCount } = canvas;
  const from = canvas.centreOf(canvas.ids[0]);
  await canvas.hold(from);
  await canvas.slide(from, shifted(from, 48, 72));
  await canvas.touch('Cancel');
  await canvas.drag({ x: 20, y: 150 }, { x: 20, y: 200 });
  expect(canvas.view.y).toBe(view.y + 50);
  expect(canvas.writeCount).toBe(writeCount);
});

test('a drag from a selected card’s handle to another card joins them', async () => {
  const canvas = await PhoneCanvas.open(NOTES);
  const [fromCardId, toCardId] = canvas.ids;
  await canvas.tap(canvas.centreOf(fromCardId));
  const { at } = handlesOf(canvas.editor, 1, REACH.touch).find(({ side }) => side === 'bottom');
  await canvas.drag(shifted(at, canvas.view.x, canvas.view.y), canvas.centreOf(toCardId));
  expect(Object.values(canvas.saved.arrows)).toMatchObject([{ fromCardId, toCardId }]);
});

test('a tap on a card’s words edits them', async () => {
  const canvas = await PhoneCanvas.open(NOTES);
  fireEvent(screen.getByText('Soil'), 'touchStart');
  await canvas.tap(canvas.centreOf(canvas.ids[0]));
  expect(screen.getByDisplayValue('Soil')).toBeOnTheScreen();
});
