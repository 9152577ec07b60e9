import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import { useDialogs } from '../../components/use-dialogs';
import { errorsOfRun } from '../../core/engine/output';
import { needsRestart } from '../../core/engine/run';
import { useWorkspace } from '../../global/hooks';
import { dark, fonts, radius, space } from '../../global/theme';

const DEBUG_OPTIONS = [
  { flag: 'collisions', label: 'Collision shapes', icon: 'vector-square' },
  { flag: 'navigation', label: 'Navigation', icon: 'map-marker-path' },
  { flag: 'fps', label: 'FPS', icon: 'speedometer' },
];

function FrameRate({ run }) {
  const fps = useStore(run.store, (state) => state.fps);
  return <Label style={styles.fps}>{`${fps ?? '–'} FPS`}</Label>;
}

/** Each prop but the session is a switch, `{ isOn, toggle }`; `extras` is null where there are none. */
export default function PreviewBar({ session, output, controls, extras, atLeft }) {
  const workspace = useWorkspace();
  const { run } = workspace;
  const dialogs = useDialogs();
  const errorCount = useStore(
    workspace.output.store,
    (state) => errorsOfRun(state, session.id).length,
  );

  function showOptions() {
    const debugItem = ({ flag, ...look }) => {
      const checked = session.debugFlags.includes(flag);
      const detail = needsRestart(flag) ? 'Restarts the game' : undefined;
      return { ...look, checked, detail, onPress: () => run.setDebugFlag(flag, !checked) };
    };
    dialogs.menu({
      title: 'Preview',
      items: [
        ...DEBUG_OPTIONS.map(debugItem),
        {
          label: 'Touch controls',
          icon: 'gamepad-variant-outline',
          checked: controls.isOn,
          onPress: controls.toggle,
        },
        {
          label: `Move this bar to the ${atLeft.isOn ? 'right' : 'left'}`,
          icon: 'swap-horizontal',
          onPress: atLeft.toggle,
        },
        { label: 'Restart', icon: 'restart', onPress: run.restart },
      ],
    });
  }

  return (
    <View style={styles.bar}>
      {session.debugFlags.includes('fps') && <FrameRate run={run} />}
      {extras && (
        <IconButton
          onDark
          icon="gamepad-circle-outline"
          label="More game buttons"
          active={extras.isOn}
          onPress={extras.toggle}
        />
      )}
      <IconButton
        onDark
        icon="console-line"
        label="Errors and output"
        badge={errorCount}
        active={output.isOn}
        onPress={output.toggle}
      />
      <IconButton onDark icon="tune-variant" label="Preview options" onPress={showOptions} />
      <Button kind="dark" icon="stop" label="Stop" onPress={run.stop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.base,
    backgroundColor: dark.glass,
  },
  fps: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    fontSize: 12,
    fontFamily: fonts.mono,
    color: dark.success,
  },
});
