import FilePicker from '../../components/FilePicker';
import FolderPicker from '../../components/FolderPicker';
import { fileChoices, folderPaths } from '../../core/files/choices';
import { kindOf } from '../../core/files/kinds';
import { checkNewName, freePathBeside } from '../../core/files/names';
import { isUid } from '../../core/formats/uid';
import { fileName, folderOf, isWithin } from '../../core/projects/res-paths';
import DeleteDialog from './DeleteDialog';
import { nameAll, shortName } from './describe-item';

export function createEditActions({ workspace, dialogs }) {
  const { catalog, fileOps, sceneOps, scenes, services, tabs } = workspace;
  const { reveal } = fileOps.browser;
  let lastAdded;

  async function askName(path, { value = fileName(path), isCopy, ...props }) {
    const item = catalog.item(path);
    const check = (typed) => checkNewName(catalog, item, typed, { isCopy });
    const typed = await dialogs.prompt({
      ...props,
      value,
      validate: (text) => check(text).problem,
    });
    return typed && check(typed).name;
  }

  function showMoved(pairs, message) {
    if (pairs.length === 0) return;
    const targets = (moved) => moved.map(([, to]) => to);
    const back = pairs.map(([from, to]) => [to, from]);
    const undo = async () => reveal(targets(await fileOps.move(back)));
    reveal(targets(pairs));
    dialogs.toast(message, { action: { label: 'Undo', onPress: undo } });
  }

  const moveTo = (paths, folder) =>
    dialogs.attempt(async () => {
      const pairs = await fileOps.moveTo(paths, folder);
      showMoved(pairs, `Moved ${nameAll(paths)} to ${shortName(folder)}`);
    });

  async function restore(id) {
    dialogs.hideToast();
    reveal(await fileOps.restore(id));
  }

  return {
    moveTo,
    restore,

    async askMove(paths) {
      const folders = folderPaths(catalog).filter((f) => !paths.some((path) => isWithin(f, path)));
      const folder = await dialogs.show((close) => (
        <FolderPicker
          title={`Move ${nameAll(paths)}`}
          folders={folders}
          current={folderOf(paths[0])}
          onClose={close}
        />
      ));
      if (folder) await moveTo(paths, folder);
    },

    async rename(path) {
      const name = await askName(path, {
        title: `Rename ${fileName(path)}`,
        confirmLabel: 'Rename',
      });
      if (name) showMoved(await fileOps.rename(path, name), `Renamed to ${name}`);
    },

    async duplicate(paths) {
      if (paths.length > 1) return reveal(await fileOps.duplicate(paths));
      const name = await askName(paths[0], {
        title: `Duplicate ${nameAll(paths)}`,
        confirmLabel: 'Duplicate',
        value: fileName(freePathBeside(catalog, paths[0])),
        isCopy: true,
      });
      return name && reveal(await fileOps.duplicate(paths, name));
    },

    async remove(paths) {
      if (!(await dialogs.show((close) => <DeleteDialog paths={paths} onClose={close} />))) return;
      const id = await fileOps.remove(paths);
      fileOps.browser.stopSelecting();
      const action = { label: 'Undo', onPress: () => restore(id) };
      dialogs.toast(`Deleted ${nameAll(paths)}`, { icon: 'trash-can-outline', action });
    },

    /** Asks for a file to stand where `user` names the `missing` path or UID. */
    async repair(user, missing) {
      const name = fileName(missing);
      const kinds = isUid(missing) ? undefined : [kindOf(missing)];
      const items = fileChoices(workspace, { kinds, accept: (entry) => entry.path !== user });
      // A file of the same name was most likely moved, so it comes first.
      items.sort((a, b) => (b.title === name) - (a.title === name));
      const path = await dialogs.show((close) => (
        <FilePicker title={`Replace ${name}`} items={items} onClose={close} />
      ));
      if (path) await dialogs.attempt(() => fileOps.repair(user, missing, path));
    },

    /** Adds under the selected node, unless that is selected only for being the last one added. */
    async addToScene(paths) {
      for (const path of paths) {
        const [selected] = scenes.selectedNodes();
        const parent = selected?.id === lastAdded?.id ? selected?.parent : selected;
        await sceneOps.addFile(path, { parentId: parent?.id });
        [lastAdded] = scenes.selectedNodes();
      }
      const { mode, scenePath } = tabs.store.getState();
      if (mode === 'script') await workspace.open(scenePath);
      dialogs.toast(`Added ${nameAll(paths)} to ${lastAdded.parent?.name ?? 'the scene'}`);
    },

    async copyText(text) {
      await services.clipboard.write(text);
      dialogs.toast(`Copied ${text}`, { icon: 'content-copy' });
    },
  };
}
