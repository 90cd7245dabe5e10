import { useRef, type ReactElement } from 'react';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { onPressStart, useCardHost } from './cardHost';

type PressProps = ReturnType<typeof onPressStart> & {
  tabIndex: 0 | -1;
  onFocus: () => void;
  onPress: () => void;
};

/** Props for anything pressable inside a card. A pan can start on it, and then it does not fire. */
export function useCardPress(onPress: () => void): PressProps {
  const host = useCardHost();
  // A key or a screen reader presses without a pointer, and so cannot have been a drag.
  const isByPointer = useRef(false);
  return {
    tabIndex: host.isActive ? 0 : -1,
    ...onPressStart(() => {
      isByPointer.current = true;
      host.claim({ by: 'control' });
    }),
    onFocus: () => (isByPointer.current = false),
    onPress() {
      if (!isByPointer.current || host.allowsPress()) onPress();
      isByPointer.current = false;
    },
  };
}

export type CardControlProps = TouchableProps & { onPress: () => void; 'aria-label': string };

/** A button inside a card. */
export function CardControl({ onPress, ...props }: CardControlProps): ReactElement {
  return <Touchable feedback="fade" {...props} {...useCardPress(onPress)} />;
}
