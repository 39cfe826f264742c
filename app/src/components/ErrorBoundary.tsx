import { Component, type ReactNode } from 'react';
import { t } from '../localization';
import { reportCrash } from '../services/crashReports';
import { isOnline } from '../store/connection';
import { queryClient } from '../store/queryClient';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  retry = (): void => {
    // A saved reply that caused the crash would cause it again. Offline, it is all there is.
    if (isOnline()) queryClient.removeQueries();
    this.setState({ crashed: false });
  };

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="circleAlert"
        tone="error"
        title={t('crash.title')}
        message={t('crash.help')}
        action={{ label: t('common.retry'), onPress: this.retry }}
      />
    );
  }
}
