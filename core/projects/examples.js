export const EXAMPLES = [
  {
    id: 'platformer2d',
    title: 'Platformer 2D',
    summary: 'A side-scrolling game made of sprites, small scenes and short scripts.',
    bundlePath: 'examples/platformer2d',
  },
  {
    id: 'platformer3d',
    title: 'Platformer 3D',
    summary: 'A 3D jumping game with a glTF model, moving platforms and a following camera.',
    bundlePath: 'examples/platformer3d',
  },
];
