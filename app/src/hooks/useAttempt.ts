import { useCallback, useRef, useState } from 'react';

type Task = () => Promise<void>;

export interface Attempt {
  /** The name of the task under way. */
  running?: string;
  /** What the last task threw. */
  failure: unknown;
  run: (name: string, task: Task) => void;
  /** Runs the last task again. */
  submit: () => void;
}

/** The state of buttons that ask the server for something, one at a time. `FormFailure` takes it. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<Pick<Attempt, 'running' | 'failure'>>({ failure: undefined });
  const last = useRef<{ name: string; task: Task; isRunning: boolean }>(undefined);
  const run = useCallback((name: string, task: Task) => {
    if (last.current?.isRunning) return;
    const begun = { name, task, isRunning: true };
    const end = (failure?: unknown): void => {
      begun.isRunning = false;
      setState({ failure });
    };
    last.current = begun;
    setState({ running: name, failure: undefined });
    task().then(() => end(), end);
  }, []);
  return { ...state, run, submit: () => last.current && run(last.current.name, last.current.task) };
}
