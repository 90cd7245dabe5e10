import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Direction } from '../i18n/direction';

export function DirectionView({
  direction,
  ...props
}: ViewProps & { direction: Direction }): ReactElement {
  return <View {...props} {...{ dir: direction }} />;
}
