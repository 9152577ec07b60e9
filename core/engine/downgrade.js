// Godot 4.5, the phone's engine, silently drops some of what later versions write. Each is turned
// into the older form, which the later versions read too, or else is reported.
import { mapSections } from '../formats/document.js';
import { propValue, removeProps, setProp } from '../formats/section.js';
import { variant } from '../formats/variant.js';

const LIBRARY = 'libraries/';

/** Text without this needs no downgrade. */
export const NEWER_FORMS = /libraries\//;

// Added in Godot 4.6, with nothing in 4.5 to turn them into. Found by comparing what the two store.
const NEWER_PROPERTIES = `pivot_offset_ratio tonemap_agx_contrast tonemap_agx_white abort_on_reset
  mutable_bone_axes instance_index plural_rules_override scroll_hint_mode tile_scroll_hint
  custom_arrow_round icon_expand_mode right_icon_scale scaling_menus shrink_width shrink_height
  switch_on_drag_hover enable_drag_unfolding gui_drag_threshold nonclient_area deleting_enabled
  overwrite_warning_enabled gutters_line_numbers_min_digits settings/\\d+/reference_type`;
const NEWER_PROPERTY = new RegExp(`\n(${NEWER_PROPERTIES.split(/\s+/).join('|')}) = `, 'g');

/** The properties in a scene's or resource's text that Godot 4.5 leaves out. */
export const findNewerProperties = (text) => [
  ...new Set(Array.from(text.matchAll(NEWER_PROPERTY), ([, key]) => key)),
];

const isLibrary = (key) => key.startsWith(LIBRARY);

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

/** Gives the same document back where nothing needs to change. Sections keep their ids. */
export const downgradeDocument = (document) =>
  document.format === 'resource'
    ? mapSections(document, (section) =>
        section.tag === 'node' ? gatherLibraries(section) : section,
      )
    : document;

/** A warning for each of the `files`, `[{ path, newer }]`, that an engine of this version reads in part. */
export const warnOfOlderEngine = (version, files) =>
  files
    .filter(({ newer }) => version === '4.5' && newer.length > 0)
    .map(({ path, newer }) => ({
      file: path,
      severity: 'warning',
      message: `The preview runs Godot 4.5, which leaves out ${newer.join(', ')}. The file keeps it.`,
    }));
