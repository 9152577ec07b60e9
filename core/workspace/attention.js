import { fileOf } from './document-text.js';
import { ownModeOf } from './open-file.js';

/** Keeps the view and the top bar's Undo on what the user is working on. */
export function createAttention({ classes, documents, scenes, tabs }) {
  const isInOwnViewport = ({ parent }) =>
    Boolean(parent) && (classes.inherits(parent.type, 'Viewport') || isInOwnViewport(parent));

  function showSelected({ tree, selection }, before) {
    const { mode } = tabs.store.getState();
    if (mode === 'script' || selection === before.selection || tree?.path !== before.tree?.path)
      return;
    const node = selection.length === 1 && tree.node(selection[0]);
    const wanted = node && !isInOwnViewport(node) && ownModeOf(classes, node);
    if (wanted && wanted !== mode) tabs.setMode(wanted);
  }

  const setEditsBeside = (editsBeside) =>
    editsBeside === tabs.store.getState().editsBeside || tabs.store.setState({ editsBeside });

  function noteEdit({ entries }, before) {
    const { mode, textPath, inspectedPath, scenePath } = tabs.store.getState();
    if (mode !== 'script' || !textPath) return;
    const isEdited = (path) =>
      before.entries.has(path) && before.entries.get(path).document !== entries.get(path)?.document;
    if (isEdited(fileOf(textPath))) setEditsBeside(false);
    else if (isEdited(scenePath) || isEdited(inspectedPath)) setEditsBeside(true);
  }

  function noteReturn(now, before) {
    if (['mode', 'textPath', 'typing'].some((key) => now[key] && now[key] !== before[key]))
      setEditsBeside(false);
  }

  const subscriptions = [
    scenes.store.subscribe(showSelected),
    documents.store.subscribe(noteEdit),
    tabs.store.subscribe(noteReturn),
  ];
  return { dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}
