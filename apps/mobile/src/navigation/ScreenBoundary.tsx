import { Component, type ReactNode } from 'react';

import { EmptyState } from '@msd/ui';

import { Page } from '../frame';

/** Keeps a crash to its own screen, so that the rest of the app stays usable. */
export class ScreenBoundary extends Component<{ title: string; children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Page title={this.props.title}>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen could not be shown"
          message="The other screens still work, and your edits are safe."
          action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Page>
    );
  }
}
