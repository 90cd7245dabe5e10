import type { ReactElement } from 'react';
import type { WhenFieldProps } from './when/when';
import { WhenPill } from './when/WhenPill';

/** A time of day, as `HH:mm`. */
export function TimeField(props: WhenFieldProps): ReactElement {
  return <WhenPill {...props} mode="time" wording={props.value ?? undefined} />;
}
