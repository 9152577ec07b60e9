// The running engine is seldom the Godot that wrote a project, and silently misreads some of what
// another version stores. Each such form is turned into one that all versions read alike.
import { mapSections } from '../formats/document.js';
import { getProp, mapSection, propValue, removeProps, setProp } from '../formats/section.js';
import { variant } from '../formats/variant.js';

const LIBRARY = 'libraries/';
// From 4.7 the keyboard and the mouse have these device numbers, which no earlier event matches.
const NUMBERED_DEVICES = [16, 32];
const ANY_DEVICE = variant('int', -1);

/** Text without this needs no downgrade. */
export const VERSIONED_FORMS =
  /\n(?:"?libraries\/|(?:skin|split_offsets|sync_mode|device) = )|"device":(?:16|32)|type="(?:Environment|PopupMenu|AudioStreamPlayer[23]D)"/;

const isLibrary = (key) => key.startsWith(LIBRARY);

/** A stored value wins over one that is put first. */
const withFallback = (section, key, value) =>
  getProp(section, key) ? section : setProp(section, key, value, { before: section.props[0]?.key });

function gatherLibraries(section) {
  const libraries = section.props.filter(({ key }) => isLibrary(key));
  if (libraries.length === 0) return section;
  const pairs = libraries.map((prop) => [
    variant('StringName', prop.key.slice(LIBRARY.length)),
    propValue(section, prop),
  ]);
  const before = libraries[0].key;
  return removeProps(
    setProp(section, 'libraries', variant('Dictionary', pairs), { before }),
    isLibrary,
  );
}

function withSplitOffset(section) {
  const offsets = getProp(section, 'split_offsets');
  if (offsets?.type !== 'PackedInt32Array' || offsets.value.length === 0) return section;
  return withFallback(section, 'split_offset', variant('int', offsets.value[0]));
}

const withSync = (section) =>
  getProp(section, 'sync_mode')?.value
    ? withFallback(section, 'sync', variant('bool', true))
    : section;

const knownDevice = (value, key) =>
  key === 'device' && NUMBERED_DEVICES.includes(value.value) ? ANY_DEVICE : value;

function withKnownDevices(whole) {
  const { type, value } = whole;
  if (type === 'Array') return { ...whole, value: value.map(withKnownDevices) };
  if (type !== 'Dictionary' && type !== 'Object') return whole;
  const pairs = value.map(([key, part]) => [key, knownDevice(withKnownDevices(part), key)]);
  return { ...whole, value: pairs };
}

const withKnownActions = (section) =>
  section.props.reduce(
    (next, prop) => setProp(next, prop.key, withKnownDevices(propValue(section, prop))),
    section,
  );

function inOlderForm(section, type) {
  if (section.tag === 'node') return withSplitOffset(gatherLibraries(section));
  if (section.tag === 'input') return withKnownActions(section);
  if (type.startsWith('InputEvent')) return mapSection(section, '', knownDevice);
  return type.startsWith('AnimationNodeBlendSpace') ? withSync(section) : section;
}

// A level may hold thousands of meshes, and only one with a skin has a use for its skeleton.
const withDefault = (section, [key, value]) =>
  key === 'skeleton' && !getProp(section, 'skin') ? section : withFallback(section, key, value);

/**
 * A section of `document` as the engine gets it, with the project's `versionDefaults` written out.
 * Gives the same section back where nothing needs to change.
 */
export function downgradeSection(section, document, defaults) {
  if (section.tag === 'gd_resource' || section.tag === 'ext_resource') return section;
  const type = String((section.tag === 'resource' ? document.sections[0] : section).attrs.type);
  return (defaults?.get(type) ?? []).reduce(withDefault, inOlderForm(section, type));
}

export const downgradeDocument = (document, defaults) =>
  mapSections(document, (section) => downgradeSection(section, document, defaults));
