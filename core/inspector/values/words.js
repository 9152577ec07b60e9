import { tokenize } from '../../script/tokenize.js';

const SPELLINGS = new Map(
  'AABB AO CCD DOF FOV FPS FSR FXAA GI HDR ID IK LOD MSAA MSDF ORM RGB SDF SDFGI SSAO SSIL SSR TAA UI URL UV UV1 UV2 VRS XR dB sRGB'
    .split(' ')
    .map((word) => [word.toLowerCase(), word]),
);
const SMALL_WORDS = new Set(['and', 'as', 'at', 'by', 'for', 'in', 'of', 'on', 'or', 'per', 'to']);

/** As Godot's `to_snake_case`: `Area2D` gives `area_2d`. */
export const snakeCase = (name) =>
  name
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1_$2')
    .replace(/([\p{Lu}\d])(?=\p{Lu}\p{Ll})/gu, '$1_')
    .replace(/(\d)(?=\p{Ll}{2})/gu, '$1_')
    .replace(/(\p{L})(?=\d)/gu, '$1_')
    .replace(/[ -]/g, '_')
    .toLowerCase();

const upperFirst = (word) => word[0].toUpperCase() + word.slice(1);

/** As Godot's `capitalize`: `WALK_FAST` gives `Walk Fast`. */
export const capitalize = (name) =>
  snakeCase(name).split('_').filter(Boolean).map(upperFirst).join(' ');

const labels = new Map();

/** A property's name as the inspector shows it: `use_hdr_2d` gives `Use HDR 2D`. */
export function labelOf(name) {
  if (!labels.has(name)) {
    const snake = name === name.toLowerCase() ? name : snakeCase(name);
    const spell = (word, index, words) => {
      if (word === '2d' || word === '3d') return word.toUpperCase();
      const isInner = index > 0 && index < words.length - 1;
      return SPELLINGS.get(word) ?? (isInner && SMALL_WORDS.has(word) ? word : upperFirst(word));
    };
    labels.set(name, snake.split('_').filter(Boolean).map(spell).join(' ') || name);
  }
  return labels.get(name);
}

/** `name`, or else `name_2`, `name_3` and so on: the first that is not taken. */
export function freeName(name, taken) {
  let free = name;
  for (let count = 2; taken.includes(free); count++) free = `${name}_${count}`;
  return free;
}

/** Whether GDScript takes the text as a name. A keyword is none. */
export function isIdentifier(text) {
  const [token] = tokenize(text);
  return token?.kind === 'name' && token.end - token.start === text.length;
}
