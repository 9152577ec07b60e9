// Properties that are stored under other keys, or that change others. The engine does not describe
// this. A rule has `write(get, value, subject)`, which gives the keys to store, and `read(get,
// subject)` unless the key itself is stored. `get(key)` reads a stored key or its default.
import { UserError } from '../../errors.js';
import { USAGE } from '../../classes/description.js';
import { variant } from '../../formats/variant.js';
import { fitted } from '../values/convert.js';
import { float } from '../values/scalars.js';
import { CONTROL_RULES } from './control-layout.js';
import { listRuleFor } from './lists.js';
import { PATH_FOLLOW_RULES } from './path-progress.js';
import { NODE_3D_RULES } from './transform-parts.js';

// The engine refuses a frame that lies beyond the sheet.
const sheetSide = (key, other) => ({
  write: (get, count) => ({
    [key]: count,
    ...(get('frame').value >= count.value * get(other).value && { frame: variant('int', 0) }),
  }),
});

// Two keys for one thing: on load the later one would win, so only the one that was set stays.
const inPlaceOf = (key, other) => ({ write: (_, value) => ({ [key]: value, [other]: undefined }) });

const TEXT_RULES = {
  visible_characters: inPlaceOf('visible_characters', 'visible_ratio'),
  visible_ratio: inPlaceOf('visible_ratio', 'visible_characters'),
};

const SPRITE_RULES = {
  hframes: sheetSide('hframes', 'vframes'),
  vframes: sheetSide('vframes', 'hframes'),
  frame_coords: {
    read(get) {
      const [frame, columns] = [get('frame').value, get('hframes').value || 1];
      return variant('Vector2i', [frame % columns, Math.floor(frame / columns)]);
    },
    write(get, { value: [x, y] }) {
      const [columns, rows] = [get('hframes').value, get('vframes').value];
      if (x < 0 || y < 0 || x >= columns || y >= rows) {
        throw new UserError(`The sheet has ${columns} by ${rows} frames, counted from 0.`);
      }
      return { frame: variant('int', y * columns + x) };
    },
  },
};

// A capsule is never shorter than it is wide.
const CAPSULE_RULES = {
  radius: {
    write: (get, radius) => ({
      radius,
      ...(get('height').value < radius.value * 2 && { height: float(radius.value * 2) }),
    }),
  },
  height: {
    write: (get, height) => ({
      height,
      ...(get('radius').value > height.value / 2 && { radius: float(height.value / 2) }),
    }),
  },
};

const scaled = (key, factor) => ({
  read: (get) => float(get(key).value * factor(get)),
  write: (get, { value }) => ({ [key]: float(value / factor(get)) }),
});

const limitsOf = (get) =>
  [0, 1, 0, 1].map((usual, i) => fitted(get('_limits').value[i], float(usual)));

const curveLimit = (index) => ({
  read: (get) => limitsOf(get)[index],
  write(get, value) {
    const limits = limitsOf(get).map((limit, i) => (i === index ? value : limit));
    const first = index - (index % 2);
    if (limits[first].value < limits[first + 1].value) return { _limits: variant('Array', limits) };
    throw new UserError('The minimum must be below the maximum.');
  },
});

const SDFGI_CELLS = 64;

const RULES = {
  Node3D: NODE_3D_RULES,
  Control: CONTROL_RULES,
  PathFollow2D: PATH_FOLLOW_RULES,
  PathFollow3D: PATH_FOLLOW_RULES,
  Label: TEXT_RULES,
  RichTextLabel: TEXT_RULES,
  Sprite2D: SPRITE_RULES,
  Sprite3D: SPRITE_RULES,
  CapsuleShape2D: CAPSULE_RULES,
  CapsuleShape3D: CAPSULE_RULES,
  CapsuleMesh: CAPSULE_RULES,
  Environment: {
    sdfgi_cascade0_distance: scaled('sdfgi_min_cell_size', () => SDFGI_CELLS),
    sdfgi_max_distance: scaled(
      'sdfgi_min_cell_size',
      (get) => SDFGI_CELLS * Math.pow(2, get('sdfgi_cascades').value),
    ),
  },
  Curve: {
    min_value: curveLimit(0),
    max_value: curveLimit(1),
    min_domain: curveLimit(2),
    max_domain: curveLimit(3),
  },
  AudioStreamRandomizer: {
    random_pitch_semitones: {
      read: (get) => float(12 * Math.log2(get('random_pitch').value)),
      write: (_, { value }) => ({ random_pitch: float(Math.pow(2, value / 12)) }),
    },
  },
};

const OWNERS = new Map();
for (const [owner, rules] of Object.entries(RULES)) {
  for (const key in rules) OWNERS.set(key, [...(OWNERS.get(key) ?? []), owner]);
}

const PARTICLES = new Set(['ParticleProcessMaterial', 'CPUParticles2D', 'CPUParticles3D']);

/** Whether a particle property is a pair that is stored as `…_min` and `…_max`. */
export function isParticleRange({ type, workspace: { classes } }, name) {
  const isStored = (end) => classes.propertyOf(type, `${name}_${end}`)?.usage & USAGE.storage;
  return PARTICLES.has(type) && Boolean(isStored('min') && isStored('max'));
}

// The engine keeps a minimum at or below its maximum, so the end that was not moved gives way.
function rangeRule(subject, key) {
  const name = key.replace(/_(min|max)$/, '');
  if (!isParticleRange(subject, name)) return undefined;
  const [minKey, maxKey] = [`${name}_min`, `${name}_max`];
  const pairOf = (get) => [get(minKey).value, get(maxKey).value];
  function store(get, [min, max]) {
    const movedMin = Math.fround(min) !== Math.fround(pairOf(get)[0]);
    const [low, high] = movedMin ? [min, Math.max(min, max)] : [Math.min(min, max), max];
    return { [minKey]: variant('float', low), [maxKey]: variant('float', high) };
  }
  if (key === minKey) return { write: (get, { value }) => store(get, [value, pairOf(get)[1]]) };
  if (key === maxKey) return { write: (get, { value }) => store(get, [pairOf(get)[0], value]) };
  return {
    read: (get) => variant('Vector2', pairOf(get)),
    write: (get, { value }) => store(get, value),
  };
}

export function ruleFor(subject, key) {
  const owner = OWNERS.get(key)?.find((name) => subject.is(name));
  if (owner) return RULES[owner][key];
  return PARTICLES.has(subject.type) ? rangeRule(subject, key) : listRuleFor(subject, key);
}
