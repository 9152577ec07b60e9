import { HINT } from '../../../core/classes/description';
import { variant } from '../../../core/formats/variant';
import { optionsOf } from '../../../core/inspector/hints';
import FieldBox, { boxOf } from '../parts/FieldBox';
import { askText } from './TextEditor';

const MENU_LIMIT = 18;

export default function ChoiceEditor({ row, editing }) {
  const { field, value } = row;
  const options = optionsOf(field);
  const current = options.find((option) => option.value === value.value);
  const takesAny = value.type !== 'int' && (field.hint !== HINT.enum || options.length === 0);

  async function choose() {
    const items = options.map((option) => ({
      label: option.label,
      checked: option === current && !row.isMixed,
      onPress: () => editing.set(variant(value.type, option.value)),
    }));
    if (takesAny)
      items.unshift({
        label: 'Type a name…',
        icon: 'pencil-outline',
        onPress: () => askText(row, editing),
      });
    if (options.length === 0) return items[0]?.onPress();
    if (items.length <= MENU_LIMIT) return editing.dialogs.menu({ title: field.title, items });
    const listed = items.map((item) => ({ ...item, title: item.label, selected: item.checked }));
    return (await editing.dialogs.pick({ title: field.title, items: listed }))?.onPress();
  }

  const text = current?.label ?? (String(value.value) || 'None');
  return <FieldBox {...boxOf(row, editing, text)} icon="chevron-down" onPress={choose} />;
}
