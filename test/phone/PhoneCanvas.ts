import { Editor } from '@corkloom/app/src/canvas/editor/Editor';
import { centreOf, creation, newId, PLAN_LIMITS } from '@corkloom/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';
import { renderApp, SCREEN, settle } from './renderApp';

const FRAME_MS = 16;

/** An open canvas in the whole app, touched through the callbacks that gesture-handler calls. */
export class PhoneCanvas {
  static async open(cards = []) {
    const server = new MemoryServer();
    server.plans = { pro: { ...PLAN_LIMITS.pro, elements: 5000 } };
    const client = await Client.signIn(server, server.addUser({ plan: 'pro' }));
    const projectId = client.createProject();
    const creations = cards.map(card => creation('cards', newId(), card));
    if (cards.length > 0) client.write(projectId, ...creations);
    await client.sync();

    const attach = jest.spyOn(Editor.prototype, 'attach');
    await renderApp(client, `projects/${projectId}`);
    const layout = { x: 0, y: 0, ...SCREEN };
    fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout } });
    await settle(500);
    return new PhoneCanvas(
      client,
      attach.mock.contexts.at(-1),
      creations.map(({ id }) => id),
    );
  }

  constructor(
    readonly client,
    readonly editor,
    readonly ids,
  ) {}

  /** What the server holds. */
  get saved() {
    return this.client.link.server.projects.get(this.editor.host.projectId).tables;
  }

  get writeCount() {
    return this.client.link.requests.filter(({ key }) => key).length;
  }

  get view() {
    return this.editor.camera.view.get();
  }

  rectOf(id) {
    return this.editor.camera.toScreen(this.editor.scene.nodes.get(id).rect);
  }

  centreOf(id) {
    return centreOf(this.rectOf(id));
  }

  /** `phase` is Down, Move, Up or Cancel, and each point is a finger. */
  async touch(phase, ...points) {
    const changedTouches = points.map((point, id) => ({ id, ...point }));
    const { config } = getByGestureTestId('canvas-touches');
    act(() => config[`onTouches${phase}`]({ changedTouches, pointerType: PointerType.TOUCH }));
    await settle(FRAME_MS);
  }

  async tap(point) {
    await this.touch('Down', point);
    await this.touch('Up', point);
  }

  async hold(point) {
    await this.touch('Down', point);
    await settle(300);
  }

  async slide(from, to) {
    for (const part of [0.25, 0.5, 0.75, 1]) {
      const along = key => from[key] + (to[key] - from[key]) * part;
      await this.touch('Move', { x: along('x'), y: along('y') });
    }
  }

  /** Rests first, so that nothing glides on. */
  async lift(...points) {
    await settle(200);
    await this.touch('Up', ...points);
    await settle(1000);
  }

  async drag(from, to) {
    await this.touch('Down', from);
    await this.slide(from, to);
    await this.lift(to);
  }

  async pinch({ x, y }, factor) {
    const fingers = reach => [
      { x: x - reach, y },
      { x: x + reach, y },
    ];
    await this.touch('Down', ...fingers(50));
    await this.touch('Move', ...fingers(50 * factor));
    await this.lift(...fingers(50 * factor));
  }
}
