import { Component, type ReactNode } from 'react';
import { FailurePage } from '../pages/failure';
import { logError } from '../shared/lib';

interface Props {
  onError: () => void;
  children: ReactNode;
}

interface State {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    logError('render', error);
    this.props.onError();
  }

  override render(): ReactNode {
    if (this.state.hasFailed) {
      return <FailurePage cause="render" onRetry={() => this.setState({ hasFailed: false })} />;
    }
    return this.props.children;
  }
}
