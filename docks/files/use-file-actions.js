import { useMemo } from 'react';
import { useDialogs } from '../../components/use-dialogs';
import { isBinaryResource, kindOf } from '../../core/files/kinds';
import { useWorkspace } from '../../global/hooks';
import { createAddActions } from './add-actions';
import { createEditActions } from './edit-actions';
import FileDetails from './FileDetails';
import { createMenus } from './menus';
import { createNewActions } from './new-actions';

const EDITED_KINDS = ['scene', 'script', 'shader', 'resource', 'text'];

function createFileActions(workspace, dialogs) {
  const actions = {
    attempt: dialogs.attempt,

    showDetails: (path) =>
      dialogs.show((close) => <FileDetails path={path} actions={actions} onClose={close} />),

    /** Opens a file in its editor, or shows its details if it has none. */
    open(path) {
      const hasEditor = EDITED_KINDS.includes(kindOf(path)) && !isBinaryResource(path);
      return dialogs.attempt(() => (hasEditor ? workspace.open(path) : actions.showDetails(path)));
    },
  };
  const context = { workspace, dialogs, actions };
  const makers = [createEditActions, createNewActions, createAddActions, createMenus];
  return Object.assign(actions, ...makers.map((create) => create(context)));
}

/** What the user can do with files, each with the dialogs that it needs. */
export function useFileActions() {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  return useMemo(() => createFileActions(workspace, dialogs), [workspace, dialogs]);
}
