// A Control stores anchors and offsets. Its position, size, preset and mode are views of those.
import { gameWindowOf } from '../../engine/stage/stage-settings.js';
import { variant } from '../../formats/variant.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { tidy } from '../../view/matrices.js';
import { controlRect, SIDES } from '../../view/transforms.js';
import { float, int } from '../values/scalars.js';

export const LAYOUT = { position: 0, anchors: 1, container: 2, uncontrolled: 3 };
export const CUSTOM_PRESET = -1;
const TOP_LEFT = 0;
const GROW = { begin: 0, end: 1, both: 2 };
const GROW_KEYS = ['grow_horizontal', 'grow_vertical'];

/** The anchors (left, top, right, bottom) of each of Godot's layout presets, by its number. */
// prettier-ignore
export const PRESET_ANCHORS = [
  [0, 0, 0, 0], [1, 0, 1, 0], [0, 1, 0, 1], [1, 1, 1, 1],
  [0, 0.5, 0, 0.5], [0.5, 0, 0.5, 0], [1, 0.5, 1, 0.5], [0.5, 1, 0.5, 1], [0.5, 0.5, 0.5, 0.5],
  [0, 0, 0, 1], [0, 0, 1, 0], [1, 0, 1, 1], [0, 1, 1, 1],
  [0.5, 0, 0.5, 1], [0, 0.5, 1, 0.5], [0, 0, 1, 1],
];

function presetOf(get) {
  const anchors = SIDES.map((side) => get(`anchor_${side}`).value);
  return PRESET_ANCHORS.findIndex((preset) => preset.every((anchor, i) => anchor === anchors[i]));
}

function modeOf(get, { node, workspace: { classes } }) {
  if (!classes.inherits(node.parent?.type, 'Control')) return LAYOUT.uncontrolled;
  if (classes.inherits(node.parent.type, 'Container')) return LAYOUT.container;
  const isAnchored = get('layout_mode').value === LAYOUT.anchors || presetOf(get) !== TOP_LEFT;
  return isAnchored ? LAYOUT.anchors : LAYOUT.position;
}

function rectOf(get, { node, workspace: { documents, properties } }) {
  const window = gameWindowOf(documents.get(PROJECT_FILE));
  const valueOf = (other, key) => (other === node ? get(key) : properties.valueOf(other, key));
  return controlRect(node, valueOf, window).map(tidy);
}

/** Moves the edges (left, top, right, bottom) by these distances. */
const shifted = (get, distances) =>
  Object.fromEntries(
    SIDES.map((side) => `offset_${side}`).flatMap((key, i) =>
      distances[i] ? [[key, float(get(key).value + distances[i])]] : [],
    ),
  );

/** The Control keeps its size except along an axis that the preset stretches. */
function applyPreset(get, preset, subject) {
  const size = rectOf(get, subject).slice(2);
  const changes = { anchors_preset: int(preset) };
  GROW_KEYS.forEach((growKey, axis) => {
    const [from, to] = [PRESET_ANCHORS[preset][axis], PRESET_ANCHORS[preset][axis + 2]];
    const length = from === to ? size[axis] : 0;
    changes[`anchor_${SIDES[axis]}`] = float(from);
    changes[`anchor_${SIDES[axis + 2]}`] = float(to);
    changes[`offset_${SIDES[axis]}`] = float(-length * from);
    changes[`offset_${SIDES[axis + 2]}`] = float(length * (1 - from));
    changes[growKey] = int(to === 0 ? GROW.end : from === 1 ? GROW.begin : GROW.both);
  });
  return changes;
}

// On load a preset sets all of these, and would win over one that is left out as a default.
const leavesPreset = (key) => ({
  write: (get, value) => ({
    ...(get('anchors_preset').value > TOP_LEFT && { anchors_preset: int(CUSTOM_PRESET) }),
    [key]: value,
  }),
});

export const CONTROL_RULES = {
  ...Object.fromEntries(
    [...SIDES.map((side) => `anchor_${side}`), ...GROW_KEYS].map((key) => [key, leavesPreset(key)]),
  ),
  position: {
    read: (get, subject) => variant('Vector2', rectOf(get, subject).slice(0, 2)),
    write(get, { value }, subject) {
      const [x, y] = rectOf(get, subject).map((edge, i) => value[i] - edge);
      return shifted(get, [x, y, x, y]);
    },
  },
  size: {
    read: (get, subject) => variant('Vector2', rectOf(get, subject).slice(2)),
    write(get, { value }, subject) {
      const [, , width, height] = rectOf(get, subject);
      return shifted(get, [0, 0, value[0] - width, value[1] - height]);
    },
  },
  layout_mode: {
    read: (get, subject) => int(modeOf(get, subject)),
    write: (get, mode, subject) => ({
      layout_mode: mode,
      ...(mode.value === LAYOUT.position &&
        presetOf(get) !== TOP_LEFT &&
        applyPreset(get, TOP_LEFT, subject)),
    }),
  },
  anchors_preset: {
    // Choosing the preset that it has already puts a moved Control back in place.
    isAction: true,
    read: (get) =>
      int(get('anchors_preset').value === CUSTOM_PRESET ? CUSTOM_PRESET : presetOf(get)),
    write: (get, preset, subject) => ({
      ...(modeOf(get, subject) <= LAYOUT.anchors && { layout_mode: int(LAYOUT.anchors) }),
      ...(PRESET_ANCHORS[preset.value]
        ? applyPreset(get, preset.value, subject)
        : { anchors_preset: int(CUSTOM_PRESET) }),
    }),
  },
};
