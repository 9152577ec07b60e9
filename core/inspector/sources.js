import { createStore } from 'zustand/vanilla';
import { fileOf } from '../workspace/document-text.js';

/**
 * Documents for code that cannot wait: asking for one that is not open starts to load it, and the
 * documents' store tells when it is there. `store` counts the loads that failed.
 */
export function createSources({ documents, catalog }) {
  const store = createStore(() => ({ failures: 0 }));
  const loading = new Map();
  // By path, `{ entry, message }`. A file is tried again once its catalog entry has changed.
  const failed = new Map();

  function problemOf(path) {
    const failure = failed.get(path);
    return failure && failure.entry === catalog.get(path) ? failure.message : undefined;
  }

  function load(path) {
    const entry = catalog.get(path);
    const fail = ({ message }) => {
      failed.set(path, { entry, message });
      store.setState(({ failures }) => ({ failures: failures + 1 }));
    };
    const done = documents.load(path).catch(fail);
    loading.set(
      path,
      done.finally(() => loading.delete(path)),
    );
  }

  return {
    store,
    problemOf,

    documentAt(anyPath) {
      const document = documents.get(anyPath);
      const path = document ? null : fileOf(anyPath);
      if (path && !loading.has(path) && !problemOf(path)) load(path);
      return document;
    },

    /** What `read` gives once every file that it asks for has been loaded. */
    async whenLoaded(read) {
      for (;;) {
        const result = read();
        if (loading.size === 0) return result;
        await Promise.all(loading.values());
      }
    },
  };
}
