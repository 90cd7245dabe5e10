import { centreOf, clamp, type Point, type Rect, type Size } from '@corkloom/core';
import { Animation } from './Animation';
import { mountedFor, type Motion, type Mounted } from './mounting';
import { Signal } from './Signal';

/** screen = world × zoom + (x, y) */
export interface View extends Point {
  zoom: number;
}

const ZOOM = { least: 0.05, most: 4 };
const REST_MS = 140;
const FLIGHT_MS = 320;
const GLIDE_DECAY_MS = 300;
const FIT_MARGIN = 20;

export class Camera {
  readonly view = new Signal<View>({ x: 0, y: 0, zoom: 1 });
  readonly motion = new Signal<Motion>('rest');
  /** The view when it last came to rest. */
  readonly resting = new Signal(this.view.get());
  readonly mounted = new Signal<Mounted | null>(null);
  size: Size = { w: 0, h: 0 };
  /** Where the surface lies in the window. */
  origin: Point = { x: 0, y: 0 };
  /** Covered by floating controls, or by the keyboard. */
  covered = { top: 0, bottom: 0 };
  private readonly animation = new Animation();
  private restTimer?: ReturnType<typeof setTimeout>;
  private movedAt = 0;
  private destination?: View;

  constructor(private readonly reducedMotion: boolean) {}

  get zoom(): number {
    return this.view.get().zoom;
  }

  /** The view at the end of the flight in progress, or else the present one. */
  get heading(): View {
    return this.destination ?? this.view.get();
  }

  toWorld(screen: Point): Point {
    const { x, y, zoom } = this.view.get();
    return { x: (screen.x - x) / zoom, y: (screen.y - y) / zoom };
  }

  toScreen(world: Rect, { x, y, zoom } = this.view.get()): Rect {
    return { x: world.x * zoom + x, y: world.y * zoom + y, w: world.w * zoom, h: world.h * zoom };
  }

  /** The part of the world that is on screen. */
  visible(): Rect {
    return {
      ...this.toWorld({ x: 0, y: 0 }),
      w: this.size.w / this.zoom,
      h: this.size.h / this.zoom,
    };
  }

  /** The part of the screen that nothing floats over. */
  clearing(): Rect {
    const { top, bottom } = this.covered;
    return {
      x: FIT_MARGIN,
      y: top,
      w: Math.max(1, this.size.w - 2 * FIT_MARGIN),
      h: Math.max(80, this.size.h - top - bottom),
    };
  }

  centre(): Point {
    return this.toWorld(centreOf(this.clearing()));
  }

  resize(size: Size): void {
    this.size = size;
    if (this.mounted.get()) this.jumpTo({ ...this.view.get() });
  }

  jumpTo(view: View): void {
    const isZooming = view.zoom !== this.zoom || this.motion.get() === 'zoom';
    const isZoomingOut = view.zoom < this.zoom;
    this.view.set(view);
    this.motion.set(isZooming ? 'zoom' : 'pan');
    this.remount(isZoomingOut);
    this.movedAt = Date.now();
    this.restTimer ??= setTimeout(this.checkRest, REST_MS);
  }

  panBy(by: Point): void {
    const { x, y, zoom } = this.view.get();
    this.jumpTo({ x: x + by.x, y: y + by.y, zoom });
  }

  /** The view that shows a world point at a screen point. A fit may lie below the least zoom, and is left there. */
  pinning(world: Point, screen: Point, wantedZoom: number): View {
    return viewPinning(
      world,
      screen,
      clamp(wantedZoom, Math.min(ZOOM.least, this.zoom), ZOOM.most),
    );
  }

  centredOn(world: Point, zoom = this.zoom): View {
    return this.pinning(world, centreOf(this.clearing()), zoom);
  }

  fitting(world: Rect, mostZoom = 1): View {
    const clearing = this.clearing();
    const zoom = Math.min(mostZoom, clearing.w / world.w, (clearing.h - FIT_MARGIN) / world.h);
    return viewPinning(centreOf(world), centreOf(clearing), zoom);
  }

  flyTo(target: View): void {
    this.stop();
    if (this.reducedMotion) return this.jumpTo(target);
    const from = this.view.get();
    const draw = (progress: number): void => {
      const mix = (key: keyof View): number => from[key] + (target[key] - from[key]) * progress;
      this.jumpTo(progress === 1 ? target : { x: mix('x'), y: mix('y'), zoom: mix('zoom') });
    };
    this.animation.ease(FLIGHT_MS, draw, () => (this.destination = undefined));
    this.destination = target;
  }

  /** Pans just far enough to bring something into the clear. */
  reveal(world: Rect): void {
    const { x, y, zoom } = this.heading;
    const [clearing, shown] = [this.clearing(), this.toScreen(world, this.heading)];
    const shift = (at: 'x' | 'y', size: 'w' | 'h'): number => {
      const bounds = [
        clearing[at] - shown[at],
        clearing[at] + clearing[size] - shown[at] - shown[size],
      ];
      return clamp(0, Math.min(...bounds), Math.max(...bounds));
    };
    const [dx, dy] = [shift('x', 'w'), shift('y', 'h')];
    if (Math.abs(dx) + Math.abs(dy) > 1) this.flyTo({ x: x + dx, y: y + dy, zoom });
  }

  /** Carries on from a flick. The velocity is in pixels a millisecond. */
  glide(velocity: Point): void {
    if (this.reducedMotion) return;
    let travelled = 0;
    this.animation.run(elapsed => {
      const remaining = Math.exp(-elapsed / GLIDE_DECAY_MS);
      const step = GLIDE_DECAY_MS * (1 - remaining) - travelled;
      travelled += step;
      this.panBy({ x: velocity.x * step, y: velocity.y * step });
      return Math.hypot(velocity.x, velocity.y) * remaining > 0.03;
    });
  }

  stop(): void {
    this.animation.stop();
  }

  settle(): void {
    clearTimeout(this.restTimer);
    this.restTimer = undefined;
    this.motion.set('rest');
    if (this.mounted.get()) this.remount();
    this.resting.set(this.view.get());
  }

  private readonly checkRest = (): void => {
    const wait = this.movedAt + REST_MS - Date.now();
    if (wait > 0) this.restTimer = setTimeout(this.checkRest, wait);
    else this.settle();
  };

  private remount(isZoomingOut = false): void {
    const sight = {
      visible: this.visible(),
      zoom: this.zoom,
      motion: this.motion.get(),
      isZoomingOut,
    };
    this.mounted.set(mountedFor(this.mounted.get(), sight));
  }
}

function viewPinning(world: Point, screen: Point, zoom: number): View {
  return { x: screen.x - world.x * zoom, y: screen.y - world.y * zoom, zoom };
}
