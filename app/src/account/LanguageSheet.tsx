import { LANGUAGES, type Language } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { bestLanguage, LANGUAGE_NAMES } from '../i18n/i18n';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { preferred } from '../store/preferencesSlice';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const { workspace, device } = useServices();
  const chosen = useAppSelector(state => state.preferences.language);
  const choose = (language: Language | null): void => {
    onClose();
    workspace.store.dispatch(preferred({ language }));
  };
  const deviceLanguage = LANGUAGE_NAMES[bestLanguage(device.locale.preferredLanguages())];

  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('settings.language')} style={styles.list}>
        {[null, ...LANGUAGES].map(language => (
          <Row
            key={language ?? 'device'}
            label={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
            aria-label={language ? undefined : t('settings.deviceLanguage')}
            caption={language ? undefined : deviceLanguage}
            checked={language === chosen}
            style={styles.row}
            onPress={() => choose(language)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -12 },
  row: { paddingHorizontal: 12, borderRadius: 14 },
});
