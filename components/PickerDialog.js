import fuzzysort from 'fuzzysort';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { colors, radius, sizes, space } from '../global/theme';
import Dialog from './Dialog';
import EmptyState from './EmptyState';
import Row from './Row';
import SearchField from './SearchField';

const SUBTITLE_WEIGHT = 0.6;

const rowLayout = (_, index) => ({ length: sizes.row, offset: sizes.row * index, index });

function fuzzySearch(items, query) {
  const scoreFn = ([title, subtitle]) => Math.max(title.score, subtitle.score * SUBTITLE_WEIGHT);
  return fuzzysort.go(query, items, { keys: ['title', 'subtitle'], scoreFn }).map(({ obj }) => obj);
}

/**
 * A long list with fuzzy search; `onClose` gets the item picked, or nothing. An item is
 * `{ title, subtitle?, icon?, iconColor?, selected?, disabled? }` plus whatever the caller needs.
 * `browseItems` are shown in place of `items` until something is typed. `search(query)` replaces
 * the built-in matching.
 */
export default function PickerDialog({
  title,
  items,
  browseItems = items,
  search,
  searchLabel,
  emptyMessage = 'There is nothing to choose from yet.',
  autoFocus,
  renderLeading,
  actions,
  onClose,
}) {
  const [text, setText] = useState('');
  const query = text.trim();
  const shown = useMemo(() => {
    if (!query) return browseItems;
    return search ? search(query) : fuzzySearch(items, query);
  }, [items, browseItems, search, query]);

  function pickBest() {
    const best = query && shown.find((item) => !item.disabled);
    if (best) onClose(best);
  }

  return (
    <Dialog
      title={title}
      width={560}
      scroll={false}
      actions={actions}
      bodyStyle={styles.body}
      onClose={onClose}
      header={
        <SearchField
          label={searchLabel}
          autoFocus={autoFocus}
          value={text}
          onChangeText={setText}
          onSubmitEditing={pickBest}
        />
      }
    >
      {shown.length === 0 ? (
        <EmptyState
          compact
          icon={query ? 'magnify-close' : 'tray'}
          message={query ? `Nothing matches “${query}”.` : emptyMessage}
        />
      ) : (
        <FlatList
          key={query}
          data={shown}
          keyExtractor={(_, index) => String(index)}
          getItemLayout={rowLayout}
          initialNumToRender={14}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <Row
              title={item.title}
              subtitle={item.subtitle}
              icon={item.icon}
              iconColor={item.iconColor}
              leading={renderLeading?.(item)}
              selected={item.selected}
              disabled={item.disabled}
              style={styles.row}
              onPress={() => onClose(item)}
            />
          )}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { borderTopWidth: 1, borderColor: colors.divider },
  list: { paddingHorizontal: space.sm },
  row: { borderRadius: radius.base, overflow: 'hidden' },
});
