import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Editor } from './editor/Editor';
import type { Signal } from './editor/Signal';
import type { Pointers } from './tools/Pointers';

export const PointersContext = createContext<Pointers | null>(null);

export function usePointers(): Pointers {
  const pointers = useContext(PointersContext);
  if (!pointers) throw new Error('This view must be inside a canvas');
  return pointers;
}

export function useEditor(): Editor {
  return usePointers().editor;
}

export function useSignal<Value>(signal: Signal<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}

/** Renders again only when the picked part changes. */
export function useSignalPart<Value, Part>(
  signal: Signal<Value>,
  pick: (value: Value) => Part,
): Part {
  return useSyncExternalStore(signal.subscribe, () => pick(signal.get()));
}
