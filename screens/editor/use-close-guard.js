import { usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '../../components/use-dialogs';
import { useOneAtATime } from '../../components/use-one-at-a-time';
import { nameSome } from '../../core/amounts';
import { fileName } from '../../core/projects/res-paths';
import { useServices, useWorkspace } from '../../global/hooks';
import { finishTyping } from '../../navigation/finish-typing';

/** Every way back closes the project first, and asks about unsaved work. The screen then leaves. */
export function useCloseGuard() {
  const { editor } = useServices();
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const alone = useOneAtATime();

  async function close() {
    const { documents } = workspace;
    await finishTyping();
    const unsaved = documents.dirtyPaths();
    if (unsaved.length > 0) {
      const choice = await dialogs.choose({
        title: 'Save your changes?',
        message: `There are unsaved changes in ${nameSome(unsaved.map(fileName))}.`,
        choices: [
          { label: 'Cancel' },
          { label: 'Discard', value: 'discard', icon: 'trash-can-outline' },
          { label: 'Save', value: 'save' },
        ],
      });
      if (!choice) return;
      if (choice === 'save') await documents.saveAll();
      else for (const path of unsaved) await documents.discard(path);
    }
    dialogs.hideToast();
    await editor.close();
  }

  usePreventRemove(Boolean(workspace), alone(close));
}
