import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../components/IconButton';
import { useDialogs } from '../components/use-dialogs';
import { SNAP, TOOL } from '../core/view/view-prefs';
import { usePref, useWorkspace } from '../global/hooks';
import { dark, radius, space } from '../global/theme';
import FlyControls from './FlyControls';
import StageLine from './StageLine';
import ViewMenuButton from './ViewMenuButton';

const STACKED_FROM_HEIGHT = 240;

const TOOLS = [
  { value: 'move', label: 'Move', icon: 'cursor-move' },
  { value: 'rotate', label: 'Rotate', icon: 'rotate-right' },
  { value: 'scale', label: 'Scale', icon: 'arrow-expand' },
];

/** Along the top and bottom only: the docks' grips are at the middle of the sides. */
export default function ViewportControls({ viewport }) {
  const { cameras } = viewport;
  const dialogs = useDialogs();
  const is3D = useStore(useWorkspace().tabs.store, ({ mode }) => mode === '3d');
  const isFlying = useStore(cameras.store, (state) => state.isFlying) && is3D;
  const isLow = useStore(cameras.store, ({ size }) => size?.[1] < STACKED_FROM_HEIGHT);
  const [tool, setTool] = usePref(TOOL);
  const [isSnapping, setSnapping] = usePref(SNAP);

  function choose(value) {
    setTool(value);
    cameras.setFlying(false);
  }

  return (
    <View style={styles.layer}>
      <View style={styles.top}>
        <View role="toolbar" aria-label="Viewport tools" style={[styles.glass, styles.tools]}>
          {TOOLS.map(({ value, label, icon }) => (
            <IconButton
              key={value}
              onDark
              icon={icon}
              label={`${label} tool`}
              active={tool === value && !isFlying}
              onPress={() => choose(value)}
            />
          ))}
          <IconButton
            onDark
            icon="magnet"
            label="Snap"
            active={isSnapping}
            onPress={() => setSnapping(!isSnapping)}
          />
        </View>
        <ViewMenuButton viewport={viewport} is3D={is3D} style={!is3D && styles.glass} />
      </View>
      <View style={styles.bottom}>
        {isFlying && <FlyControls cameras={cameras} />}
        <View style={styles.middle}>{!isFlying && <StageLine viewport={viewport} />}</View>
        <View style={[styles.glass, isLow && styles.across]}>
          {is3D && (
            <IconButton
              onDark
              icon="airplane"
              label="Fly"
              active={isFlying}
              onPress={() => cameras.setFlying(!isFlying)}
            />
          )}
          <IconButton
            onDark
            icon="image-filter-center-focus"
            label="Frame Selected"
            onPress={() => dialogs.attempt(viewport.frameSelected)}
          />
        </View>
      </View>
    </View>
  );
}

const row = { flexDirection: 'row', gap: space.xs, pointerEvents: 'box-none' };

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFillObject,
    padding: space.xs,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  top: { ...row, alignItems: 'flex-start', justifyContent: 'space-between' },
  bottom: { ...row, alignItems: 'flex-end' },
  middle: { ...row, flex: 1 },
  glass: {
    borderRadius: radius.dialog,
    backgroundColor: dark.glass,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: dark.border,
  },
  across: { flexDirection: 'row' },
  tools: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
