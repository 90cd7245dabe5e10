import { centreOf, creation, newId, sideMidpoint } from '@corkloom/core';
import { runCommand } from '@corkloom/app/src/canvas/actions/commands';
import { pressChord } from '@corkloom/app/src/canvas/actions/keyboard';
import { Editor } from '@corkloom/app/src/canvas/editor/Editor';
import { handlesOf } from '@corkloom/app/src/canvas/editor/handles';
import { Pointers } from '@corkloom/app/src/canvas/tools/Pointers';
import { reachOf } from '@corkloom/app/src/canvas/tools/state';
import { Client } from '../memory/Client';
import { MemoryServer } from '../memory/MemoryServer';

const detachers = [];

globalThis.requestAnimationFrame = step => setTimeout(step, 16);
globalThis.cancelAnimationFrame = frame => clearTimeout(frame);
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => detachers.splice(0).forEach(detach => detach()));

/** Drives the real editor, store and queue as a pointer and a keyboard would. The view starts at the origin, at 100%. */
export class Driver {
  static async open({ isTouch = false, plan = 'pro', reducedMotion = true } = {}) {
    const server = new MemoryServer();
    const client = await Client.signIn(server, server.addUser({ plan }));
    return new Driver(client, { isTouch, reducedMotion });
  }

  readonly projectId;
  readonly editor;
  readonly pointers;
  readonly isTouch;

  constructor(
    readonly client,
    { isTouch = false, reducedMotion = true } = {},
  ) {
    this.isTouch = isTouch;
    this.projectId = client.createProject();
    this.editor = new Editor({ projectId: this.projectId, ...client.services, reducedMotion });
    this.pointers = new Pointers(this.editor);
    this.editor.camera.resize({ w: 2000, h: 1500 });
    this.editor.camera.jumpTo({ x: 0, y: 0, zoom: 1 });
    detachers.push(this.editor.attach());
  }

  get tables() {
    return this.editor.scene.tables;
  }

  get selection() {
    return [...this.editor.selection.get()];
  }

  get typedId() {
    return this.editor.typing.session.get()?.id;
  }

  get view() {
    return this.editor.camera.view.get();
  }

  get hints() {
    return this.editor.live.hints.get();
  }

  all(resource) {
    return Object.values(this.tables[resource]);
  }

  record(id) {
    return this.tables.cards[id] ?? this.tables.sections[id] ?? this.tables.arrows[id];
  }

  /** Sets a record up outside the undo history. */
  given(resource, fields) {
    const id = newId();
    expect(this.client.write(this.projectId, creation(resource, id, fields)).ok).toBe(true);
    return id;
  }

  note(x, y, more = {}) {
    return this.given('cards', { x, y, w: 200, h: 100, ...more });
  }

  section(x, y, w, h, more = {}) {
    return this.given('sections', { x, y, w, h, ...more });
  }

  arrow(fromCardId, toCardId, more = {}) {
    return this.given('arrows', { fromCardId, toCardId, ...more });
  }

  /** Makes a change from another device, and waits until this one has it. */
  async elsewhere(...operations) {
    await this.client.sync();
    this.client.link.server.commit(this.client.state.session.user.id, this.projectId, operations);
    await this.client.sync();
  }

  middle(id) {
    return this.editor.routes.get(id)?.labelAt ?? centreOf(this.editor.scene.nodes.get(id).rect);
  }

  side(id, side) {
    return sideMidpoint(this.editor.scene.nodes.get(id).rect, side);
  }

  title(id) {
    const { x, y } = this.editor.scene.nodes.get(id).rect;
    return { x: x + 80, y: y + 20 };
  }

  handles() {
    return handlesOf(this.editor, this.view.zoom, reachOf(this));
  }

  handle(name) {
    return this.handles().find(({ side, end }) => (side ?? end) === name).at;
  }

  /** `at` is on the canvas. */
  send(action, at, more = {}) {
    const { x, y } = this.editor.camera.toScreen({ ...at, w: 0, h: 0 });
    this.sendOnScreen(action, { x, y }, more);
  }

  sendOnScreen(action, at, more = {}) {
    this.pointers[action]({ id: 1, at, isTouch: this.isTouch, time: Date.now(), ...more });
  }

  wait(ms) {
    jest.advanceTimersByTime(ms);
  }

  tap(at, { claim = undefined, thenWait = 500, ...more } = {}) {
    this.send('press', at, more);
    this.pointers.claim = claim;
    this.send('release', at, more);
    this.wait(thenWait);
  }

  doubleTap(at) {
    this.tap(at, { thenWait: 100 });
    this.tap(at);
  }

  drag(from, to, { holdMs = 0, beforeLift = undefined, ...more } = {}) {
    const [start, end] = [from, to].map(at => this.editor.camera.toScreen({ ...at, w: 0, h: 0 }));
    this.sendOnScreen('press', start, more);
    this.wait(holdMs);
    this.sendOnScreen('move', { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }, more);
    this.sendOnScreen('move', end, more);
    beforeLift?.();
    this.sendOnScreen('release', end, more);
  }

  dragBy(from, dx, dy, options = {}) {
    this.drag(from, { x: from.x + dx, y: from.y + dy }, { free: true, ...options });
  }

  select(...ids) {
    this.editor.select(ids);
  }

  run(...names) {
    for (const name of names) runCommand(this.editor, name);
  }

  press(...chords) {
    for (const chord of chords) pressChord(this.editor, chord);
  }
}
