import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useCopy } from '../hooks/useCopy';
import { isolate } from '../i18n/direction';
import { useAppSelector, useUser } from '../store/hooks';

export function OperatorContact({ look }: { look: 'ink' | 'well' }): ReactElement {
  const { t } = useTranslation('account');
  const { email, plan } = useUser();
  const copy = useCopy();
  const operator = useAppSelector(state => state.config.contactEmail);
  const write = (to: string): void => {
    const subject = encodeURIComponent(t('operator.subject'));
    const body = encodeURIComponent(t('operator.body', { email }));
    Linking.openURL(`mailto:${to}?subject=${subject}&body=${body}`).catch(() => copy(to));
  };

  return (
    <View style={styles.contact}>
      {operator && (
        <Button
          look={look}
          icon="email-outline"
          label={t(`operator.write.${plan}`)}
          onPress={() => write(operator)}
        />
      )}
      <Text type="caption" color="greyText" centred selectable>
        {operator ? t('operator.address', { email: isolate(operator) }) : t('operator.ask')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ contact: { gap: 10, marginTop: 6 } });
