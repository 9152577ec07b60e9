import { insertSections } from '../formats/document.js';
import { createResourceCopier, resourcesOf } from '../formats/resources.js';
import { getProp, mapSection, setAttrs, setProp } from '../formats/section.js';
import { variant } from '../formats/variant.js';
import { requireParent } from './edit-rules.js';
import { uniqueIdFor } from './node-edits.js';
import { createNamer } from './node-names.js';
import { isUnder, joinNodePath, relativePath } from './node-paths.js';
import { pathsIn, touchesBranches, uprooted, withPaths } from './node-sections.js';
import { declares } from './scene-index.js';
import { insertBranches } from './sibling-order.js';
import { UNIQUE_KEY, uniquePaths } from './unique-names.js';

// Godot 4.6 finds a node by these when its path fails; in a copy they would find the original.
const NO_ID_PATHS = { parent_id_path: undefined, from_uid_path: undefined, to_uid_path: undefined };

/**
 * Copies of a branch's sections for the path `to` in `target`: `{ document, nodes, links }`. The
 * document has gained the resources that they use; links are connections and editable marks.
 * With `home`, the branch's own scene as it is now, copies share its resources and keep their
 * connections to the rest of it.
 */
export function copyBranch(top, target, to, { home, sections = top.tree.document.sections } = {}) {
  const { document: source, path: sourcePath } = top.tree;
  const inside = (path) => isUnder(path, top.path);
  const mapPath = (path) => (inside(path) ? joinNodePath(to, relativePath(top.path, path)) : path);
  const fromRoot = (value) => (value.value ? variant('NodePath', mapPath(value.value)) : value);
  const copier = createResourceCopier(source, sourcePath, target, {
    shares: ({ type, value }) => home && resourcesOf(target)[type].has(value),
    adjust: (copy) =>
      copy.attrs.type === 'ViewportTexture' ? mapSection(copy, 'NodePath', fromRoot) : copy,
  });

  const belongs = (section) => {
    const [first, second] = pathsIn(section);
    return (
      first !== undefined && inside(first) && (!second || inside(second) || home?.nodeAt(second))
    );
  };
  const copies = sections
    .filter(belongs)
    .map((section) => withPaths(copier.section(setAttrs(section, NO_ID_PATHS)), mapPath));
  const [first, ...rest] = copies.filter((section) => section.tag === 'node');
  return {
    document: copier.document,
    nodes: [uprooted(first), ...rest],
    links: copies.filter((section) => section.tag !== 'node'),
  };
}

export const insertLinks = (document, links) =>
  ['connection', 'editable'].reduce(
    (next, tag) =>
      insertSections(
        next,
        links.filter((link) => link.tag === tag),
      ),
    document,
  );

/** A copied node as a newcomer to `tree`: with an id of its own, and no `%Name` that is taken. */
export function naturalised(tree, section) {
  if (!declares(section)) return section;
  const numbered = setAttrs(section, { unique_id: uniqueIdFor(tree) });
  const clashes =
    getProp(section, UNIQUE_KEY) && uniquePaths(tree.document).has(section.attrs.name);
  return clashes ? setProp(numbered, UNIQUE_KEY, undefined) : numbered;
}

/** Puts copies of branches, which may be from any scene or an earlier version of one, at a place. */
export function pasteBranches(tops, place) {
  const { tree } = place.parent;
  requireParent(place.parent, tops);
  const nameFor = createNamer(place.parent);
  const home = tops[0].tree.path === tree.path ? tree : undefined;
  const sections = tops[0].tree.document.sections.filter(touchesBranches(tops));
  let { document } = tree;
  const copies = tops.map((top) => {
    const to = joinNodePath(place.parent.path, nameFor(top.name));
    const copy = copyBranch(top, document, to, { home, sections });
    document = copy.document;
    return copy;
  });
  const branches = copies.map(({ nodes }) => nodes.map((section) => naturalised(tree, section)));
  const links = copies.flatMap((copy) => copy.links);
  return {
    document: insertLinks(insertBranches(document, place, branches), links),
    selection: branches.map(([top]) => String(top.id)),
  };
}
