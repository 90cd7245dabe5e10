import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { later } from '../screens/later';
import { ProjectScreen } from '../screens/ProjectScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { Shell } from '../screens/shell/Shell';
import { LINKING, type Routes } from './routes';
import { TopPage } from './TopPage';
import { useContainerLook } from './useContainerLook';
import { useReminderTaps } from './useReminderTaps';

const Stack = createNativeStackNavigator<Routes>();

const TodayScreen = later('TodayPage');
const FirmsScreen = later('FirmsPage');
const WorkCardScreen = later('WorkCardScreen');
const FirmScreen = later('FirmPage');
const ClientScreen = later('ClientPage');
const NotSavedScreen = later('NotSavedScreen');
const SettingsScreen = later('SettingsScreen');
const UpgradeScreen = later('UpgradeScreen');

/** Opens on the client, if one is given, and otherwise where the address or link points. */
export function RootNavigator({ clientId }: { clientId?: string }): ReactElement {
  const reminderTaps = useReminderTaps();
  const look = useContainerLook();

  return (
    <NavigationContainer
      {...reminderTaps}
      initialState={
        clientId
          ? { routes: [{ name: 'Firms' }, { name: 'Client', params: { clientId } }] }
          : undefined
      }
      {...look}
      linking={LINKING}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <Shell route={state.routes[state.index]}>{children}</Shell>
        )}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        <Stack.Group
          screenOptions={{ animation: 'none', gestureEnabled: false }}
          screenLayout={({ children }) => <TopPage>{children}</TopPage>}
        >
          <Stack.Screen name="Projects" component={ProjectsScreen} />
          <Stack.Screen name="Project" component={ProjectScreen} />
          <Stack.Screen name="Today" component={TodayScreen} />
          <Stack.Screen name="Firms" component={FirmsScreen} />
        </Stack.Group>
        <Stack.Screen name="WorkCard" component={WorkCardScreen} />
        <Stack.Screen name="Firm" component={FirmScreen} />
        <Stack.Screen name="Client" component={ClientScreen} />
        <Stack.Screen name="NotSaved" component={NotSavedScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
