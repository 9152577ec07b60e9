import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../components/Button';
import IconButton from '../components/IconButton';
import { useServices } from '../global/hooks';
import Page from '../navigation/Page';
import ExampleShelf from './project-manager/ExampleShelf';
import ProjectList from './project-manager/ProjectList';
import { useProjectActions } from './project-manager/use-project-actions';

export default function ProjectManager({ navigation }) {
  const { projects } = useServices();
  const actions = useProjectActions();
  const hasProjects = useStore(projects.store, (state) => state.projects.length > 0);

  useFocusEffect(
    useCallback(() => {
      projects.refresh();
    }, [projects]),
  );

  return (
    <Page
      title="Game Editor"
      actions={
        <>
          {hasProjects && (
            <>
              <Button
                slim
                kind="quiet"
                icon="tray-arrow-down"
                label="Import"
                onPress={actions.import}
              />
              <Button slim icon="plus" label="New" onPress={actions.create} />
            </>
          )}
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <View style={styles.panes}>
        <ProjectList actions={actions} />
        <ExampleShelf onCopy={actions.copyExample} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});
