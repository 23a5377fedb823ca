import {Component, type ReactNode} from 'react';
import {CrashScreen} from '../screens/CrashScreen';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  handleRestart = () => this.setState({hasError: false});

  render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={this.handleRestart} />
    ) : (
      this.props.children
    );
  }
}
