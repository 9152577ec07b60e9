import FilePicker from '../../components/FilePicker';
import IconButton from '../../components/IconButton';
import { useDialogs } from '../../components/use-dialogs';
import { quickOpenOptions } from '../../core/files/choices';
import { useWorkspace } from '../../global/hooks';
import { useFileActions } from './use-file-actions';

export default function QuickOpenButton() {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const actions = useFileActions();

  async function choose() {
    const path = await dialogs.show((close) => (
      <FilePicker
        autoFocus
        title="Quick Open"
        emptyMessage="Type a part of a file’s name."
        {...quickOpenOptions(workspace)}
        onClose={close}
      />
    ));
    if (path) actions.open(path);
  }

  return <IconButton icon="file-search-outline" label="Quick Open" onPress={choose} />;
}
