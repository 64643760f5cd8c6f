import { Component } from 'react';
import StatePanel from './StatePanel';

/** Replaces a tree that failed to render with a retry panel. React offers this only to class components. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.logger.logError('Rendering failed', error);
  }

  render() {
    const { t, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <StatePanel
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('common.retry')}
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
