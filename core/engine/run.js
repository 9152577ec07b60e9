import { createStore } from 'zustand/vanilla';
import { DEBUG_DEFAULTS } from '../app/prefs.js';
import { UserError } from '../errors.js';
import { createInTurn } from '../in-turn.js';
import { findMainScene } from '../workspace/last-tabs.js';
import { lastErrorOf, leaveCrashNote, readErrorTrail, removeCrashNote } from './crash-note.js';
import { ERROR_TRAIL_FILE } from './engine-paths.js';
import { createGameInput } from './game-input.js';
import { describeLoss } from './newer-properties.js';
import { errorsOfRun } from './output.js';
import { writePlayPack } from './play-pack.js';
import { NO_CONTROLS, planControls } from './touch-plan.js';

// The engine takes these only as it starts.
const DEBUG_ARGS = { collisions: '--debug-collisions', navigation: '--debug-navigation' };
const QUIET_PATIENCE_MS = 300;
const STOP_PATIENCE_MS = 8000;
// With more files than this, the game starts while we look for changes made outside the app.
const QUICK_SCAN_FILES = 500;

export const isLive = (session) => ['starting', 'running', 'stopping'].includes(session?.state);

export const needsRestart = (flag) => flag in DEBUG_ARGS;

/**
 * Plays the project. `store.session` is null or `{ id, projectId, state, startedAt, debugFlags,
 * scenePath }`; a failed one also has a `reason` and its `lastError`.
 */
