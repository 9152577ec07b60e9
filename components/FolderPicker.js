import { useMemo } from 'react';
import { fileColors } from '../global/theme';
import PickerDialog from './PickerDialog';

/** `folders` are paths; `onClose` gets the one picked, or nothing. */
export default function FolderPicker({ folders, current, onClose, ...props }) {
  const items = useMemo(
    () =>
      folders.map((path) => ({
        title: path,
        icon: 'folder',
        iconColor: fileColors.folder,
        selected: path === current,
      })),
    [folders, current],
  );
  return (
    <PickerDialog
      searchLabel="Search folders"
      items={items}
      onClose={(item) => onClose(item?.title)}
      {...props}
    />
  );
}
