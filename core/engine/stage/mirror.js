import { shallow } from 'zustand/vanilla/shallow';
import { PROJECT_FILE, fileName } from '../../projects/res-paths.js';
import { routeOf } from './file-routes.js';
import { readFile } from './file-steps.js';
import { editSteps } from './live-edits.js';
import { createSectionEncoder } from './section-encoder.js';

/** Knows which version of each file one running stage has, and works out what it lacks. */
export function createMirror(context) {
  const { workspace } = context;
  const { catalog, classes, documents, scenes } = workspace;
  // By path, `{ version, document, uses, problem, isTableStale }`.
  const sent = new Map();
  let shown = null;

  /** Changes when a file must be sent again. A document also has edits, which go in place. */
  function versionOf(path) {
    const route = routeOf(workspace, path);
    if (route !== 'medium' && route !== 'packed') return [route];
    if (path === PROJECT_FILE) return [];
    return [catalog.get(path), catalog.get(`${path}.import`), documents.get(`${path}.import`)];
  }

  /** Whatever uses a file holds its old resources, and goes with it. */
  function forget(path, steps) {
    if (!sent.delete(path)) return;
    steps.push({ do: 'forget', file: path });
    for (const [user, { uses }] of sent) if (uses.has(path)) forget(user, steps);
  }

  function edit(path, file, document) {
    const encoderOf = (of) => createSectionEncoder(context, of.path, of.document, file.uses);
    const encoder = encoderOf({ path, document });
    const tree = path === shown ? scenes.tree(path) : null;
    const edits = editSteps({ path, classes, encoder, encoderOf, tree }, file.document, document);
    if (edits) file.document = document;
    if (edits?.hasNodeSteps) file.isTableStale = true;
    return edits?.steps;
  }

  /** Forgets what is out of date, and gives `[path, steps]` for what can be edited in place. */
  function review(scenePath, steps) {
    const edits = [];
    for (const [path, file] of sent) {
      const document = file.document && documents.get(path);
      const isEdited = document !== file.document;
      const inPlace = isEdited && document?.format === 'resource' && edit(path, file, document);
      if (inPlace) edits.push([path, inPlace]);
      const isLeft = file.isTableStale && path !== scenePath;
      if ((isEdited && !inPlace) || isLeft || !shallow(file.version, versionOf(path))) {
        forget(path, steps);
      }
    }
    return edits.filter(([path]) => sent.has(path));
  }

  /** Reads all that `paths` need and the stage lacks, many files at a time. */
  async function gather(paths, fresh) {
    const lacking = paths.filter((path) => !sent.has(path) && !fresh.has(path));
    lacking.forEach((path) => fresh.set(path, null));
    const read = async (path) => {
      const version = versionOf(path);
      const file = { version, ...(await readFile(context, path)) };
      fresh.set(path, file);
      await gather([...file.uses], fresh);
    };
    await Promise.all(lacking.map(read));
  }

  /** Each file goes after those that it uses. In a cycle, the one that closes it finds nothing. */
  function place(path, fresh, steps) {
    if (!fresh.has(path) || sent.has(path)) return;
    const { steps: own, ...file } = fresh.get(path);
    sent.set(path, file);
    file.uses.forEach((used) => place(used, fresh, steps));
    steps.push(...own);
  }

  function reachable(paths, found = new Set()) {
    for (const path of paths) {
      if (!found.has(path)) reachable(sent.get(path)?.uses ?? [], found.add(path));
    }
    return found;
  }

  return {
    /** The steps that put `scenePath` on show, or nothing for null, and load `others` too. */
    async stepsFor(scenePath, others = []) {
      const steps = [];
      const edits = review(scenePath, steps);
      const isNew = scenePath !== shown || (scenePath !== null && !sent.has(scenePath));
      const roots = [PROJECT_FILE, scenePath ?? [], others].flat();
      const wanted = [...roots, ...edits.flatMap(([path]) => [...sent.get(path).uses])];
      const fresh = new Map();
      await gather(wanted, fresh);
      wanted.forEach((path) => place(path, fresh, steps));
      steps.push(...edits.flatMap(([, own]) => own));
      if (!isNew) return steps;

      shown = scenePath;
      const kept = reachable([...roots, ...workspace.tabs.store.getState().scenes]);
      for (const path of sent.keys()) if (!kept.has(path)) forget(path, steps);
      // The old nodes go first, while the materials that they use are still there.
      return [{ do: 'show', file: '' }, ...steps, { do: 'show', file: scenePath ?? '' }];
    },

    /** `[{ file, message }]` for what the scene on show needs and cannot have. */
    problems: () =>
      [...reachable([shown ?? [], PROJECT_FILE].flat())].flatMap((file) => {
        const { uses = [], problem } = sent.get(file) ?? {};
        const missing = [...uses].filter((used) => routeOf(workspace, used) === 'missing');
        const messages = missing.map((used) => `${fileName(file)} uses ${used}, which is missing.`);
        return [problem ?? [], messages].flat().map((message) => ({ file, message }));
      }),
  };
}
