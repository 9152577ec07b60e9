import { createStore } from 'zustand/vanilla';
import { UserError } from '../errors.js';
import { setSetting } from '../formats/settings.js';
import { variant } from '../formats/variant.js';
import { createInTurn } from '../in-turn.js';
import { MAIN_SCENE_KEY } from '../projects/project-summary.js';
import { fileName, folderOf, joinPath, PROJECT_FILE } from '../projects/res-paths.js';
import { addFiles } from './add-files.js';
import { createFileBrowser } from './browser.js';
import { createDiskChange } from './disk-change.js';
import { duplicateFiles } from './duplicate.js';
import { checkSources, createPathMap, outermost } from './groups.js';
import { kindOf } from './kinds.js';
import { moveFiles } from './move.js';
import { checkedPath, freePathBeside } from './names.js';
import { writeUidFile } from './new-files.js';
import { firstConflict, noticeOutsideChanges, settleConflict } from './outside.js';
import { repairReference } from './repair.js';
import { createTrash } from './trash.js';

/** All that changes a project's files. `store.busy` is true while such a change is under way. */
export function createFileOps(workspace) {
  const { catalog, documents, files } = workspace;
  const store = createStore(() => ({ busy: false }));
  const browser = createFileBrowser(workspace);
  const change = createDiskChange(workspace);
  const trash = createTrash(workspace, change);
  const inTurn = createInTurn();
  let takenBack = null;

  /** Runs one change at a time, each on the files as they are now. */
  const operate = (work) =>
    inTurn(async () => {
      store.setState({ busy: true });
      try {
        await change.takeBack();
        await noticeOutsideChanges(workspace);
        return await work().finally(change.finish);
      } finally {
        store.setState({ busy: false });
      }
    });

  /** Moves `[from, to]` pairs, and gives those that were not in place already. */
  const move = (wanted) =>
    operate(async () => {
      const pairs = wanted.filter(([from, to]) => from !== to);
      const [unsettled] = firstConflict(documents.store.getState()) ?? [];
      if (unsettled) {
        throw new UserError(`First choose which version of ${fileName(unsettled)} to keep.`);
      }
      if (pairs.length > 0) await moveFiles(workspace, change, pairs);
      browser.remap(createPathMap(pairs));
      return pairs;
    });

  /** Gives the paths of the copies. `name` is for a single one. */
  const duplicate = (paths, name) =>
    operate(async () => {
      checkSources(catalog, paths, 'duplicated');
      const pairs = [];
      const isPlanned = (path) => pairs.some(([, to]) => to === path);
      for (const from of outermost(paths)) {
        const named = name && checkedPath(catalog, folderOf(from), name);
        pairs.push([from, named || freePathBeside(catalog, from, isPlanned)]);
      }
      await duplicateFiles(workspace, change, pairs);
      return pairs.map(([, to]) => to);
    });

  return {
    store,
    browser,
    move,
    duplicate,

    async prepare() {
      takenBack = await change.takeBack({ withEdits: true });
    },

    start() {
      if (takenBack)
        workspace.notify('A change to files was cut short last time, so it was undone.');
      inTurn(async () => {
        // Putting a file back gave it a new time, which is no change made outside.
        for (const path of takenBack ?? []) {
          if (documents.isDirty(path)) await documents.keepEdits(path);
        }
        await trash.dropOld();
      }).catch((error) => workspace.notify(error.message));
    },

    dispose: () => inTurn(browser.dispose),
    checkOutside: () => inTurn(() => noticeOutsideChanges(workspace)),

    /** Ends a conflict with the disk. `keep` is 'edits', 'disk', or 'both' to put the edits in a copy. */
    async settle(path, keep) {
      if (keep === 'both') {
        const [copy] = await duplicate([path]);
        workspace.notify(`Your edits are in ${fileName(copy)}.`);
      }
      await inTurn(() => settleConflict(workspace, path, keep === 'edits'));
    },

    rename: async (path, name) => move([[path, checkedPath(catalog, folderOf(path), name, path)]]),
    moveTo: (paths, folder) =>
      move(outermost(paths).map((path) => [path, joinPath(folder, fileName(path))])),

    /** Gives the id that `restore` takes. */
    remove: (paths) =>
      operate(async () => {
        checkSources(catalog, paths, 'deleted');
        return trash.put(outermost(paths));
      }),
    restore: (id) => operate(() => trash.restore(id)),
    deleted: () => inTurn(trash.list),
    emptyTrash: () => inTurn(trash.empty),

    add: (folder, picked, options = {}) =>
      operate(() => addFiles(workspace, { change, trash }, folder, picked, options)),
    repair: (...args) => inTurn(() => repairReference(workspace, ...args)),

    async createFolder(path) {
      await files.makeFolder(checkedPath(catalog, folderOf(path), fileName(path)));
      await catalog.refresh();
    },

    async createFile(path, text) {
      await documents.create(checkedPath(catalog, folderOf(path), fileName(path)), text);
      if (kindOf(path) === 'shader') await writeUidFile(workspace, path);
    },

    async setMainScene(path) {
      const named = variant('String', path);
      const changes = {
        [PROJECT_FILE]: setSetting(documents.get(PROJECT_FILE), MAIN_SCENE_KEY, named),
      };
      documents.commit({ label: 'Set main scene', changes });
      await documents.save(PROJECT_FILE);
    },
  };
}
