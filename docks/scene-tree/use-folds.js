import { useStore } from 'zustand';
import { useWorkspace } from '../../global/hooks';

const NO_FOLDS = new Set();

/** The ids of a scene's folded nodes, which its tab keeps. */
export function useFolds(path) {
  const { tabs } = useWorkspace();
  const folds = useStore(tabs.store, (state) => state.views[path]?.folds ?? NO_FOLDS);
  const setFolds = (next) => next !== folds && tabs.setView(path, { folds: next });

  function toggleFold({ id }) {
    const next = new Set(folds);
    if (!next.delete(id)) next.add(id);
    setFolds(next);
  }

  return { folds, setFolds, toggleFold };
}
