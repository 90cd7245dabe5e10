import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Popover, useAnchored } from '../Popover';
import { Touchable } from '../Touchable';
import type { WhenPickerProps } from './when';

interface PickerButtonProps extends Pick<WhenPickerProps, 'label' | 'wording' | 'children'> {
  /** Left out, a press shows the popover. */
  onPress?: (showPopover: () => void) => void;
  picker: (close: () => void) => ReactElement;
}

/** The words of a date or time, which open a picker beside them. */
export function PickerButton({
  label,
  wording,
  onPress = showPopover => showPopover(),
  picker,
  children,
}: PickerButtonProps): ReactElement {
  const { trigger, popover } = useAnchored();
  return (
    <>
      <Touchable
        {...trigger}
        feedback="fade"
        aria-label={wording ? `${label}: ${wording}` : label}
        onPress={() => {
          Keyboard.dismiss();
          onPress(trigger.onPress);
        }}
      >
        {children}
      </Touchable>
      {popover && (
        <Popover {...popover} label={label}>
          {picker(popover.onClose)}
        </Popover>
      )}
    </>
  );
}
