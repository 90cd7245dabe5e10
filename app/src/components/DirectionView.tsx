import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Direction } from '../i18n/direction';

/** A view whose contents run in the given direction, whatever the language. */
export function DirectionView({
  direction,
  style,
  ...props
}: ViewProps & { direction: Direction }): ReactElement {
  return <View {...props} style={[style, { direction }]} />;
}
