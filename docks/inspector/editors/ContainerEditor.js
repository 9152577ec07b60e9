import { countOf } from '../../../core/amounts';
import { sizeOf } from '../../../core/inspector/values/convert';
import FieldBox, { boxOf } from '../parts/FieldBox';

/** An array or dictionary. Its items have a page of their own. */
export default function ContainerEditor({ row, editing }) {
  const text = countOf(
    sizeOf(row.value),
    row.value.type === 'PackedVector2Array' ? 'point' : 'item',
  );
  return <FieldBox {...boxOf(row, editing, text)} icon="chevron-right" onPress={editing.enter} />;
}
