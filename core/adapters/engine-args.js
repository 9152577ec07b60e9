/** Every engine draws with the compatibility renderer, whatever its project asks for. */
export const RENDERER_ARGS = [
  '--rendering-driver',
  'opengl3',
  '--rendering-method',
  'gl_compatibility',
];
