import { variant } from '../../../core/formats/variant';
import { flagsOf, hasBits } from '../../../core/inspector/hints';
import BitsDialog from '../dialogs/BitsDialog';
import FieldBox, { boxOf } from '../parts/FieldBox';

/** Flags and layer masks. */
export default function BitsEditor({ row, editing }) {
  const { field, value } = row;
  const bits = flagsOf(field);
  const names = bits.flatMap((bit, index) =>
    hasBits(value.value, bit.value) ? bit.label || index + 1 : [],
  );
  const open = () =>
    editing.whileOpen((close) => (
      <BitsDialog
        title={field.title}
        bits={bits}
        first={value.value}
        areLayers={row.editor === 'layers'}
        onChange={(mask) => editing.preview(variant('int', mask))}
        onClose={close}
      />
    ));
  const text = names.length === bits.length && bits.length > 2 ? 'All' : names.join(', ') || 'None';
  return <FieldBox {...boxOf(row, editing, text)} icon="view-grid-outline" onPress={open} />;
}
