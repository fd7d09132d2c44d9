import { Component, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface RenderFailureBoundaryProps {
  children: ReactNode;
  onGoBack?: () => void;
}

/** Replaces a subtree that throws while rendering. React itself logs the error. */
export class RenderFailureBoundary extends Component<
  RenderFailureBoundaryProps,
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    const { children, onGoBack } = this.props;
    if (!this.state.hasFailed) {
      return children;
    }
    return (
      <Screen
        footer={
          onGoBack && (
            <Button label="Go back" variant="outlined" onPress={onGoBack} />
          )
        }
      >
        <ErrorState
          message="This screen ran into a problem. Your saved work is safe."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Screen>
    );
  }
}
