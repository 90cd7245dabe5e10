import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Signal } from '../editor/Signal';

/** Mirrors a signal into a shared value, so that what follows it moves without React rendering. */
export function useSharedSignal<Value>(signal: Signal<Value>): SharedValue<Value> {
  const shared = useSharedValue(signal.get());
  useLayoutEffect(() => {
    shared.set(signal.get());
    return signal.subscribe(() => shared.set(signal.get()));
  }, [signal, shared]);
  return shared;
}
