import { Component, type ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';

type State = { hasError: boolean; hasBeenReset: boolean };

/** Replaces its children with `ErrorScreen` when one fails to render. A reset mounts them afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false, hasBeenReset: false };

  static getDerivedStateFromError(): Partial<State> {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        isRepeatedError={this.state.hasBeenReset}
        onReset={() => this.setState({ hasError: false, hasBeenReset: true })}
      />
    );
  }
}
