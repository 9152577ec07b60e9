import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Label from '../../components/Label';
import { useWorkspace } from '../../global/hooks';
import { dark, radius, space } from '../../global/theme';
import DragGhost from './DragGhost';
import { useConflicts } from './use-conflicts';
import { useMissingFiles } from './use-missing-files';

const PATIENCE_MS = 400;

/** Takes all touches while files change, and says so if that lasts. */
function Working() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.cover} onStartShouldSetResponder={() => true}>
      {isSlow && (
        <View role="status" style={styles.working}>
          <ActivityIndicator color={dark.text} />
          <Label style={styles.words}>Updating files…</Label>
        </View>
      )}
    </View>
  );
}

/** The part of the file dock that covers the whole editor, and works while the dock is hidden. */
export default function FileLayer() {
  const busy = useStore(useWorkspace().fileOps.store, (state) => state.busy);
  useConflicts();
  useMissingFiles();
  return busy ? <Working /> : <DragGhost />;
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  working: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.dialog,
    backgroundColor: dark.glass,
  },
  words: { color: dark.text },
});
