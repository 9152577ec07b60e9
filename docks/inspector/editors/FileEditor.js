import FilePicker from '../../../components/FilePicker';
import FolderPicker from '../../../components/FolderPicker';
import { HINT } from '../../../core/classes/description';
import { fileChoices, folderPaths } from '../../../core/files/choices';
import { variant } from '../../../core/formats/variant';
import { takesFile } from '../../../core/inspector/hints';
import { fileName } from '../../../core/projects/res-paths';
import DropBox from '../parts/DropBox';
import { boxOf } from '../parts/FieldBox';
import { askText } from './TextEditor';

/** A text that names a file or a folder of the project. */
export default function FileEditor({ row, editing }) {
  const { field, value, detail } = row;
  const { workspace, dialogs } = editing;
  const current = detail.path || value.value;
  const accept = (entry) => takesFile(field, entry.path);
  const assign = (path) => editing.set(variant(value.type, path));

  async function pick() {
    const path = await dialogs.show((close) =>
      field.hint === HINT.dir ? (
        <FolderPicker
          title={field.title}
          folders={folderPaths(workspace.catalog)}
          current={current}
          onClose={close}
        />
      ) : (
        <FilePicker
          title={field.title}
          items={fileChoices(workspace, { accept, current })}
          onClose={close}
        />
      ),
    );
    if (path) assign(path);
  }

  const typePath = {
    label: 'Type a Path',
    icon: 'pencil-outline',
    onPress: () => askText(row, editing),
  };
  return (
    <DropBox
      {...boxOf(row, editing, fileName(current) || current || 'Choose')}
      isFaint={!current || row.isMixed}
      icon="folder-outline"
      accepts={accept}
      onDrop={(entry) => assign(entry.path)}
      onPress={pick}
      onLongPress={() => editing.openMenu([typePath])}
    />
  );
}
