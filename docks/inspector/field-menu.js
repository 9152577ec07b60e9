import { TYPE_NAMES } from '../../core/classes/description';
import { printVariant } from '../../core/formats/print-variant';
import { readValue } from '../../core/inspector/check';
import { ANY_TYPE } from '../../core/inspector/hints';
import { convert, zeroOf } from '../../core/inspector/values/convert';
import { straightQuotes } from '../../core/script/editing/smart-punctuation';
import { pickResourceFile } from './resource-menu';

const UNSAVED_TYPES = ['RID', 'Callable', 'Signal'];
const USUAL_TYPES = [
  'bool',
  'int',
  'float',
  'String',
  'Vector2',
  'Vector3',
  'Color',
  'Object',
  'Array',
  'Dictionary',
];
const TYPES = [...new Set([...USUAL_TYPES, ...TYPE_NAMES])]
  .filter((type) => !UNSAVED_TYPES.includes(type))
  .map((type) => ({
    type,
    title: { Nil: 'null', Object: 'Resource' }[type] ?? type,
  }));

/** Asks for a type, and gives `old` as that type where it converts, or else an empty value. */
export async function pickTypedValue({ workspace, dialogs }, old) {
  const type = (await dialogs.pick({ title: 'Type', items: TYPES }))?.type;
  if (type === 'Object') return pickResourceFile({ workspace, dialogs }, ANY_TYPE);
  return type && ((type !== 'Nil' && old && convert(old, type)) || zeroOf(type));
}

export async function changeType({ value }, editing) {
  const next = await pickTypedValue(editing, value);
  if (next) editing.set(next);
}

export async function editAsText({ field, value }, editing) {
  const text = await editing.dialogs.prompt({
    title: field.title,
    label: 'Value, as a scene file writes it',
    value: printVariant(value),
    mono: true,
    correct: straightQuotes,
    multiline: true,
    validate: (typed) => editing.problemOf(() => readValue(typed)),
  });
  if (text !== undefined) editing.set(readValue(text));
}

/** Moving and removing one of a list's items. */
export const itemMenu = (inspector, item) => [
  item.canMove &&
    item.index > 0 && {
      label: 'Move Up',
      icon: 'arrow-up',
      onPress: () => inspector.moveItem(item, -1),
    },
  item.canMove &&
    item.index < item.count - 1 && {
      label: 'Move Down',
      icon: 'arrow-down',
      onPress: () => inspector.moveItem(item, 1),
    },
  { label: 'Remove', destructive: true, onPress: () => inspector.removeItem(item) },
];

/** `first` are the editor's own items. */
export function openFieldMenu(row, editing, first = []) {
  const { workspace, dialogs } = editing;
  const { inspector } = workspace;
  const { name, title, type, item, scriptPath, line, doc, isExtra } = row.field;
  const copy = () => inspector.copy(name).then(() => dialogs.toast(`${title} copied`));
  const revert = isExtra
    ? { label: 'Remove', destructive: true }
    : { label: 'Revert', icon: 'restore' };
  return dialogs.menu({
    title,
    items: [
      ...first,
      { label: 'Copy', icon: 'content-copy', onPress: copy },
      { label: 'Paste', icon: 'content-paste', onPress: () => inspector.paste(name) },
      { label: 'Edit as Text', icon: 'code-tags', onPress: () => editAsText(row, editing) },
      type === 'Nil' && {
        label: 'Change Type',
        icon: 'swap-horizontal',
        onPress: () => changeType(row, editing),
      },
      doc && {
        label: 'About',
        icon: 'information-outline',
        onPress: () => dialogs.alert({ title, message: doc }),
      },
      scriptPath && {
        label: 'Show in Script',
        icon: 'script-text-outline',
        onPress: () => workspace.open(scriptPath, { line }),
      },
      row.isChanged && { ...revert, onPress: editing.revert },
      ...(item ? itemMenu(inspector, item) : []),
    ],
  });
}
