import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type CSSProperties,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import { usePointers, useSignalPart } from '../context';
import { coverWhileBusy } from './web/coverWhileBusy';
import { listenToClipboard } from './web/listenToClipboard';
import { listenToKeys } from './web/listenToKeys';
import { listenToPointers } from './web/listenToPointers';
import { listenToWheel } from './web/listenToWheel';

// `clip`, unlike `hidden`, cannot be scrolled by the browser when a field near the edge takes the focus.
const STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  contain: 'strict',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
};
const COVER_STYLE: CSSProperties = { position: 'absolute', inset: 0 };
const LISTENERS = [
  listenToPointers,
  listenToWheel,
  listenToKeys,
  listenToClipboard,
  coverWhileBusy,
];

/** In a browser the tools are fed by pointer events, which also tell of buttons, modifier keys and the wheel. */
export function Surface({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('canvas');
  const pointers = usePointers();
  const isFocused = useIsFocused();
  const isOpening = useSignalPart(pointers.editor.camera.mounted, mounted => !mounted);
  const element = useRef<HTMLDivElement>(null);
  const cover = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!element.current || !cover.current || !isFocused) return undefined;
    const stop = new AbortController();
    const input = { surface: element.current, cover: cover.current, pointers, signal: stop.signal };
    for (const listen of LISTENERS) listen(input);
    return () => stop.abort();
  }, [pointers, isFocused]);

  return (
    <div
      ref={element}
      data-testid="canvas"
      role="application"
      aria-label={t('surface')}
      aria-busy={isOpening}
      tabIndex={0}
      style={STYLE}
    >
      <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
        {children}
      </DirectionView>
      <div ref={cover} hidden style={COVER_STYLE} />
    </div>
  );
}
