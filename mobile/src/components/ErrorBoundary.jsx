import { Component } from 'react';
import { i18n } from '../i18n/i18n';
import { EmptyState } from './EmptyState';
import { Page } from './Page';

/** Keeps a screen that throws from taking the app down with it. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page header={this.props.header}>
        <EmptyState
          tone="error"
          icon="alert-circle-outline"
          title={i18n.t('common.crashed')}
          hint={i18n.t('common.crashedHint')}
          action={{
            title: i18n.t('common.retry'),
            icon: 'refresh',
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </Page>
    );
  }
}
