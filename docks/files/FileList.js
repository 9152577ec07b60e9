import { useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import TreeList from '../../components/TreeList';
import { getSetting } from '../../core/formats/settings';
import { MAIN_SCENE_KEY } from '../../core/projects/project-summary';
import { folderOf, PROJECT_FILE, ROOT } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { sizes } from '../../global/theme';
import { createFileDrag } from './file-drag';
import FileRow from './FileRow';
import FileTile, { TILE_HEIGHT, TILE_WIDTH } from './FileTile';

const keyOf = (item) => item.path;

/** The tree, or with a `folder` that folder's grid. `view` is the state of the file browser. */
export default function FileList({ items, view, folder, width, actions }) {
  const workspace = useWorkspace();
  const { catalog, documents, fileOps, services } = workspace;
  const { browser } = fileOps;
  const list = useRef(null);
  const shownFor = useRef(null);
  const { query, kind, selection, selecting, unfolded, reveals } = view;
  const isFlat = Boolean(query.trim() || kind);

  const mainName = useStore(
    documents.store,
    () => getSetting(documents.get(PROJECT_FILE), MAIN_SCENE_KEY)?.value,
  );
  const mainScene =
    typeof mainName === 'string' && (catalog.resolve({ path: mainName }) ?? mainName);

  // Below the root, a grid starts with a tile that leads up and takes drops.
  const rows = useMemo(() => {
    if (!folder || isFlat || folder === ROOT) return items;
    return [{ kind: 'folder', path: folderOf(folder), upFrom: folder }, ...items];
  }, [items, folder, isFlat]);

  const columns = folder ? Math.max(2, Math.floor(width / TILE_WIDTH)) : 1;
  const listKey = `${!isFlat && folder} ${columns} ${kind} ${query}`;

  // The selection comes into view when asked for, and in each new list but a search's.
  useEffect(() => {
    const occasion = `${reveals} ${listKey}`;
    if (shownFor.current === occasion) return;
    shownFor.current = occasion;
    if (!isFlat) list.current.reveal(rows.findIndex((item) => item.path === selection[0]));
  });

  /** What a hold or a drag on this item acts on. */
  const groupOf = ({ path }) => (selecting && selection.includes(path) ? selection : [path]);
  const showMenu = (item) => !item.upFrom && actions.showMenu(groupOf(item));

  function press(item) {
    Keyboard.dismiss();
    if (selecting && !item.upFrom) browser.toggleSelected(item.path);
    else if (item.kind !== 'folder') {
      browser.focus(item.path);
      actions.open(item.path);
    } else if (folder) browser.enter(item.path);
    else if (isFlat) {
      browser.reveal([item.path]);
      browser.unfold(item.path);
    } else {
      browser.focus(item.path);
      browser.toggleFold(item.path);
    }
  }

  const Item = folder ? FileTile : FileRow;
  return (
    <TreeList
      ref={list}
      key={listKey}
      label="Project files"
      rows={rows}
      columns={columns}
      rowHeight={folder ? TILE_HEIGHT : sizes.row}
      keyOf={keyOf}
      extraData={view}
      drag={createFileDrag({ workspace, actions, rows, folder, isFlat, groupOf })}
      onLift={() => services.haptics.tick()}
      onHold={showMenu}
      renderRow={(item) => (
        <Item
          item={item}
          width={width / columns}
          isFlat={isFlat}
          isMain={item.path === mainScene}
          isOpen={unfolded.includes(item.path)}
          selected={selection.includes(item.path)}
          selecting={selecting}
          onPress={() => press(item)}
          onFold={() => browser.toggleFold(item.path)}
          onMenu={() => showMenu(item)}
        />
      )}
    />
  );
}
