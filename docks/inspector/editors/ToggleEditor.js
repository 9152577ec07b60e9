import { variant } from '../../../core/formats/variant';
import CheckRow from '../parts/CheckRow';

export default function ToggleEditor({ row, editing }) {
  return (
    <CheckRow
      label={row.field.label}
      aria-label={row.field.title}
      checked={row.isMixed ? 'mixed' : row.value.value}
      onChange={(isOn) => editing.set(variant('bool', isOn))}
      onLongPress={() => editing.openMenu()}
    />
  );
}
