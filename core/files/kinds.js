import { extensionOf } from '../projects/res-paths.js';

const EXTENSIONS = {
  scene: 'tscn scn escn',
  script: 'gd',
  shader: 'gdshader gdshaderinc',
  resource:
    'tres res material mesh meshlib multimesh anim theme stylebox shape occ lmbake fontdata ' +
    'translation phymat atlastex',
  image: 'png jpg jpeg webp svg bmp tga hdr exr dds ktx ktx2',
  model: 'glb gltf obj fbx dae blend',
  audio: 'wav ogg mp3',
  font: 'ttf otf ttc otc woff woff2 fnt pfb pfm',
  text:
    'txt md json cfg ini csv tsv xml yml yaml toml log po pot godot gdextension cs csproj sln ' +
    'glsl mtl html js css sh py',
  sidecar: 'import uid',
};

const KIND_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, list]) => list.split(' ').map((name) => [name, kind])),
);

export const KIND_LABELS = {
  folder: 'Folder',
  scene: 'Scene',
  script: 'Script',
  shader: 'Shader',
  resource: 'Resource',
  image: 'Image',
  model: 'Model',
  audio: 'Sound',
  font: 'Font',
  text: 'Text',
  other: 'File',
};

/** The kinds that the dock can be narrowed to. */
export const FILTERS = {
  scene: 'Scenes',
  script: 'Scripts',
  image: 'Images',
  model: 'Models',
  audio: 'Sounds',
  font: 'Fonts',
  shader: 'Shaders',
  resource: 'Resources',
  text: 'Text',
};

export const MEDIA_KINDS = ['image', 'model', 'audio', 'font'];

/** The kinds that make a node when they are added to a scene. */
export const NODE_KINDS = ['image', 'model', 'audio', 'scene'];

export const SIDECAR_ENDINGS = ['.import', '.uid'];

/** A key of KIND_LABELS, or 'sidecar'. A file with no extension, such as LICENSE, is text. */
export function kindOf(path) {
  const extension = extensionOf(path);
  return extension ? (KIND_BY_EXTENSION.get(extension) ?? 'other') : 'text';
}

/** The file that a sidecar describes; any other file is its own owner. */
export const ownerOf = (path) =>
  kindOf(path) === 'sidecar' ? path.slice(0, path.lastIndexOf('.')) : path;

export const isTextResource = (path) => ['tscn', 'tres', 'escn'].includes(extensionOf(path));

export const isBinaryResource = (path) =>
  ['scene', 'resource'].includes(kindOf(path)) && !isTextResource(path);
