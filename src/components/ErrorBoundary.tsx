import { Component, type PropsWithChildren } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type Props = PropsWithChildren<{ fillsScreen?: boolean }>;

/** Keeps a crash inside one card or screen, and offers to draw it again. */
export class ErrorBoundary extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    const Frame = this.props.fillsScreen ? Screen : Card;
    return (
      <Frame>
        <EmptyState
          icon="warning-outline"
          title="This could not be shown"
          message="Nothing was lost."
        >
          <Button
            label="Retry"
            size="capsule"
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </Frame>
    );
  }
}
