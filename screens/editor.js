import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../global/hooks';
import EditorLayout from './editor/EditorLayout';
import { useCloseGuard } from './editor/use-close-guard';
import { useRun } from './editor/use-run';

export default function Editor({ navigation }) {
  const { workspace, openCount } = useStore(useServices().editor.store);
  const runner = useRun();
  useCloseGuard();

  // The script editor's store counts presses of a hardware keyboard's Run key.
  useEffect(() => workspace?.scripts.store.subscribe(() => runner.run()), [workspace, runner]);

  useEffect(() => {
    if (!workspace) navigation.popToTop();
  }, [workspace, navigation]);

  // Entering or leaving Recovery makes a new workspace, and no dock may keep state from the old.
  return workspace && <EditorLayout key={openCount} runner={runner} />;
}
