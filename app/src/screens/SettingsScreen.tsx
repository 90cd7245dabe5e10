import { THEME_CHOICES, type Language, type ThemeChoice } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountSheet } from '../account/DeleteAccountSheet';
import { DisplayNameSheet } from '../account/DisplayNameSheet';
import { IdentityCard } from '../account/IdentityCard';
import { LanguageSheet } from '../account/LanguageSheet';
import { LeadingRow } from '../account/LeadingRow';
import { PasswordSheet } from '../account/PasswordSheet';
import { PlanGroup } from '../account/PlanGroup';
import { useSignOut } from '../account/useSignOut';
import { Group } from '../components/Group';
import type { IconName } from '../components/Icon';
import { Page } from '../components/Page';
import { Row } from '../components/Row';
import { LANGUAGE_NAMES } from '../i18n/i18n';
import { useServices } from '../services';
import { useAppSelector, useUser } from '../store/hooks';
import { preferred } from '../store/preferencesSlice';

const THEME_ICONS: Record<ThemeChoice, IconName> = {
  system: 'theme-light-dark',
  light: 'weather-sunny',
  dark: 'weather-night',
};

const SHEETS = {
  language: LanguageSheet,
  name: DisplayNameSheet,
  password: PasswordSheet,
  deletion: DeleteAccountSheet,
};

export function SettingsScreen(): ReactElement {
  const { t, i18n } = useTranslation('account');
  const { workspace } = useServices();
  const { hasPassword } = useUser();
  const chosenTheme = useAppSelector(state => state.preferences.theme);
  const navigation = useNavigation();
  const signOut = useSignOut(() => navigation.navigate('Projects', undefined, { pop: true }));
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];

  // No event tells of storage that collaborators have used, or of a changed plan.
  useEffect(() => void workspace.refresh(), [workspace]);

  return (
    <Page leads="back" title={t('settings.title')} maxWidth={560}>
      <IdentityCard />
      <PlanGroup />
      <Group>
        <LeadingRow
          icon="translate"
          label={t('settings.language')}
          caption={LANGUAGE_NAMES[i18n.language as Language]}
          onPress={() => setSheet('language')}
        />
      </Group>
      <Group label={t('settings.theme')}>
        {THEME_CHOICES.map(theme => (
          <Row
            key={theme}
            icon={THEME_ICONS[theme]}
            label={t(`themes.${theme}`)}
            checked={theme === chosenTheme}
            onPress={() => workspace.store.dispatch(preferred({ theme }))}
          />
        ))}
      </Group>
      <Group label={t('settings.account')}>
        <LeadingRow
          icon="account-outline"
          label={t('name.title')}
          onPress={() => setSheet('name')}
        />
        <LeadingRow
          icon="lock-outline"
          label={hasPassword ? t('password.change') : t('password.set')}
          onPress={() => setSheet('password')}
        />
        <Row icon="logout" label={t('signOut.action')} onPress={() => void signOut()} />
      </Group>
      <Group>
        <Row
          destructive
          icon="trash-can-outline"
          label={t('deletion.action')}
          onPress={() => setSheet('deletion')}
        />
      </Group>
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
    </Page>
  );
}
