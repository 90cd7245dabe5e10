import type { Agreement } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { StoredPicture } from '../../files/StoredPicture';
import { useMoment } from '../../i18n/useMoment';
import { paperStyles } from './SignaturePad';

/** A signed agreement's signature and its time. */
export function SignatureProof({
  agreement: { signaturePath, signedAt },
}: {
  agreement: Agreement;
}): ReactElement | null {
  const { t } = useTranslation(['site', 'common']);
  const toMoment = useMoment();
  if (!signaturePath) return null;
  return (
    <View style={styles.proof}>
      <View style={paperStyles.sheet}>
        <StoredPicture
          path={signaturePath}
          size="full"
          fit="contain"
          label={t('agreements.signature')}
        />
      </View>
      <View style={styles.line}>
        <Icon name="lock-check-outline" color="green" />
        <View role="status" style={styles.words}>
          <Text type="label">
            {t('agreements.signedAt', {
              time: toMoment(signedAt).format(t('agreements.timeFormat')),
            })}
          </Text>
          <Text type="caption" color="greyText">
            {t('agreements.final')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  proof: { maxWidth: 420, gap: 12, marginVertical: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
