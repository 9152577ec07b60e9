import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import Label from '../../components/Label';
import Row from '../../components/Row';
import SearchField from '../../components/SearchField';
import { countOf } from '../../core/amounts';
import { straightQuotes } from '../../core/script/editing/smart-punctuation';
import { MAX_RESULTS, searchProject } from '../../core/script/find';
import { useWorkspace } from '../../global/hooks';
import { colors, space, type } from '../../global/theme';

const PAUSE_MS = 250;

function summaryOf({ results, skipped }) {
  const found = countOf(results.length, 'line');
  const left =
    skipped > 0 ? ` Not searched: ${countOf(skipped, 'file')} too large or not UTF-8.` : '';
  return `${results.length === MAX_RESULTS ? `The first ${found}` : found}.${left}`;
}

/** Searches every text file of the project. `onClose` gets the `{ path, line }` that was picked. */
export default function SearchDialog({ initialQuery, onClose }) {
  const workspace = useWorkspace();
  const [query, setQuery] = useState(initialQuery);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (!query) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const found = await searchProject(workspace, { query }, controller.signal).catch((error) => ({
        error,
      }));
      if (!controller.signal.aborted) setOutcome({ ...found, query });
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [workspace, query]);

  function body() {
    if (!query)
      return (
        <EmptyState
          compact
          icon="text-search"
          message="Type to search every script, scene and text file."
        />
      );
    if (!outcome) return <EmptyState compact icon="text-search" message="Searching…" />;
    if (outcome.error)
      return (
        <EmptyState
          compact
          tone="error"
          icon="alert-circle-outline"
          message={outcome.error.message}
        />
      );
    if (outcome.results.length + outcome.skipped === 0) {
      return (
        <EmptyState compact icon="magnify-close" message={`No file holds “${outcome.query}”.`} />
      );
    }
    return (
      <FlatList
        key={outcome.query}
        data={outcome.results}
        keyExtractor={({ path, line }) => `${path}:${line}`}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <Label numberOfLines={2} style={styles.summary}>
            {summaryOf(outcome)}
          </Label>
        }
        renderItem={({ item }) => (
          <Row
            title={item.excerpt}
            titleStyle={type.code}
            subtitle={`${item.path}:${item.line}`}
            onPress={() => onClose(item)}
          />
        )}
      />
    );
  }

  return (
    <Dialog
      title="Search in files"
      width={640}
      scroll={false}
      bodyStyle={styles.body}
      onClose={onClose}
      header={
        <SearchField
          autoFocus
          label="Text to find"
          value={query}
          onChangeText={(text) => setQuery(straightQuotes(query, text))}
        />
      }
    >
      {body()}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { borderTopWidth: 1, borderColor: colors.divider },
  list: { paddingHorizontal: space.sm },
  summary: { ...type.caption, padding: space.sm },
});
