import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../components/use-dialogs';
import { fileName, PROJECT_FILE } from '../../core/projects/res-paths';
import { useServices, useWorkspace } from '../../global/hooks';
import { finishTyping } from '../../navigation/finish-typing';

export function useEditorMenu(runner, showInspector) {
  const { editor } = useServices();
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const navigation = useNavigation();

  return async () => {
    await finishTyping();
    const { scenePath } = workspace.tabs.store.getState();
    await dialogs.menu({
      title: workspace.project.name,
      items: [
        {
          label: 'Run Current Scene',
          icon: 'movie-open-play-outline',
          detail: scenePath ? fileName(scenePath) : undefined,
          disabled: !scenePath,
          onPress: () => runner.run(scenePath),
        },
        {
          label: 'Project Settings',
          icon: 'tune-variant',
          onPress: () => workspace.open(PROJECT_FILE).then(showInspector),
        },
        workspace.recovery
          ? { label: 'Leave Recovery', icon: 'shield-off-outline', onPress: runner.leaveRecovery }
          : {
              label: 'Reopen in Recovery',
              icon: 'shield-outline',
              onPress: () => editor.reopen({ recovery: true }),
            },
        {
          label: 'App Settings',
          icon: 'cog-outline',
          onPress: () => navigation.navigate('Settings'),
        },
        { label: 'Close Project', icon: 'exit-to-app', onPress: navigation.goBack },
      ],
    });
  };
}
