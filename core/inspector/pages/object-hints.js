// What a property's row takes from the object that it is on: its choices, its range, whether it
// shows. Each function gives changes to the field.
import { HINT } from '../../classes/description.js';
import { getSetting, settingsOf } from '../../formats/settings.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { actionNames } from '../../script/project-names.js';
import { LAYER_KINDS } from '../editors.js';
import { rangeHint } from '../field.js';
import { CUSTOM_PRESET, LAYOUT } from '../stored-as/control-layout.js';
import { itemsIn } from '../stored-as/lists.js';
import { ANIMATIONS } from '../stored-as/packed-lists.js';
import { isParticleRange } from '../stored-as/rules.js';
import { resourceSubject } from '../subject.js';
import { pairsOf } from '../values/dictionaries.js';

const RENDER_LAYERS = 20;
const OTHER_LAYERS = 32;
const PHYSICAL_LIGHT = 'rendering/lights_and_shadows/use_physical_light_units';
const BUS_LAYOUT = 'res://default_bus_layout.tres';

const upTo = (count) => rangeHint(`0,${Math.max(0, count - 1)},1`);

function spriteAnimations(subject) {
  const frames = subject.resourceIn('sprite_frames');
  return frames?.is('SpriteFrames') ? itemsIn(frames, ANIMATIONS) : null;
}

function spriteChoices(subject, first = []) {
  const names = spriteAnimations(subject)?.map(ANIMATIONS.titleOf);
  return { hint: names ? HINT.enum : HINT.enumSuggestion, choices: [...first, ...(names ?? [])] };
}

/** Godot 4.6 stores each library under a key of its own, earlier versions in one Dictionary. */
function playerAnimations(subject) {
  const keyed = subject.keys().filter((key) => key.startsWith('libraries/'));
  const libraries = [
    ...pairsOf(subject.stored('libraries')).map(([name, value]) => [name.value, value]),
    ...keyed.map((key) => [key.slice('libraries/'.length), subject.stored(key)]),
  ];
  return libraries.flatMap(([prefix, { type, value }]) => {
    const library = type === 'Resource' ? resourceSubject(subject.workspace, value) : undefined;
    return pairsOf(library?.stored('_data')).map(([name]) => (prefix && `${prefix}/`) + name.value);
  });
}

function busChoices({ workspace }) {
  const setting = getSetting(
    workspace.documents.get(PROJECT_FILE),
    'audio/buses/default_bus_layout',
  );
  const path = workspace.catalog.resolve({ path: setting?.value || BUS_LAYOUT });
  const layout = path ? resourceSubject(workspace, path) : undefined;
  const keys = layout?.keys().filter((key) => /^bus\/\d+\/name$/.test(key)) ?? [];
  return { choices: [...new Set(['Master', ...keys.map((key) => layout.stored(key).value)])] };
}

function ifPhysical({ workspace }) {
  const isOn = getSetting(workspace.documents.get(PROJECT_FILE), PHYSICAL_LIGHT)?.value;
  return { isHidden: !isOn, shownWhen: undefined };
}

const SHEET = { frame: (s) => upTo(s.raw('hframes').value * s.raw('vframes').value) };
const ANIMATED = {
  animation: (s) => spriteChoices(s),
  autoplay: (s) => spriteChoices(s, ['']),
  frame(s) {
    const shown = (item) => ANIMATIONS.titleOf(item) === s.raw('animation').value;
    const frames = spriteAnimations(s)?.find(shown)?.['/frames'];
    return frames && upTo(frames.value.length);
  },
};
const PLAYER = { bus: busChoices };
const AREA = { audio_bus_name: busChoices, reverb_bus_name: busChoices };

