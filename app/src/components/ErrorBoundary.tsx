import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

/** Keeps a failing screen from taking navigation and sync down with it. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <Failure onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

function Failure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('appName')}>
      <EmptyState
        isFailure
        icon="alert-circle-outline"
        title={t('crash.title')}
        description={t('crash.description')}
      >
        <Button label={t('retry')} onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}
