import { NavigationRouteContext } from '@react-navigation/native';
import {
  Component,
  useContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { MissingScript } from './fetchedLater';
import { Page } from './Page';

interface Caught {
  failure: { error: unknown } | null;
}

/** Keeps a failing screen from taking navigation and sync down with it. */
export class ErrorBoundary extends Component<PropsWithChildren, Caught> {
  override state: Caught = { failure: null };

  static getDerivedStateFromError(error: unknown): Caught {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <Failure {...failure} onRetry={() => this.setState({ failure: null })} />;
  }
}

function Failure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useServices();
  const isInScreen = !!useContext(NavigationRouteContext);
  const reload = (): void => void workspace.flush().then(() => location.reload());
  const message = (
    <EmptyState
      isFailure
      icon="alert-circle-outline"
      title={t('crash.title')}
      description={t('crash.description')}
    >
      <Button label={t('retry')} onPress={error instanceof MissingScript ? reload : onRetry} />
    </EmptyState>
  );
  return isInScreen ? <Page title={t('appName')}>{message}</Page> : message;
}
