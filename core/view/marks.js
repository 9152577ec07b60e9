import { hasAncestorIn, pairUp, topsOf } from '../engine/stage/section-diff.js';
import { changedSections } from '../formats/document.js';
import { resourcesOf } from '../formats/resources.js';
import { ROOT_PATH, isUnder, sectionPath } from '../scene/node-paths.js';
import { createSlicer } from '../slicer.js';
import { createNodeMarks } from './node-marks.js';

// About a frame's work on a phone.
const NODES_AT_ONCE = 500;

/**
 * Keeps a scene's marks. After an edit it looks only at the edited branches. `of` gives those of a
 * large scene or branch in part, finds the rest between frames, and then calls `onWhole`.
 */
export function createMarks(workspace, reader, onWhole) {
  const { catalog, documents } = workspace;
  const { markFor, isApart } = createNodeMarks(workspace, reader);
  const isShown = (node) => !node || (!isApart(node) && isShown(node.parent));
  const slicer = createSlicer();
  // The last pass that came to its end, and the one under way.
  let last = null;
  let pending = null;

  /** The node paths that a changed section bears on. */
  function pathsOf([before, after]) {
    const { tag, id, attrs } = after ?? before;
    if (tag === 'node') return [before, after].filter(Boolean).map(sectionPath);
    if (tag === 'editable') return attrs.path;
    if (tag === 'ext_resource') return before && after ? ROOT_PATH : [];
    return last.marks.filter((mark) => mark.resource?.section?.id === id).map(({ path }) => path);
  }

  /** The paths of the branches whose marks may differ from the last pass. */
  function editedBranches({ tree, conditions }) {
    const isAlike =
      last?.conditions === conditions &&
      [...tree.instances].every(
        ([id, now]) => now.tree === (last.tree.instances.get(id) ?? now).tree,
      ) &&
      [...last.sources].every(([path, document]) => documents.get(path) === document);
    if (!isAlike) return [ROOT_PATH];
    if (last.tree === tree) return [];
    return topsOf(
      new Set(pairUp(changedSections(last.tree.document, tree.document)).flatMap(pathsOf)),
    );
  }

  function missingFiles(tree) {
    const ids = [...resourcesOf(tree.document).ExtResource.keys()];
    return ids.filter((value) => !catalog.get(tree.resourcePath({ type: 'ExtResource', value })));
  }

  function keep({ marks, sources, tree }, mark) {
    marks.push(mark);
    const path = mark.resource?.path ?? tree.path;
    if (path !== tree.path && !sources.has(path)) sources.set(path, documents.get(path));
  }

  function visitNext(pass) {
    const node = pass.waiting.pop();
    if (isApart(node)) return;
    const mark = markFor(node, pass);
    if (mark) keep(pass, mark);
    const { children } = node;
    for (let i = children.length - 1; i >= 0; i--) pass.waiting.push(children[i]);
  }

  function* stepsOf(pass) {
    while (pending === pass && pass.waiting.length > 0) yield pass;
  }

  async function finish(pass) {
    await slicer.rest();
    await slicer.each(stepsOf(pass), visitNext).catch((error) => workspace.notify(error.message));
    if (pending !== pass) return;
    [last, pending] = [pass, null];
    onWhole?.();
  }

  function begin(facts, branches) {
    const edited = new Set(branches);
    const isEdited = ({ path }) =>
      branches.length === 1
        ? isUnder(path, branches[0])
        : edited.has(path) || hasAncestorIn(edited, path);
    const tops = branches
      .map((path) => facts.tree.nodeAt(path))
      .filter((top) => top && isShown(top));
    const pass = {
      ...facts,
      marks: [],
      waiting: tops.reverse(),
      parents: new Map(),
      sources: new Map(),
    };
    for (const mark of last?.marks ?? []) if (!isEdited(mark)) keep(pass, mark);
    for (let n = 0; n < NODES_AT_ONCE && pass.waiting.length > 0; n++) visitNext(pass);
    if (pass.waiting.length === 0) last = pass;
    else pending = Object.assign(pass, { finished: finish(pass) });
    return pass.marks;
  }

  return {
    of(tree, mode, hasPicture) {
      if (!tree?.root) return [];
      const windowSize = reader.windowSize();
      const files = catalog.store.getState();
      const isSettled = last?.tree === tree && last.files === files;
      const missing = isSettled ? last.missing : files.ready && missingFiles(tree).join();
      const conditions = [tree.path, mode, hasPicture, windowSize, missing || ''].join();
      if (pending?.tree === tree && pending.conditions === conditions) return pending.marks;
      pending = null;
      const facts = { tree, mode, hasPicture, windowSize, files, missing, conditions };
      const branches = editedBranches(facts);
      return branches.length > 0 ? begin(facts, branches) : Object.assign(last, facts).marks;
    },

    async whenWhole() {
      while (pending) await pending.finished;
    },
  };
}
