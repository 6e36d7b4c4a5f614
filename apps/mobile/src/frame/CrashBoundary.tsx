import { Component, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@msd/ui';

interface CrashBoundaryProps {
  fallback: (retry: () => void) => ReactNode;
  /** What the children are drawn from. A new one gets another try. */
  source?: unknown;
  children: ReactNode;
}

/** Keeps a crash to its own part of the app, so that the rest stays usable. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private readonly retry = (): void => this.setState({ hasCrashed: false });

  override componentDidUpdate({ source }: CrashBoundaryProps): void {
    if (this.state.hasCrashed && source !== this.props.source) this.retry();
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? this.props.fallback(this.retry) : this.props.children;
  }
}

export function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This screen could not be shown"
      message="The other screens still work, and your edits are safe."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** Calls `draw` below the boundary, where its errors are caught. */
export function Drawn({ draw }: { draw: () => ReactNode }): ReactNode {
  return draw();
}
