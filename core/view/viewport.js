import { createStore } from 'zustand/vanilla';
import { isUnder } from '../scene/node-paths.js';
import { createCameras } from './cameras.js';
import { createGestures } from './gestures.js';
import { REACH, handleAt, handlesOf } from './handles.js';
import { createMarks } from './marks.js';
import { startNodeDrag } from './node-drag.js';
import { drawOverlay } from './overlay.js';
import { hitsAt, placeAt, queryAt } from './picking.js';
import { distance, subtract } from './points.js';
import { createSceneReader } from './scene-reader.js';
import { subjectOf } from './subjects.js';
import { GRID, GRID_STEPS, SNAP, TOOL } from './view-prefs.js';

/**
 * The viewport without its views: what is shown, and what fingers do to it. `store` is
 * `{ activeHandle, readout, changes }`, where `changes` counts all that calls for a new overlay.
 */
export function createViewport(workspace, { backdrop }) {
  const { documents, scenes, stage, tabs } = workspace;
  const { haptics, prefs } = workspace.services;
  const store = createStore(() => ({ activeHandle: null, readout: null, changes: 0 }));
  const reader = createSceneReader(workspace);
  const refresh = () => store.setState(({ changes }) => ({ changes: changes + 1 }));
  const marks = createMarks(workspace, reader, refresh);
  const marksOf = (tree) => marks.of(tree, cameras.mode(), !stage.store.getState().reason);
  const cameras = createCameras(workspace, reader, { marksOf, whenMarked: marks.whenWhole });
  const gridStep = () => prefs.get(GRID_STEPS[cameras.mode()]);
  const snapStep = () => (prefs.get(SNAP) ? gridStep() : 0);
  const isFlying = () => cameras.mode() === '3d' && cameras.store.getState().isFlying;
  let lastTap = null;

  function subjectsIn(tree) {
    const boxes = stage.store.getState().frame?.boxes;
    return scenes.store
      .getState()
      .selection.map((id) => tree.node(id))
      .filter((node) => node && reader.isInMode(node, cameras.mode()))
      .map((node) => subjectOf(workspace, reader, node, boxes?.get(node.path)));
  }

  /** What is on screen: the engine's last frame, so that overlay and picture agree. */
  function sight() {
    const now = scenes.store.getState().tree;
    const live = now?.root && cameras.viewOf(now.path);
    if (!live) return null;
    const { frame, isSilent } = stage.store.getState();
    const isCurrent =
      !isSilent &&
      frame?.tree?.root &&
      frame.tree.path === now.path &&
      frame.view?.mode === live.mode &&
      frame.view.size === live.size;
    const { tree, view } = isCurrent ? frame : { tree: now, view: live };
    const subjects = subjectsIn(tree);
    const first = subjects.length > 1 ? { ...subjects[0], sizing: null, chain: null } : subjects[0];
    const handles = isFlying() ? [] : handlesOf(first, prefs.get(TOOL), view);
    return { tree, view, subjects, handles, marks: marksOf(tree) };
  }

  // With no answer from the stage, whose own line says why, the marks can still be picked.
  const drawnAt = (view, point) => stage.pick(queryAt(view, point)).catch(() => []);

  async function hitsUnder(seen, point) {
    const drawn = await drawnAt(seen.view, point);
    const isStillShown = seen.tree.path === scenes.store.getState().tree?.path;
    return isStillShown ? hitsAt(seen, reader, point, drawn) : null;
  }

  function select(node) {
    scenes.select(node ? [node.id] : []);
    if (node) haptics.tick();
  }

  /** Another tap on the same spot reaches the next node underneath. */
  async function tap(point) {
    const seen = sight();
    const handle = seen && handleAt(seen.handles, point);
    if (handle?.look === 'plus') {
      const drag = dragSelection(seen, handle, point);
      drag.move(point);
      drag.end();
      return;
    }
    const isAgain = lastTap && distance(lastTap, point) <= REACH;
    lastTap = point;
    const hits = seen && (await hitsUnder(seen, point));
    if (!hits) return;
    const { selection } = scenes.store.getState();
    const at = hits.findIndex(({ node }) => selection.includes(node.id));
    select(hits[isAgain ? (at + 1) % hits.length : 0]?.node);
  }

  function swipe(from) {
    let last = from;
    function move(point) {
      cameras.swipe(subtract(point, last));
      last = point;
    }
    return { move, end: cameras.remember, cancel: cameras.remember };
  }

  function dragSelection({ view }, handle, from) {
    const all = subjectsIn(scenes.store.getState().tree);
    const free = all.filter(({ refusal }) => !refusal);
    const isCarried = ({ node }) =>
      free.some((s) => s.node !== node && isUnder(node.path, s.node.path));
    const subjects = free.filter((subject) => !isCarried(subject));
    const drag =
      subjects.length > 0
        ? startNodeDrag(workspace, reader, { subjects, handle, from, view, step: snapStep() })
        : swipe(from);
    const finish = (how) => () => {
      drag[how]();
      store.setState({ activeHandle: null, readout: null });
    };
    function move(point) {
      const readout = drag.move(point) ?? all[0]?.refusal ?? null;
      store.setState({ activeHandle: handle.id, readout });
    }
    return { move, end: finish('end'), cancel: finish('cancel') };
  }

  /** Nothing happens until the first move, so a second finger can still take the gesture over. */
  function dragWhatIsHit(seen, hits, from) {
    const selected = scenes.selectedNodes();
    const holds = ({ node, isScenery }) =>
      selected.some(
        ({ id, path }) =>
          id === node.id || (path !== '.' && !isScenery && isUnder(node.path, path)),
      );
    const [front] = hits;
    const held = hits.find((hit) => holds(hit) && (!hit.isScenery || front.isScenery));
    if (!held && (!front || front.isScenery)) return swipe(from);
    let drag = null;
    function move(point) {
      if (!drag && !held) select(front.node);
      drag ??= dragSelection(seen, { id: prefs.get(TOOL), action: prefs.get(TOOL) }, from);
      drag.move(point);
    }
    return { move, end: () => drag?.end(), cancel: () => drag?.cancel() };
  }

  function grab(from) {
    const seen = sight();
    lastTap = null;
    if (!seen || isFlying() || seen.view.lens?.isBorrowed) return swipe(from);
    const handle = handleAt(seen.handles, from);
    if (handle) return dragSelection(seen, handle, from);
    return hitsUnder(seen, from).then((hits) => dragWhatIsHit(seen, hits ?? [], from));
  }

  /** A new node starts at its parent's origin, which may be far from what is on screen. */
  async function revealNewNode({ tree, selection }, before) {
    const isEdit = tree !== before.tree && tree?.path === before.tree?.path;
    if (!isEdit || selection === before.selection || before.tree.node(selection[0])) return;
    // The edit that adds a node may go on to place it.
    await Promise.resolve();
    const now = scenes.store.getState().tree;
    const [subject] = now && cameras.viewOf(now.path) ? subjectsIn(now) : [];
    if (subject) cameras.reveal(subject.pivot);
  }

  const gestures = createGestures({
    tap,
    grab,
    navigate: cameras.navigate,
    rest: cameras.remember,
  });

  return {
    store,
    cameras,
    sight,
    gestures,

    /** Starts showing the workspace, and gives the way to stop. */
    attach() {
      const redraw = () => {
        stage.redraw();
        refresh();
      };
      const stores = [stage, scenes, documents, prefs, workspace.catalog].map((part) => part.store);
      const subscriptions = [
        ...stores.map((other) => other.subscribe(refresh)),
        cameras.store.subscribe(redraw),
        scenes.store.subscribe(revealNewNode),
        tabs.store.subscribe((now, before) => {
          if (now.mode === before.mode && now.scenePath === before.scenePath) return;
          gestures.cancel();
          cameras.lookThrough(null);
        }),
      ];
      stage.setViewSource(async (path, build) => {
        const view = await cameras.viewToDraw(path, build);
        return view && { ...view, backdrop };
      });
      return () => {
        gestures.cancel();
        subscriptions.forEach((unsubscribe) => unsubscribe());
        stage.setViewSource(null);
      };
    },

    /** The overlay as `{ paths, labels }`. */
    draw() {
      const seen = sight();
      if (!seen) return { paths: {}, labels: [] };
      return drawOverlay(seen, {
        step: gridStep(),
        windowSize: reader.windowSize(),
        showsGrid: prefs.get(GRID),
        activeHandle: store.getState().activeHandle,
      });
    },

    async frameSelected() {
      const seen = sight();
      if (!seen) return;
      haptics.tick();
      await cameras.frame(seen);
    },

    /** Adds a file to the scene where it was dropped. */
    async drop(path, point) {
      const seen = sight();
      const drawn = seen?.view.mode === '3d' ? await drawnAt(seen.view, point) : [];
      const position = seen ? placeAt(seen.view, point, drawn, snapStep()) : undefined;
      await workspace.sceneOps.addFile(path, { parentId: seen?.tree.root.id, position });
    },
  };
}
