const TERM = /^(?:(t|type|g|group):)?(.*)$/;

export const shownChildren = (node) =>
  node.base || node.anchor ? node.children.filter((child) => child.shown) : node.children;

/** An instance shows nothing of its scene unless this file says something about it. */
function mayShowChildren(node) {
  if (!node.base || node.anchor || !node.parent) return true;
  const { children, implied, editables } = node.tree.index;
  return children.has(node.path) || implied.has(node.path) || editables.has(node.path);
}

export const hasRows = (node) => mayShowChildren(node) && shownChildren(node).length > 0;

function unfoldedNodes(root, folds) {
  const nodes = [root];
  (function addChildren(node) {
    const children = shownChildren(node);
    if (children.length === 0 || folds.has(node.id)) return;
    for (let i = 0; i < children.length; i++) {
      nodes.push(children[i]);
      if (mayShowChildren(children[i])) addChildren(children[i]);
    }
  })(root);
  return nodes;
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
  return { nodes: unfoldedNodes(tree.root, folds), matches: null };
}

/** The folds with those above `node` opened; the same Set if none was closed. */
export function unfoldedTo(folds, node) {
  const above = [];
  for (let up = node.parent; up; up = up.parent) if (folds.has(up.id)) above.push(up.id);
  return above.length > 0 ? new Set([...folds].filter((id) => !above.includes(id))) : folds;
}
