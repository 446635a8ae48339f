import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface State {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        title="Something went wrong"
        message="This screen could not be drawn. Your hosts, buttons and log are untouched, and running commands carry on."
      >
        <Button
          label="Try again"
          look="primary"
          icon={RotateCw}
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </EmptyState>
    );
  }
}
