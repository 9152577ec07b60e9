// What the stage takes from project.godot.
import { getSetting, settingsOf } from '../../formats/settings.js';
import { variant } from '../../formats/variant.js';
import { DEFAULT_WINDOW } from '../../view/transforms.js';
import { encodeValue } from './wire.js';

const VALUES = {
  clearColor: ['Color', 'rendering/environment/defaults/default_clear_color'],
  filter: ['int', 'rendering/textures/canvas_textures/default_texture_filter'],
  repeat: ['int', 'rendering/textures/canvas_textures/default_texture_repeat'],
};

const FILES = {
  environment: 'rendering/environment/defaults/default_environment',
  theme: 'gui/theme/custom',
  font: 'gui/theme/custom_font',
};

// The engine would act on these at once, and they belong to the game alone.
const KEPT_FROM_SCRIPTS = new Set([
  '',
  'application',
  'input',
  'rendering',
  'shader_globals',
  'xr',
]);

const encodePlain = (value) => encodeValue(value, () => null);

/** The size of the game's window. */
export const gameWindowOf = (document) =>
  ['width', 'height'].map((side, i) => {
    const length = getSetting(document, `display/window/size/viewport_${side}`)?.value;
    return Number.isFinite(length) && length > 0 ? length : DEFAULT_WINDOW[i];
  });

function shaderGlobal([name, setting], encoder) {
  if (setting.type !== 'Dictionary') return [];
  const field = (wanted) => setting.value.find(([key]) => key.value === wanted)?.[1];
  const [type, value] = [field('type'), field('value')];
  if (!type || !value) return [];
  const texture = value.value === '' ? null : encoder.file;
  const content = value.type === 'String' ? texture?.({ path: value.value }) : encodePlain(value);
  return [[`shader_globals/${name}`, ['array', [encodePlain(type), content ?? null]]]];
}

export function settingsStep(document, encoder) {
  const props = [['window', encodePlain(variant('Vector2', gameWindowOf(document)))]];
  for (const [name, [type, key]] of Object.entries(VALUES)) {
    const value = getSetting(document, key);
    if (value?.type === type) props.push([name, encodePlain(value)]);
  }
  for (const [name, key] of Object.entries(FILES)) {
    const path = getSetting(document, key)?.value;
    if (path && typeof path === 'string') props.push([name, encoder.file({ path })]);
  }
  const globals = settingsOf(document, 'shader_globals').flatMap((s) => shaderGlobal(s, encoder));
  return { do: 'settings', props: [...props, ...globals] };
}

/** `[[key, value]]` of the settings that a trusted project's scripts may read or depend on. */
export const scriptSettings = (document) =>
  [...new Set(document.sections?.map(({ tag }) => tag))]
    .filter((tag) => !KEPT_FROM_SCRIPTS.has(tag))
    .flatMap((tag) =>
      settingsOf(document, tag).map(([key, v]) => [`${tag}/${key}`, encodePlain(v)]),
    );
