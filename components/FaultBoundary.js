import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../global/theme';
import EmptyState from './EmptyState';

/** Keeps a fault in drawing one part from taking the rest of the app, and Save, with it. */
export default class FaultBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    this.props.onFault?.(error);
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <EmptyState
        compact
        tone="error"
        title={this.props.title ?? 'This panel failed'}
        message={this.state.error.message}
        actions={[{ label: 'Try Again', onPress: () => this.setState({ error: null }) }]}
        style={styles.panel}
      />
    );
  }
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.surface },
});
