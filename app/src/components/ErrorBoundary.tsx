import { Component, type ReactNode } from 'react';
import { t } from '../localization';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="circleAlert"
        tone="error"
        title={t('common.loadFailed')}
        message={t('failure.unknown')}
        action={{ label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
