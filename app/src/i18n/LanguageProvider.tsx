import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DirectionView } from '../components/DirectionView';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { DirectionContext } from './direction';
import { bestLanguage, ENGLISH, loadI18n } from './i18n';

export function LanguageProvider({ children }: PropsWithChildren): ReactElement | null {
  const { device, workspace } = useServices();
  const language =
    useAppSelector(state => state.preferences.language) ??
    bestLanguage(device.locale.preferredLanguages());
  const [i18n, setI18n] = useState(language === 'en' ? ENGLISH : null);

  useEffect(() => {
    let isWanted = true;
    loadI18n(language).then(
      loaded => isWanted && setI18n(loaded),
      // A browser with no network keeps the language that it has.
      () => setI18n(shown => shown ?? ENGLISH),
    );
    return () => void (isWanted = false);
  }, [language]);

  useLayoutEffect(() => {
    if (i18n) device.locale.apply(i18n.language, i18n.dir(), () => workspace.flush());
  }, [device, workspace, i18n]);

  if (!i18n) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <DirectionContext value={i18n.dir()}>
        <DirectionView direction={i18n.dir()} style={StyleSheet.absoluteFill}>
          {children}
        </DirectionView>
      </DirectionContext>
    </I18nextProvider>
  );
}
