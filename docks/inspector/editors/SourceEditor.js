import { printVariant } from '../../../core/formats/print-variant';
import { type } from '../../../global/theme';
import { changeType, editAsText } from '../field-menu';
import FieldBox, { boxOf } from '../parts/FieldBox';

/** Any value as checked text. One that is null asks for its type first. */
export default function SourceEditor({ row, editing }) {
  const edit = row.editor === 'type' ? changeType : editAsText;
  return (
    <FieldBox
      {...boxOf(row, editing, printVariant(row.value))}
      textStyle={type.code}
      onPress={() => edit(row, editing)}
    />
  );
}
