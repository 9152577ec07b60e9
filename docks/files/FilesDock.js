import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import { countOf } from '../../core/amounts';
import { FILES_LAYOUT, FILES_SORT } from '../../core/files/browser';
import { FILTERS } from '../../core/files/kinds';
import { usePref, useWorkspace } from '../../global/hooks';
import { colors } from '../../global/theme';
import FileList from './FileList';
import FilesToolbar from './FilesToolbar';
import { useFileActions } from './use-file-actions';

export default function FilesDock() {
  const { catalog, fileOps } = useWorkspace();
  const { browser } = fileOps;
  const actions = useFileActions();
  const listing = useStore(catalog.store);
  const view = useStore(browser.store);
  const [layout] = usePref(FILES_LAYOUT);
  const [sort] = usePref(FILES_SORT);
  const [width, setWidth] = useState(0);

  const { unfolded, kind } = view;
  const query = view.query.trim();
  const folder = layout === 'grid' ? view.folder : null;
  const items = useMemo(
    () => listing && browser.items({ folder, unfolded, query, kind, sort }),
    [browser, listing, folder, unfolded, query, kind, sort],
  );

  function renderBody() {
    if (listing.error) {
      const retry = { label: 'Try Again', onPress: catalog.start };
      return <EmptyState compact tone="error" message={listing.error} actions={[retry]} />;
    }
    if (items.length === 0 && !listing.ready) return <Skeleton rows={5} />;
    if (items.length === 0 && (query || kind)) {
      return (
        <EmptyState
          compact
          icon="magnify-close"
          message={query ? `No file matches “${query}”.` : 'The project has none of these yet.'}
          actions={[{ label: 'Show all', kind: 'quiet', onPress: browser.showAll }]}
        />
      );
    }
    return <FileList items={items} view={view} folder={folder} width={width} actions={actions} />;
  }

  return (
    <View
      testID="files-dock"
      style={styles.dock}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <FilesToolbar view={view} width={width} actions={actions} />
      {kind && (
        <Row title={FILTERS[kind]} subtitle={countOf(items.length, 'file')} style={styles.filter}>
          <IconButton icon="close" label="Clear filter" onPress={() => browser.setKind(null)} />
        </Row>
      )}
      {renderBody()}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, backgroundColor: colors.surface },
  filter: { backgroundColor: colors.disc },
});
