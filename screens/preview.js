import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDialogs } from '../components/use-dialogs';
import { errorsOfRun, isParseError } from '../core/engine/output';
import { isLive } from '../core/engine/run';
import { trayOnly } from '../core/engine/touch-plan';
import OutputDock from '../docks/output/OutputDock';
import { useWorkspace } from '../global/hooks';
import { card, space } from '../global/theme';
import EngineHole from '../viewport/EngineHole';
import PreviewBar from '../viewport/preview/PreviewBar';
import RunFailure from '../viewport/preview/RunFailure';
import RunProgress from '../viewport/preview/RunProgress';
import ExtraButtons from '../viewport/touch-controls/ExtraButtons';
import TouchSurface from '../viewport/touch-controls/TouchSurface';

// The panel ends above the stick, so that the game can be played while it is read.
const STICK_ROOM = 136;

/** Follows `byDefault` until the user chooses. */
function useSwitch(byDefault) {
  const [choice, setChoice] = useState(null);
  const isOn = choice ?? byDefault;
  return { isOn, toggle: () => setChoice(!isOn) };
}

export default function Preview({ navigation }) {
  const workspace = useWorkspace();
  return workspace && <Game workspace={workspace} navigation={navigation} />;
}

function Game({ workspace, navigation }) {
  const dialogs = useDialogs();
  const { run, services, project } = workspace;
  const session = useStore(run.store, (state) => state.session);
  const planned = useStore(run.store, (state) => state.controls);
  const controls = useSwitch(!useStore(run.store, (state) => state.hasOwnControls));
  // A script that does not compile does nothing, which would look like a game that ignores you.
  const output = useSwitch(
    useStore(workspace.output.store, (state) => errorsOfRun(state, session.id).some(isParseError)),
  );
  const shown = useMemo(
    () => (controls.isOn ? planned : trayOnly(planned)),
    [controls.isOn, planned],
  );
  const extras = useSwitch(false);
  const barAtLeft = useSwitch(false);

  usePreventRemove(isLive(session), run.stop);

  useEffect(() => {
    if (session.state === 'ended') navigation.goBack();
  }, [navigation, session.state]);

  useEffect(() => {
    const follow = (state) => dialogs.attempt(() => run.setBackground(state !== 'active'));
    const listener = AppState.addEventListener('change', follow);
    return () => listener.remove();
  }, [dialogs, run]);

  if (session.state === 'failed') {
    const { scenePath, debugFlags } = session;
    const actions = [
      { label: 'Back to Editor', onPress: () => navigation.goBack() },
      { label: 'Run Again', icon: 'play', onPress: () => run.start({ scenePath, debugFlags }) },
    ];
    return (
      <RunFailure session={session} actions={actions}>
        <OutputDock onOpened={() => navigation.goBack()} />
      </RunFailure>
    );
  }

  const isRunning = session.state === 'running';
  return (
    <EngineHole engineSession={services.engineSession}>
      <StatusBar hidden />
      {isRunning ? (
        <TouchSurface input={run.input} controls={shown} />
      ) : (
        <RunProgress
          message={session.state === 'starting' ? `Starting ${project.name}…` : 'Stopping…'}
        />
      )}
      <SafeAreaView style={styles.layer}>
        <View style={[styles.chrome, barAtLeft.isOn && styles.mirrored]}>
          <View style={styles.corner}>
            {output.isOn && (
              <View style={styles.output}>
                <OutputDock onOpened={run.stop} />
              </View>
            )}
          </View>
          <PreviewBar
            session={session}
            output={output}
            controls={controls}
            extras={shown.extras.length > 0 ? extras : null}
            atLeft={barAtLeft}
          />
          {isRunning && extras.isOn && <ExtraButtons input={run.input} extras={shown.extras} />}
        </View>
      </SafeAreaView>
    </EngineHole>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  chrome: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    margin: space.sm,
    pointerEvents: 'box-none',
  },
  mirrored: { flexDirection: 'row-reverse' },
  corner: { flex: 1, maxWidth: 460, pointerEvents: 'box-none' },
  output: { ...card, flex: 1, maxHeight: 360, marginBottom: STICK_ROOM },
});
