import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useUser } from '../../store/hooks';

export function Usage({ limit, used }: { limit: 'firms' | 'clients'; used: number }): ReactElement {
  const { t } = useTranslation('clients');
  const allowed = useUser().limits[limit];
  const label = t(`usage.${limit}`, { used, count: allowed });
  return (
    <View style={styles.usage}>
      <Text type="caption" color="greyText">
        {label}
      </Text>
      <Meter used={used} allowed={allowed} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ usage: { gap: 6, marginHorizontal: 4 } });
