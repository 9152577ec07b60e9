// Ground has its top at the origin, and whatever stands on it has its foot there.
import { around, ball, box, cone, lathe, pair, place, post } from './shapes.js';

const model = (name, ...shapes) => ({ parts: [{ name, shape: shapes.flat() }] });
const lump = (color, at, size) => ball(color, { at, size, sides: 7, rings: 4, rough: 0.08 });
const patch = (color, radius, [x, z] = [0, 0]) =>
  cone(color, { sides: 9, rough: 0.06, at: [x, 0.015, z], size: [radius, 0.002, radius] });
// Shade is painted on: real shadows would draw the whole level twice more.
const shade = (radius) => patch('Shade', radius);

function floatingGround(radius, depth, sides) {
  const waist = [radius * 0.8, depth * -0.42];
  const rim = [radius + 0.12, -0.14];
  const rock = { sides, rough: 0.09 };
  const fringe = (index) =>
    cone('Moss', {
      sides: 4,
      at: [0, -0.3, radius * Math.cos(Math.PI / sides)],
      turn: [180, 0, 0],
      size: [(3.6 * radius) / sides, 0.3 + (index % 3) * 0.12, 0.12],
    });
  return [
    lathe('Soil', [[0, -depth], [radius * 0.45, depth * -0.75], waist], rock),
    lathe('Clay', [waist, [radius * 0.93, -0.3]], rock),
    lathe('Moss', [[0, -0.32], [radius + 0.1, -0.32], rim], { sides }),
    lathe('Grass', [rim, [radius, 0], [radius * 0.8, 0]], { sides }),
    cone('Meadow', { sides, size: [radius * 0.8, 0.002, radius * 0.8] }),
    around(sides, fringe),
  ].flat();
}

const tuft = around(3, () =>
  cone('Shade', { sides: 3, turn: [28, 0, 0], size: [0.06, 0.26, 0.06] }),
);

export const island = model(
  'Island',
  floatingGround(4.5, 5, 14),
  around(9, (index) => place(tuft, { at: [0, 0, 1.7 + ((index * 4) % 9) * 0.3] })),
);

export const islet = model('Islet', floatingGround(1.6, 2.6, 9));

export const pine = model(
  'Pine',
  shade(0.8),
  post('Bark', { sides: 6, size: [0.16, 0.7, 0.16] }),
  cone('Pine', { sides: 7, at: [0, 0.55, 0], size: [1, 1.4, 1] }),
  cone('Moss', { sides: 7, at: [0, 1.25, 0], turn: [0, 25, 0], size: [0.78, 1.2, 0.78] }),
  cone('Moss', { sides: 7, at: [0, 1.9, 0], size: [0.54, 1.1, 0.54] }),
);

export const maple = model(
  'Maple',
  shade(0.95),
  post('Bark', { sides: 6, taper: 0.55, size: [0.22, 1.6, 0.22] }),
  post('Bark', { sides: 5, at: [0, 0.8, 0], turn: [0, 0, -42], size: [0.08, 0.8, 0.08] }),
  lump('Coral', [0, 2.2, 0], [1.1, 0.9, 1.05]),
  lump('Apricot', [0.75, 1.8, 0.35], 0.62),
  lump('Red', [-0.75, 1.75, 0.2], 0.6),
  lump('Apricot', [-0.15, 2.8, 0.2], 0.55),
);

export const bush = model(
  'Bush',
  shade(0.72),
  lump('Moss', [0, 0.22, 0], [0.55, 0.48, 0.5]),
  lump('Pine', [0.5, 0.14, 0.12], 0.34),
);

export const rock = model(
  'Rock',
  shade(1),
  ball('Stone', { sides: 6, rings: 4, rough: 0.16, at: [0, 0.3, 0], size: [0.85, 0.7, 0.8] }),
  ball('Stone', { sides: 5, rings: 3, at: [0.75, 0.08, 0.45], size: 0.3 }),
);

export const trail = model(
  'Trail',
  ...[-1.2, -0.4, 0.4, 1.2].map((z, index) => patch('Sand', 0.3, [index % 2 ? 0.14 : -0.14, z])),
);

