import { kindOf } from '../files/kinds.js';
import { extensionOf } from '../projects/res-paths.js';
import { classLineage } from '../scene/choices.js';

// What a file loads as where neither its header nor an .import file says.
const BY_EXTENSION = new Map([
  ['wav', 'AudioStreamWAV'],
  ['ogg', 'AudioStreamOggVorbis'],
  ['mp3', 'AudioStreamMP3'],
  ['ogv', 'VideoStreamTheora'],
  ['obj', 'ArrayMesh'],
  ['json', 'JSON'],
  ['po', 'Translation'],
  ['gdshaderinc', 'ShaderInclude'],
]);
const BY_KIND = {
  scene: 'PackedScene',
  model: 'PackedScene',
  script: 'GDScript',
  shader: 'Shader',
  image: 'CompressedTexture2D',
  font: 'FontFile',
};

// In an `[ext_resource]`, Godot names these in place of their subclasses.
const SAVED_AS = [
  'Texture2D',
  'AudioStream',
  'Script',
  'Material',
  'Shape2D',
  'Shape3D',
  'StyleBox',
];

/** The engine class of the resource in a file; undefined for a file that is none. */
export const classOfFile = ({ catalog }, path) =>
  catalog.get(path)?.resourceType || (BY_EXTENSION.get(extensionOf(path)) ?? BY_KIND[kindOf(path)]);

/** The `class_name` of a saved resource's script, or else the file's engine class. */
export const classNameOfFile = (workspace, path) =>
  (kindOf(path) === 'resource' && workspace.catalog.get(path)?.scriptClass) ||
  classOfFile(workspace, path);

/** The `{ type, path, uid }` that `addExternal` takes. */
export function externalFor(workspace, path) {
  const exact = classOfFile(workspace, path) ?? 'Resource';
  const type = SAVED_AS.find((base) => workspace.classes.inherits(exact, base)) ?? exact;
  return { type, path, uid: workspace.catalog.get(path)?.uid };
}

/** Whether a class suits a hint such as `Texture2D,-AtlasTexture`. An empty hint takes all. */
export function classFits(workspace, name, hint) {
  const lineage = classLineage(workspace, name);
  const wanted = hint.split(',').map((item) => item.trim());
  const isListed = (sign) => lineage.some((ancestor) => wanted.includes(sign + ancestor));
  return (hint === '' || isListed('')) && !isListed('-');
}

export function fileFits(workspace, entry, hint) {
  const name = classNameOfFile(workspace, entry.path);
  return Boolean(name) && classFits(workspace, name, hint);
}
