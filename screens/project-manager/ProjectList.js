import fuzzysort from 'fuzzysort';
import { useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/SearchField';
import Skeleton from '../../components/Skeleton';
import { useServices } from '../../global/hooks';
import { space } from '../../global/theme';
import PaneHeading from './PaneHeading';
import ProjectCard from './ProjectCard';

export default function ProjectList({ actions }) {
  const { store, refresh } = useServices().projects;
  const { projects, status, error } = useStore(store);
  const [text, setText] = useState('');
  // A search ends when a project comes or goes, or a new one could be hidden by it.
  useEffect(
    () =>
      store.subscribe((now, before) => {
        if (before.status === 'ready' && now.projects.length !== before.projects.length)
          setText('');
      }),
    [store],
  );
  const query = text.trim();
  const shown = query
    ? fuzzysort.go(query, projects, { key: 'name' }).map(({ obj }) => obj)
    : projects;

  if (status === 'failed') {
    return (
      <EmptyState
        tone="error"
        title="The Projects folder can’t be read"
        message={error}
        actions={[{ label: 'Try Again', onPress: refresh }]}
        style={styles.pane}
      />
    );
  }
  if (status === 'ready' && projects.length === 0) {
    return (
      <EmptyState
        icon="gamepad-variant-outline"
        title="No projects yet"
        message="Start a game, bring one from your computer, or take an example apart."
        actions={[
          { label: 'New', icon: 'plus', onPress: actions.create },
          { label: 'Import', icon: 'tray-arrow-down', onPress: actions.import },
          { label: 'Examples', icon: 'shape-outline', onPress: actions.chooseExample },
        ]}
        style={styles.pane}
      />
    );
  }
  return (
    <View style={[styles.pane, styles.padded]}>
      <PaneHeading title="Projects">
        <SearchField
          label="Search projects"
          value={text}
          onChangeText={setText}
          style={styles.search}
        />
      </PaneHeading>
      {status === 'loading' && <Skeleton cards rows={3} />}
      {status === 'ready' && shown.length === 0 && (
        <EmptyState icon="magnify-close" message={`No project matches “${query}”.`} />
      )}
      {shown.length > 0 && (
        <FlatList
          data={shown}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <ProjectCard
              project={item}
              hasNamesake={projects.some((other) => other !== item && other.name === item.name)}
              busy={actions.openingId === item.id}
              onOpen={() => actions.open(item)}
              onMenu={() => actions.showMenu(item)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  padded: { paddingHorizontal: space.lg },
  search: { flex: 2, maxWidth: 280 },
  list: { gap: space.sm, paddingBottom: space.md },
});
