import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../../monitoring/CrashReporter';
import { FailureView } from './FailureView';

export class ErrorBoundary extends Component<{
  crashReporter: CrashReporter;
  children: ReactNode;
}> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  override render() {
    return this.state.hasError ? (
      <FailureView cause="crash" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
