import { createContext, useContext, useEffect, useRef } from 'react';
import type { AddAction } from './AddButton';

export const FloatingAddContext = createContext<(action: AddAction | null) => void>(
  () => undefined,
);

/** From inside a tab, puts its plus in the corner of the client's page. */
export function FloatingAdd({ label, onPress }: AddAction): null {
  const offer = useContext(FloatingAddContext);
  const latest = useRef(onPress);
  latest.current = onPress;
  useEffect(() => {
    offer({ label, onPress: () => latest.current() });
    return () => offer(null);
  }, [offer, label]);
  return null;
}
