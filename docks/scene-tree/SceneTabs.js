import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import FileTabs from '../../components/FileTabs';
import IconButton from '../../components/IconButton';
import { settleUnsaved } from '../../components/settle-unsaved';
import { useDialogs } from '../../components/use-dialogs';
import { nameSome } from '../../core/amounts';
import { fileName, stemOf } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { newScene } from './creating';

export default function SceneTabs() {
  const workspace = useWorkspace();
  const { documents, tabs } = workspace;
  const dialogs = useDialogs();
  const open = useStore(tabs.store, (state) => state.scenes);
  const current = useStore(tabs.store, (state) => state.scenePath);
  const dirty = useStore(
    documents.store,
    useShallow(() => open.filter(documents.isDirty)),
  );

  async function close(path) {
    const unsaved = documents.unsavedWith(path);
    const names = nameSome(unsaved.map(fileName));
    if (await settleUnsaved(dialogs, documents, unsaved, names)) await workspace.closeScene(path);
  }

  return (
    <FileTabs
      label="Open scenes"
      tabs={open.map((path) => ({ path, title: stemOf(path), dirty: dirty.includes(path) }))}
      current={current}
      onSelect={(path) => dialogs.attempt(() => workspace.open(path))}
      onClose={(path) => dialogs.attempt(() => close(path))}
    >
      <IconButton
        onDark
        icon="plus"
        label="New scene"
        onPress={() => dialogs.attempt(() => newScene({ workspace, dialogs }))}
      />
    </FileTabs>
  );
}
