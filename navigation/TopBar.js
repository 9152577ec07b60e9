import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import Label from '../components/Label';
import PillTabs from '../components/PillTabs';
import { useDialogs } from '../components/use-dialogs';
import { isLive } from '../core/engine/run';
import { showMode } from '../core/workspace/open-file';
import { useWorkspace } from '../global/hooks';
import { colors, sizes, space, type } from '../global/theme';
import HistoryButtons from './HistoryButtons';

const MODES = [
  { value: '2d', label: '2D' },
  { value: '3d', label: '3D' },
  { value: 'script', label: 'Script' },
];
const WIDTH_WITH_TITLE = 720;

/** The Editor's one bar. It wraps where the window is too narrow; `children` join its tools. */
export default function TopBar({
  onBack,
  onRun,
  onStop,
  onMenu,
  onToggleOutput,
  outputShown,
  children,
}) {
  const workspace = useWorkspace();
  const { project, tabs, output, run } = workspace;
  const { attempt } = useDialogs();
  const mode = useStore(tabs.store, (state) => state.mode);
  const errorCount = useStore(output.store, (state) => state.errors.length);
  const canStop = useStore(run.store, (state) => isLive(state.session));
  const hasTitle = useWindowDimensions().width >= WIDTH_WITH_TITLE;

  return (
    <View role="toolbar" aria-label="Editor" style={styles.bar}>
      <View style={[styles.group, styles.start]}>
        <IconButton icon="arrow-left" label="Back to projects" onPress={onBack} />
        {hasTitle && (
          <Label role="heading" style={styles.title}>
            {project.name}
          </Label>
        )}
        <PillTabs
          tabs={MODES}
          value={mode}
          onChange={(next) => attempt(() => showMode(workspace, next))}
        />
        {hasTitle && <View style={styles.spacer} />}
      </View>
      <View style={styles.group}>
        <HistoryButtons />
        {children}
        <IconButton
          icon="console"
          label="Errors and output"
          badge={errorCount}
          active={outputShown}
          onPress={onToggleOutput}
        />
      </View>
      <View style={styles.group}>
        <Button icon="play" label="Run" slim style={styles.run} onPress={onRun} />
        <IconButton icon="stop" label="Stop" disabled={!canStop} onPress={onStop} />
        <IconButton icon="dots-vertical" label="Menu" onPress={onMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  group: { height: sizes.target, flexDirection: 'row', alignItems: 'center' },
  start: { flexGrow: 1, flexShrink: 1, flexBasis: 215 },
  title: { ...type.subheading, flex: 5, marginRight: space.sm },
  spacer: { flex: 1 },
  run: { marginLeft: space.sm },
});
