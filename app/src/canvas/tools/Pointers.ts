import { clamp, distance, type Point } from '@corkloom/core';
import { Animation } from '../editor/Animation';
import type { Editor } from '../editor/Editor';
import { Signal } from '../editor/Signal';
import { drawing, erasing } from './inking';
import { panning } from './panning';
import { pointing } from './pointing';
import type { Claim, Pointer, ToolState } from './state';

const HOLD_MS = 280;
const EDGE_ZONE = 40;
const EDGE_SPEED = 0.8;
/** It starts gently, so that brushing an edge does not throw the view. */
const EDGE_RAMP_MS = 500;
const DOUBLE_TAP = { ms: 400, distance: 24 };

function middleOf(a: Pointer, b: Pointer): Point {
  return { x: (a.at.x + b.at.x) / 2, y: (a.at.y + b.at.y) / 2 };
}

/** Takes every pointer on the surface, and runs the current tool's state machine. */
export class Pointers {
  readonly activity = new Signal<ToolState['name'] | 'idle' | 'pinching'>('idle');
  /** Whether the last pointer was a finger, which needs larger handles. */
  readonly isTouch = new Signal(false);
  /** Space is down, so a drag pans. */
  isPanKeyDown = false;
  claim?: Claim;
  /** False once the last press has become a drag, so that a control under it does not fire. */
  isTap = true;
  private readonly down = new Map<number, Pointer>();
  private readonly edgePan = new Animation();
  private state?: ToolState;
  private pinch?: { world: Point; zoomPerPixel: number };
  private origin: Point = { x: 0, y: 0 };
  private lastTap?: Pointer;
  private holdTimer?: ReturnType<typeof setTimeout>;

  constructor(readonly editor: Editor) {}

  press(pointer: Pointer): void {
    const { editor } = this;
    this.down.set(pointer.id, pointer);
    if (this.down.size > 1) return this.beginPinch();

    editor.camera.stop();
    editor.sliding.stop();
    this.isTouch.set(pointer.isTouch);
    this.isTap = true;
    this.origin = pointer.at;
    if (editor.panel.get()?.name === 'picker') editor.panel.set(null);
    this.enter(this.firstState(pointer));
    if (pointer.isTouch)
      this.holdTimer = setTimeout(() => this.enter(this.state?.hold?.() ?? this.state), HOLD_MS);
  }

  move(pointer: Pointer): void {
    if (!this.down.has(pointer.id)) return;
    this.down.set(pointer.id, pointer);
    const [a, b] = this.down.values();
    if (this.pinch && a && b) {
      const { camera } = this.editor;
      return camera.jumpTo(
        camera.pinning(
          this.pinch.world,
          middleOf(a, b),
          this.pinch.zoomPerPixel * distance(a.at, b.at),
        ),
      );
    }
    const next = this.state?.move(pointer);
    if (next) {
      this.enter(next);
      next.move(pointer);
    }
    if (this.state?.pansAtEdge && !this.edgePan.isRunning && this.edgePush()) this.panAtEdge();
  }

  release(pointer: Pointer): void {
    if (!this.down.delete(pointer.id)) return;
    const [remaining] = this.down.values();
    if (this.down.size > 1) return this.beginPinch();
    // The finger that outlasts a pinch only pans, whatever is under it.
    if (remaining) return this.enter(panning(this.editor, remaining, { glides: false }));
    this.state?.up(pointer);
    this.finish();
  }

  /** Drops the gesture in progress, and changes nothing. Tells whether there was one. */
  cancel(): boolean {
    const wasActive = this.down.size > 0;
    this.down.clear();
    this.state?.cancel?.();
    this.finish();
    return wasActive;
  }

  /** After the view has moved under a pointer that has not. */
  follow(): void {
    const [pointer] = this.down.values();
    if (pointer && this.state?.pansAtEdge) this.state.move(pointer);
  }

  /** Counts a tap, and tells whether it is the second of a pair. */
  isSecondTap(tap: Pointer): boolean {
    const first = this.lastTap;
    const isSecond =
      !!first &&
      tap.time - first.time < DOUBLE_TAP.ms &&
      distance(first.at, tap.at) < DOUBLE_TAP.distance;
    this.lastTap = isSecond ? undefined : tap;
    return isSecond;
  }

  private firstState(pointer: Pointer): ToolState {
    const tool = this.editor.tool.get();
    if (pointer.button === 'secondary') return pointing(this, pointer);
    if (pointer.button === 'middle' || this.isPanKeyDown || tool === 'hand')
      return panning(this.editor, pointer);
    if (tool === 'pen') return drawing(this.editor, pointer);
    return tool === 'eraser' ? erasing(this.editor, pointer) : pointing(this, pointer);
  }

  private enter(state: ToolState | undefined): void {
    this.state = state;
    this.pinch = undefined;
    if (state && state.name !== 'pointing') [this.isTap, this.lastTap] = [false, undefined];
    this.activity.set(state?.name ?? 'idle');
  }

  private finish(): void {
    clearTimeout(this.holdTimer);
    this.edgePan.stop();
    if (!this.editor.sliding.isRunning) this.editor.live.clear();
    this.claim = undefined;
    this.enter(undefined);
  }

  private beginPinch(): void {
    const [a, b] = this.down.values();
    if (!a || !b) return;
    this.state?.cancel?.();
    this.finish();
    const { camera } = this.editor;
    this.isTap = false;
    this.pinch = {
      world: camera.toWorld(middleOf(a, b)),
      zoomPerPixel: camera.zoom / Math.max(1, distance(a.at, b.at)),
    };
    this.activity.set('pinching');
  }

  /** How hard the pointer presses on the screen's edges. An edge that it began at counts once it moves that way. */
  private edgePush(): Point | undefined {
    const [pointer] = this.down.values();
    if (!pointer) return undefined;
    const { size, covered } = this.editor.camera;
    const along = (key: 'x' | 'y', least: number, most: number): number => {
      const [at, from] = [pointer.at[key], this.origin[key]];
      return clamp(
        (Math.max(0, Math.min(from, least) - at) - Math.max(0, at - Math.max(from, most))) /
          EDGE_ZONE,
        -1,
        1,
      );
    };
    const x = along('x', EDGE_ZONE, size.w - EDGE_ZONE);
    const y = along(
      'y',
      Math.max(EDGE_ZONE, covered.top),
      size.h - Math.max(EDGE_ZONE, covered.bottom / 2),
    );
    return x || y ? { x: x * Math.abs(x), y: y * Math.abs(y) } : undefined;
  }

  private panAtEdge(): void {
    let last = 0;
    this.edgePan.run(elapsed => {
      const push = this.edgePush();
      if (!push) return false;
      const step = Math.min(50, elapsed - last) * EDGE_SPEED * Math.min(1, elapsed / EDGE_RAMP_MS);
      last = elapsed;
      this.editor.camera.panBy({ x: push.x * step, y: push.y * step });
      this.follow();
      return true;
    });
  }
}
