import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import Label from '../../../components/Label';
import SearchField from '../../../components/SearchField';
import Thumbnail from '../../../components/Thumbnail';
import { stemOf } from '../../../core/projects/res-paths';
import { space } from '../../../global/theme';
import Tile from '../parts/Tile';
import EditDialog from './EditDialog';
import { usePickedFrames } from './use-picked-frames';

const COLUMNS = 5;

/** Picks several of `items`, which come from `fileChoices`. Closes with their paths, as tapped. */
export default function ImagesDialog({ items, onClose }) {
  const [query, setQuery] = useState('');
  const { dialogProps, tileProps } = usePickedFrames();
  const shown = items.filter(({ path }) => path.toLowerCase().includes(query.trim().toLowerCase()));
  const message =
    items.length > 0
      ? `Nothing matches “${query}”.`
      : 'The project has no images yet. Add some in the Files dock.';
  return (
    <EditDialog
      title="Frames"
      scroll={false}
      header={<SearchField label="Search images" value={query} onChangeText={setQuery} />}
      onClose={onClose}
      {...dialogProps}
    >
      <FlatList
        data={shown}
        numColumns={COLUMNS}
        keyExtractor={({ path }) => path}
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={styles.line}
        ListEmptyComponent={<EmptyState compact icon="image-off-outline" message={message} />}
        renderItem={({ item }) => (
          <Tile label={item.title} style={styles.tile} {...tileProps(item.path)}>
            <Thumbnail {...item.thumbnail()} size={48} />
            <Label numberOfLines={2} style={styles.name}>
              {stemOf(item.path)}
            </Label>
          </Tile>
        )}
      />
    </EditDialog>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  tile: { width: `${97 / COLUMNS}%`, height: 92, padding: space.xs },
  name: { maxWidth: '100%', fontSize: 11, textAlign: 'center' },
});
