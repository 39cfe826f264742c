import { Component, type ReactNode } from 'react';
import { t } from '../localization';
import { reportCrash } from '../services/crashReports';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="circleAlert"
        tone="error"
        title={t('crash.title')}
        message={t('crash.help')}
        action={{ label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
