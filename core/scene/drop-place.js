import { isUnder } from './node-paths.js';
import { hasRows, shownChildren } from './rows.js';

function placeAt(node, zone, folds) {
  if (zone === 'after' && hasRows(node) && !folds.has(node.id)) {
    return { zone, parent: node, before: shownChildren(node)[0] };
  }
  const { parent } = node;
  if (zone === 'inside' || !parent) return { zone: 'inside', parent: node };
  const before = zone === 'before' ? node : parent.children[parent.children.indexOf(node) + 1];
  return { zone, parent, before };
}

/**
 * Where `nodes` land when dropped before, inside or after a row, or with no row at the end of
 * the list: `{ parent, before, zone }`, or null if that is within themselves.
 */
export function dropPlace(nodes, row, zone, folds) {
  const place = row ? placeAt(row, zone, folds) : { zone, parent: nodes[0].tree.root };
  return nodes.some((node) => isUnder(place.parent.path, node.path)) ? null : place;
}
