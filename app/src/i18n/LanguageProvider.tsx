import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../components/DirectionView';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { DirectionContext } from './direction';
import { bestLanguage, createI18n } from './i18n';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const { device, workspace } = useServices();
  const language =
    useAppSelector(state => state.preferences.language) ??
    bestLanguage(device.locale.preferredLanguages());
  const i18n = useMemo(() => createI18n(language), [language]);
  const direction = i18n.dir(language);

  useLayoutEffect(() => {
    device.locale.apply(language, direction, () => workspace.flush());
  }, [device, workspace, language, direction]);

  return (
    <I18nextProvider i18n={i18n}>
      <DirectionContext value={direction}>
        <DirectionView direction={direction} style={StyleSheet.absoluteFill}>
          {children}
        </DirectionView>
      </DirectionContext>
    </I18nextProvider>
  );
}
