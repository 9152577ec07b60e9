import { HINT } from '../../../core/classes/description';
import { variant } from '../../../core/formats/variant';
import { hexOf, intensityOf } from '../../../core/inspector/values/colors';
import ColorDialog from '../dialogs/ColorDialog';
import FieldBox, { boxOf } from '../parts/FieldBox';
import Swatch from '../parts/Swatch';

export default function ColorEditor({ row, editing }) {
  const {
    field,
    value: { value: color },
  } = row;
  const open = () =>
    editing.whileOpen((close) => (
      <ColorDialog
        title={field.title}
        first={color}
        hasAlpha={field.hint !== HINT.colorNoAlpha}
        onChange={(next) => editing.preview(variant('Color', next))}
        onClose={close}
      />
    ));
  const intensity = intensityOf(color) > 1 ? ` × ${Number(intensityOf(color).toFixed(2))}` : '';
  return (
    <FieldBox
      {...boxOf(row, editing, hexOf(color) + intensity)}
      leading={<Swatch color={color} />}
      onPress={open}
    />
  );
}
