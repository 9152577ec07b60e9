import { createStore } from 'zustand/vanilla';
import { UserError } from '../errors.js';
import { sizeOfAll } from '../files/groups.js';
import { createInTurn } from '../in-turn.js';
import { isInPlace } from '../projects/project-identity.js';
import { PROJECT_FILE } from '../projects/res-paths.js';
import { openWorkspace } from '../workspace/open-workspace.js';
import { LAST_PROJECT_ID } from './prefs.js';

function sizeOf({ catalog }) {
  const { entries, ready } = catalog.store.getState();
  return ready ? { sizeBytes: sizeOfAll([...entries.values()]) } : {};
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

  /** An engine that hung or crashed leaves `opening` set, so that the next open offers Recovery. */
  async function endOpening({ stage, project }) {
    const { isSilent, status } = stage.store.getState();
    if (!isSilent && status !== 'failed') await projects.note(project.id, { opening: false });
  }

  async function release(workspace) {
    await endOpening(workspace);
    await projects.note(workspace.project.id, sizeOf(workspace));
    await workspace.close();
  }

  async function endOpeningOnceDrawn(workspace) {
    await workspace.stage.whenSettled();
    if (store.getState().workspace === workspace) await endOpening(workspace);
  }

  /** A folder that was put into Projects is left as it is until there is an edit to lose. */
  function markAtFirstEdit({ documents, project, notify }) {
    const unsubscribe = documents.store.subscribe(() => {
      if (documents.dirtyPaths().length === 0) return;
      unsubscribe();
      projects.mark(project.id).catch((error) => notify(error.message));
    });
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
      endOpeningOnceDrawn(workspace);
      if (project.markedAt === null) markAtFirstEdit(workspace);
      if (project.problem) showDamage(workspace);
      return workspace;
    } catch (error) {
      store.setState({ workspace: null });
      await projects.note(id, { opening: false });
      throw error;
    }
  }

  const close = () =>
    inTurn(async () => {
      const { workspace } = store.getState();
      store.setState({ workspace: null });
      if (workspace) await release(workspace);
    });

  /** Closes a trusted project whose folder is no longer the one that was trusted, and says so. */
  async function requireSameFolder() {
    const { project, trusted } = store.getState().workspace;
    if (!trusted || (await isInPlace(services.files, project))) return;
    await close();
    throw new UserError(
      `${project.name} was closed: its folder was moved or replaced outside the app.`,
    );
  }

  return {
    store,
    requireSameFolder,

    /** Unsaved edits stay in the journal: save or discard them first. */
    close,

    /** A project that is not trusted opens in Recovery, whatever is asked. */
    open: (id, { recovery = false } = {}) => inTurn(() => open(id, recovery)),

    /** Enters or leaves Recovery. Unsaved edits come along, through the journal. */
    reopen: ({ recovery }) => inTurn(() => open(store.getState().workspace.project.id, recovery)),

    /** Autosave. The system may end the app in the background, and that is not the project's fault. */
    async suspend() {
      const { workspace } = store.getState();
      if (workspace) await Promise.all([workspace.documents.saveAll(), endOpening(workspace)]);
    },

    /** Catches up with what was done to the open project outside the app. */
    async checkOutside() {
      const { fileOps } = store.getState().workspace;
      await requireSameFolder();
      await fileOps.checkOutside();
    },
  };
}
