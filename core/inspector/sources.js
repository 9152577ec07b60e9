import { createStore } from 'zustand/vanilla';
import { isTextResource } from '../files/kinds.js';
import { fileOf } from '../workspace/document-text.js';

/**
 * Documents for code that cannot wait: asking for one that is not open starts to load it, and the
 * documents' store tells when it is there. `store` counts the other news: failures and outlines.
 */
export function createSources(workspace) {
  const { documents, catalog } = workspace;
  const store = createStore(() => ({ news: 0 }));
  const tell = () => store.setState(({ news }) => ({ news: news + 1 }));
  const loading = new Map();
  // By path, `{ entry, message }`. A file is tried again once its catalog entry has changed.
  const failed = new Map();
  const outlines = new WeakMap();

  function problemOf(path) {
    const failure = failed.get(path);
    return failure && failure.entry === catalog.get(path) ? failure.message : undefined;
  }

  function load(path) {
    const entry = catalog.get(path);
    const fail = ({ message }) => {
      failed.set(path, { entry, message });
      tell();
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

    /** The nodes that the engine makes of an imported or binary file; none until it has answered. */
    outlineAt(path) {
      const entry = catalog.get(path);
      const isUp = workspace.stage?.store.getState().status === 'running';
      if (entry && isUp && !isTextResource(path) && !outlines.has(entry)) {
        outlines.set(entry, []);
        // The stage says itself why it cannot read a file.
        const asked = workspace.stage.describeScene(path).catch(() => []);
        asked.then((nodes) => outlines.set(entry, nodes)).then(tell);
      }
      return outlines.get(entry) ?? [];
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
