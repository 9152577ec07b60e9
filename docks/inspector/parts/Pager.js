import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { askNumber } from '../dialogs/NumberPad';
import { useRowWidth } from '../use-inspector';
import FieldBox from './FieldBox';

const ROOM_FOR_BOTH = 150;

/** Turns the pages of a long array or dictionary. */
export default function Pager({ row, editing: { workspace, dialogs } }) {
  const { from, count, size } = row.field.pager;
  const [page, pages] = [from / size + 1, Math.ceil(count / size)];
  const turnTo = (number) => workspace.inspector.turnTo((number - 1) * size);

  async function ask() {
    const part = { number: page, isWhole: true, range: { low: 1, high: pages } };
    turnTo((await askNumber(dialogs, { title: 'Page', part }))?.number ?? page);
  }

  return (
    <View style={styles.pager}>
      {useRowWidth() >= ROOM_FOR_BOTH && (
        <IconButton
          icon="chevron-left"
          label="Previous page"
          disabled={page === 1}
          onPress={() => turnTo(page - 1)}
        />
      )}
      <FieldBox label="Page" text={`${page}/${pages}`} style={styles.page} onPress={ask} />
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={page === pages}
        onPress={() => turnTo(page + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  page: { flex: 1 },
});
