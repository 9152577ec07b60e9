import { usePreventRemove } from '@react-navigation/native';
import { settleUnsaved } from '../../components/settle-unsaved';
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
    const names = nameSome(unsaved.map(fileName));
    if (await settleUnsaved(dialogs, documents, unsaved, names)) await editor.close();
  }

  usePreventRemove(Boolean(workspace), alone(close));
}
