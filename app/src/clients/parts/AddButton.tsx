import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';

export interface AddAction {
  label: string;
  onPress: () => void;
}

export function AddButton(action: AddAction): ReactElement {
  return (
    <IconButton
      look="floating"
      size={56}
      icon="plus"
      color="text"
      tooltipSide="above"
      {...action}
    />
  );
}
