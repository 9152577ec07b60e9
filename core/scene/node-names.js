import { stemOf } from '../projects/res-paths.js';
import { UNIQUE_KEY, uniqueNameProblem } from './unique-names.js';

const FORBIDDEN = /[.:@/"%]/g;

/** Why a node cannot take this name, or undefined. */
export function nodeNameProblem(name, node) {
  if (name.trim() === '') return 'Give the node a name.';
  if (name.search(FORBIDDEN) >= 0) return 'A node name cannot hold . : @ / " or %.';
  const sibling = node.parent?.child(name.trim());
  if (sibling && sibling !== node) return `${node.parent.name} already has a child with this name.`;
  return node.stored(UNIQUE_KEY)?.value.value ? uniqueNameProblem(node, name.trim()) : undefined;
}

/** The name, or else the next free one as Godot counts: Coin, Coin2, Coin3. */
export function freeName(name, isTaken) {
  const digits = /\d{0,9}$/.exec(name)[0];
  const stem = name.slice(0, name.length - digits.length);
  let number = digits ? Number(digits) : 1;
  let candidate = name;
  while (isTaken(candidate)) candidate = stem + String(++number).padStart(digits.length, '0');
  return candidate;
}

/** Gives a function that hands out free names under `parent`, each only once. */
export function createNamer(parent) {
  const given = new Set();
  return (wanted) => {
    const name = freeName(wanted, (other) => given.has(other) || parent.child(other));
    given.add(name);
    return name;
  };
}

/** `big_coin.png` gives `BigCoin`. */
export const nodeNameFor = (path) =>
  stemOf(path)
    .replace(FORBIDDEN, '_')
    .replace(/(?:^[\s_-]*|[\s_-]+)(.?)/g, (_, letter) => letter.toUpperCase()) || 'Node';
