import { memo, useCallback, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import { useDialogs } from '../../components/use-dialogs';
import { useWorkspace } from '../../global/hooks';
import { colors, sizes, space } from '../../global/theme';
import FieldRow from './FieldRow';
import GroupRow, { RevealContext } from './GroupRow';
import SectionTitle from './parts/SectionTitle';
import { useInspector } from './use-inspector';

const INDENT = 3;
const RESTORE_MARGIN = 1000;

/** Each row follows the store by itself, so an edit draws only the rows that it changed. */
const ListRow = memo(function ListRow({ id }) {
  const row = useInspector(({ rows }) => rows.get(id));
  if (!row) return null;
  if (row.kind === 'section') return <SectionTitle>{row.label}</SectionTitle>;
  return (
    <View style={[styles.row, { borderLeftWidth: row.depth * INDENT }]}>
      {row.kind === 'group' ? <GroupRow row={row} /> : <FieldRow row={row} />}
    </View>
  );
});

const renderRow = ({ item }) => <ListRow id={item} />;
const keyOf = (id) => id;

function PageNotice({ notice: { canMakeUnique, ...notice } }) {
  const { inspector } = useWorkspace();
  const dialogs = useDialogs();
  const makeUnique = () => dialogs.attempt(() => inspector.makeUnique());
  return (
    <View style={styles.row}>
      <Notice {...notice} style={styles.notice} />
      {canMakeUnique && <Button kind="text" label="Make Unique" onPress={makeUnique} />}
    </View>
  );
}

function NoRows({ isLoading }) {
  const query = useInspector((state) => state.query.trim());
  const changedOnly = useInspector((state) => state.changedOnly);
  if (isLoading) return <Skeleton rows={4} />;
  if (query)
    return <EmptyState compact icon="magnify-close" message={`Nothing matches “${query}”.`} />;
  return (
    changedOnly && <EmptyState compact icon="restore" message="Every property has its default." />
  );
}

/** `offsets` remembers how far the list was scrolled at each `place`. */
export default function PropertyList({ crumb, place, header, offsets }) {
  const ids = useInspector((state) => state.ids);
  const list = useRef(null);
  const wanted = useRef(offsets.get(place));

  const opened = useRef(null);
  const reveal = useCallback((id) => (opened.current = id), []);

  function followContent(_, height) {
    if (opened.current) list.current.scrollToItem({ item: opened.current });
    opened.current = null;
    // Rows are laid out in batches, so the way back to the old place may take several.
    if (!wanted.current) return;
    list.current.scrollToOffset({ offset: wanted.current, animated: false });
    if (height > wanted.current + RESTORE_MARGIN) wanted.current = 0;
  }

  return (
    <RevealContext value={reveal}>
      <FlatList
        ref={list}
        aria-label="Property list"
        data={ids}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={followContent}
        onTouchStart={() => (wanted.current = 0)}
        onScroll={({ nativeEvent }) => offsets.set(place, nativeEvent.contentOffset.y)}
        ListEmptyComponent={<NoRows isLoading={crumb.isLoading} />}
        ListHeaderComponent={
          <>
            {header}
            {crumb.notice && <PageNotice notice={crumb.notice} />}
          </>
        }
      />
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.row },
  row: { paddingHorizontal: space.xs, borderColor: colors.divider },
  notice: { marginTop: space.xs, gap: space.xs, paddingHorizontal: 6 },
});
