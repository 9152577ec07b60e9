import { createStore } from 'zustand/vanilla';
import { splitBuiltIn } from './document-text.js';

function without(paths, path, current) {
  const rest = paths.filter((other) => other !== path);
  const neighbour = rest[Math.min(paths.indexOf(path), rest.length - 1)] ?? null;
  return [rest, current === path ? neighbour : current];
}

const including = (paths, path) => (paths.includes(path) ? paths : [...paths, path]);

/**
 * What is open and on show. `scenes` and `texts` are the two rows of tabs; a scene may stand in
 * both. `inspectedPath` is a file that the inspector shows in place of the selection. `views`
 * keeps each path's folds, camera and scroll. `editsBeside` says that the last edit was made in a
 * dock beside the open script.
 */
export function createTabs() {
  const store = createStore(() => ({
    scenes: [],
    texts: [],
    scenePath: null,
    textPath: null,
    inspectedPath: null,
    mode: '2d',
    typing: false,
    editsBeside: false,
    views: {},
  }));
  const set = store.setState;

  const closeScene = (path) =>
    set((state) => {
      const [scenes, scenePath] = without(state.scenes, path, state.scenePath);
      return { scenes, scenePath };
    });

  const closeText = (path) =>
    set((state) => {
      const [texts, textPath] = without(state.texts, path, state.textPath);
      return { texts, textPath };
    });

  return {
    store,
    closeScene,
    closeText,
    setMode: (mode) => set((state) => ({ mode, typing: state.typing && mode === 'script' })),
    setTyping: (typing) => set({ typing }),
    inspect: (inspectedPath) => set({ inspectedPath }),

    showScene: (path) =>
      set(({ scenes }) => ({
        scenes: including(scenes, path),
        scenePath: path,
        inspectedPath: null,
      })),

    showText: (path) =>
      set(({ texts }) => ({ texts: including(texts, path), textPath: path, mode: 'script' })),

    setView: (path, patch) =>
      set(({ views }) => ({ views: { ...views, [path]: { ...views[path], ...patch } } })),

    /** Closes all that shows a file, its built-in scripts too. */
    close(path) {
      const { texts, inspectedPath } = store.getState();
      closeScene(path);
      texts.filter((text) => text === path || splitBuiltIn(text)[0] === path).forEach(closeText);
      if (inspectedPath === path) set({ inspectedPath: null });
    },

    /** After files moved. */
    remap(mapFile) {
      const mapPath = (path) => path && path.replace(/^.*?(?=::|$)/, (file) => mapFile(file));
      set((state) => ({
        scenes: state.scenes.map(mapPath),
        texts: state.texts.map(mapPath),
        scenePath: mapPath(state.scenePath),
        textPath: mapPath(state.textPath),
        inspectedPath: mapPath(state.inspectedPath),
        views: Object.fromEntries(Object.entries(state.views).map(([p, v]) => [mapPath(p), v])),
      }));
    },
  };
}

/** The document that Undo and Redo in the top bar act on. */
export const activePath = ({ mode, textPath, inspectedPath, scenePath, editsBeside }) =>
  (mode === 'script' && !editsBeside && textPath) || inspectedPath || scenePath;
