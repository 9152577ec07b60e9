import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createStored } from './stored.js';

/** A small setting that outlives the app. Each is declared beside the code that uses it. */
export const definePref = (key, schema, fallback) => ({ key, schema, fallback });

export const DIAGNOSTICS_OPT_IN = definePref('diagnosticsOptIn', z.boolean(), false);
export const LAST_PROJECT_ID = definePref('lastProjectId', z.string().nullable(), null);

/** The overlays that a run starts with. */
export const DEBUG_DEFAULTS = definePref(
  'debugDefaults',
  z.object({ collisions: z.boolean(), navigation: z.boolean(), fps: z.boolean() }),
  { collisions: false, navigation: false, fps: false },
);

export function createPrefs({ storage }) {
  const schema = z.record(z.string(), z.unknown());
  const stored = createStored(storage, { key: 'preferences', version: 1, schema });
  const store = createStore(() => ({}));

  return {
    store,
    load: async () => store.setState({ ...(await stored.read()), ...store.getState() }),
    /** Each value is checked by itself, so that a damaged one costs no other. */
    get(pref) {
      const value = store.getState()[pref.key];
      return value !== undefined && pref.schema.safeParse(value).success ? value : pref.fallback;
    },
    set(pref, value) {
      store.setState({ [pref.key]: pref.schema.parse(value) });
      return stored.keep(store.getState());
    },
  };
}
