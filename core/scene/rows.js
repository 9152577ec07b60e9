const TERM = /^(?:(t|type|g|group):)?(.*)$/;

const knownShown = new WeakMap();

export function shownChildren(node) {
  if (!node.base && !node.anchor) return node.children;
  if (!knownShown.has(node))
    knownShown.set(
      node,
      node.children.filter((child) => child.shown),
    );
  return knownShown.get(node);
}

/** Quick for a leaf, and for an instance that this file says nothing more about. */
function mayShowChildren(node) {
  const { branches, implied, editables } = node.tree.index;
  if (node.anchor || !node.parent || branches.has(node.section)) return true;
  return implied.size + editables.size > 0 && (implied.has(node.path) || editables.has(node.path));
}

export const hasRows = (node) =>
  mayShowChildren(node) && (node.childSections ?? shownChildren(node)).length > 0;

const plainLayouts = new WeakMap();

/** What `startsOf` gives, for sibling sections with nothing folded or foreign below them. */
function plainStarts(branches, sections) {
  if (plainLayouts.has(sections)) return plainLayouts.get(sections);
  const starts = new Int32Array(sections.length + 1);
  let row = 1;
  for (let i = 0; i < sections.length; i++) {
    starts[i] = row;
    row += branches.has(sections[i]) ? plainSize(branches, sections[i]) : 1;
  }
  starts[sections.length] = row;
  return plainLayouts.set(sections, starts).get(sections);
}

const plainSize = (branches, section) =>
  branches.has(section) ? plainStarts(branches, branches.get(section)).at(-1) : 1;

/**
 * The unfolded nodes as a list with `length`, `at` and `indexOf`. Plain branches are counted from
 * their sections, so that only the nodes near the screen are ever made.
 */
function unfoldedNodes(tree, folds) {
  const { branches, implied, editables } = tree.index;
  const folded = new Set([...folds].flatMap((id) => tree.node(id) ?? []));
  const special = new Set([tree.root]);
  for (const node of [
    ...folded,
    ...[...implied.keys(), ...editables].map((path) => tree.nodeAt(path)),
  ]) {
    for (let up = node; up && !special.has(up); up = up.parent) special.add(up);
  }
  const specialSections = new Set([...special].map((node) => node.section));
  const aboveSpecial = new Set([...special].map((node) => node.parent));

  const sizeOf = (node) =>
    node.anchor || special.has(node) ? startsOf(node).at(-1) : plainSize(branches, node.section);

  /** The row of each shown child, counted from the node's own, and then the size of its branch. */
  const layouts = new Map([...folded].map((node) => [node, [1]]));
  function startsOf(node) {
    if (layouts.has(node)) return layouts.get(node);
    const sections = node.childSections;
    if (sections && !aboveSpecial.has(node)) return plainStarts(branches, sections);
    const sizeAt = (section, place) =>
      specialSections.has(section) ? sizeOf(node.childAt(place)) : plainSize(branches, section);
    const sizes = sections ? sections.map(sizeAt) : shownChildren(node).map(sizeOf);
    let row = 1;
    return layouts.set(node, [row].concat(sizes.map((size) => (row += size)))).get(node);
  }

  function rowIn(node, row) {
    if (row === 0) return node;
    const starts = startsOf(node);
    let [low, high] = [0, starts.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (starts[middle] <= row) low = middle;
      else high = middle;
    }
    const child = node.childSections ? node.childAt(low) : shownChildren(node)[low];
    return rowIn(child, row - starts[low]);
  }

  function indexOf(node) {
    if (!node?.parent) return node ? 0 : -1;
    const { parent } = node;
    const above = folded.has(parent) ? -1 : indexOf(parent);
    const at = parent.childSections ? node.place : shownChildren(parent).indexOf(node);
    return above < 0 || at < 0 ? -1 : above + startsOf(parent)[at];
  }

  const length = sizeOf(tree.root);
  return {
    length,
    indexOf,
    at: (row) => (row >= 0 && row < length ? rowIn(tree.root, row) : undefined),
  };
}

/** A word matches a name, a type or a group; `type:` also matches base classes, `group:` only groups. */
function termTest(classes, term) {
  const [, prefix, word] = TERM.exec(term);
  const holds = (text) => String(text).toLowerCase().includes(word);
  const types = new Map();
  const typeMatches = ({ type }) => {
    if (!types.has(type))
      types.set(type, [type, ...(prefix ? classes.lineageOf(type) : [])].some(holds));
    return types.get(type);
  };
  if (prefix) return prefix[0] === 't' ? typeMatches : (node) => node.groups.some(holds);
  return (node) => holds(node.name) || typeMatches(node) || node.groups.some(holds);
}

function filteredRows(classes, root, filter) {
  const tests = filter
    .toLowerCase()
    .split(/\s+/)
    .map((term) => termTest(classes, term));
  const nodes = [];
  const matches = new Set();
  (function visit(node) {
    const count = nodes.push(node);
    if (tests.every((test) => test(node))) matches.add(node);
    if (mayShowChildren(node)) shownChildren(node).forEach(visit);
    if (nodes.length === count && !matches.has(node)) nodes.pop();
  })(root);
  return { nodes, matches };
}

/** The dock's rows, `{ nodes, matches }`. A filter lists its matches with the nodes above them. */
export function sceneRows(classes, tree, { folds, filter }) {
  if (!tree?.root) return { nodes: [], matches: null };
  if (filter.trim()) return filteredRows(classes, tree.root, filter.trim());
  return { nodes: unfoldedNodes(tree, folds), matches: null };
}

/** The folds with those above `node` opened; the same Set if none was closed. */
export function unfoldedTo(folds, node) {
  const above = [];
  for (let up = node.parent; up; up = up.parent) if (folds.has(up.id)) above.push(up.id);
  return above.length > 0 ? new Set([...folds].filter((id) => !above.includes(id))) : folds;
}
