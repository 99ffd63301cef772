import { NavigationContext } from '@react-navigation/native';
import { Component, use, type PropsWithChildren } from 'react';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type Props = PropsWithChildren<{ fillsScreen?: boolean }>;

/** A screen that crashes takes its header with it. */
function WayBack() {
  const navigation = use(NavigationContext);
  return (
    navigation?.canGoBack() && (
      <Button
        kind="outline"
        size="capsule"
        label="Back"
        onPress={navigation.goBack}
      />
    )
  );
}

/** Keeps a crash inside one card or screen, and offers to draw it again. */
export class ErrorBoundary extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { children, fillsScreen } = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    const Frame = fillsScreen ? Screen : Card;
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
          {fillsScreen && <WayBack />}
        </EmptyState>
      </Frame>
    );
  }
}
