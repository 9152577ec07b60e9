import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../components/Button';
import Icon from '../components/Icon';
import Label from '../components/Label';
import { useDialogs } from '../components/use-dialogs';
import { useWorkspace } from '../global/hooks';
import { dark, space } from '../global/theme';

export default function NoScene() {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const opening = useStore(workspace.store, (state) => state.opening);
  const error = useStore(workspace.scenes.store, (state) => state.error);
  const reason = error?.message ?? 'Open or make a scene to see it here.';
  const openAsText = () =>
    workspace.open(workspace.tabs.store.getState().scenePath, { line: error.line });
  return (
    <View style={styles.page}>
      <Icon name={error ? 'alert-outline' : 'movie-open-outline'} size={44} color={dark.caption} />
      <Label numberOfLines={4} style={styles.text}>
        {opening ? 'Opening…' : reason}
      </Label>
      {error ? <Button label="Open as Text" onPress={() => dialogs.attempt(openAsText)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
    backgroundColor: dark.ground,
  },
  text: { color: dark.caption, textAlign: 'center' },
});
