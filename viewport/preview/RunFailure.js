import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import EmptyState from '../../components/EmptyState';
import { describeError } from '../../core/engine/output';
import { card, dark, space } from '../../global/theme';

/** Why a run failed, beside its `children`, the Errors panel. */
export default function RunFailure({ session: { reason, lastError }, actions, children }) {
  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.cards}>
        <View style={styles.card}>
          <EmptyState
            tone="error"
            icon="alert-circle-outline"
            title="The run failed"
            message={lastError ? `${reason}\n${describeError(lastError)}` : reason}
            actions={actions}
          />
        </View>
        <View style={styles.card}>{children}</View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: dark.ground },
  cards: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    width: '100%',
    maxWidth: 920,
    maxHeight: 440,
    padding: space.md,
  },
  card: { ...card, flex: 1 },
});
