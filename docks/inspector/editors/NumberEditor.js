import { numberPartsOf } from '../../../core/inspector/values/number-parts';
import { askNumber } from '../dialogs/NumberPad';
import { boxOf } from '../parts/FieldBox';
import NumberBox from '../parts/NumberBox';

export default function NumberEditor({ row, editing }) {
  const [part] = numberPartsOf(row.field, row.value);
  const changeTo = (number) => part.put(row.value, number);

  async function ask() {
    const problemOf = (number) => editing.problemOf(() => changeTo(number));
    const answer = await askNumber(editing.dialogs, { title: row.field.title, part, problemOf });
    if (answer?.number !== undefined) editing.set(changeTo(answer.number));
  }

  return (
    <NumberBox
      {...boxOf(row, editing)}
      icon="unfold-more-vertical"
      part={part}
      changeTo={changeTo}
      editing={editing}
      onPress={ask}
    />
  );
}
