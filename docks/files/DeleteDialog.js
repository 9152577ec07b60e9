import { useCallback } from 'react';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import Skeleton from '../../components/Skeleton';
import { countOf } from '../../core/amounts';
import { findDependants } from '../../core/files/dependants';
import { shownFilesOf } from '../../core/files/groups';
import { KEPT_DAYS } from '../../core/limits';
import { useWorkspace } from '../../global/hooks';
import { nameAll } from './describe-item';
import FileLinks from './FileLinks';
import { useLoaded } from './use-loaded';

export default function DeleteDialog({ paths, onClose }) {
  const workspace = useWorkspace();
  const { catalog, documents } = workspace;
  const { value: users, error } = useLoaded(
    useCallback(() => findDependants(workspace, paths), [workspace, paths]),
  );
  const inside = shownFilesOf(catalog, paths);
  const { length } = inside;
  const unsaved = inside.map(({ path }) => path).filter(documents.isDirty);
  const them = length > 1 ? `these ${countOf(length, 'file')}` : 'it';
  const unused = users?.length === 0 ? `No other file refers to ${them}. ` : '';

  return (
    <Dialog
      title={`Delete ${nameAll(paths)}?`}
      message={`${unused}Recently deleted keeps ${unused && length > 1 ? 'them' : them} for ${KEPT_DAYS} days.`}
      actions={[
        { label: 'Cancel', onPress: () => onClose() },
        { label: 'Delete', kind: 'danger', busy: !users && !error, onPress: () => onClose(true) },
      ]}
      onClose={onClose}
    >
      {unsaved.length > 0 && (
        <Notice
          tone="warning"
          message={`Unsaved edits to ${nameAll(unsaved)} are kept only until the project closes.`}
        />
      )}
      {error && <Notice tone="error" message={error.message} />}
      {!users && !error && <Skeleton rows={1} />}
      {users?.length > 0 && (
        <FileLinks
          title={`Still used by ${countOf(users.length, 'file')}, which may break`}
          paths={users}
        />
      )}
    </Dialog>
  );
}
