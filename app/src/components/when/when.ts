import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';

export type WhenMode = 'date' | 'time';

export const STORED_AS: Record<WhenMode, string> = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export interface WhenFieldProps {
  /** Names the field, and stands in it while it is empty. */
  label: string;
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
  color?: ColorName;
}

export interface WhenPickerProps extends WhenFieldProps {
  mode: WhenMode;
  /** The value in words. */
  wording?: string;
  children: ReactElement;
}
