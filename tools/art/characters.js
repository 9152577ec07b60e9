// Characters stand on the origin and face +z. Sizes are in metres.
import { ball, box, cone, pair, place, post } from './shapes.js';

const swing = (from, to = from.map((value) => -value)) => [from, to, from];
const hold = (pose) => [pose, pose];
const dot = (color, at, size) => ball(color, { at, size, sides: 6, rings: 3 });

const ear = [
  ...post('Fur', { sides: 4, taper: 0.4, size: [0.2, 0.24, 0.12] }),
  ...cone('Ink', { sides: 4, at: [0, 0.24, 0], size: [0.08, 0.15, 0.048] }),
  ...cone('Cream', { sides: 4, at: [0, 0.04, 0.055], size: [0.11, 0.2, 0.04] }),
];

const head = [
  ...ball('Fur', { sides: 10, rings: 6, at: [0, 0.26, 0], size: [0.38, 0.31, 0.33] }),
  ...ball('Cream', { at: [0, 0.15, 0.09], size: [0.42, 0.16, 0.29] }),
  ...cone('Cream', { sides: 6, at: [0, 0.18, 0.26], turn: [90, 0, 0], size: [0.16, 0.26, 0.11] }),
  ...dot('Ink', [0, 0.19, 0.5], 0.055),
  ...pair((side) => dot('Ink', [side * 0.15, 0.33, 0.285], [0.045, 0.065, 0.035])),
  ...pair((side) => place(ear, { at: [side * 0.19, 0.44, 0], turn: [0, 0, side * -18] })),
];

const body = [
  ...ball('Fur', { at: [0, 0.18, 0], size: [0.25, 0.3, 0.22] }),
  ...dot('Cream', [0, 0.16, 0.12], [0.18, 0.2, 0.15]),
  ...post('Teal', { at: [0, 0.33, 0], size: [0.27, 0.11, 0.26] }),
  ...box('Teal', { at: [0.12, 0.4, -0.2], turn: [-115, -35, 0], size: [0.13, 0.32, 0.04] }),
];

const tail = [
  ...post('Fur', { taper: 3.4, size: [0.05, 0.26, 0.05] }),
  ...post('Fur', { at: [0, 0.26, 0], taper: 0.9, size: [0.17, 0.16, 0.17] }),
  ...cone('Cream', { at: [0, 0.42, 0], size: [0.153, 0.24, 0.153] }),
];

const limb = post('Fur', { sides: 6, at: [0, -0.2, 0], size: [0.07, 0.22, 0.07] });
const arm = [...limb, ...dot('Ink', [0, -0.22, 0], 0.085)];
const leg = [...limb, ...dot('Ink', [0, -0.23, 0.03], [0.1, 0.08, 0.15])];

export const fox = {
  parts: [
    {
      name: 'Body',
      at: [0, 0.3, 0],
      shape: body,
      children: [
        { name: 'Head', at: [0, 0.42, 0], shape: head },
        { name: 'Tail', at: [0, 0.06, -0.16], shape: place(tail, { turn: [-68, 0, 0] }) },
        { name: 'LeftArm', at: [0.2, 0.32, 0], shape: place(arm, { turn: [0, 0, 30] }) },
        { name: 'RightArm', at: [-0.2, 0.32, 0], shape: place(arm, { turn: [0, 0, -30] }) },
        { name: 'LeftLeg', at: [0.11, 0, 0], shape: leg },
        { name: 'RightLeg', at: [-0.11, 0, 0], shape: leg },
      ],
    },
  ],
  // Godot loops an animation whose name ends in "-loop", and drops that ending.
  animations: [
    {
      name: 'idle-loop',
      seconds: 1.6,
      turns: { Head: swing([-8, 0, 4], [-8, 0, -4]), Tail: swing([0, 30, 0]) },
      moves: { Body: swing([0, 0.3, 0], [0, 0.28, 0]) },
    },
    {
      name: 'run-loop',
      seconds: 0.4,
      turns: {
        Body: swing([12, 6, 0], [12, -6, 0]),
        Tail: swing([-15, 18, 0], [-15, -18, 0]),
        LeftArm: swing([-60, 0, 0]),
        RightArm: swing([60, 0, 0]),
        LeftLeg: swing([60, 0, 0]),
        RightLeg: swing([-60, 0, 0]),
      },
      moves: { Body: [0.36, 0.29, 0.36, 0.29, 0.36].map((y) => [0, y, 0]) },
    },
    {
      name: 'jump-loop',
      seconds: 0.4,
      turns: {
        Tail: hold([-30, 0, 0]),
        LeftArm: swing([0, 0, 60], [0, 0, 85]),
        RightArm: swing([0, 0, -60], [0, 0, -85]),
        LeftLeg: hold([-45, 0, 0]),
        RightLeg: hold([35, 0, 0]),
      },
    },
  ],
};

const spot = (turn) => place(dot('Cream', [0, 0.44, 0], [0.12, 0.05, 0.12]), { turn });

const shell = [
  ...ball('Red', { sides: 10, rings: 6, size: 0.46 }),
  ...pair((side) => [spot([35, side * 50, 0]), spot([40, side * 140, 0])].flat()),
  ...pair((side) => spot([68, side * 95, 0])),
];

const beetleBody = [
  ...place(shell, { at: [0, 0.34, -0.06], size: [1, 0.72, 1.15] }),
  ...ball('Ink', { at: [0, 0.3, 0.46], size: 0.24 }),
  ...cone('Cream', { sides: 5, at: [0, 0.44, 0.54], turn: [20, 0, 0], size: [0.06, 0.32, 0.06] }),
  ...pair((side) => dot('Cream', [side * 0.12, 0.35, 0.63], 0.085)),
  ...pair((side) => dot('Ink', [side * 0.12, 0.36, 0.69], 0.04)),
];

// Insects step with three feet at a time: two on one side and one on the other.
const tripod = (side) =>
  [-1, 0, 1].flatMap((row) =>
    dot('Ink', [row ? side * 0.38 : side * -0.44, 0.07, row * 0.3], [0.15, 0.08, 0.1]),
  );

export const beetle = {
  parts: [
    { name: 'Body', shape: beetleBody },
    { name: 'LeftFeet', shape: tripod(1) },
    { name: 'RightFeet', shape: tripod(-1) },
  ],
  animations: [
    {
      name: 'walk-loop',
      seconds: 0.4,
      turns: { Body: swing([0, 0, 4]), LeftFeet: swing([0, 12, 0]), RightFeet: swing([0, -12, 0]) },
    },
  ],
};
