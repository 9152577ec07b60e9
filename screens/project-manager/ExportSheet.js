import { useStore } from 'zustand';
import Dialog from '../../components/Dialog';
import ProgressBar from '../../components/ProgressBar';

export default function ExportSheet({ name, job }) {
  const progress = useStore(job.store, (state) => state.progress);
  return (
    <Dialog title={`Exporting ${name}`} message="Packing the project’s source into a ZIP.">
      <ProgressBar label="Export" value={progress} />
    </Dialog>
  );
}
