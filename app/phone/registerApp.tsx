import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { name } from '../app.json';
import { createApp } from '../src/createApp';
import type { AppServices } from '../src/services';

export function registerApp(services: AppServices): void {
  const App = createApp(services);
  AppRegistry.registerComponent(name, () => () => (
    <GestureHandlerRootView>
      <App />
    </GestureHandlerRootView>
  ));
}
