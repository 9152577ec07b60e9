// The lists of resources that keep all their items in one or two values. See lists.js.
import { UserError } from '../../errors.js';
import { variant } from '../../formats/variant.js';
import { tidy } from '../../view/matrices.js';
import { enumHint, makeField, rangeHint } from '../field.js';
import { fitted, itemsOf, withItems, zeroOf } from '../values/convert.js';
import { entryOf, withEntries } from '../values/dictionaries.js';
import { freeName } from '../values/words.js';
import { withLinearTangents } from './curve-tangents.js';

const NEW_POINT_STEP = { Vector2: 64, Vector3: 1 };
const TANGENT_MODES = enumHint('Free,Linear');

const zeroed = (name, type, more) => makeField(name, type, { initial: zeroOf(type), ...more });
const defaultsOf = (fields) => Object.fromEntries(fields.map((f) => [f.name, f.initial]));
const pack = (type, items, suffixes) =>
  withItems(
    { type },
    items.flatMap((item) => suffixes.map((suffix) => item[suffix])),
  );

/** Cuts a flat list of Variants into items, each with these suffixes in turn. */
function unpack(values, suffixes) {
  const items = [];
  for (let at = 0; at + suffixes.length <= values.length;) {
    const item = {};
    for (let i = 0; i < suffixes.length; i++) item[suffixes[i]] = values[at++];
    items.push(item);
  }
  return items;
}

function between(a, b) {
  const mean = (x, y) => tidy((x + y) / 2);
  const { type, value } = a;
  return variant(type, value.map?.((part, i) => mean(part, b.value[i])) ?? mean(value, b.value));
}

/** The two neighbours that lie furthest apart. */
function widestGap(items, placeOf) {
  const sorted = [...items].sort((a, b) => placeOf(a) - placeOf(b));
  const gaps = sorted.map((item, i) => [item, sorted[i + 1] ?? item]);
  const width = ([a, b]) => placeOf(b) - placeOf(a);
  return gaps.reduce((widest, gap) => (width(gap) > width(widest) ? gap : widest));
}

const POINTS = { name: 'point_count', label: 'Points', noun: 'Point', prefix: 'point_' };

function pathPoints(owner, vector) {
  const order = ['/in', '/out', '/position'];
  const hasTilt = vector === 'Vector3';
  const fields = [makeField('/position', vector), zeroed('/in', vector), zeroed('/out', vector)];
  if (hasTilt) fields.push(zeroed('/tilt', 'float', { hintString: 'radians_as_degrees' }));
  return {
    ...POINTS,
    owner,
    fields,
    picture: 'points',
    read(get) {
      const listAt = (key) => fitted(entryOf(get('_data'), key), zeroOf('Array')).value;
      const tilts = listAt('tilts');
      const points = unpack(listAt('points'), order);
      if (hasTilt) points.forEach((point, i) => (point['/tilt'] = tilts[i]));
      return points;
    },
    write: (items, get) => ({
      _data: withEntries(get('_data'), {
        points: pack(`Packed${vector}Array`, items, order),
        ...(hasTilt && { tilts: pack('PackedFloat32Array', items, ['/tilt']) }),
      }),
      point_count: variant('int', items.length),
    }),
    create(items) {
      const [x, ...rest] = (items.at(-1)?.['/position'] ?? zeroOf(vector)).value;
      const position = [items.length > 0 ? x + NEW_POINT_STEP[vector] : x, ...rest];
      return { ...defaultsOf(fields), '/position': variant(vector, position) };
    },
  };
}

