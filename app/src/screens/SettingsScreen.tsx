import { LANGUAGES, THEME_CHOICES, type ThemeChoice } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useSignOut } from '../account/useSignOut';
import { Button } from '../components/Button';
import { Group } from '../components/Group';
import { Icon, type IconName } from '../components/Icon';
import { Page } from '../components/Page';
import { Row } from '../components/Row';
import { LANGUAGE_NAMES } from '../i18n/i18n';
import { useAppSelector, useUser } from '../store/hooks';
import { preferred } from '../store/preferencesSlice';

const THEME_ICONS: Record<ThemeChoice, IconName> = {
  system: 'theme-light-dark',
  light: 'weather-sunny',
  dark: 'weather-night',
};

export function SettingsScreen(): ReactElement {
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const user = useUser();
  const chosenTheme = useAppSelector(state => state.preferences.theme);
  const signOut = useSignOut();

  return (
    <Page leads="back" title={t('settings.title')}>
      <Group label={t('settings.account')}>
        <Row icon="account-outline" label={user.displayName} caption={user.email} />
        <Row
          icon="star-outline"
          label={t('settings.plan')}
          caption={t(`plans.${user.plan}`)}
          trailing={<Icon name="chevron-right" color="greyText" />}
          onPress={() => navigation.navigate('Upgrade')}
        />
      </Group>
      <Group label={t('settings.theme')}>
        {THEME_CHOICES.map(theme => (
          <Row
            key={theme}
            icon={THEME_ICONS[theme]}
            label={t(`themes.${theme}`)}
            checked={theme === chosenTheme}
            onPress={() => dispatch(preferred({ theme }))}
          />
        ))}
      </Group>
      <Group label={t('settings.language')}>
        {LANGUAGES.map(language => (
          <Row
            key={language}
            label={LANGUAGE_NAMES[language]}
            checked={language === i18n.language}
            onPress={() => dispatch(preferred({ language }))}
          />
        ))}
      </Group>
      <Button
        look="danger"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => void signOut()}
      />
    </Page>
  );
}
