import {Component, type ReactNode} from 'react';
import {Button} from './ui/Button';
import {StatusView} from './ui/StatusView';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  state = {hasFailed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasFailed: true};
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <StatusView
        icon="alert-triangle"
        title="Something went wrong"
        detail="Your films are still on this device.">
        <Button
          label="Try again"
          onPress={() => this.setState({hasFailed: false})}
        />
      </StatusView>
    );
  }
}
