import { HINT } from '../classes/description.js';
import { PACKED_ITEMS, TUPLE_SIZES } from '../formats/variant.js';

/** The kind of layers, as project settings name it, of each hint for a layer mask. */
export const LAYER_KINDS = new Map([
  [HINT.layers2dRender, '2d_render'],
  [HINT.layers2dPhysics, '2d_physics'],
  [HINT.layers2dNavigation, '2d_navigation'],
  [HINT.layers3dRender, '3d_render'],
  [HINT.layers3dPhysics, '3d_physics'],
  [HINT.layers3dNavigation, '3d_navigation'],
  [HINT.layersAvoidance, 'avoidance'],
]);

const each = (keys, value) => Object.fromEntries([...keys].map((key) => [key, value]));

const TEXT = {
  any: 'text',
  ...each([HINT.enum, HINT.enumSuggestion, HINT.inputName], 'choice'),
  ...each([HINT.file, HINT.filePath, HINT.dir], 'file'),
};

// By type, then by hint.
const EDITORS = {
  ...each(TUPLE_SIZES.keys(), { any: 'numbers' }),
  ...each([...PACKED_ITEMS.keys(), 'Array', 'Dictionary'], { any: 'container' }),
  Nil: { any: 'type' },
  bool: { any: 'toggle' },
  int: {
    any: 'number',
    [HINT.enum]: 'choice',
    [HINT.flags]: 'flags',
    ...each(LAYER_KINDS.keys(), 'layers'),
  },
  float: { any: 'number' },
  String: TEXT,
  StringName: TEXT,
  NodePath: { any: 'node' },
  Color: { any: 'color' },
  Object: { any: 'resource', [HINT.nodeType]: 'node' },
  Resource: { any: 'resource' },
};

const OBJECT_VALUES = { resource: 'Resource', node: 'NodePath' };

/** The name of the editor for a field with this value. 'source' is the checked text of any value. */
export function editorOf(field, value) {
  if (field.editor) return field.editor;
  const editorFor = (type) => EDITORS[type]?.[field.hint] ?? EDITORS[type]?.any ?? 'source';
  // The engine fills in some enums only for an object in use.
  if (value.type === 'int' && field.hint === HINT.enum && !field.hintString) return 'number';
  if (field.type === 'Object') {
    const editor = editorFor('Object');
    if (value.type === 'Nil' || value.type === OBJECT_VALUES[editor]) return editor;
  }
  // A file may hold another type than the declared one; what is there is what gets edited.
  return value.type === 'Object' ? 'source' : editorFor(value.type);
}
