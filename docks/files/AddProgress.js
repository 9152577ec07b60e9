import { useStore } from 'zustand';
import Dialog from '../../components/Dialog';
import Label from '../../components/Label';
import ProgressBar from '../../components/ProgressBar';

export default function AddProgress({ progress, onClose }) {
  const { name, fraction } = useStore(progress);
  return (
    <Dialog
      holdsInput
      title="Adding files"
      actions={[{ label: 'Cancel', kind: 'quiet', onPress: () => onClose() }]}
      onClose={onClose}
    >
      <ProgressBar label="Adding files" value={fraction} />
      <Label>{name || 'Getting ready…'}</Label>
    </Dialog>
  );
}
