const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 20_000;

/** Calls `retry` after a wait that grows with each failure in a row. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly stopped: AbortSignal,
    private readonly retry: () => void,
  ) {
    stopped.addEventListener('abort', () => this.end());
  }

  get hasFailed(): boolean {
    return this.failures > 0;
  }

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  begin(): void {
    if (this.stopped.aborted || this.isWaiting) return;
    const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
    this.timer = setTimeout(this.retry, ceiling * (0.5 + Math.random() / 2));
  }

  end(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  forgetFailures(): void {
    this.failures = 0;
  }
}
