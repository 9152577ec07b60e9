// What Godot does not allow in a scene. Each check throws the reason.
import { refuse } from '../errors.js';
import { MAX_DEPTH } from '../limits.js';
import { fileName } from '../projects/res-paths.js';
import { descendants } from './scene-tree.js';

const sourceOf = (node) => fileName(node.anchor.instancePath ?? 'another scene');

/** `done` ends the sentence "It cannot be …". */
export function requireOwn(node, done) {
  if (!node.foreign) return;
  refuse(`${node.name} comes from ${sourceOf(node)}, so it can only be ${done} in that scene.`);
}

export function requireBranch(node, done) {
  requireOwn(node, done);
  if (!node.parent) refuse(`${node.name} is the root of the scene, so it cannot be ${done}.`);
}

export function requirePlain(node, done) {
  requireOwn(node, done);
  if (!node.instancePath) return;
  const what = `${node.name} is an instance of ${fileName(node.instancePath)}`;
  refuse(`${what}, so it cannot be ${done}. Make it local first.`);
}

export function requireSavable(node) {
  [requireBranch, requirePlain].forEach((check) => check(node, 'saved as a scene of its own'));
}

/** That `parent` may take children, and has room below it for these branches. */
export function requireParent(parent, branches = []) {
  if (!parent.editable) {
    const instance = parent.tree.nodeAt(parent.ownerPath);
    refuse(
      `${parent.name} comes from ${sourceOf(parent)}. Turn on Editable Children for ${instance.name} first.`,
    );
  }
  for (const top of branches.filter((node) => node.depth <= parent.depth)) {
    const rise = parent.depth + 1 - top.depth;
    descendants(top).forEach((node) => requireDepth(node.depth + rise));
  }
  requireDepth(parent.depth + 1);
}

function requireDepth(depth) {
  if (depth > MAX_DEPTH) refuse(`Nodes cannot be nested deeper than the limit of ${MAX_DEPTH}.`);
}

/** The nodes that have no ancestor among the others, in the order of the tree. */
export function topmost(nodes) {
  if (nodes.length < 2) return nodes;
  const chosen = new Set(nodes);
  const reached = descendants(nodes[0].tree.root, (node) => !chosen.has(node.parent));
  return reached.filter((node) => chosen.has(node));
}
