import { Component, type PropsWithChildren } from 'react';

import type { Logger } from '../../../services/device';
import { RenderFailureScreen } from '../screens/RenderFailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{ logger: Logger }>,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.logger.logError('Rendering failed', error);
  }

  override render() {
    if (this.state.hasError) {
      return <RenderFailureScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
