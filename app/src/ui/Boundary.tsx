import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { Stack } from './layout';
import { ErrorState } from './states';

/** Keeps a screen that fails, or whose code went away with an upgrade, from blanking the whole app. */
export class Boundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Stack grow justify="center">
        <ErrorState
          message="Something went wrong on this screen. What you had saved is safe."
          onRetry={() => reloadAppAsync()}
        />
      </Stack>
    );
  }
}
