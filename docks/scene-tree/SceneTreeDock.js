import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import Skeleton from '../../components/Skeleton';
import { useDialogs } from '../../components/use-dialogs';
import { useWorkspace } from '../../global/hooks';
import { addNode, newScene } from './creating';
import NodeList from './NodeList';

function emptyState(ui, { path, tree, error }) {
  const action = (label, run) => [{ label, onPress: () => ui.dialogs.attempt(run) }];
  if (!path) {
    const actions = action('New Scene', () => newScene(ui));
    return { icon: 'movie-open-outline', message: 'No scene is open.', actions };
  }
  if (tree) {
    const actions = action('Add Root', () => addNode(ui));
    return { icon: 'file-tree-outline', message: 'This scene has no nodes yet.', actions };
  }
  return {
    tone: 'error',
    message: error ? `${error.reason} at line ${error.line}` : 'This file holds no scene.',
    actions: action('Open as Text', () =>
      ui.workspace.open(path, { asText: true, line: error?.line }),
    ),
  };
}

export default function SceneTreeDock() {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const ui = useMemo(() => ({ workspace, dialogs }), [workspace, dialogs]);
  const tree = useStore(workspace.scenes.store, (state) => state.tree);
  const error = useStore(workspace.scenes.store, (state) => state.error);
  const path = useStore(workspace.tabs.store, (state) => state.scenePath);
  const opening = useStore(workspace.store, (state) => state.opening);
  const [width, setWidth] = useState(200);

  function renderBody() {
    if (tree?.root) return <NodeList key={tree.path} ui={ui} tree={tree} width={width} />;
    if (opening && !path) return <Skeleton />;
    return <EmptyState compact {...emptyState(ui, { path, tree, error })} />;
  }

  // A hidden dock measures nothing, and keeps the layout that it had.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  return (
    <View style={styles.dock} onLayout={measure}>
      {renderBody()}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1 },
});
