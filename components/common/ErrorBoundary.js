// Replaces a subtree that failed to render with a message and a way to try again.

import { Component } from 'react';

import EmptyState from './EmptyState';

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        hint="Your saved work is safe on this device."
        action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
      >
        {this.props.fallbackAction}
      </EmptyState>
    );
  }
}