function curvePoints() {
  const fields = [
    makeField('/position', 'Vector2', rangeHint('0,1,0.001,or_less,or_greater')),
    zeroed('/left_tangent', 'float'),
    zeroed('/right_tangent', 'float'),
    zeroed('/left_mode', 'int', TANGENT_MODES),
    zeroed('/right_mode', 'int', TANGENT_MODES),
  ];
  const order = fields.map(({ name }) => name);
  const xOf = (item) => item['/position'].value[0];
  return {
    ...POINTS,
    owner: 'Curve',
    fields,
    picture: 'curve',
    placeOf: xOf,
    read: (get) => unpack(get('_data').value, order),
    write(items, get) {
      if (items.some((item, i) => i > 0 && xOf(item) < xOf(items[i - 1]))) {
        throw new UserError('A point cannot pass its neighbours.');
      }
      const aimed = withLinearTangents(items, unpack(get('_data').value, order));
      return { _data: pack('Array', aimed, order), point_count: variant('int', items.length) };
    },
    create(items) {
      const [a, b] = items.length > 1 ? widestGap(items, xOf).map((item) => item['/position']) : [];
      const position = a ? between(a, b) : variant('Vector2', [items.length, 1]);
      return { ...defaultsOf(fields), '/position': position };
    },
  };
}

const offsetOf = (stop) => stop['/offset'].value;

const GRADIENT_STOPS = {
  name: 'stops',
  label: 'Colour Stops',
  noun: 'Stop',
  prefix: 'stop_',
  owner: 'Gradient',
  picture: 'gradient',
  fewest: 1,
  placeOf: offsetOf,
  fields: [makeField('/offset', 'float', rangeHint('0,1,0.001')), makeField('/color', 'Color')],
  read(get) {
    const colors = itemsOf(get('colors'));
    const stop = (offset, i) => ({ '/offset': offset, '/color': colors[i] ?? zeroOf('Color') });
    return itemsOf(get('offsets')).map(stop);
  },
  write: (items) => ({
    offsets: pack('PackedFloat32Array', items, ['/offset']),
    colors: pack('PackedColorArray', items, ['/color']),
  }),
  create(items) {
    if (items.length === 0) return { '/offset': zeroOf('float'), '/color': zeroOf('Color') };
    const [a, b] = widestGap(items, offsetOf);
    return Object.fromEntries(Object.keys(a).map((key) => [key, between(a[key], b[key])]));
  },
};

// In the order that Godot writes them.
const NEW_ANIMATION = {
  frames: zeroOf('Array'),
  loop: variant('bool', true),
  name: variant('StringName', 'new_animation'),
  speed: variant('float', 5),
};
const ANIMATION_KEYS = Object.keys(NEW_ANIMATION);

const animationOf = (source) => ({
  source,
  ...Object.fromEntries(
    ANIMATION_KEYS.map((key) => [`/${key}`, entryOf(source, key) ?? NEW_ANIMATION[key]]),
  ),
});
const nameOf = (animation) => animation['/name'].value;

export const ANIMATIONS = {
  name: 'animations',
  label: 'Animations',
  noun: 'Animation',
  prefix: 'animation_',
  owner: 'SpriteFrames',
  fields: [
    makeField('/frames', 'Array', { editor: 'frames' }),
    makeField('/name', 'StringName'),
    makeField('/speed', 'float', rangeHint('0,120,0.1,or_greater,suffix:FPS')),
    makeField('/loop', 'bool'),
  ],
  titleOf: nameOf,
  read: (get) => get('animations').value.map(animationOf),
  write(items) {
    const names = items.map(nameOf);
    const taken = names.find((name, i) => names.indexOf(name) !== i);
    if (names.includes('')) throw new UserError('An animation needs a name.');
    if (taken) throw new UserError(`There is already an animation named “${taken}”.`);
    const entriesOf = (item) => Object.fromEntries(ANIMATION_KEYS.map((k) => [k, item[`/${k}`]]));
    const values = items.map((item) => withEntries(item.source, entriesOf(item)));
    return { animations: variant('Array', values) };
  },
  create(items) {
    const name = freeName(NEW_ANIMATION.name.value, items.map(nameOf));
    return { ...animationOf(zeroOf('Dictionary')), '/name': variant('StringName', name) };
  },
};

export const PACKED_LISTS = new Map(
  [
    pathPoints('Curve2D', 'Vector2'),
    pathPoints('Curve3D', 'Vector3'),
    curvePoints(),
    GRADIENT_STOPS,
    ANIMATIONS,
  ].map((list) => [list.owner, list]),
);
