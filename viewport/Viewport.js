import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { NODE_KINDS } from '../core/files/kinds';
import { createViewport } from '../core/view/viewport';
import { useDropTarget } from '../global/drop-targets';
import { useWorkspace } from '../global/hooks';
import { dark, overlay } from '../global/theme';
import EngineHole from './EngineHole';
import NoScene from './NoScene';
import Overlay from './Overlay';
import { useMouse } from './use-mouse';
import ViewportControls from './ViewportControls';

/** The open scene: the engine's picture from behind, the overlay on it, and the tools on top. */
export default function Viewport() {
  const workspace = useWorkspace();
  const hasScene = useStore(workspace.scenes.store, ({ tree }) => Boolean(tree));
  const viewport = useMemo(() => createViewport(workspace, { backdrop: dark.ground }), [workspace]);
  useEffect(() => viewport.attach(), [viewport]);

  const { ref, isOver, isOffered } = useDropTarget({
    accepts: ({ kind }) => hasScene && NODE_KINDS.includes(kind),
    onDrop: ({ path }, { x, y }) => viewport.drop(path, [x, y]),
  });
  useMouse(ref, viewport.cameras);

  const touches = useMemo(() => {
    const { down, move, up, cancel } = viewport.gestures;
    return Gesture.Pan()
      .withTestId('viewport')
      .minDistance(0)
      .runOnJS(true)
      .onTouchesDown((event) => down(event.changedTouches))
      .onTouchesMove((event) => move(event.changedTouches))
      .onTouchesUp((event) => up(event.changedTouches))
      .onTouchesCancelled(cancel);
  }, [viewport]);

  return (
    <EngineHole engineSession={workspace.services.engineSession} style={styles.frame}>
      <View ref={ref} collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={touches}>
          <View
            accessible
            role="img"
            aria-label="Viewport"
            collapsable={false}
            onLayout={({ nativeEvent: { layout } }) =>
              viewport.cameras.setSize([layout.width, layout.height])
            }
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
      </View>
      <Overlay viewport={viewport} />
      {hasScene ? <ViewportControls viewport={viewport} /> : <NoScene />}
      {isOffered && <View style={[styles.offer, isOver && styles.over]} />}
    </EngineHole>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  offer: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: overlay.selection,
    pointerEvents: 'none',
  },
  over: { borderStyle: 'solid', backgroundColor: overlay.selectionFill },
});
