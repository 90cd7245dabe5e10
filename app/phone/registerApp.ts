import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { createApp } from '../src/createApp';
import type { AppServices } from '../src/services';

export function registerApp(services: AppServices): void {
  const App = createApp(services);
  AppRegistry.registerComponent(name, () => App);
}
