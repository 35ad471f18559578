import { Component } from 'react';

export class ErrorBoundary extends Component {
  state = { failure: null };

  static getDerivedStateFromError(error) {
    return { failure: { error } };
  }

  render() {
    const { renderFailure, children } = this.props;
    if (!this.state.failure) return children;
    return renderFailure({
      ...this.state.failure,
      onRetry: () => this.setState({ failure: null }),
    });
  }
}
