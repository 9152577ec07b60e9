// A plan is `{ relocation, outerMoves?, arrange }`. Once every path follows the relocation,
// `arrange` does the rest to the scene's document: it puts the sections in their new order.
import { refuse } from '../errors.js';
import { insertSections, removeSections } from '../formats/document.js';
import { setAttrs, withLead } from '../formats/section.js';
import { requireBranch, requireOwn, requireParent, requirePlain } from './edit-rules.js';
import { createNamer, nodeNameProblem } from './node-names.js';
import { isUnder, joinNodePath, ROOT_PATH } from './node-paths.js';
import { editNodeSection, uprooted } from './node-sections.js';
import { createRelocation } from './relocation.js';
import { descendants } from './scene-tree.js';
import { closeRanks, insertBranches } from './sibling-order.js';

export function planRename(node, typed) {
  requireOwn(node, 'renamed');
  refuse(nodeNameProblem(typed, node));
  const { tree, parent } = node;
  const name = typed.trim();
  if (parent) {
    const moves = new Map([[node.path, joinNodePath(parent.path, name)]]);
    return { relocation: createRelocation(tree, moves), arrange: (document) => document };
  }
  return {
    relocation: createRelocation(tree, new Map(), name),
    arrange: (document) =>
      editNodeSection(document, node, (section) => setAttrs(section, { name })),
  };
}

/** Takes branches out: `{ rest, branches }`. Comments before a section go with it. */
function lift(document, tops) {
  const branches = tops.map(() => []);
  const branchOf = new Map(
    tops.flatMap((top, i) => descendants(top).map((node) => [node.section?.id, branches[i]])),
  );
  const sections = document.sections.map((section) => {
    branchOf.get(section.id)?.push(section);
    return branchOf.has(section.id) ? withLead(section, '') : section;
  });
  const rest = removeSections({ ...document, sections }, (section) => branchOf.has(section.id));
  return { rest: closeRanks(rest, new Set(tops)), branches };
}

/** Moves branches to a place, under their own parent or another. */
export function planMove(tops, place) {
  const { parent } = place;
  const arriving = tops.filter((top) => top.parent !== parent);
  for (const top of tops) {
    requireBranch(top, 'moved');
    if (isUnder(parent.path, top.path)) refuse(`${top.name} cannot be moved into itself.`);
  }
  if (arriving.length > 0) requireParent(parent, arriving);
  const nameFor = createNamer(parent);
  const moves = new Map(
    arriving.map((top) => [top.path, joinNodePath(parent.path, nameFor(top.name))]),
  );

  function arrange(document) {
    const { rest, branches } = lift(document, tops);
    const placed = branches.map(([top, ...below], i) => [
      moves.has(tops[i].path) ? uprooted(top) : top,
      ...below,
    ]);
    return insertBranches(rest, place, placed, new Set(tops));
  }
  return { relocation: createRelocation(parent.tree, moves), arrange };
}

/** The node becomes the root, and the old root its last child. */
export function planMakeRoot(node) {
  const { tree } = node;
  requireBranch(node, 'made the root');
  requirePlain(node, 'made the root');
  requirePlain(tree.root, 'replaced as the root');
  requireParent(tree.root, [tree.root]);
  refuse(nodeNameProblem(tree.root.name, tree.root) && 'Rename the present root first.');
  const oldRoot = createNamer(node)(tree.root.name);
  const promotion = [node.path, ROOT_PATH];
  const demotions = tree.root.children.map(({ path }) => [path, joinNodePath(oldRoot, path)]);

  function arrange(document) {
    const { rest, branches } = lift(document, [node]);
    const [top, ...below] = branches[0];
    const first = rest.sections.findIndex((section) => section.tag === 'node');
    return insertSections(rest, [uprooted(top), ...below], first);
  }
  return {
    relocation: createRelocation(tree, new Map([[ROOT_PATH, oldRoot], promotion]), node.name),
    // An instance stays where it is, whichever node is its root.
    outerMoves: new Map([...demotions, promotion]),
    arrange,
  };
}
