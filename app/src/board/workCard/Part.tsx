import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/Group';
import { Text } from '../../components/Text';

/** One of the panels that a work card is laid out in. */
export function Part({
  title,
  aside,
  children,
}: PropsWithChildren<{ title?: string; aside?: string }>): ReactElement {
  return (
    <Group>
      <View style={styles.part}>
        {title && (
          <View style={styles.heading}>
            <Text type="heading" role="heading">
              {title}
            </Text>
            <Text type="caption" color="greyText">
              {aside}
            </Text>
          </View>
        )}
        {children}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: 16, paddingVertical: 4 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: 12,
    paddingBottom: 2,
  },
});
