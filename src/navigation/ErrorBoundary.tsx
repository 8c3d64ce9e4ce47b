import { Component, type ReactNode } from 'react';

import { queryClient } from '../api/queryClient';
import { Card, EmptyState, Page } from '../components/shared';

interface State {
  hasError: boolean;
}

/** Without a boundary, an error thrown during render terminates the native app. */
export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  private readonly resetError = (): void => {
    // A cached response may be the cause, and would throw again.
    queryClient.clear();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page narrow hideBanner title="Vialtrail">
        <Card scroll>
          <EmptyState
            icon="warning-outline"
            tone="red"
            title="This screen stopped working"
            message="Signed work that was saved is safe, and is still being sent. If you were in the middle of an action, check whether it is on the record before you repeat it."
            action={{ variant: 'primary', label: 'Start again', onPress: this.resetError }}
          />
        </Card>
      </Page>
    );
  }
}
