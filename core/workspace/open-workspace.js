import { createStore } from 'zustand/vanilla';
import { createProjectClasses } from '../classes/version-defaults.js';
import { createOutput } from '../engine/output.js';
import { createRun } from '../engine/run.js';
import { createStage } from '../engine/stage/stage.js';
import { createCatalog } from '../files/catalog.js';
import { createFileOps } from '../files/file-ops.js';
import { createProperties } from '../inspector/properties.js';
import { createInspector } from '../inspector/inspector.js';
import { createProjectFiles } from '../projects/project-files.js';
import { PROJECT_FILE } from '../projects/res-paths.js';
import { createSceneOps } from '../scene/scene-ops.js';
import { createScenes } from '../scene/scenes.js';
import { createScripts } from '../script/scripts.js';
import { createAttention } from './attention.js';
import { createDocuments } from './documents.js';
import { createJournal } from './journal.js';
import { createLastTabs } from './last-tabs.js';
import { closeScene, openFile } from './open-file.js';
import { createTabs } from './tabs.js';

// A part is made from the workspace, and may use the parts above it at once. Its `prepare` is
// awaited before any document is read, `start` is called after that, and `dispose` on closing.
const PARTS = {
  classes: createProjectClasses,
  catalog: createCatalog,
  documents: createDocuments,
  journal: createJournal,
  tabs: createTabs,
  scenes: createScenes,
  properties: createProperties,
  sceneOps: createSceneOps,
  inspector: createInspector,
  attention: createAttention,
  fileOps: createFileOps,
  lastTabs: createLastTabs,
  output: createOutput,
  scripts: createScripts,
  stage: createStage,
  run: createRun,
};

/**
 * An open project with all that edits it. `store` is `{ opening, notices }`: `opening` lasts until
 * the first tabs are there, which `opened` awaits, and notices tell of background work.
 * `parts` replaces or adds makers, and leaves out those that it sets to null.
 */
export async function openWorkspace({ services, project, recovery = false, parts: replaced }) {
  const store = createStore(() => ({ opening: true, notices: [] }));
  const parts = [];
  const workspace = {
    store,
    services,
    project,
    recovery,
    trusted: project.trusted && !recovery,
    files: createProjectFiles(services.files, project.folderPath),
    open: (path, options) => openFile(workspace, path, options),
    closeScene: (path) => closeScene(workspace, path),
    notify: (message) =>
      store.setState((s) => ({ notices: [...new Set([...s.notices, message])] })),
    clearNotices: () => store.setState({ notices: [] }),

    /** Unsaved edits stay in the journal: save or discard them first. */
    async close() {
      workspace.catalog.abandon();
      await workspace.opened;
      while (parts.length > 0) await parts.pop().dispose?.();
    },
  };
  for (const [name, create] of Object.entries({ ...PARTS, ...replaced })) {
    if (create) parts.push((workspace[name] = create(workspace)));
  }

  try {
    for (const part of parts) await part.prepare?.();
    await workspace.documents.load(PROJECT_FILE);
    await workspace.journal.open();
  } catch (error) {
    await workspace.close();
    throw error;
  }
  // The run's `start` plays the game.
  parts.filter((part) => part !== workspace.run).forEach((part) => part.start?.());
  workspace.opened = workspace.lastTabs
    .open()
    .catch((error) => workspace.notify(error.message))
    .then(() => store.setState({ opening: false }));
  return workspace;
}
