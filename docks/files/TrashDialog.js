import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import { formatBytes } from '../../core/amounts';
import { KEPT_DAYS } from '../../core/limits';
import { fileName } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { space } from '../../global/theme';
import { useLoaded } from './use-loaded';

/** `onClose` gets `{ id }` for a deletion to restore, or `{ empty: true }`. */
export default function TrashDialog({ onClose }) {
  const { value: deletions, error } = useLoaded(useWorkspace().fileOps.deleted);
  const empty = {
    label: 'Delete all for good',
    icon: 'trash-can-outline',
    kind: 'quiet',
    onPress: () => onClose({ empty: true }),
  };
  return (
    <Dialog
      title="Recently deleted"
      actions={
        deletions?.length > 0
          ? [empty, { label: 'Close', kind: 'secondary', onPress: () => onClose() }]
          : []
      }
      bodyStyle={styles.body}
      onClose={onClose}
    >
      {error && <EmptyState compact tone="error" message={error.message} />}
      {!deletions && !error && <Skeleton rows={2} />}
      {deletions?.length === 0 && (
        <EmptyState
          compact
          icon="delete-empty-outline"
          message={`Files that you delete wait here for ${KEPT_DAYS} days.`}
        />
      )}
      {deletions?.map(({ id, paths, deletedAt, sizeBytes }) => {
        const names = paths.map(fileName).join(', ');
        return (
          <Row
            key={id}
            title={names}
            subtitle={`${dayjs(deletedAt).format('D MMM, HH:mm')} · ${formatBytes(sizeBytes)}`}
          >
            <Button
              kind="text"
              label="Restore"
              aria-label={`Restore ${names}`}
              onPress={() => onClose({ id })}
            />
          </Row>
        );
      })}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: 0, paddingHorizontal: space.sm },
});
