import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { logWarning } from '../logger';
import { ErrorFallback } from './ErrorFallback';

interface RetryBoundaryState {
  hasError: boolean;
}

/** An error boundary. Retry mounts the children again. */
export class RetryBoundary extends Component<PropsWithChildren, RetryBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RetryBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    logWarning('Rendering failed', error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback kind="unexpected" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
