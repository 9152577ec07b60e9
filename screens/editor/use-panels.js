import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../global/hooks';

const isOver = (session) => ['ended', 'failed'].includes(session?.state);

/**
 * Which of the `left`, `right` and `output` panels are `shown`, with `set(panel, shown)`. Code needs
 * the width, so Script mode keeps its own state for the inspector, and starts without it.
 */
export function usePanels() {
  const { tabs, run, output } = useWorkspace();
  const inScript = useStore(tabs.store, (state) => state.mode === 'script');
  const [state, setState] = useState({
    left: true,
    right: true,
    rightOfCode: false,
    output: false,
  });
  const rightKey = inScript ? 'rightOfCode' : 'right';

  useEffect(
    () =>
      tabs.store.subscribe(({ inspectedPath }, before) => {
        const isNew = inspectedPath && inspectedPath !== before.inspectedPath;
        if (isNew) setState((old) => ({ ...old, [rightKey]: true }));
      }),
    [tabs, rightKey],
  );

  useEffect(
    () =>
      run.store.subscribe(({ session }, before) => {
        if (!isOver(session) || isOver(before.session)) return;
        const failed = output.store.getState().errors.some(({ severity }) => severity === 'error');
        if (failed) setState((old) => ({ ...old, output: true }));
      }),
    [run, output],
  );

  return {
    shown: { left: state.left, right: state[rightKey], output: state.output },
    set: (panel, shown) =>
      setState((old) => ({ ...old, [panel === 'right' ? rightKey : panel]: shown })),
  };
}
