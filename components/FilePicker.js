import PickerDialog from './PickerDialog';
import Thumbnail from './Thumbnail';

const renderThumbnail = (item) => <Thumbnail {...item.thumbnail()} size={36} />;

/** `items` come from `fileChoices`; `onClose` gets the path picked, or nothing. */
export default function FilePicker({ onClose, ...props }) {
  return (
    <PickerDialog
      searchLabel="Search files"
      emptyMessage="The project has no file that fits yet. Add one in the Files dock."
      renderLeading={renderThumbnail}
      onClose={(item) => onClose(item?.path)}
      {...props}
    />
  );
}
