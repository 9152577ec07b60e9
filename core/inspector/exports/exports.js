// Turns `@export…` variables into the property list that the engine would give for the script.
import { applyHeadings, HINT, TYPE_NAMES, USAGE } from '../../classes/description.js';
import { printVariant } from '../../formats/print-variant.js';
import { PACKED_ITEMS, variant } from '../../formats/variant.js';
import { fileName } from '../../projects/res-paths.js';
import { convert, zeroOf } from '../values/convert.js';
import { capitalize } from '../values/words.js';
import { evaluate } from './evaluate.js';

const ANY = { name: 'Nil' };
const SHOWN_AND_STORED = USAGE.editor | USAGE.storage;

// Annotation: the hint that it sets, and the type of a variable that declares none.
const FORMS = new Map([
  ['export_range', [HINT.range, 'float']],
  ['export_enum', [HINT.enum, 'int']],
  ['export_exp_easing', [HINT.easing, 'float']],
  ['export_flags', [HINT.flags, 'int']],
  ['export_flags_2d_render', [HINT.layers2dRender, 'int']],
  ['export_flags_2d_physics', [HINT.layers2dPhysics, 'int']],
  ['export_flags_2d_navigation', [HINT.layers2dNavigation, 'int']],
  ['export_flags_3d_render', [HINT.layers3dRender, 'int']],
  ['export_flags_3d_physics', [HINT.layers3dPhysics, 'int']],
  ['export_flags_3d_navigation', [HINT.layers3dNavigation, 'int']],
  ['export_flags_avoidance', [HINT.layersAvoidance, 'int']],
  ['export_file', [HINT.file, 'String']],
  ['export_file_path', [HINT.filePath, 'String']],
  ['export_dir', [HINT.dir, 'String']],
  ['export_global_file', [HINT.globalFile, 'String']],
  ['export_global_dir', [HINT.globalDir, 'String']],
  ['export_multiline', [HINT.multiline, 'String']],
  ['export_placeholder', [HINT.placeholder, 'String']],
  ['export_color_no_alpha', [HINT.colorNoAlpha, 'Color']],
  ['export_node_path', [HINT.nodePathTypes, 'NodePath']],
]);
const HEADINGS = new Map([
  ['export_category', USAGE.category],
  ['export_group', USAGE.group],
  ['export_subgroup', USAGE.subgroup],
]);

/** The nearest `class_name` of an Object type, or else its engine class. */
function classNameOf(type) {
  let { scope } = type;
  while (scope && !scope.members.className) scope = scope.parent();
  return scope?.members.className ?? type.native ?? 'Resource';
}

function hintOfType(classes, type = ANY) {
  if (type.enumValues) {
    const options = type.enumValues.map(([name, value]) => `${capitalize(name)}:${value}`);
    return { type: 'int', hint: HINT.enum, hintString: options.join() };
  }
  if (type.name !== 'Object') return { type: type.name, hint: HINT.none, hintString: '' };
  const hint = classes.inherits(type.native, 'Node') ? HINT.nodeType : HINT.resourceType;
  return { type: 'Object', hint, hintString: classNameOf(type), className: classNameOf(type) };
}

const typeString = ({ type, hint, hintString }) =>
  `${TYPE_NAMES.indexOf(type)}${hint ? `/${hint}` : ''}:${hintString}`;

function hintOf(classes, name, args, type = ANY) {
  const hintString = args.map(({ text }) => text).join();
  if (name === 'export_storage') return { ...hintOfType(classes, type), usage: USAGE.storage };
  if (name === 'export_tool_button') {
    return { type: 'Callable', hint: HINT.toolButton, hintString, usage: USAGE.editor };
  }
  if (name === 'export_custom') {
    const [hint = HINT.none, text = '', usage = SHOWN_AND_STORED] = args.map(({ value }) => value);
    return { ...hintOfType(classes, type), hint, hintString: String(text), usage: Number(usage) };
  }

  const [hint, usual] = FORMS.get(name) ?? [];
  const describe = (item = ANY) => {
    if (!hint) return hintOfType(classes, item);
    return { type: item.name === 'Nil' ? usual : item.name, hint, hintString };
  };
  const packed = PACKED_ITEMS.get(type.name);
  const items = packed ? [{ name: packed }] : type.items;
  if (!items || items.every((item) => !item || item.name === 'Nil')) return describe(type);
  const itemTypes = items.map((item) => typeString(describe(item))).join(';');
  return { type: type.name, hint: HINT.typeString, hintString: itemTypes };
}

/** How a file names the type of a container's items; a script class goes by its script. */
function itemTypeOf(type) {
  if (type?.scope && !type.scope.owner.outer) return variant('Resource', type.scope.path);
  return !type || type.name === 'Nil' ? undefined : (type.native ?? type.name);
}

/** A container as the typed variable holds it. */
function typed(value, type) {
  if (!value || !type?.items || value.type !== type.name) return value;
  const [first, second] = type.items;
  const fit = (item, { name } = ANY) => convert(item, name) ?? item;
  if (value.type === 'Array') {
    const items = value.value.map((item) => fit(item, first));
    return { ...value, value: items, elementType: itemTypeOf(first) };
  }
  if (value.type !== 'Dictionary') return value;
  const pairs = value.value.map(([key, item]) => [fit(key, first), fit(item, second)]);
  return { ...value, value: pairs, keyType: itemTypeOf(first), valueType: itemTypeOf(second) };
}

function argumentOf(source, scope) {
  const { value } = evaluate(source, scope);
  if (!value) return { text: '' };
  // Only a range has numbers in its hint, and they are floats there.
  const text =
    typeof value.value === 'string' ? value.value : printVariant(convert(value, 'float') ?? value);
  return { text, value: value.value };
}

/**
 * The properties that one script exports itself. Besides what an engine property has, each has
 * `category`, `doc`, `initial` (its default; undefined where only running the script would tell)
 * and `zero` (an empty value of its type).
 */
export function exportsOf(classes, scope) {
  const owner = scope.members.className ?? fileName(scope.path).replace(/.*::.*/, 'Script');
  let category = owner;
  const list = [];
  for (const variable of scope.members.variables) {
    for (const annotation of variable.annotations) {
      if (!annotation.name.startsWith('export')) continue;
      const args = annotation.args.map((source) => argumentOf(source, scope));
      const usage = HEADINGS.get(annotation.name);
      if (usage) {
        if (usage === USAGE.category) category = args[0]?.text || owner;
        list.push({ name: args[0]?.text, hintString: args[1]?.text ?? '', usage });
      } else if (!variable.isStatic) {
        const { type, value } = scope.read(variable);
        const hinted = hintOf(classes, annotation.name, args, type);
        const zero = typed(zeroOf(hinted.type), type);
        const isUntyped = (variable.type ?? 'Variant') === 'Variant';
        const unassigned = isUntyped ? zeroOf('Nil') : type && zero;
        const initial = variable.initializer ? typed(value, type) : unassigned;
        const { name, doc, line } = variable;
        const about = { name, doc, line, owner, category, scriptPath: scope.path };
        list.push({ className: '', usage: SHOWN_AND_STORED, ...hinted, ...about, initial, zero });
      }
    }
  }
  return applyHeadings(list);
}
