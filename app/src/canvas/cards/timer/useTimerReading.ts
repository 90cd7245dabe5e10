import { readTimer, type CardContent, type TimerReading } from '@corkloom/core';
import { useEffect, useReducer } from 'react';

/** Draws the timer again each time that its second changes, and only while it runs. */
export function useTimerReading(timer: CardContent<'timer'>): TimerReading {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const reading = readTimer(timer, Date.now());
  useEffect(() => {
    if (reading.state !== 'running') return undefined;
    const next = setTimeout(tick, 1000 - (reading.elapsedMs % 1000));
    return () => clearTimeout(next);
  });
  return reading;
}
