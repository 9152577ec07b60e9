import { createStore } from 'zustand/vanilla';
import { UserError } from '../errors.js';
import { createInTurn } from '../in-turn.js';
import { PROJECT_FILE } from '../projects/res-paths.js';
import { openWorkspace } from '../workspace/open-workspace.js';
import { LAST_PROJECT_ID } from './prefs.js';

function sizeOf({ catalog }) {
  const { entries, ready } = catalog.store.getState();
  const sizeBytes = [...entries.values()].reduce((sum, entry) => sum + entry.sizeBytes, 0);
  return ready ? { sizeBytes } : {};
}

const showDamage = (workspace) =>
  workspace.opened
    .then(() => workspace.open(PROJECT_FILE))
    .catch((error) => workspace.notify(error.message));

/** Holds the one open project. `store` is `{ workspace, openCount }`. */
export function createEditor(services) {
  const { projects, prefs } = services;
  const store = createStore(() => ({ workspace: null, openCount: 0 }));
  const inTurn = createInTurn();

  /** An engine that hung or crashed leaves the mark, so that the next open offers Recovery. */
  async function clearOpeningMark({ stage, project }) {
    const { isSilent, status } = stage.store.getState();
    if (!isSilent && status !== 'failed') await projects.note(project.id, { opening: false });
  }

  async function release(workspace) {
    await clearOpeningMark(workspace);
    await projects.note(workspace.project.id, sizeOf(workspace));
    await workspace.close();
  }

  async function clearMarkOnceDrawn(workspace) {
    await workspace.stage.whenSettled();
    if (store.getState().workspace === workspace) await clearOpeningMark(workspace);
  }

  async function open(id, recovery) {
    const { workspace: previous, openCount } = store.getState();
    const project = await projects.recheck(id);
    if (!project.canOpen) throw new UserError(project.problem);
    if (previous && !(await previous.journal.flush())) {
      throw new UserError('Your unsaved edits would be lost. Save or discard them first.');
    }
    try {
      if (previous) await release(previous);
      const opening = project.trusted && !recovery;
      await projects.note(id, { lastOpenedAt: new Date().toISOString(), opening });
      const workspace = await openWorkspace({ services, project, recovery: !opening });
      store.setState({ workspace, openCount: openCount + 1 });
      prefs.set(LAST_PROJECT_ID, id);
      clearMarkOnceDrawn(workspace);
      if (project.problem) showDamage(workspace);
      return workspace;
    } catch (error) {
      store.setState({ workspace: null });
      await projects.note(id, { opening: false });
      throw error;
    }
  }

  return {
    store,

    /** A project that is not trusted opens in Recovery, whatever is asked. */
    open: (id, { recovery = false } = {}) => inTurn(() => open(id, recovery)),

    /** Enters or leaves Recovery. Unsaved edits come along, through the journal. */
    reopen: ({ recovery }) => inTurn(() => open(store.getState().workspace.project.id, recovery)),

    /** Autosave. The system may end the app in the background, and that is not the project's fault. */
    async suspend() {
      const { workspace } = store.getState();
      if (workspace)
        await Promise.all([workspace.documents.saveAll(), clearOpeningMark(workspace)]);
    },

    /** Unsaved edits stay in the journal: save or discard them first. */
    close: () =>
      inTurn(async () => {
        const { workspace } = store.getState();
        store.setState({ workspace: null });
        if (workspace) await release(workspace);
      }),
  };
}
