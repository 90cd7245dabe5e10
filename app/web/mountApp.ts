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
  // As a style rule, where a captured picture of the canvas finds it too.
  const textContent = `@font-face { font-family: MaterialDesignIcons; src: url(${iconFontUrl}); font-display: block }`;
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
  const App = createApp(services);
  AppRegistry.registerComponent('Corkloom', () => App);
  AppRegistry.runApplication('Corkloom', { rootTag: document.getElementById('root') });
}
