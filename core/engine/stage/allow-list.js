// What the stage builds in Recovery: classes that only draw, from values that name no file.

const NODES = ['CanvasItem', 'CanvasLayer', 'Node3D', 'SubViewport', 'WorldEnvironment'];

const RESOURCES = [
  'BitMap',
  'ButtonGroup',
  'CameraAttributes',
  'Curve',
  'Curve2D',
  'Curve3D',
  'Environment',
  'Font',
  'Gradient',
  'Image',
  'LabelSettings',
  'Material',
  'Mesh',
  'MeshLibrary',
  'MultiMesh',
  'Noise',
  'OccluderPolygon2D',
  'Shader',
  'ShaderInclude',
  'Shape2D',
  'Shape3D',
  'Skin',
  'Sky',
  'SpriteFrames',
  'StyleBox',
  'Texture',
  'Theme',
  'TileMapPattern',
  'TileSet',
  'TileSetSource',
];

// Among the above, these read files or devices, or write shader code that we cannot check.
const EXCEPTIONS = [
  'CameraTexture',
  'CompressedTexture2D',
  'CompressedTexture3D',
  'CompressedTextureLayered',
  'ExternalTexture',
  'OpenXRCompositionLayer',
  'VideoStreamPlayer',
  'VisualShader',
  'XRCamera3D',
  'XRNode3D',
];

// Rich text loads whatever path its tags name, and the engine reads that path's .remap file, which
// can hold a script, before it asks any loader.
const KEYS_WITHHELD = new Set([
  'script',
  'resource_path',
  'scene_file_path',
  'libraries',
  'bbcode_enabled',
]);

const BASES = new Set([...NODES, ...RESOURCES]);

export function isAllowedClass(classes, type) {
  const lineage = classes.lineageOf(type);
  return lineage.some((name) => BASES.has(name)) && !lineage.some((n) => EXCEPTIONS.includes(n));
}

// Some classes hand a key such as `0:0/0/script` on to an object inside them.
export const isAllowedKey = (key) => !key.split('/').some((part) => KEYS_WITHHELD.has(part));
