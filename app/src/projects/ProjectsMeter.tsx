import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../components/Meter';
import { Text } from '../components/Text';
import { useAppSelector, useUser } from '../store/hooks';
import { selectOwnedProjectCount } from '../store/selectors';

export function ProjectsMeter({ trailing }: { trailing: ReactNode }): ReactElement {
  const { t } = useTranslation('projects');
  const used = useAppSelector(selectOwnedProjectCount);
  const allowed = useUser().limits.projects;
  const label = t('usage', { used, count: allowed });
  return (
    <View style={styles.meter}>
      <View style={styles.words}>
        <Text type="caption" color="greyText">
          {label}
        </Text>
        {trailing}
      </View>
      <Meter used={used} allowed={allowed} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  words: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
