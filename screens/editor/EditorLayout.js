import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import FaultBoundary from '../../components/FaultBoundary';
import Notice from '../../components/Notice';
import { useDialogs } from '../../components/use-dialogs';
import { useKeyboardHeight } from '../../components/use-keyboard-height';
import { isTablet } from '../../core/app/dock-layout';
import FileLayer from '../../docks/files/FileLayer';
import QuickOpenButton from '../../docks/files/QuickOpenButton';
import InspectorDock from '../../docks/inspector/InspectorDock';
import OutputDock from '../../docks/output/OutputDock';
import SceneTabs from '../../docks/scene-tree/SceneTabs';
import ScriptDock from '../../docks/script/ScriptDock';
import { useWorkspace } from '../../global/hooks';
import { colors, sizes, space } from '../../global/theme';
import TopBar from '../../navigation/TopBar';
import Viewport from '../../viewport/Viewport';
import DockGrip from './DockGrip';
import LeftDock from './LeftDock';
import { useDockWidth } from './use-dock-width';
import { useEditorMenu } from './use-editor-menu';
import { usePanels } from './use-panels';

const guarded = (panel) => <FaultBoundary>{panel}</FaultBoundary>;

// Made once, so that React skips them when the layout around them changes.
const SCENE_VIEW = (
  <>
    <SceneTabs />
    {guarded(<Viewport />)}
  </>
);
const SCRIPT_VIEW = guarded(<ScriptDock />);
const INSPECTOR = guarded(<InspectorDock />);
const OUTPUT = guarded(<OutputDock />);
const FILE_LAYER = <FileLayer />;

export default function EditorLayout({ runner }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tablet = isTablet(useWindowDimensions());
  const inScript = useStore(workspace.tabs.store, (state) => state.mode === 'script');
  const typing = useStore(workspace.tabs.store, (state) => state.typing);
  const notices = useStore(workspace.store, (state) => state.notices);
  const { shown, set } = usePanels();
  const [left, right] = [useDockWidth('left'), useDockWidth('right')];
  const showMenu = useEditorMenu(runner, () => set('right', true));

  // A keyboard that a dialog raised leaves the editor behind it as it is.
  const underDialog = useStore(dialogs.store, (state) => state.stack.length > 0);
  const keyboardHeight = useKeyboardHeight();
  const keyboard = underDialog ? 0 : keyboardHeight;
  const codeAlone = typing && !tablet;
  const barAway = codeAlone || (keyboard > 0 && !tablet);

  useEffect(() => {
    if (notices.length === 0) return;
    dialogs.toast(notices.join('\n'), { icon: 'information-outline' });
    workspace.clearNotices();
  }, [notices, dialogs, workspace]);

  // Borders paint the unsafe edges, and leave the middle clear for the engine's picture.
  const edges = {
    borderTopWidth: insets.top,
    borderLeftWidth: insets.left,
    borderRightWidth: insets.right,
    borderBottomWidth: Math.max(insets.bottom, keyboard),
  };
  const dock = (side, { style }) => [
    shown[side] && !codeAlone ? [styles.dock, styles[side]] : styles.away,
    style,
  ];

  return (
    <View style={styles.fill}>
      <View testID="editor" style={[styles.frame, edges]}>
        <View style={barAway && styles.away}>
          <TopBar
            outputShown={shown.output}
            onToggleOutput={() => set('output', !shown.output)}
            onBack={navigation.goBack}
            onRun={() => runner.run()}
            onStop={() => dialogs.attempt(workspace.run.stop)}
            onMenu={showMenu}
          >
            <QuickOpenButton />
          </TopBar>
          {workspace.recovery && (
            <Notice
              tone="warning"
              icon="shield-outline"
              message="Recovery: tool scripts and plugins are turned off."
              slim
              style={styles.banner}
            />
          )}
        </View>
        <View style={styles.body}>
          <Animated.View testID="left-dock" style={dock('left', left)}>
            <LeftDock stacked={tablet} />
          </Animated.View>
          <View style={styles.fill}>
            <View style={[styles.fill, keyboard === 0 && !inScript && styles.roomy]}>
              <View style={styles.clipped}>{inScript ? SCRIPT_VIEW : SCENE_VIEW}</View>
              {!codeAlone && (
                <>
                  <DockGrip
                    side="left"
                    name="scene and files"
                    shown={shown.left}
                    atTop={inScript}
                    sizing={left}
                    onShow={(on) => set('left', on)}
                  />
                  <DockGrip
                    side="right"
                    name="inspector"
                    shown={shown.right}
                    sizing={right}
                    onShow={(on) => set('right', on)}
                  />
                </>
              )}
            </View>
            {shown.output && (
              <View style={typing ? styles.away : [styles.dock, styles.output]}>{OUTPUT}</View>
            )}
          </View>
          <Animated.View testID="right-dock" style={dock('right', right)}>
            {INSPECTOR}
          </Animated.View>
        </View>
      </View>
      {FILE_LAYER}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  // The tabs, then the grips between the viewport's two rows of tools.
  roomy: { minHeight: 4 * sizes.target + 2 * space.xs },
  clipped: { flex: 1, overflow: 'hidden' },
  away: { display: 'none' },
  frame: { flex: 1, borderColor: colors.surface },
  banner: { borderRadius: 0, paddingLeft: 15 },
  body: { flex: 1, flexDirection: 'row' },
  dock: { overflow: 'hidden', borderColor: colors.divider, backgroundColor: colors.surface },
  left: { borderRightWidth: 1 },
  right: { borderLeftWidth: 1 },
  output: { height: '44%', maxHeight: 240, flexShrink: 1, borderTopWidth: 1 },
});
