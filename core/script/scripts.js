import { createStore } from 'zustand/vanilla';
import { writeUidFile } from '../files/new-files.js';
import { fileOf } from '../workspace/document-text.js';
import { watchForErrors } from './check.js';
import { createCopiedText } from './editing/copied-text.js';
import { createEditor } from './editing/editor.js';
import { GDSCRIPT } from './languages.js';
import { createOpenDeclarations } from './open-declarations.js';
import { createAssistant } from './symbols/assistant.js';
import { createProjectSymbols } from './symbols/project-symbols.js';
import { scriptTemplate } from './templates.js';

/**
 * The editors behind the open text tabs, and new scripts. `store` counts presses of the Run key,
 * for the top bar to act on.
 */
export function createScripts(workspace) {
  const { classes, documents, tabs } = workspace;
  const store = createStore(() => ({ runRequests: 0 }));
  const declarations = createOpenDeclarations(documents);
  const symbols = createProjectSymbols(workspace, declarations);
  const copiedText = createCopiedText();
  const opened = new Map();

  function open(path) {
    const editor = createEditor({ workspace, path, copiedText });
    if (editor.language !== GDSCRIPT) return { editor };
    editor.assistant = createAssistant(editor, symbols, declarations);
    return { editor, stopChecking: watchForErrors(workspace, editor) };
  }

  function closeAllBut(paths) {
    for (const [path, { editor, stopChecking }] of opened) {
      if (paths.includes(path)) continue;
      opened.delete(path);
      editor.dispose();
      stopChecking?.();
    }
  }

  const unsubscribe = tabs.store.subscribe(({ texts }) => closeAllBut(texts));

  return {
    store,
    declarations,
    symbols,
    askToRun: () => store.setState(({ runRequests }) => ({ runRequests: runRequests + 1 })),

    /** False for a file that was deleted, or a built-in script that left its scene. */
    exists: (path) =>
      !!documents.get(path) && (fileOf(path) === path || documents.text(path) !== undefined),

    /** The editor of an open tab. A GDScript one also has an `assistant`. */
    editorFor(path) {
      if (!opened.has(path)) opened.set(path, open(path));
      return opened.get(path).editor;
    },

    /**
     * Writes a script that extends `base`, a class name or a script's path, and gives its UID. One
     * that extends another script starts empty, since a template would override what it inherits.
     */
    async create(path, base = 'Node') {
      await documents.create(path, scriptTemplate(base, classes.lineageOf(base)));
      return writeUidFile(workspace, path);
    },

    dispose() {
      unsubscribe();
      closeAllBut([]);
      return symbols.whenRead(() => null);
    },
  };
}
