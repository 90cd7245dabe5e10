const STEPS = 8;

/** Real touch events, through the browser's own input pipeline. */
export class Fingers {
  static async on(page) {
    return new Fingers(page, await page.context().newCDPSession(page));
  }

  constructor(
    private readonly page,
    private readonly session,
  ) {}

  send(type, ...points) {
    return this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  /** Sent together, so that a busy machine cannot stretch a tap into a hold. */
  tap(at) {
    return Promise.all([this.send('touchStart', at), this.send('touchEnd')]);
  }

  doubleTap(at) {
    return Promise.all([this.tap(at), this.tap(at)]);
  }

  async hold(at, ms = 700) {
    await this.send('touchStart', at);
    await this.page.waitForTimeout(ms);
    await this.send('touchEnd');
  }

  /** Rests before it lifts, so that the view does not glide on. */
  async drag(from, to, { holdMs = 0, beforeLift = undefined } = {}) {
    await this.sweep([[from, to]], holdMs);
    await beforeLift?.();
    await this.send('touchEnd');
  }

  async pinch(first, second) {
    await this.sweep([first, second], 0);
    await this.send('touchEnd');
  }

  private async sweep(paths, holdMs) {
    const started = this.send('touchStart', ...paths.map(([from]) => from));
    if (holdMs) await started.then(() => this.page.waitForTimeout(holdMs));
    for (let step = 2; step <= STEPS; step += 1) {
      const share = step / STEPS;
      await this.send(
        'touchMove',
        ...paths.map(([from, to]) => ({
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        })),
      );
    }
    await this.page.waitForTimeout(120);
  }
}
