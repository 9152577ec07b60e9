import { createInTurn } from '../../in-turn.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { packProject } from '../project-packs.js';
import { createMirror } from './mirror.js';
import { scriptSettings } from './stage-settings.js';
import { encodeValue } from './wire.js';

const MAX_MEASURED = 100;
const SMALL_STEPS = new Set(['set', 'order']);

// With any of these the engine loads files by itself, which it can only do from the project's pack.
const loadsByPath = (step) =>
  step.do === 'packed' ||
  (step.do === 'medium' && /\.(gltf|glb|obj|fbx)$/i.test(step.file)) ||
  step.resources?.some(({ type }) => type === 'GDScript' || type === 'VisualShader') ||
  step.table?.names.includes('bbcode_enabled') ||
  step.props?.some(([key]) => key === 'bbcode_enabled');

function encodeView({ mode, size, backdrop, camera, lens }) {
  if (mode === '2d') return { mode, size, backdrop, ...camera };
  const transform = encodeValue({ type: 'Transform3D', value: lens.transform });
  return { mode, size, backdrop, lens: { ...lens, transform } };
}

/**
 * Keeps one running stage up to date. One update is in flight at a time, and all that changes
 * meanwhile goes into the next, so nothing queues behind a slow frame. `request` reaches the engine,
 * `viewOf` is the stage's view source, and `onFrame` hears of each drawn frame.
 */
export function createUpdates({ workspace, userFolder, request, viewOf, onFrame }) {
  const { catalog, documents, scenes, trusted } = workspace;
  const mirror = createMirror({ workspace, userFolder });
  const inTurn = createInTurn();
  let next = null;
  let reviewed = {};
  let mounted = null;
  let measured = { paths: '', boxes: new Map() };
  let hasChanged = false;

  async function mountSteps() {
    const now = {
      entries: catalog.store.getState().entries,
      settings: documents.get(PROJECT_FILE),
    };
    if (now.entries === mounted?.entries && now.settings === mounted.settings) return [];
    const content = await packProject(workspace);
    mounted = now;
    return [{ do: 'mount', content, props: scriptSettings(now.settings) }];
  }

  async function update({ files, needsPack }) {
    await catalog.whenReady();
    const { tree } = scenes.store.getState();
    const scenePath = tree?.path ?? null;
    const paths = scenes.selectedNodes().map((node) => node.path);
    const { revision } = documents.store.getState();
    const now = { scenePath, revision, entries: catalog.store.getState().entries };
    const isSame = files.length === 0 && Object.keys(now).every((k) => now[k] === reviewed[k]);
    reviewed = now;

    const steps = isSame ? [] : await mirror.stepsFor(scenePath, files);
    const isWhole = steps.some((step) => !SMALL_STEPS.has(step.do));
    if (trusted && (needsPack || steps.some(loadsByPath))) steps.unshift(...(await mountSteps()));
    // Containers and CSG take their new shape a frame after an edit, so boxes are read twice.
    const isMeasuring = steps.length > 0 || hasChanged || String(paths) !== measured.paths;
    hasChanged = steps.length > 0;
    const view = await viewOf(scenePath, () => request('stage-build', { steps: steps.splice(0) }));
    const boxes = await request('stage-update', {
      steps,
      settle: isWhole,
      view: view ? encodeView(view) : {},
      measure: isMeasuring ? paths.slice(0, MAX_MEASURED) : [],
    });
    if (isMeasuring) measured = { paths: String(paths), boxes: new Map(Object.entries(boxes)) };
    onFrame({ tree, view, boxes: measured.boxes }, isWhole ? mirror.problems() : null, hasChanged);
  }

  return {
    /** Resolves once a frame shows all that has changed so far, with `files` loaded too. */
    send({ files = [], needsPack = false } = {}) {
      if (!next) {
        const wishes = { files: [], needsPack: false };
        const done = inTurn(() => {
          next = null;
          return update(wishes);
        });
        next = { wishes, done };
      }
      next.wishes.files.push(...files);
      next.wishes.needsPack ||= needsPack;
      return next.done;
    },
  };
}
