import * as cardLook from '@corkloom/app/src/canvas/parts/useCardLook';
import { Stage, WorldSvg } from '@corkloom/app/src/canvas/stage/Stage';
import { containsRect } from '@corkloom/core';
import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { PhoneCanvas } from './PhoneCanvas';
import { SCREEN, settle } from './renderApp';

const MIDDLE = { x: 195, y: 400 };
const GRID = Array.from({ length: 900 }, (_, index) => ({
  x: (index % 30) * 240 - 3600,
  y: Math.floor(index / 30) * 144 - 2160,
  content: { text: `Note ${index}` },
}));

// Every render of a card's frame asks for its look.
const look = jest.spyOn(cardLook, 'useCardLook');
const renderedIds = () => [...new Set(look.mock.calls.map(([card]) => card.id))];
const hosts = type => screen.getByTestId('canvas').findAll(node => node.type.startsWith?.(type));
const styleOf = node => StyleSheet.flatten(node.props.style) ?? {};
const ancestorsOf = node => (node.parent ? [node.parent, ...ancestorsOf(node.parent)] : []);

async function openAt(index) {
  const canvas = await PhoneCanvas.open(GRID);
  const { camera } = canvas.editor;
  act(() => camera.jumpTo(camera.centredOn({ x: GRID[index].x + 100, y: GRID[index].y }, 1)));
  await settle(500);
  expect(renderedIds()).toContain(canvas.ids[index]);
  look.mockClear();
  return [canvas, canvas.ids[index]];
}

test('a small pan or zoom renders no card', async () => {
  const [canvas] = await openAt(310);
  await canvas.drag(MIDDLE, { x: 260, y: 480 });
  await canvas.pinch(MIDDLE, 1.2);
  expect(canvas.view.zoom).toBeCloseTo(1.2);
  expect(renderedIds()).toEqual([]);
});

test('a drag renders only its card, and not while it moves', async () => {
  const [canvas, id] = await openAt(310);
  await canvas.hold(canvas.centreOf(id));
  await canvas.slide(canvas.centreOf(id), { x: 220, y: 450 });
  const renders = look.mock.calls.length;
  await canvas.slide({ x: 220, y: 450 }, { x: 250, y: 500 });
  expect(look).toHaveBeenCalledTimes(renders);
  await canvas.lift({ x: 250, y: 500 });
  expect(renderedIds()).toEqual([id]);
});

test('a long pan mounts only the cards near the screen, and no SVG outgrows it', async () => {
  const [canvas, id] = await openAt(310);
  for (let swipe = 0; swipe < 4; swipe += 1) {
    await canvas.drag({ x: 350, y: 600 }, { x: 50, y: 200 });
    expect(screen.getAllByTestId(/^card-/).length).toBeLessThan(70);
  }
  expect(screen.queryByTestId(`card-${id}`)).toBeNull();

  const pictures = hosts('RNSVGSvgView');
  expect(pictures.length).toBeGreaterThan(1);
  for (const node of pictures.flatMap(picture => [picture, ...ancestorsOf(picture)]))
    for (const side of ['width', 'height']) {
      const length = styleOf(node)[side] ?? '100%';
      if (length !== '100%') expect(length).toBeLessThanOrEqual(SCREEN[side]);
    }
});

test('a zoom out mounts a few cards in each frame, until all on screen are there', async () => {
  const [canvas] = await openAt(310);
  const { camera, scene } = canvas.editor;
  act(() => camera.jumpTo(camera.centredOn(camera.centre(), 0.49)));
  expect(renderedIds()).toHaveLength(14);
  for (let frame = 0; frame < 20; frame += 1) await settle(17);
  for (const { id } of scene.within(camera.visible()))
    expect(screen.getByTestId(`card-${id}`)).toBeOnTheScreen();
});

test('a far card lies inside its layer, which draws it where the camera says', async () => {
  const [canvas, id] = await openAt(31);
  const card = screen.getByTestId(`card-${id}`);
  const [origin, layer] = ancestorsOf(card).filter(({ type }) => type === 'View');
  const { left, top, width, height, transformOrigin } = styleOf(layer);
  const x = styleOf(card).left + styleOf(origin).left;
  const y = styleOf(card).top + styleOf(origin).top;
  expect(containsRect({ x: 0, y: 0, w: width, h: height }, { x, y, w: 200, h: 88 })).toBe(true);

  await canvas.pinch(MIDDLE, 1.5);
  const { translateX, translateY, scale } = Object.assign({}, ...getAnimatedStyle(layer).transform);
  const [pivotX, pivotY] = transformOrigin;
  expect(left + pivotX + translateX + (x - pivotX) * scale).toBeCloseTo(canvas.rectOf(id).x);
  expect(top + pivotY + translateY + (y - pivotY) * scale).toBeCloseTo(canvas.rectOf(id).y);
});

test('arrows follow a camera that is at rest', () => {
  const view = makeMutable({ x: 30, y: -40, zoom: 0.5 });
  render(
    <Stage view={view}>
      <WorldSvg />
    </Stage>,
  );
  const groups = screen.root.findAll(({ type }) => type === 'RNSVGGroup');
  expect(groups.at(-1).props.matrix).toEqual([0.5, 0, 0, 0.5, 30, -40]);
});
