import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface Slots {
  content: ReactNode;
  ids: string[];
  setIds: Dispatch<SetStateAction<string[]>>;
}

const SlotsContext = createContext<Slots | null>(null);

/**
 * Shows `content` inside the overlay that opened last, or over the page when none is open. Anywhere
 * else it would be hidden, and iOS presents a modal only from the one on top.
 */
export function TopmostProvider({
  content,
  children,
}: PropsWithChildren<{ content: ReactNode }>): ReactElement {
  const [ids, setIds] = useState<string[]>([]);
  return (
    <>
      <SlotsContext value={{ content, ids, setIds }}>{children}</SlotsContext>
      {ids.length === 0 && content}
    </>
  );
}

const InOverlayContext = createContext(false);

export function useIsInOverlay(): boolean {
  return useContext(InOverlayContext);
}

export function TopmostSlot(): ReactElement | null {
  const id = useId();
  const { content, ids, setIds } = useContext(SlotsContext) ?? {};
  useEffect(() => {
    setIds?.(others => [...others, id]);
    return () => setIds?.(all => all.filter(other => other !== id));
  }, [id, setIds]);
  return ids?.at(-1) === id ? (
    <SlotsContext value={null}>
      <InOverlayContext value>{content}</InOverlayContext>
    </SlotsContext>
  ) : null;
}
