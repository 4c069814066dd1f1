import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Screen } from './screen';
import { StateView } from './state-view';

type ErrorBoundaryProps = { children: ReactNode; onRetry: () => void };
type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  retryRendering = (): void => {
    this.props.onRetry();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateView
          icon={TriangleAlert}
          tone="fair"
          title="Something went wrong"
          message="Wayping couldn’t show this screen. Your saved tests are still on this phone."
          action={{ label: 'Try again', onPress: this.retryRendering }}
        />
      </Screen>
    );
  }
}
