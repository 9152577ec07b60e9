import { gameWindowOf } from '../engine/stage/stage-settings.js';
import { PROJECT_FILE } from '../projects/res-paths.js';
import { GROUP_KEY, LOCK_KEY } from '../scene/scene-ops.js';

const MODE_BASES = { '2d': 'CanvasItem', '3d': 'Node3D' };
const NUMBERS = new Set(['int', 'float']);

/** What the viewport asks of a workspace's nodes. */
export function createSceneReader({ classes, documents }) {
  const defaults = new Map();

  function defaultOf(type, key) {
    const known = defaults.get(type) ?? defaults.set(type, new Map()).get(type);
    if (!known.has(key)) known.set(key, classes.defaultOf(type, key));
    return known.get(key);
  }

  return {
    windowSize: () => gameWindowOf(documents.get(PROJECT_FILE)),
    isInMode: (node, mode) => classes.inherits(node.type, MODE_BASES[mode]),
    isLocked: (node) => Boolean(node.stored(LOCK_KEY)?.value.value),
    isGrouped: (node) => Boolean(node.stored(GROUP_KEY)?.value.value),

    /** Only the class's own properties count: a file may hold others, left from another type. */
    valueOf(node, key) {
      const usual = defaultOf(node.type, key);
      return usual && orDefault(node.stored(key)?.value, usual);
    },
  };
}

/** The engine ignores a value of the wrong type, and so do we. */
export function orDefault(stored, usual) {
  if (!stored || !usual || stored.type === usual.type) return stored ?? usual;
  return NUMBERS.has(stored.type) && NUMBERS.has(usual.type)
    ? { type: usual.type, value: Number(stored.value) }
    : usual;
}
