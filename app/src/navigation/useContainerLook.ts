import { DarkTheme, DefaultTheme, type NavigationContainer } from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirection } from '../i18n/direction';
import { useTheme } from '../theme/theme';

type ContainerLook = Pick<
  ComponentProps<typeof NavigationContainer>,
  'theme' | 'direction' | 'documentTitle'
>;

export function useContainerLook(): ContainerLook {
  const { t } = useTranslation();
  const { isDark, colors } = useTheme();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [isDark, colors]);
  return {
    theme,
    direction: useDirection(),
    documentTitle: {
      formatter: options => [options?.title, t('appName')].filter(Boolean).join(' · '),
    },
  };
}
