import { z } from 'zod';
import { createStoredFile } from '../app/stored-file.js';
import { getSetting } from '../formats/settings.js';
import { isUid } from '../formats/uid.js';
import { privateFolderOf } from '../projects/project-data.js';
import { MAIN_SCENE_KEY } from '../projects/project-summary.js';
import { PROJECT_FILE } from '../projects/res-paths.js';

const DELAY_MS = 2000;

const paths = z.array(z.string());
const Layout = z.object({
  scenes: z.array(
    z.object({ path: z.string(), selection: paths, folds: paths, camera: z.json().optional() }),
  ),
  texts: paths,
  scenePath: z.string().nullable(),
  textPath: z.string().nullable(),
  mode: z.enum(['2d', '3d', 'script']),
});

/** The path of the project's main scene, or null where it names none that exists. */
export async function findMainScene({ catalog, documents, files }) {
  const named = getSetting(await documents.load(PROJECT_FILE), MAIN_SCENE_KEY)?.value;
  if (typeof named !== 'string' || named === '') return null;
  if (named.startsWith('res://') && (await files.stat(named))) return named;
  await catalog.whenReady();
  return catalog.resolve(isUid(named) ? { uid: named } : { path: named });
}

/** Opens what was open last time, or else the main scene, and keeps track from there. */
export function createLastTabs(workspace) {
  const { documents, project, scenes, services, tabs } = workspace;
  const file = `${privateFolderOf(project.id)}/tabs.json`;
  const stored = createStoredFile(services.files, { path: file, version: 1, schema: Layout });
  let subscriptions = [];
  let timer = null;

  function describeScene(path) {
    const { folds = [], camera } = tabs.store.getState().views[path] ?? {};
    const pathsOf = (ids) => [...ids].flatMap((id) => scenes.tree(path)?.node(id)?.path ?? []);
    const selection = pathsOf(documents.selectionOf(path) ?? []);
    return { path, selection, folds: pathsOf(folds), camera };
  }

  function save() {
    clearTimeout(timer);
    timer = null;
    const { scenes: open, texts, scenePath, textPath, mode } = tabs.store.getState();
    return stored.keep({ scenes: open.map(describeScene), texts, scenePath, textPath, mode });
  }

  async function restoreScene({ path, selection, folds, camera }) {
    const tree = await scenes.load(path);
    const idsOf = (nodePaths) => nodePaths.flatMap((nodePath) => tree?.nodeAt(nodePath)?.id ?? []);
    documents.select(path, idsOf(selection));
    tabs.setView(path, { folds: new Set(idsOf(folds)), camera });
    return path;
  }

  async function restore(layout) {
    // A file that has gone since loses its tab.
    const surviving = async (loads) =>
      (await Promise.allSettled(loads)).flatMap((r) => r.value ?? []);
    const pick = (open, current) => (open.includes(current) ? current : (open[0] ?? null));
    const [open, texts] = await Promise.all([
      surviving(layout.scenes.map(restoreScene)),
      surviving(layout.texts.map((path) => documents.load(path).then(() => path))),
    ]);
    if (!isBlank() || open.length + texts.length === 0) return;
    const [scenePath, textPath] = [pick(open, layout.scenePath), pick(texts, layout.textPath)];
    tabs.store.setState({ scenes: open, texts, scenePath, textPath, mode: layout.mode });
  }

  function isBlank() {
    const { scenePath, textPath } = tabs.store.getState();
    return !scenePath && !textPath;
  }

  return {
    async open() {
      const layout = await stored.read();
      if (layout) await restore(layout);
      const later = () => (timer ??= setTimeout(save, DELAY_MS));
      subscriptions = [tabs.store.subscribe(later), scenes.store.subscribe(later)];
      const main = isBlank() && (await findMainScene(workspace));
      if (main && isBlank()) await workspace.open(main);
    },

    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return timer && save();
    },
  };
}
