import { HINT } from '../../../core/classes/description';
import { variant } from '../../../core/formats/variant';
import FieldBox, { boxOf } from '../parts/FieldBox';

const SHOWN_LENGTH = 120;

/** Asks for the text of a String, StringName or NodePath, in a dialog that stays above the keyboard. */
export async function askText({ field, value }, editing, type = value.type) {
  const multiline = field.hint === HINT.multiline || field.hint === HINT.expression;
  const text = await editing.dialogs.prompt({
    title: field.title,
    label: field.label,
    hideLabel: true,
    value: value.value ?? '',
    multiline: multiline || Boolean(value.value?.includes('\n')),
    placeholder: field.hint === HINT.placeholder ? field.hintString : undefined,
    validate: (typed) => editing.problemOf(() => variant(type, typed)),
  });
  if (text !== undefined) editing.set(variant(type, text));
}

export default function TextEditor({ row, editing }) {
  const text = row.value.value.slice(0, SHOWN_LENGTH).replaceAll('\n', ' ↵ ');
  const box = boxOf(row, editing, text || 'Empty');
  return <FieldBox {...box} isFaint={box.isFaint || !text} onPress={() => askText(row, editing)} />;
}
