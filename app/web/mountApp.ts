import '@fontsource/inter/400.css';
import '@fontsource/inter/400-italic.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import '@fontsource/ibm-plex-sans-arabic/400.css';
import '@fontsource/ibm-plex-sans-arabic/600.css';
import '@fontsource/noto-serif/400-italic.css';
import '@fontsource/noto-serif/latin-700.css';
import './page.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { AppRegistry } from 'react-native';
import { createApp } from '../src/createApp';
import type { AppServices } from '../src/services';

export function mountApp(services: AppServices): void {
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`, { display: 'block' }),
  );
  const App = createApp(services);
  AppRegistry.registerComponent('Corkloom', () => App);
  AppRegistry.runApplication('Corkloom', { rootTag: document.getElementById('root') });
}
