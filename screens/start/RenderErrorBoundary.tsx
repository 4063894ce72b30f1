import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

/** Sits below the stores, so that a render error loses no edit and autosave keeps running. */
export class RenderErrorBoundary extends Component<
  { readonly children: ReactNode },
  { readonly hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        icon="alert-triangle"
        title="Something went wrong"
        message="This screen could not be shown. Your patterns are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
