import { Component } from 'react';

import { ErrorScreen } from './ErrorScreen.js';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (error) {
      return <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
    }
    return this.props.children;
  }
}