export function createRun(workspace) {
  const { catalog, services, project, output } = workspace;
  const { engineSession, files } = services;
  const store = createStore(() => ({
    session: null,
    controls: NO_CONTROLS,
    hasOwnControls: false,
    fps: null,
  }));
  const input = createGameInput(engineSession);
  const inTurn = createInTurn();
  // One start of the engine: `{ args, settle, stopListening }`. A restart makes a new one.
  let launch = null;
  let ending = Promise.resolve();
  let isInBackground = false;

  const session = () => store.getState().session;
  const update = (changes) => store.setState({ session: { ...session(), ...changes } });

  function abandonLaunch() {
    launch?.stopListening?.();
    launch?.settle();
    launch = null;
    input.releaseAll();
  }

  async function windDown(failure) {
    try {
      await inTurn(() => removeCrashNote(files));
      await engineSession.stop('play', STOP_PATIENCE_MS);
      update(failure ? { state: 'failed', ...(await failure()) } : { state: 'ended' });
    } catch (error) {
      update({ state: 'failed', reason: error.message, lastError: null });
    }
    output.setSession(null);
  }

  /** `failure()` gives the `{ reason, lastError }` of a run that did not end well. */
  function end(failure) {
    if (!launch) return ending;
    abandonLaunch();
    update({ state: 'stopping' });
    return (ending = windDown(failure));
  }

  async function describeCrash() {
    const trail = await readErrorTrail(files);
    trail.filter((error) => !output.has(error)).forEach(output.report);
    return { reason: 'The game crashed.', lastError: lastErrorOf(trail) };
  }

  function describeRefusal(error) {
    const row = { file: error.file, line: error.line, message: error.reason ?? error.message };
    output.report(row);
    return { reason: 'The game could not start.', lastError: row };
  }

  function onStarted({ failure }) {
    if (failure) {
      const own = errorsOfRun(output.store.getState(), session().id);
      end(() => ({ reason: failure, lastError: own.find(({ file }) => file) ?? lastErrorOf(own) }));
      return;
    }
    update({ state: 'running' });
    launch.settle();
    if (isInBackground)
      followAppState().catch((error) => output.report({ message: error.message }));
  }

  function warnOfOlderEngine(version, gameFacts) {
    for (const { path, newer } of gameFacts) {
      const message = describeLoss(version, newer);
      if (message) output.report({ file: path, severity: 'warning', message });
    }
  }

  function listen(gameFacts) {
    const handlers = {
      ready: ({ version }) => warnOfOlderEngine(version, gameFacts),
      started: onStarted,
      quit: () => end(),
      exit: ({ crashed }) => end(crashed ? describeCrash : undefined),
      fps: ({ fps }) => store.setState({ fps }),
      actions: ({ actions }) => store.setState({ controls: planControls(actions, gameFacts) }),
      'own-controls': () => store.setState({ hasOwnControls: true }),
    };
    const stops = Object.entries(handlers).map(([type, handler]) =>
      engineSession.on(type, handler),
    );
    return () => stops.forEach((stop) => stop());
  }

  async function preparePack(scansFirst) {
    await workspace.documents.checkDisk();
    await workspace.documents.saveAll();
    if (scansFirst) await catalog.refresh();
    const scenePath = session().scenePath ?? (await findMainScene(workspace));
    if (!scenePath) throw new UserError('This project has no main scene. Choose one to run it.');
    return writePlayPack(workspace, scenePath);
  }

  async function restartIfStale(own) {
    const { entries } = catalog.store.getState();
    await catalog.refresh();
    if (launch === own && catalog.store.getState().entries !== entries) await restart();
  }

  async function boot(own) {
    const { entries, ready } = catalog.store.getState();
    const isLarge = entries.size > QUICK_SCAN_FILES;
    // The engine that is there leaves while the pack is made, and none of its messages reach us.
    const [{ packPath, gameFacts }] = await Promise.all([
      preparePack(ready && !isLarge),
      engineSession.stop(),
    ]);
    await inTurn(
      () =>
        launch === own &&
        Promise.all([files.remove(ERROR_TRAIL_FILE), leaveCrashNote(files, project)]),
    );
    if (launch !== own) return;
    own.stopListening = listen(gameFacts);
    const args = [...session().debugFlags.flatMap((flag) => DEBUG_ARGS[flag] ?? []), ...own.args];
    await engineSession.start({ mode: 'play', packPath, args });
    if (ready && isLarge) await restartIfStale(own);
  }

  function begin(args) {
    return new Promise((settle) => {
      const own = (launch = { args, settle });
      boot(own).catch((error) => launch === own && end(() => describeRefusal(error)));
    }).then(() => ending);
  }

  async function restart() {
    if (!launch) return;
    const { args } = launch;
    abandonLaunch();
    output.clear();
    update({ state: 'starting' });
    await begin(args);
  }

  async function goQuiet() {
    let timer;
    const patience = new Promise((resolve) => (timer = setTimeout(resolve, QUIET_PATIENCE_MS)));
    // A game that is stuck or has just ended cannot answer, and is paused all the same.
    await Promise.race([
      Promise.allSettled([engineSession.request('set-quiet', { quiet: true })]),
      patience,
    ]);
    clearTimeout(timer);
  }

  const followAppState = () =>
    inTurn(async () => {
      if (!launch) return;
      if (isInBackground) {
        input.releaseAll();
        // The system may end an app in the background, and that is no crash.
        await Promise.all([goQuiet(), removeCrashNote(files)]);
        if (session().state === 'running') engineSession.setPaused(true);
      } else {
        engineSession.setPaused(false);
        engineSession.send('set-quiet', { quiet: false });
        await leaveCrashNote(files, project);
      }
    });

  function defaultFlags() {
    const defaults = services.prefs.get(DEBUG_DEFAULTS);
    return Object.keys(defaults).filter((flag) => defaults[flag]);
  }

  return {
    store,
    input,
    mainScene: () => findMainScene(workspace),

    /**
     * Saves, packs and plays the main scene or `scenePath`. Resolves once the session is running,
     * ended or failed. `args` are more arguments for Godot.
     */
    async start({ scenePath = null, debugFlags = defaultFlags(), args = [] } = {}) {
      if (isLive(session())) throw new UserError('A preview is already running.');
      if (!workspace.trusted || workspace.recovery) {
        throw new UserError('Running a project runs its code. Open it as trusted first.');
      }
      const id = services.newId();
      isInBackground = false;
      output.clear();
      output.setSession(id);
      const startedAt = new Date().toISOString();
      store.setState({
        ...store.getInitialState(),
        session: { id, projectId: project.id, state: 'starting', startedAt, debugFlags, scenePath },
      });
      await begin(args);
    },

    restart,
    stop: () => end(),
    dispose: () => end(),

    /** `flag` is 'collisions', 'navigation' or 'fps'. The first two start the game again. */
    async setDebugFlag(flag, isOn) {
      const others = session().debugFlags.filter((other) => other !== flag);
      update({ debugFlags: isOn ? [...others, flag] : others });
      if (needsRestart(flag)) await restart();
    },

    /** In the background the game is silent and runs no frames. */
    setBackground(isBackground) {
      isInBackground = isBackground;
      return followAppState();
    },

    waitFrames: (frames) => engineSession.request('wait-frames', { frames }),
  };
}
