import { Component, type ReactNode } from 'react';
import { reportError } from '../../utils/platform/errorReports';
import { Backdrop } from './Backdrop';
import { ErrorState } from './ErrorState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(error: unknown): void {
    reportError(error);
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Backdrop>
        <ErrorState
          title="Well, this is a pickle"
          message="Something went wrong on this screen. Your polls and votes are safe."
          onRetry={() => this.setState({ failed: false })}
        />
      </Backdrop>
    );
  }
}
