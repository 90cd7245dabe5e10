import { useMemo, useRef, type RefObject } from 'react';
import { INERT_HOST, type CardHost } from '../parts/cardHost';
import type { Claim } from '../tools/state';

/** The list scrolls by itself and finds its own caret, so a row only needs to know what a press began on. */
export function useOutlineHost(): { host: CardHost; claim: RefObject<Claim | undefined> } {
  const claim = useRef<Claim>(undefined);
  const host = useMemo(
    (): CardHost => ({
      ...INERT_HOST,
      isActive: true,
      allowsPress: () => true,
      claim: made => (claim.current = made),
    }),
    [],
  );
  return { host, claim };
}
