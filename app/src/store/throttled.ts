/** The first of a run of calls does the task at once, and the rest do it at intervals. */
export function throttled(task: () => void, intervalMs: number): () => void {
  let isResting = false;
  let hasHeldBack = false;
  return function call() {
    hasHeldBack = isResting;
    if (isResting) return;
    isResting = true;
    task();
    setTimeout(() => {
      isResting = false;
      if (hasHeldBack) call();
    }, intervalMs);
  };
}