const modeOf = (subject) => subject.value('layout_mode').value;
const hasAnchors = (s) => modeOf(s) === LAYOUT.anchors || modeOf(s) === LAYOUT.uncontrolled;
const ifCustom = (s) => ({
  isHidden: !hasAnchors(s) || s.value('anchors_preset').value !== CUSTOM_PRESET,
});
const ifFree = (s) => ({ isHidden: modeOf(s) === LAYOUT.container });
const ifContained = (s) => ({ isHidden: modeOf(s) < LAYOUT.container });
const all = (keys, adjust) => Object.fromEntries(keys.split(' ').map((key) => [key, adjust]));

const BY_OWNER = new Map(
  Object.entries({
    Sprite2D: SHEET,
    Sprite3D: SHEET,
    AnimatedSprite2D: ANIMATED,
    AnimatedSprite3D: ANIMATED,
    AudioStreamPlayer: PLAYER,
    AudioStreamPlayer2D: PLAYER,
    AudioStreamPlayer3D: PLAYER,
    VideoStreamPlayer: PLAYER,
    Area2D: AREA,
    Area3D: AREA,
    Gradient: all('offsets colors', () => ({ isHidden: true, shownWhen: [] })),
    Light3D: all('light_intensity_lumens light_intensity_lux light_temperature', ifPhysical),
    BaseMaterial3D: { emission_intensity: ifPhysical },
    Font: { fallbacks: () => ({ isHidden: false }) },
    AnimationPlayer: {
      autoplay: (s) => ({ hint: HINT.enumSuggestion, choices: ['', ...playerAnimations(s)] }),
    },
    Control: {
      ...all('anchor_left anchor_top anchor_right anchor_bottom', ifCustom),
      ...all('offset_left offset_top offset_right offset_bottom', ifCustom),
      ...all('grow_horizontal grow_vertical', ifCustom),
      ...all('position rotation scale', ifFree),
      ...all('size_flags_horizontal size_flags_vertical size_flags_stretch_ratio', ifContained),
      size: (s) => ({ ...ifFree(s), ...rangeHint('0,4096,1,or_greater,suffix:px') }),
      anchors_preset: (s) => ({ ...ifFree(s), editor: 'anchors' }),
      layout_mode: (s) =>
        modeOf(s) > LAYOUT.anchors ? { isHidden: true } : { hintString: 'Position,Anchors' },
    },
  }),
);

function layerNames({ documents }, kind) {
  const named = new Map(settingsOf(documents.get(PROJECT_FILE), 'layer_names'));
  const length = kind.endsWith('render') ? RENDER_LAYERS : OTHER_LAYERS;
  return Array.from({ length }, (_, i) => String(named.get(`${kind}/layer_${i + 1}`)?.value ?? ''));
}

/** A field with what the project's settings add to its hint: layer names, input actions. */
export function withProjectHints(workspace, field) {
  if (field.hint === HINT.inputName)
    return { ...field, hint: HINT.enumSuggestion, choices: actionNames(workspace) };
  const kind = LAYER_KINDS.get(field.hint);
  return kind ? { ...field, choices: layerNames(workspace, kind) } : field;
}

// Numbered properties that all exist, of which a count says how many are in use.
const NUMBERED = new Map([
  ['GPUParticles3D', { pattern: /^draw_pass_(\d)/, count: 'draw_passes', first: 1 }],
  ['AnimatedTexture', { pattern: /^frame_(\d+)/, count: 'frames', first: 0 }],
]);

export function withObjectHints(subject, field) {
  const { pattern, count, first } = NUMBERED.get(field.owner) ?? {};
  if (pattern && pattern.exec(field.name)?.[1] - first >= subject.raw(count).value) {
    return { ...field, isHidden: true, shownWhen: [] };
  }
  const pair = field.owner === 'ParticleProcessMaterial' && /(.*)_(min|max)$/.exec(field.name)?.[1];
  if (pair && subject.declared(pair)) return { ...field, isHidden: true };
  const isRange = field.type === 'Vector2' && isParticleRange(subject, field.name);
  const adjust = field.scriptPath ? undefined : BY_OWNER.get(field.owner)?.[field.name];
  const changes = isRange ? { partNames: ['min', 'max'] } : adjust?.(subject);
  return changes ? { ...field, ...changes } : field;
}
