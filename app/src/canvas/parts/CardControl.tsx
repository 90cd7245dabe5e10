import { useRef, type ReactElement } from 'react';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { onPressStart, useCardHost } from './cardHost';

/** A button inside a card. A pan can start on it, and then it does not fire. */
export function CardControl({
  onPress,
  ...props
}: TouchableProps & { onPress: () => void; 'aria-label': string }): ReactElement {
  const host = useCardHost();
  // A key or a screen reader presses without a pointer, and so cannot have been a drag.
  const isByPointer = useRef(false);
  return (
    <Touchable
      feedback="fade"
      tabIndex={host.isActive ? 0 : -1}
      {...props}
      {...onPressStart(() => {
        isByPointer.current = true;
        host.claim({ by: 'control' });
      })}
      onFocus={() => (isByPointer.current = false)}
      onPress={() => {
        if (!isByPointer.current || host.allowsPress()) onPress();
        isByPointer.current = false;
      }}
    />
  );
}
