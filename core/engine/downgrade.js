// Godot 4.5, the phone's engine, silently drops some of what later versions write. Each is turned
// into the older form, which the later versions read too.
import { mapSections } from '../formats/document.js';
import { propValue, removeProps, setProp } from '../formats/section.js';
import { variant } from '../formats/variant.js';

const LIBRARY = 'libraries/';

/** Text without this needs no downgrade. */
export const NEWER_FORMS = /libraries\//;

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
