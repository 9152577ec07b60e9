import { useEffect } from 'react';
import { useDialogs } from '../../components/use-dialogs';
import { firstConflict } from '../../core/files/outside';
import { fileName, PROJECT_FILE } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';

const QUESTIONS = {
  changed: {
    message: 'It also has unsaved edits here. Whichever you take, Undo brings back the other.',
    choices: [
      { label: 'Keep both', value: 'both' },
      { label: 'Take outside version', value: 'disk' },
      { label: 'Keep my edits', value: 'edits' },
    ],
  },
  deleted: {
    message: 'It has unsaved edits here.',
    choices: [
      { label: 'Discard edits', value: 'disk', kind: 'danger' },
      { label: 'Save it again', value: 'edits' },
    ],
  },
};

/** Asks about each file that has changed both here and outside the app. */
export function useConflicts() {
  const { documents, fileOps } = useWorkspace();
  const dialogs = useDialogs();

  useEffect(() => {
    let isAsking = false;
    async function ask() {
      const [path, entry] = firstConflict(documents.store.getState()) ?? [];
      if (isAsking || !path) return;
      isAsking = true;
      const { message, choices } = QUESTIONS[entry.conflict];
      const keep = await dialogs.choose({
        title: `${fileName(path)} was ${entry.conflict} outside the app`,
        tone: 'warning',
        width: 520,
        holdsInput: true,
        message,
        choices: choices.filter(({ value }) => value !== 'both' || path !== PROJECT_FILE),
      });
      const isSettled =
        keep && (await dialogs.attempt(() => fileOps.settle(path, keep).then(() => true)));
      isAsking = false;
      // A question that was put off comes back with the next edit or save.
      if (isSettled) ask();
    }
    ask();
    return documents.store.subscribe(ask);
  }, [dialogs, documents, fileOps]);
}
