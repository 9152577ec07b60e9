import { createStore } from 'zustand/vanilla';
import { followEngineClasses } from '../../classes/engine-classes.js';
import { UserError } from '../../errors.js';
import { parseVariant } from '../../formats/parse-variant.js';
import { isLive } from '../run.js';
import { bootSettings, writeStagePack } from './stage-pack.js';
import { createUpdates } from './updates.js';

const WATCHDOG_MS = 10000;

/**
 * The engine in stage mode, following the scene on show. In `store`:
 * - `status`: 'starting', 'running', 'away' (while a game runs), or with a `reason`, 'absent' (no
 *   engine would start) or 'failed'.
 * - `isSilent`: the engine has long left a request unanswered, as when a tool script hangs.
 * - `frame`: `{ tree, view, boxes }` of the picture on screen, with boxes for selected node paths.
 */
export function createStage(workspace, { watchdogMs = WATCHDOG_MS } = {}) {
  const { catalog, documents, output, scenes, services } = workspace;
  const session = services.engineSession;
  const store = createStore(() => ({
    status: 'starting',
    reason: null,
    isSilent: false,
    frame: null,
    problems: [],
  }));
  let subscriptions = [];
  let viewOf = null;
  // The engine that is ours now: `{ settings, updates }`.
  let life = null;
  let booting = null;

  const until = (test) =>
    new Promise((resolve) => {
      const check = () => test(store.getState()) && resolve(unsubscribe());
      const unsubscribe = store.subscribe(check);
      check();
    });

  function end(status, reason = null) {
    life = null;
    store.setState({ status, reason, isSilent: false, frame: null });
  }

  async function watched(own, type, data) {
    if (own !== life) throw new UserError('The engine stopped.');
    const timer = setTimeout(() => store.setState({ isSilent: true }), watchdogMs);
    try {
      return await session.request(type, data);
    } finally {
      clearTimeout(timer);
      if (store.getState().isSilent) store.setState({ isSilent: false });
    }
  }

  function showProblems(problems) {
    const files = new Set([...store.getState().problems, ...problems].map(({ file }) => file));
    const warnings = problems.map((problem) => ({ ...problem, severity: 'warning' }));
    for (const file of files)
      output.setProblems(
        file,
        warnings.filter((w) => w.file === file),
      );
    store.setState({ problems });
  }

  function onFrame(frame, problems, hasChanged) {
    store.setState({ frame });
    if (problems) showProblems(problems);
    if (hasChanged) follow();
  }

  /** After a failed update the engine's copy is unknown, so the stage ends and says why. */
  async function send(own, wishes) {
    try {
      await own.updates.send(wishes);
    } catch (error) {
      if (own === life) end('failed', error.message);
      throw error;
    }
  }

  // The store tells of a failure. With no viewport on screen, edits wait for its return.
  const follow = () => life?.updates && viewOf && send(life).catch(() => {});

  async function boot(own) {
    // A running engine reads its pack as it goes, so it leaves before the next is written.
    await session.stop('stage');
    const { packPath, userFolder } = await writeStagePack(workspace);
    if (own !== life) return;
    const hasStarted = await session.start({ mode: 'stage', packPath });
    if (own !== life) return;
    if (!hasStarted) throw new UserError(session.store.getState().reason ?? 'The engine stopped.');
    const request = (type, data) => watched(own, type, data);
    const currentView = (path, build) => viewOf?.(path, build) ?? null;
    own.updates = createUpdates({ workspace, userFolder, request, viewOf: currentView, onFrame });
    store.setState({ status: 'running' });
    await send(own);
    await followEngineClasses(services, request);
  }

  function restart() {
    end('starting');
    const own = (life = { settings: JSON.stringify(bootSettings(workspace)) });
    booting = boot(own).catch((error) => {
      if (own === life) end(own.updates ? 'failed' : 'absent', error.message);
    });
  }

  function onRun({ session: game }) {
    if (isLive(game)) end('away');
    else if (store.getState().status === 'away') restart();
  }

  // The engine compiles a script once, so a tool script's next version needs a fresh one.
  function onFiles({ entries }, { entries: before, ready }) {
    const isChangedTool = ([path, entry]) =>
      before.has(path) && before.get(path) !== entry && (entry.isTool || before.get(path).isTool);
    const mayDiffer = life?.updates && workspace.trusted && ready && entries !== before;
    if (mayDiffer && [...entries].some(isChangedTool)) restart();
    else follow();
  }

  function onDocuments(now, before) {
    if (now.revision === before.revision) return;
    if (life && life.settings !== JSON.stringify(bootSettings(workspace))) restart();
    else follow();
  }

  /** Waits for a running stage that shows all edits so far, and gives it. */
  async function upToDate(wishes) {
    await until(({ status }) => status !== 'starting' && status !== 'away');
    const own = life;
    if (!own) throw new UserError(store.getState().reason);
    try {
      await send(own, wishes);
    } catch (error) {
      if (store.getState().status === 'failed') throw error;
    }
    return own === life ? own : upToDate(wishes);
  }

  const ask = async (type, data, wishes) => watched(await upToDate(wishes), type, data);
  const askNow = async (type, data) => (life?.updates ? watched(life, type, data) : []);

  return {
    store,
    restart,

    start() {
      subscriptions = [
        scenes.store.subscribe(follow),
        documents.store.subscribe(onDocuments),
        catalog.store.subscribe(onFiles),
        workspace.run?.store.subscribe(onRun),
        // A view that was moved, resized or hidden may have lost its picture.
        session.store.subscribe(({ rect }, before) => rect !== before.rect && follow()),
        session.on('exit', ({ reason }) => life && end('failed', reason ?? 'The engine stopped.')),
      ];
      restart();
    },

    async dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      end('absent', 'The project is closed.');
      // An engine that does not stop says so in the session's store; closing goes on.
      await Promise.allSettled([session.stop('stage').then(() => booting)]);
    },

    /**
     * `source(scenePath, build)` gives the view to draw with. It may await `build()` to measure the
     * scene before any of it is drawn. Null while no viewport is on screen.
     */
    setViewSource(source) {
      viewOf = source;
      follow();
    },
    redraw: follow,

    request: (type, data) => ask(type, data, { needsPack: true }),
    whenDrawn: async () => void (await upToDate()),

    /** Resolves once the first scene is drawn, or there is no engine to draw it. */
    async whenSettled() {
      await workspace.opened;
      const isShown = (frame) => frame?.tree?.path === scenes.store.getState().tree?.path;
      upToDate().catch(() => {});
      await until(({ status, frame }) => status === 'absent' || (frame && isShown(frame)));
    },

    /** What is drawn at `{ point, reach }` or along `{ from, direction }`, front to back. */
    pick: (query) => askNow('stage-pick', query),
    /** For each node path, the box around all that its branch draws, or null. */
    extents: (nodes, mode) => askNow('stage-extent', { nodes, mode }),

    /** `[{ name, type, parent, properties }]` for a model or a binary scene. */
    async describeScene(file) {
      const nodes = await ask('stage-outline', { file }, { files: [file] });
      const parse = ([key, text]) => [key, parseVariant(text)];
      return nodes.map((n) => ({ ...n, properties: Object.fromEntries(n.properties.map(parse)) }));
    },

    /** The nodes and stored values of a new instance of `file`, or else of the scene on show. */
    dump: (file) => ask('stage-dump', { file, live: !file }, { files: file ? [file] : [] }),
  };
}
