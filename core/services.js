import { createEditor } from './app/editor.js';
import { createEntitlement } from './app/entitlement.js';
import { createPrefs } from './app/prefs.js';
import { createClassDb } from './classes/class-db.js';
import { createEngineSession } from './engine/engine-session.js';
import { createProjects } from './projects/projects.js';

/** The adapters, with all that lives as long as the app does. */
export function createServices(adapters) {
  const engineSession = createEngineSession(adapters.engine, adapters.files);
  const prefs = createPrefs(adapters);
  const entitlement = createEntitlement(adapters);
  const projects = createProjects(adapters);

  // A running game pauses itself, after it has fallen silent.
  function pauseStage(paused) {
    if (engineSession.store.getState().mode === 'stage') engineSession.setPaused(paused);
  }

  const services = {
    ...adapters,
    engineSession,
    prefs,
    entitlement,
    projects,
    classes: createClassDb(adapters),

    /** No step waits for another, so a failed one cannot keep the list from showing. */
    launch: () =>
      Promise.all([
        projects.refresh(),
        projects.sweep(),
        prefs.load(),
        entitlement.load().then(entitlement.verify),
        adapters.lockLandscape(),
      ]),

    async suspend() {
      pauseStage(true);
      await services.editor.suspend();
    },

    async resume() {
      pauseStage(false);
      const { workspace } = services.editor.store.getState();
      await (workspace ? services.editor.checkOutside() : projects.refresh());
    },
  };
  services.editor = createEditor(services);
  return services;
}
