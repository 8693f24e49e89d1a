import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { navigateBack } from '@/src/components/ui/navigate-back';
import { Screen } from '@/src/components/ui/Screen';
import { RETRY_MESSAGE } from '@/src/format/error-messages';

/**
 * Replaces `children` after a render error. It belongs below `StoresProvider`: a boundary exported from the root
 * route would create new stores on retry, while a job of the previous stores is still writing.
 */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ canGoBack?: boolean }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen testID="error-screen">
        <EmptyState
          icon="alert-circle"
          title="Something went wrong"
          message={`Your videos and scores are safe. ${RETRY_MESSAGE}`}
        >
          <ActionButton label="Try again" icon="refresh" onPress={() => this.setState({ hasError: false })} />
          {this.props.canGoBack && <ActionButton label="Go back" variant="neutral" onPress={navigateBack} />}
        </EmptyState>
      </Screen>
    );
  }
}
