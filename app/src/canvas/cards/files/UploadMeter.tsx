import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../../../components/Meter';
import { useUploadShare } from '../../../files/useUploadShare';

/** Lies along the bottom of its parent while a file is on its way. */
export function UploadMeter({ path }: { path: string }): ReactElement | null {
  const { t } = useTranslation('files');
  const share = useUploadShare(path);
  if (share === null) return null;
  return (
    <View style={styles.meter}>
      <Meter used={share} allowed={1} label={t('uploading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { position: 'absolute', start: 11, end: 11, bottom: 4 },
});
