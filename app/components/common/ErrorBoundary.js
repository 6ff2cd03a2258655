import { Component } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <View style={[layout.fill, layout.centred]}>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          text="Your drafts and unsent messages are safe."
          action={{ title: 'Try again', onPress: () => this.setState({ failed: false }) }}
        />
      </View>
    );
  }
}
