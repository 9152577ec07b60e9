const TERM = /^(?:(t|type|g|group):)?(.*)$/;

export const shownChildren = (node) =>
  node.base || node.anchor ? node.children.filter((child) => child.shown) : node.children;

/** Quick for a leaf, and for an instance that this file says nothing more about. */
function mayShowChildren(node) {
  const { branches, implied, editables } = node.tree.index;
  if (node.anchor || !node.parent || branches.has(node.section)) return true;
  return implied.size + editables.size > 0 && (implied.has(node.path) || editables.has(node.path));
}

export const hasRows = (node) => mayShowChildren(node) && shownChildren(node).length > 0;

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

  function plainSize(below) {
    let size = below.length;
    for (let i = 0; i < below.length; i++)
      if (branches.has(below[i])) size += plainSize(branches.get(below[i]));
    return size;
  }

  /** `{ children, starts }`: the row of each child counted from the node's own, then the size. */
  const layouts = new Map();
  function layoutOf(node) {
    if (layouts.has(node)) return layouts.get(node);
    const children = folded.has(node) ? [] : shownChildren(node);
    const starts = new Int32Array(children.length + 1);
    let row = 1;
    for (let i = 0; i < children.length; i++) {
      const child = children[i];
      starts[i] = row++;
      if (child.anchor || special.has(child)) row += layoutOf(child).starts.at(-1) - 1;
      else if (branches.has(child.section)) row += plainSize(branches.get(child.section));
    }
    starts[children.length] = row;
    return layouts.set(node, { children, starts }).get(node);
  }

  function rowIn(node, row) {
    if (row === 0) return node;
    const { children, starts } = layoutOf(node);
    let [low, high] = [0, children.length];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (starts[middle] <= row) low = middle;
      else high = middle;
    }
    return rowIn(children[low], row - starts[low]);
  }

  function indexOf(node) {
    if (!node?.parent) return node ? 0 : -1;
    const { children, starts } = layoutOf(node.parent);
    const [above, at] = [indexOf(node.parent), children.indexOf(node)];
    return above < 0 || at < 0 ? -1 : above + starts[at];
  }

  const length = layoutOf(tree.root).starts.at(-1);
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
