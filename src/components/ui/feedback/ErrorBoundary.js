import { Component } from 'react';

export class ErrorBoundary extends Component {
  state = { failure: null };

  static getDerivedStateFromError(error) {
    return { failure: { error } };
  }

  render() {
    const { fallback: Fallback, children } = this.props;
    if (!this.state.failure) return children;
    return <Fallback {...this.state.failure} onRetry={() => this.setState({ failure: null })} />;
  }
}
