/** At most one running animation: starting another ends the last. */
export class Animation {
  private frame?: number;
  private onEnd?: () => void;

  /** Calls `step` on every frame, with the milliseconds since the start, until it returns false. */
  run(step: (elapsed: number) => boolean, onEnd?: () => void): void {
    this.stop();
    this.onEnd = onEnd;
    const startedAt = Date.now();
    const tick = (): void => {
      this.frame = requestAnimationFrame(tick);
      if (!step(Date.now() - startedAt)) this.stop();
    };
    this.frame = requestAnimationFrame(tick);
  }

  /** Eases `progress` from 0 to 1. */
  ease(duration: number, draw: (progress: number) => void, onEnd?: () => void): void {
    this.run(elapsed => {
      draw(1 - (1 - Math.min(1, elapsed / duration)) ** 3);
      return elapsed < duration;
    }, onEnd);
  }

  get isRunning(): boolean {
    return this.frame !== undefined;
  }

  stop(): void {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    const { onEnd } = this;
    this.frame = this.onEnd = undefined;
    onEnd?.();
  }
}
