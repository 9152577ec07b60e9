import { getSetting, settingsOf } from '../formats/settings.js';
import { extensionOf, folderOf, resolvePath } from '../projects/res-paths.js';

/** The same list as in bridge/media/media.gd; a test holds them together. */
export const MEDIA_EXTENSIONS = new Set(
  `png jpg jpeg webp svg bmp tga hdr exr wav ogg mp3 ogv ttf ttc otf otc woff woff2 pfb pfm fnt font
  gltf glb fbx blend dae obj`.split(/\s+/),
);

/** Whether the bridge reads this file from the project folder, in place of Godot's importer. */
export const isMedia = (path) => MEDIA_EXTENSIONS.has(extensionOf(path));

function toJson({ type, value }) {
  if (type === 'Array') return value.map(toJson);
  if (type === 'Dictionary') return Object.fromEntries(value.map((pair) => pair.map(toJson)));
  if (type === 'Object' || type === 'PackedByteArray') return {};
  return typeof value === 'bigint' ? Number(value) : value;
}

/** `{ importer, params }` of an .import document as plain JSON, with resources as their paths. */
export function importOptions(document) {
  const importer = document && getSetting(document, 'remap/importer')?.value;
  if (typeof importer !== 'string' || importer === 'keep' || importer === 'skip') return {};
  const params = settingsOf(document, 'params').map(([key, value]) => [key, toJson(value)]);
  return { importer, params: Object.fromEntries(params) };
}

/** The material files that a model may use by name alone, where its options have them extracted. */
export function extractedMaterials(catalog, path, { params }) {
  if (!params?.['materials/extract']) return [];
  const folder = resolvePath(path, String(params['materials/extract_path'] || folderOf(path)));
  const children = catalog.item(folder)?.children ?? [];
  return children.filter((child) => /Material/.test(catalog.get(child)?.resourceType));
}
