import { createStore } from 'zustand';
import { fileName, folderOf } from '../../core/projects/res-paths';
import AddProgress from './AddProgress';
import AddReport from './AddReport';
import { nameAll, shortName } from './describe-item';

export function createAddActions({ workspace, dialogs, actions }) {
  const { fileOps, services } = workspace;

  function createClashAsker(isOneOfMany) {
    let standing;
    return async (path) => {
      const name = fileName(path);
      const choices = [
        {
          label: 'Keep both',
          icon: 'content-duplicate',
          detail: 'The new one gets a number',
          choice: 'keep',
        },
        {
          label: 'Replace',
          icon: 'file-replace-outline',
          detail: 'The old one is deleted',
          choice: 'replace',
        },
        { label: 'Skip', icon: 'debug-step-over', detail: 'The old one stays', choice: 'skip' },
      ];
      const forAll = choices.map(({ label, icon, choice }) => ({
        label: `${label} for all`,
        icon,
        choice,
        section: 'This and any others',
      }));
      const title = `${name} is already in ${shortName(folderOf(path))}`;
      const item =
        standing ??
        (await dialogs.menu({ title, items: [...choices, ...(isOneOfMany ? forAll : [])] }));
      if (forAll.includes(item)) standing = item;
      return item?.choice;
    };
  }

  async function withProgress(work) {
    const progress = createStore(() => ({ name: '', fraction: 0 }));
    const cancel = new AbortController();
    let hide;
    dialogs
      .show((close) => {
        hide = close;
        return <AddProgress progress={progress} onClose={close} />;
      })
      .then(() => cancel.abort());
    return work({ onProgress: progress.setState, signal: cancel.signal }).finally(hide);
  }

  async function add(folder, picked, wanted) {
    if (picked.length === 0) return;
    const onClash = createClashAsker(picked.length > 1);
    const result = await withProgress((options) =>
      fileOps.add(folder, picked, { ...options, onClash, wanted }),
    );
    if (!result) return;

    const { added, missing, notes } = result;
    if (added.length > 0) fileOps.browser.reveal(added);
    if (missing.length + notes.length > 0) {
      if (await dialogs.show((close) => <AddReport {...result} onClose={close} />)) {
        await add(
          folder,
          await services.pickers.pickFiles(),
          missing.map(({ path }) => path),
        );
      }
    } else if (added.length > 0) {
      const place = { label: 'Add to scene', onPress: () => actions.addToScene(added) };
      const action = added.length === 1 && actions.fitsScene(added[0]) ? place : undefined;
      dialogs.toast(`Added ${nameAll(added)}`, { icon: 'check', action });
    }
  }

  return {
    addPhotos: async (folder) => add(folder, await services.pickers.pickPhotos()),
    addFiles: async (folder) => add(folder, await services.pickers.pickFiles()),
  };
}
