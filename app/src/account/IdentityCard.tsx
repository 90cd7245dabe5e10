import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Group } from '../components/Group';
import { Text } from '../components/Text';
import { useUser } from '../store/hooks';

export function IdentityCard(): ReactElement {
  const { displayName, email } = useUser();
  return (
    <Group>
      <View style={styles.card}>
        <Avatar name={displayName} size={72} />
        <View style={styles.words}>
          <Text type="title" centred numberOfLines={2}>
            {displayName}
          </Text>
          <Text type="caption" color="greyText" centred selectable>
            {email}
          </Text>
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 12, paddingVertical: 24, paddingHorizontal: 20 },
  words: { alignSelf: 'stretch' },
});
