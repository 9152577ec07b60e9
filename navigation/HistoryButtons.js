import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../components/IconButton';
import { useDialogs } from '../components/use-dialogs';
import { useKeyboardHeight } from '../components/use-keyboard-height';
import { activePath } from '../core/workspace/tabs';
import { useWorkspace } from '../global/hooks';
import { colors } from '../global/theme';
import { finishTyping } from './finish-typing';

export default function HistoryButtons() {
  const { documents, tabs } = useWorkspace();
  const { attempt } = useDialogs();
  const path = useStore(tabs.store, activePath);
  const canUndo = useStore(documents.store, () => Boolean(path) && documents.canUndo(path));
  const canRedo = useStore(documents.store, () => Boolean(path) && documents.canRedo(path));
  const unsaved = useStore(documents.store, () => documents.dirtyPaths().length > 0);
  // A field may hold text that is not in its document yet.
  const inField = useKeyboardHeight() > 0;

  // Code is committed as it is typed, so its keyboard can stay up.
  const settle = async () => tabs.store.getState().typing || finishTyping();
  const handler = (action, title) => () => attempt(() => settle().then(action), { title });

  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={handler(() => documents.undo(path), 'That can’t be undone yet')}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={handler(() => documents.redo(path), 'That can’t be redone yet')}
      />
      <View>
        <IconButton
          icon="content-save-outline"
          label="Save"
          disabled={!unsaved && !inField}
          onPress={handler(documents.saveAll, 'Your changes were not saved')}
        />
        {unsaved && <View style={styles.dot} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 8,
    right: 7,
    width: 11,
    height: 11,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
