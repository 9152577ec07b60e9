import { useDialogs } from '../../components/use-dialogs';
import { useWorkspace } from '../../global/hooks';
import { openFieldMenu } from './field-menu';

/** What an editor may do with its row. A `change` is as in the inspector's `set`. */
export function useEditing(row) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const { inspector, documents } = workspace;
  const { name, title } = row.field;
  const startGesture = () => documents.startGesture(`Set ${title}`);

  const editing = {
    workspace,
    dialogs,
    startGesture,
    set: (change) => dialogs.attempt(() => inspector.set(name, change), { title }),
    /** During a drag, a value that is refused is just passed over. */
    preview: (change) => inspector.trySet(name, change),
    problemOf: (read) => inspector.problemOf(name, read),
    enter: () => inspector.enter(name),
    revert: () => dialogs.attempt(() => inspector.revert(name)),
    openMenu: (items) => openFieldMenu(row, editing, items),

    /** Shows a dialog whose previews make one undo step, or none unless it closes with true. */
    async whileOpen(render) {
      const gesture = startGesture();
      if (await dialogs.show(render)) gesture.finish();
      else gesture.cancel();
    },
  };
  return editing;
}
