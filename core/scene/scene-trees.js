import { UserError } from '../errors.js';
import { formatOf, insertSections } from '../formats/document.js';
import { externalOf, externalTarget, resourcesOf } from '../formats/resources.js';
import { newSection } from '../formats/section.js';
import { fileName } from '../projects/res-paths.js';
import { emptyScene, withProps } from './new-scene.js';
import { indexScene, isSceneDocument } from './scene-index.js';
import { SceneTree } from './scene-tree.js';

/** A document that stands for a model or a binary scene, from the engine's list of its nodes. */
function outlineDocument(nodes) {
  const empty = emptyScene();
  const sections = nodes.map(({ name, type, parent, properties = {} }, index) => {
    const attrs = { name, type, parent: index ? parent : undefined };
    return withProps(newSection(empty, 'node', attrs), Object.entries(properties));
  });
  return insertSections(empty, sections);
}

/**
 * Builds the trees of a project's scenes from its documents, and keeps each while it and the
 * scenes that it instances stay the same. `onChange` is called when an outline or a failure to
 * load changes one.
 */
export function createSceneTrees(workspace, onChange) {
  const { documents, catalog } = workspace;
  const built = new Map();
  // By path, `{ version, document, problem }` for what has no document of its own.
  const others = new Map();
  let round = null;

  const locate = (reference) => catalog.resolve(reference) ?? reference.path;
  const documentOf = (path) => documents.get(path) ?? others.get(path)?.document;

  /** What has been worked out since the documents or the files last changed. */
  function currentRound() {
    const { revision } = documents.store.getState();
    const files = catalog.store.getState();
    if (round?.revision !== revision || round.files !== files) {
      round = { revision, files, checked: new Set(), targets: new Map() };
    }
    return round;
  }

  /** `[resource id, path]` for each scene that a scene instances. */
  function targetsOf(path) {
    const { targets } = currentRound();
    if (!targets.has(path)) {
      const document = documentOf(path);
      const ids = isSceneDocument(document) ? [...indexScene(document).instanceIds] : [];
      const pathOf = (external) => external && locate(externalTarget(external, path));
      targets.set(
        path,
        ids.map((id) => [id, pathOf(externalOf(document, id))]),
      );
    }
    return targets.get(path);
  }

  const instancedBy = (path) => targetsOf(path).map(([, target]) => target);

  /** The engine loads these with a file, whether they are instances or values. */
  function usedBy(path) {
    const document = documentOf(path);
    const externals = document?.sections ? resourcesOf(document).ExtResource.values() : [];
    return Array.from(externals, (external) => locate(externalTarget(external, path)));
  }

  /** The chain of files that leads from one to another, or null. */
  function route(from, to, nextOf, seen = new Set()) {
    if (from === to) return [to];
    if (!from || seen.has(from)) return null;
    seen.add(from);
    for (const next of nextOf(from)) {
      const rest = route(next, to, nextOf, seen);
      if (rest) return [from, ...rest];
    }
    return null;
  }

  /** Why `owner` cannot use the file at `path`, as far as the loaded files tell. */
  function cycleProblem(owner, path, nextOf = usedBy) {
    const cycle = route(path, owner, nextOf);
    return cycle && `A scene cannot hold itself: ${[owner, ...cycle].map(fileName).join(' → ')}.`;
  }

  function resolveInstance(owner, id, path) {
    if (!path) return { path: null, tree: null, problem: `The file lists no resource "${id}".` };
    const problem =
      cycleProblem(owner, path, instancedBy) ??
      documentOf(path)?.error?.message ??
      others.get(path)?.problem;
    return { path, tree: problem ? null : tree(path), problem: problem ?? null };
  }

  /** Null until the scene is loaded, and for a damaged one. */
  function tree(path) {
    const document = documentOf(path);
    if (!isSceneDocument(document)) return null;
    const { checked } = currentRound();
    if (checked.has(path)) return built.get(path);

    const instances = targetsOf(path).map(([id, to]) => [id, resolveInstance(path, id, to)]);
    const old = built.get(path);
    const same = ([id, now]) =>
      Object.keys(now).every((field) => now[field] === old.instances.get(id)[field]);
    if (old?.document !== document || !instances.every(same)) {
      built.set(path, new SceneTree(path, document, new Map(instances), locate));
    }
    checked.add(path);
    return built.get(path);
  }

  function note(path, other) {
    if (other) others.set(path, other);
    else if (!others.delete(path)) return;
    round = null;
    onChange();
  }

  async function outline(path) {
    const version = catalog.get(path)?.modifiedAt;
    if (version === undefined || others.get(path)?.version === version) return;
    others.set(path, { ...others.get(path), version });
    try {
      note(path, { version, document: outlineDocument(await workspace.stage.describeScene(path)) });
    } catch {
      // The stage says why it cannot help, and the instance shows without children until it can.
      others.delete(path);
    }
  }

  async function loadInstance(path, seen) {
    if (!path || seen.has(path)) return;
    seen.add(path);
    if (formatOf(path) !== 'resource') {
      // Editing never waits for the engine.
      outline(path);
      return;
    }
    try {
      await load(path, seen);
      note(path, null);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      if (others.get(path)?.problem !== error.message) note(path, { problem: error.message });
    }
  }

  /** Loads a scene with all that it instances. */
  async function load(path, seen = new Set([path])) {
    await documents.load(path);
    await Promise.all(targetsOf(path).map(([, target]) => loadInstance(target, seen)));
  }

  return {
    tree,
    cycleProblem,
    async load(path) {
      await load(path);
      return tree(path);
    },
  };
}
