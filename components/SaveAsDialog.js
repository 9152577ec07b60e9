import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from './Button';
import FolderPicker from './FolderPicker';
import PromptDialog from './PromptDialog';
import { useDialogs } from './use-dialogs';

/** Asks for a new file's folder and name. Its props come from `saveAsOptions`; it gives the path. */
export default function SaveAsDialog({ folder: first, name, folders, locate, onClose, ...props }) {
  const dialogs = useDialogs();
  const [folder, setFolder] = useState(first);

  async function chooseFolder() {
    const chosen = await dialogs.show((close) => (
      <FolderPicker title="Save in" folders={folders} current={folder} onClose={close} />
    ));
    if (chosen) setFolder(chosen);
  }

  return (
    <PromptDialog
      label="File name"
      confirmLabel="Save"
      value={name}
      message={`In ${folder}`}
      validate={(typed) => locate(folder, typed).problem}
      onClose={(typed) => onClose(typed && locate(folder, typed).path)}
      {...props}
    >
      <Button
        kind="text"
        icon="folder-outline"
        label="Folder"
        style={styles.folder}
        onPress={chooseFolder}
      />
    </PromptDialog>
  );
}

const styles = StyleSheet.create({
  folder: { margin: -1 },
});
