// The import options that the preview honours. Importers belong to Godot's editor, so a running
// engine cannot describe them.
import { kindOf } from '../../files/kinds.js';
import { parseVariant } from '../../formats/parse-variant.js';
import { quote } from '../../formats/print-variant.js';
import { newUid } from '../../formats/uid.js';
import { extensionOf } from '../../projects/res-paths.js';
import { enumHint, makeField, rangeHint } from '../field.js';
import { classOfFile } from '../file-types.js';

// [key, label, default, hint]
const LOOP = [
  ['loop', 'Loop', 'false'],
  ['loop_offset', 'Loop Offset', '0.0', rangeHint('0,60,0.001,or_greater,suffix:s')],
];
const OPTIONS = new Map(
  Object.entries({
    oggvorbisstr: LOOP,
    mp3: LOOP,
    wav: [
      [
        'edit/loop_mode',
        'Loop Mode',
        '0',
        enumHint('Detect From WAV,Disabled,Forward,Ping-Pong,Backward'),
      ],
      ['edit/loop_begin', 'Loop Begin', '0'],
      ['edit/loop_end', 'Loop End', '-1'],
      ['edit/trim', 'Trim Silence', 'false'],
      ['edit/normalize', 'Normalize', 'false'],
      ['force/mono', 'Mono', 'false'],
    ],
    texture: [
      ['mipmaps/generate', 'Mipmaps', 'false'],
      ['process/fix_alpha_border', 'Fix Alpha Border', 'true'],
      ['process/premult_alpha', 'Premultiply Alpha', 'false'],
      ['process/normal_map_invert_y', 'Invert Normal Map Y', 'false'],
      ['process/size_limit', 'Size Limit', '0', rangeHint('0,16383,1,suffix:px')],
      ['svg/scale', 'SVG Scale', '1.0', rangeHint('0.001,100,0.001')],
    ],
    svg: [['base_scale', 'Scale', '1.0', rangeHint('0.001,100,0.001')]],
    scene: [
      ['nodes/root_name', 'Root Name', '""'],
      ['nodes/root_scale', 'Root Scale', '1.0', rangeHint('0.001,1000,0.001')],
      ['nodes/apply_root_scale', 'Apply Root Scale', 'true'],
      ['animation/import', 'Animations', 'true'],
      ['animation/fps', 'Animation FPS', '30', rangeHint('1,120,1')],
    ],
    wavefront_obj: [
      ['scale_mesh', 'Scale', 'Vector3(1, 1, 1)'],
      ['offset_mesh', 'Offset', 'Vector3(0, 0, 0)'],
    ],
    font_data_dynamic: [
      ['antialiasing', 'Antialiasing', '1', enumHint('None,Grayscale,LCD Subpixel')],
      ['hinting', 'Hinting', '1', enumHint('None,Light,Normal')],
      ['multichannel_signed_distance_field', 'MSDF', 'false'],
    ],
  }),
);

const BY_EXTENSION = {
  wav: 'wav',
  ogg: 'oggvorbisstr',
  mp3: 'mp3',
  obj: 'wavefront_obj',
  fnt: 'font_data_bmfont',
};
const BY_KIND = { image: 'texture', model: 'scene', font: 'font_data_dynamic' };
const NEWEST_NAMING = '\ngltf/naming_version=2\n';

export const defaultImporter = (path) => BY_EXTENSION[extensionOf(path)] ?? BY_KIND[kindOf(path)];

export const importFields = (mediaPath, importer) =>
  (OPTIONS.get(importer) ?? [])
    .filter(([key]) => !key.startsWith('svg/') || extensionOf(mediaPath) === 'svg')
    .map(([key, label, text, hint]) => {
      const initial = parseVariant(text);
      const place = { label, section: 'Import Options', groups: [] };
      return makeField(`params/${key}`, initial.type, {
        ...hint,
        ...place,
        initial,
        keepsDefault: true,
      });
    });

/** An .import file that changes nothing. Godot's editor fills in the rest when it imports. */
export function newImportText(workspace, mediaPath) {
  const importer = defaultImporter(mediaPath);
  const remap = { importer, type: classOfFile(workspace, mediaPath), uid: newUid() };
  const lines = Object.entries(remap).map(([key, value]) => `${key}=${quote(value)}\n`);
  const params = `\n[params]\n${importer === 'scene' ? NEWEST_NAMING : ''}`;
  return `[remap]\n\n${lines.join('')}\n[deps]\n\nsource_file=${quote(mediaPath)}\n${params}`;
}
