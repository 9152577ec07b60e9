import fs from 'node:fs';
import path from 'node:path';
import { TYPE_NAMES } from '../../core/classes/description.js';
import { parseVariant } from '../../core/formats/parse-variant.js';
import { printVariant } from '../../core/formats/print-variant.js';
import { mapVariant, variant } from '../../core/formats/variant.js';
import { untyped } from '../../core/inspector/values/convert.js';
import { askGodot } from './engine.js';
import { fixture } from './workspace.js';

const asPath = (part) => (part.type === 'Resource' ? variant('String', part.value) : part);

/**
 * `{ path, ours, theirs }` for each script that Godot can load: its exports by name, as we read
 * them and as the engine lists them. A default that we do not know is left out of both.
 */
export async function compareExports(workspace, paths, options) {
  const { scripts, sources } = workspace.properties;
  fs.writeFileSync(path.join(workspace.folder, 'scripts.json'), JSON.stringify(paths));
  const question = fs.readFileSync(fixture('inspector/list_exports.gd'), 'utf8');
  const { result } = await askGodot(workspace.folder, question, options);
  await sources.whenLoaded(() => paths.map((script) => scripts.at(script)));

  return Object.entries(result).map(([script, listed]) => {
    const { properties } = scripts.at(script);
    const [ours, theirs] = [{}, {}];
    for (const { name, type, hint, hintString, initial } of properties.values()) {
      ours[name] = [
        type,
        hint,
        hintString,
        initial && printVariant(mapVariant(untyped(initial), asPath)),
      ];
    }
    for (const { name, type, hint, hint_string: hintString, value } of listed) {
      theirs[name] = [
        TYPE_NAMES[type],
        hint,
        hintString,
        ours[name]?.[3] && printVariant(parseVariant(value)),
      ];
    }
    return { path: script, ours, theirs };
  });
}
