import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '../../components/use-dialogs';
import { nameSome } from '../../core/amounts';
import { fileName } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { useFileActions } from './use-file-actions';

/** The first time that a scene is shown, names the files that it lacks and offers to repair it. */
export function useMissingFiles() {
  const { catalog, tabs } = useWorkspace();
  const dialogs = useDialogs();
  const actions = useFileActions();
  const path = useStore(tabs.store, (state) => state.scenePath);
  const checked = useRef(new Set());

  useEffect(() => {
    if (!path || checked.current.has(path)) return undefined;
    let isShown = true;
    dialogs.attempt(async () => {
      const missing = (await catalog.uses(path)).filter((use) => use.missing && use.required);
      if (!isShown) return;
      checked.current.add(path);
      if (missing.length === 0) return;
      const names = nameSome(missing.map((use) => fileName(use.path)));
      dialogs.toast(`${fileName(path)} is missing ${names}`, {
        icon: 'link-variant-off',
        action: { label: 'Repair', onPress: () => actions.showDetails(path) },
      });
    });
    return () => {
      isShown = false;
    };
  }, [actions, catalog, dialogs, path]);
}
