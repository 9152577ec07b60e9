// The engine's own numbers, and the readers of what bridge/classes/class_describer.gd writes.
// Each class's details are JSON inside a string, so that only the classes in use are ever parsed.

/** Variant types, by the engine's index. */
// prettier-ignore
export const TYPE_NAMES = [
  'Nil', 'bool', 'int', 'float', 'String', 'Vector2', 'Vector2i', 'Rect2', 'Rect2i', 'Vector3',
  'Vector3i', 'Transform2D', 'Vector4', 'Vector4i', 'Plane', 'Quaternion', 'AABB', 'Basis',
  'Transform3D', 'Projection', 'Color', 'StringName', 'NodePath', 'RID', 'Object', 'Callable',
  'Signal', 'Dictionary', 'Array', 'PackedByteArray', 'PackedInt32Array', 'PackedInt64Array',
  'PackedFloat32Array', 'PackedFloat64Array', 'PackedStringArray', 'PackedVector2Array',
  'PackedVector3Array', 'PackedColorArray', 'PackedVector4Array',
];

// prettier-ignore
export const HINT = {
  none: 0, range: 1, enum: 2, enumSuggestion: 3, easing: 4, link: 5, flags: 6,
  layers2dRender: 7, layers2dPhysics: 8, layers2dNavigation: 9,
  layers3dRender: 10, layers3dPhysics: 11, layers3dNavigation: 12,
  file: 13, dir: 14, globalFile: 15, globalDir: 16, resourceType: 17, multiline: 18,
  expression: 19, placeholder: 20, colorNoAlpha: 21, typeString: 23, nodePathTypes: 26,
  arrayType: 31, nodeType: 34, layersAvoidance: 37, dictionaryType: 38, toolButton: 39,
  groupEnable: 42, inputName: 43, filePath: 44,
};

export const USAGE = {
  storage: 1 << 1,
  editor: 1 << 2,
  internal: 1 << 3,
  checkable: 1 << 4,
  group: 1 << 6,
  category: 1 << 7,
  subgroup: 1 << 8,
  storeIfNull: 1 << 13,
  array: 1 << 18,
  readOnly: 1 << 28,
};

export const METHOD_FLAG = { virtual: 8, vararg: 16, static: 32 };

export function readProperty(record, owner) {
  const [name, type, usage, defaultText = '', hint = 0, hintString = '', className = ''] = record;
  const namesClass = hint === HINT.resourceType || hint === HINT.nodeType;
  return {
    name,
    type: TYPE_NAMES[type],
    usage,
    hint,
    hintString,
    className: className || (namesClass ? hintString : ''),
    defaultText,
    owner,
    group: null,
    subgroup: null,
  };
}

/**
 * Takes the headings out of a property list, and gives each property its `{ name, prefix }` group
 * and subgroup. As in Godot, a heading with a prefix ends at the first property without it.
 */
export function applyHeadings(list) {
  const covers = (heading, name) =>
    heading && (name.startsWith(heading.prefix) || heading.prefix.startsWith(name));
  const properties = [];
  let group = null;
  let subgroup = null;
  for (const item of list) {
    if (item.usage & (USAGE.group | USAGE.subgroup | USAGE.category)) {
      const heading = item.name ? { name: item.name, prefix: item.hintString.split(',')[0] } : null;
      if (!(item.usage & USAGE.subgroup)) group = item.usage & USAGE.group ? heading : null;
      subgroup = item.usage & USAGE.subgroup ? heading : null;
      continue;
    }
    if (!covers(subgroup, item.name)) subgroup = null;
    if (!subgroup && !covers(group, item.name)) group = null;
    item.group = group;
    item.subgroup = subgroup;
    properties.push(item);
  }
  return properties;
}

function readSignature([name, returns, flags, ...parameters], owner) {
  return {
    name,
    returns,
    args: parameters.map(([argument, type, initial]) => ({ name: argument, type, initial })),
    isVirtual: Boolean(flags & METHOD_FLAG.virtual),
    isVararg: Boolean(flags & METHOD_FLAG.vararg),
    isStatic: Boolean(flags & METHOD_FLAG.static),
    owner,
  };
}

export function readMembers(json, owner) {
  const { fields = [], signals = [], methods, constants } = JSON.parse(json);
  return {
    fields: fields.map(([name, type]) => ({ name, type, owner })),
    signals: signals.map((signal) => readSignature(signal, owner)),
    methods: methods.map((method) => readSignature(method, owner)),
    constants: constants.map(([name, value, enumName]) => ({ name, value, enumName, owner })),
  };
}
