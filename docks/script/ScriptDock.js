import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import EmptyState from '../../components/EmptyState';
import { useDialogs } from '../../components/use-dialogs';
import { useWorkspace } from '../../global/hooks';
import { colors, dark } from '../../global/theme';
import { newScript, openScript } from './script-dialogs';
import ScriptPane from './ScriptPane';
import ScriptTabs from './ScriptTabs';

export default function ScriptDock() {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const { documents, scripts, tabs } = workspace;
  const path = useStore(tabs.store, (state) => state.textPath);
  const exists = useStore(documents.store, () => scripts.exists(path));
  const action = (label, act) => ({
    label,
    onPress: () => dialogs.attempt(() => act({ workspace, dialogs })),
  });

  if (exists) {
    return (
      <View style={styles.code}>
        <ScriptPane key={path} editor={scripts.editorFor(path)} />
      </View>
    );
  }
  return (
    <View style={styles.empty}>
      {path ? (
        <>
          <ScriptTabs />
          <EmptyState
            icon="file-question-outline"
            message="This script is no longer in the project."
            actions={[action('Close tab', () => tabs.closeText(path))]}
          />
        </>
      ) : (
        <EmptyState
          icon="script-text-outline"
          message="No script is open."
          actions={[action('Open a script', openScript), action('New script', newScript)]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { flex: 1, backgroundColor: dark.ground },
  empty: { flex: 1, backgroundColor: colors.page },
});