const daisy = [
  ...post('Moss', { sides: 3, size: [0.02, 0.22, 0.02] }),
  ...cone('Cloud', { sides: 6, at: [0, 0.22, 0], size: [0.13, 0.03, 0.13] }),
  ...cone('Amber', { sides: 5, at: [0, 0.24, 0], size: [0.055, 0.04, 0.055] }),
];

export const flowers = model(
  'Flowers',
  place(daisy, { turn: [15, 0, 10] }),
  place(daisy, { at: [0.3, 0, -0.2], turn: [10, 0, -10], size: 1.2 }),
  post('Cream', { sides: 5, at: [-0.35, 0, -0.25], size: [0.06, 0.18, 0.06] }),
  post('Red', { sides: 7, taper: 0.45, at: [-0.35, 0.16, -0.25], size: [0.19, 0.12, 0.19] }),
);

const puffs = [
  ...ball('Cloud', { sides: 9, size: [1.5, 1.05, 1.3] }),
  ...ball('Cloud', { at: [-1.5, -0.25, 0.2], size: [1.1, 0.65, 0.9] }),
  ...ball('Cloud', { at: [1.5, -0.2, 0.1], size: [1.25, 0.75, 1] }),
];

export const cloud = model('Cloud', puffs);

export const raft = model(
  'Raft',
  ...[-0.9, -0.3, 0.3, 0.9].map((z) => box('Wood', { at: [0, -0.2, z], size: [2.4, 0.2, 0.55] })),
  pair((side) => box('Teal', { at: [side * 0.9, -0.24, 0], size: [0.14, 0.26, 2.42] })),
  place(puffs, { at: [0, -0.65, 0], size: [0.55, 0.5, 1] }),
);

const sparkle = around(4, () =>
  post('Cream', { sides: 3, at: [0, -0.05, -0.07], size: [0.07, 0.1, 0.14] }),
);

const disc = [
  ...post('Gold', { sides: 12, at: [0, -0.04, 0], size: [0.34, 0.08, 0.34] }),
  ...post('Amber', { sides: 12, at: [0, -0.045, 0], size: [0.24, 0.09, 0.24] }),
  ...sparkle,
];

export const coin = model('Coin', place(disc, { turn: [90, 0, 0] }));

export const lantern = {
  parts: [
    {
      name: 'Post',
      shape: [
        ...post('Ink', { sides: 6, taper: 0.5, size: [0.1, 1.3, 0.1] }),
        ...box('Ink', { at: [0, 1.3, 0], size: [0.34, 0.05, 0.34] }),
        ...box('Stone', { at: [0, 1.35, 0], size: [0.24, 0.4, 0.24] }),
        ...cone('Ink', { sides: 4, at: [0, 1.75, 0], size: [0.34, 0.2, 0.34] }),
      ],
    },
    { name: 'Flame', shape: box('Gold', { at: [0, 1.35, 0], size: [0.3, 0.4, 0.3] }) },
  ],
};

export const tent = model(
  'Tent',
  shade(1.42),
  post('Teal', { taper: 0.75, size: [1.3, 0.55, 1.3] }),
  cone('Cream', { at: [0, 0.55, 0], size: [0.975, 1.65, 0.975] }),
  cone('Ink', { sides: 4, at: [0, 0, 1.21], turn: [-28, 0, 0], size: [0.55, 1.4, 0.04] }),
  around(3, () =>
    post('Bark', { sides: 4, at: [0, 1.9, -0.1], turn: [25, 0, 0], size: [0.04, 0.7, 0.04] }),
  ),
);

export const flag = {
  parts: [
    {
      name: 'Pole',
      shape: [
        ...post('Stone', { taper: 0.7, size: [0.45, 0.2, 0.45] }),
        ...post('Cream', { sides: 6, size: [0.06, 2.8, 0.06] }),
        ...lump('Gold', [0, 2.88, 0], 0.14),
      ],
    },
    {
      name: 'Cloth',
      at: [0, 2.25, 0],
      shape: [
        ...cone('Red', { sides: 4, turn: [0, 0, -90], size: [0.65, 1.5, 0.05] }),
        ...place(sparkle, { at: [0.42, 0, 0], turn: [90, 0, 0], size: [1.2, 0.7, 1.2] }),
      ],
    },
  ],
  animations: [
    {
      name: 'wave-loop',
      seconds: 2,
      turns: { Cloth: [-14, 6, 14, -6, -14].map((y) => [0, y, 0]) },
    },
  ],
};
