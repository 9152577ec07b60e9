import { mapSections, printDocument } from '../formats/document.js';
import { mapSection } from '../formats/section.js';
import { getSetting, settingsOf } from '../formats/settings.js';
import { PROJECT_FILE } from '../projects/res-paths.js';
import { adaptText } from './pack-copies.js';
import { gameWindowOf } from './stage/stage-settings.js';

const THEME = 'gui/theme/custom';
const TRANSLATIONS = 'internationalization/locale/translations';
const EITHER_LANDSCAPE = 4;

const PREVIEW_SETTINGS = {
  'display/window/size/mode': 0,
  'display/window/size/transparent': false,
  'display/window/handheld/orientation': EITHER_LANDSCAPE,
  'display/mouse_cursor/custom_image': '',
  'rendering/vrs/mode': 0,
  'input_devices/pointing/emulate_touch_from_mouse': true,
};

/** Godot 4.5 takes no UID for an autoload, and none is known yet when it reads the other settings. */
function withPathsForUids(document, catalog) {
  const toPath = (text) =>
    text.replace(/uid:\/\/\w+/, (uid) => catalog.resolve({ uid, path: uid }) ?? uid);
  const resolve = (part) => {
    if (part.type === 'PackedStringArray') return { ...part, value: part.value.map(toPath) };
    return part.type === 'String' ? { ...part, value: toPath(part.value) } : part;
  };
  return mapSections(document, (section) => mapSection(section, 'uid://', resolve));
}

/** A game for a fixed window, or for an upright phone, is shown whole between bars. */
function fitToScreen(document) {
  const mode = getSetting(document, 'display/window/stretch/mode')?.value;
  const isFixed = !['canvas_items', 'viewport'].includes(mode);
  const [width, height] = gameWindowOf(document);
  return {
    ...(isFixed && { 'display/window/stretch/mode': 'canvas_items' }),
    ...((isFixed || height > width) && { 'display/window/stretch/aspect': 'keep' }),
  };
}

function shaderTextures(document) {
  const field = (pairs, name) => pairs.find(([key]) => key.value === name)?.[1].value;
  return settingsOf(document, 'shader_globals')
    .filter(([, { type }]) => type === 'Dictionary')
    .map(([name, { value }]) => [
      `shader_globals/${name}`,
      { type: field(value, 'type'), value: field(value, 'value') },
    ])
    .filter(([, { type }]) => String(type).startsWith('sampler'));
}

/**
 * What a run makes of project.godot: its `projectText`, the `settings` that override it, and the
 * `earlySettings` that bridge/play/early_settings.gd applies once media can load.
 */
export function planSettings(projectDocument, { catalog, userFolder }) {
  const document = withPathsForUids(projectDocument, catalog);
  const textures = shaderTextures(document);
  return {
    projectText: adaptText(PROJECT_FILE, printDocument(document), { userFolder }),
    settings: {
      ...PREVIEW_SETTINGS,
      ...fitToScreen(document),
      ...Object.fromEntries(textures.map(([key, { type }]) => [key, { type, value: '' }])),
      [TRANSLATIONS]: [],
    },
    earlySettings: {
      ...Object.fromEntries(textures),
      [THEME]: getSetting(document, THEME)?.value,
      [TRANSLATIONS]: getSetting(document, TRANSLATIONS)?.value,
    },
  };
}
