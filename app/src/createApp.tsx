import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ClientViewGate } from './clients/clientView/ClientViewGate';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { SignInScreen } from './screens/SignInScreen';
import { ServicesContext, type AppServices, type Services } from './services';
import { useAppSelector } from './store/hooks';
import { selectIsSignedIn } from './store/selectors';
import { Workspace } from './sync/Workspace';
import { ThemeProvider } from './theme/ThemeProvider';

/** Builds the app from the services that an entry point hands in. */
export function createApp(appServices: AppServices): ComponentType {
  const services = {
    ...appServices,
    workspace: new Workspace(appServices.backend, appServices.device),
  };
  return () => <App services={services} />;
}

export function App({ services }: { services: Services }): ReactElement | null {
  const { workspace } = services;
  const [isReady, setReady] = useState(false);
  useEffect(() => void workspace.ready.then(() => setReady(true)), [workspace]);
  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <Provider store={workspace.store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <LanguageProvider>
                <ClientViewGate>{clientId => <SessionGate clientId={clientId} />}</ClientViewGate>
              </LanguageProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}

function SessionGate({ clientId }: { clientId?: string }): ReactElement {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // Only the session that left Client view returns to that client.
  const [returnId, setReturnId] = useState(clientId);
  if (returnId && !isSignedIn) setReturnId(undefined);
  return isSignedIn ? <RootNavigator clientId={returnId} /> : <SignInScreen />;
}
