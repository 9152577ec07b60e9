import FolderPicker from '../../components/FolderPicker';
import { KIND_ICONS } from '../../components/Thumbnail';
import { FILES_LAYOUT, FILES_SORT } from '../../core/files/browser';
import { folderPaths } from '../../core/files/choices';
import { FILTERS, MEDIA_KINDS, NODE_KINDS } from '../../core/files/kinds';
import { SORTS } from '../../core/files/order';
import { formatOf } from '../../core/formats/document';
import { folderOf, PROJECT_FILE } from '../../core/projects/res-paths';
import { nameAll } from './describe-item';
import TrashDialog from './TrashDialog';

const entry = (label, icon, onPress, more) => ({ label, icon, onPress, ...more });

export function createMenus({ workspace, dialogs, actions }) {
  const { catalog, fileOps, scenes, services, tabs } = workspace;
  const { browser } = fileOps;

  function fitsScene(path) {
    const { tree } = scenes.store.getState();
    const { kind, ignored } = catalog.item(path) ?? {};
    return Boolean(tree) && tree.path !== path && !ignored && NODE_KINDS.includes(kind);
  }

  function itemsForOne({ path, kind, uid, ignored }) {
    const { query, kind: filter } = browser.store.getState();
    const isScene = !ignored && actions.isScene(path);
    return [
      kind === 'folder' && entry('New or add here', 'plus', () => showNewMenu(path)),
      isScene &&
        kind === 'scene' &&
        entry('Set as main scene', 'play-circle-outline', () => fileOps.setMainScene(path)),
      isScene &&
        entry('Inherit scene', 'file-tree-outline', () =>
          actions.newInheritedScene(folderOf(path), path),
        ),
      kind !== 'folder' &&
        formatOf(path) !== 'text' &&
        entry('Open as text', 'text', () => workspace.open(path, { asText: true })),
      MEDIA_KINDS.includes(kind) && entry('Import options', 'tune', () => tabs.inspect(path)),
      (query || filter) &&
        entry('Show in folder', 'folder-search-outline', () => browser.reveal([path])),
      entry('Details and uses', 'information-outline', () => actions.showDetails(path)),
      entry('Copy path', 'link-variant', () => actions.copyText(path)),
      uid && entry('Copy UID', 'pound', () => actions.copyText(uid)),
      path !== PROJECT_FILE && entry('Rename', 'pencil-outline', () => actions.rename(path)),
    ];
  }

  function showMenu(paths) {
    const changes = [
      entry('Move', 'folder-move-outline', () => actions.askMove(paths)),
      entry('Duplicate', 'content-duplicate', () => actions.duplicate(paths)),
      !browser.store.getState().selecting &&
        entry('Select several', 'checkbox-multiple-marked-outline', () =>
          browser.startSelecting(paths),
        ),
      entry('Delete', undefined, () => actions.remove(paths), { destructive: true }),
    ];
    return dialogs.menu({
      title: nameAll(paths),
      items: [
        paths.every(fitsScene) &&
          entry('Add to scene', 'shape-square-rounded-plus', () => actions.addToScene(paths)),
        ...(paths.length === 1 ? itemsForOne(catalog.item(paths[0])) : []),
        ...(paths.includes(PROJECT_FILE) ? [] : changes),
      ],
    });
  }

  async function changeFolder(current) {
    const folder = await dialogs.show((close) => (
      <FolderPicker
        title="Add to"
        folders={folderPaths(catalog)}
        current={current}
        onClose={close}
      />
    ));
    await showNewMenu(folder ?? current);
  }

  function showNewMenu(folder) {
    const create = (label, icon, action) =>
      entry(label, icon, () => action(folder), { section: 'Create' });
    return dialogs.menu({
      title: `Add to ${folder}`,
      items: [
        entry('From Photos', 'image-multiple-outline', () => actions.addPhotos(folder)),
        entry('From Files', 'file-import-outline', () => actions.addFiles(folder), {
          detail: 'Images, models, sounds',
        }),
        entry('Other folder', 'folder-swap-outline', () => changeFolder(folder)),
        create('Folder', 'folder-plus-outline', actions.newFolder),
        create('Scene', KIND_ICONS.scene, actions.newScene),
        create('Inherited scene', 'file-tree-outline', actions.newInheritedScene),
        create('Script', KIND_ICONS.script, actions.newScript),
        create('Shader', KIND_ICONS.shader, actions.newShader),
        create('Resource', KIND_ICONS.resource, actions.newResource),
        create('Text file', KIND_ICONS.text, actions.newText),
      ],
    });
  }

  async function showTrash() {
    const { id, empty } = (await dialogs.show((close) => <TrashDialog onClose={close} />)) ?? {};
    if (id) await actions.restore(id);
    const question = {
      title: 'Delete them for good?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (empty && (await dialogs.confirm(question))) await fileOps.emptyTrash();
  }

  /** An entry that shows the current one of `labels` and opens a menu of them all. */
  function chooser(title, icon, labels, current, choose) {
    const items = Object.entries(labels).map(([key, label]) =>
      entry(label, KIND_ICONS[key], () => choose(key), { checked: key === current }),
    );
    return entry(title, icon, () => dialogs.menu({ title, items }), { detail: labels[current] });
  }

  function showViewMenu() {
    const { prefs } = services;
    const { kind, selection } = browser.store.getState();
    const setLayout = (layout) => () => prefs.set(FILES_LAYOUT, layout);
    return dialogs.menu({
      title: 'Files',
      items: [
        selection.length > 0 &&
          entry('Actions', 'dots-horizontal', () => showMenu(selection), {
            detail: `${nameAll(selection)}, or hold any file`,
          }),
        prefs.get(FILES_LAYOUT) === 'tree'
          ? entry('Show as grid', 'view-grid-outline', setLayout('grid'))
          : entry('Show as tree', 'file-tree', setLayout('tree')),
        chooser('Filter by kind', 'filter-variant', FILTERS, kind, (key) =>
          browser.setKind(key === kind ? null : key),
        ),
        chooser('Sort by', 'sort', SORTS, prefs.get(FILES_SORT), (key) =>
          prefs.set(FILES_SORT, key),
        ),
        entry('Select several', 'checkbox-multiple-marked-outline', () =>
          browser.startSelecting([]),
        ),
        entry('Recently deleted', 'delete-restore', showTrash),
        entry('Refresh', 'refresh', services.editor.checkOutside),
      ],
    });
  }

  return { fitsScene, showMenu, showNewMenu, showViewMenu };
}
