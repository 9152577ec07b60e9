import FaultBoundary from '../components/FaultBoundary';
import { useDialogs } from '../components/use-dialogs';
import { useServices } from '../global/hooks';

/** The screens start again at the list, so the project is closed. Its journal keeps the edits. */
export default function ScreenBoundary({ children }) {
  const { editor } = useServices();
  const { attempt } = useDialogs();
  return (
    <FaultBoundary title="This screen failed" onFault={() => attempt(editor.close)}>
      {children}
    </FaultBoundary>
  );
}
