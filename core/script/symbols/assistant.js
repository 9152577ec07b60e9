import { readDeclarations } from '../declarations.js';
import { complete } from './complete.js';
import { definitionAt } from './definition.js';
import { engineGlobals } from './members.js';
import { signatureOf } from './signatures.js';

// A longer script's declarations are read again between keystrokes, and not for each one.
const SHORT_SCRIPT_LINES = 400;

const outlineOf = ({ functions, classes }, prefix = '') => [
  ...functions.map(({ name, line, params, returnType }) => ({
    name: prefix + name,
    signature: signatureOf({ params, typeName: returnType }),
    line,
  })),
  ...classes.flatMap((inner) => outlineOf(inner, `${prefix}${inner.name}.`)),
];

/** What a GDScript editor knows of the meaning of its text. */
export function createAssistant(editor, project) {
  const { buffer, path } = editor;
  let read = null;

  function currentDeclarations() {
    if (read?.text !== buffer.text)
      read = { text: buffer.text, found: readDeclarations(buffer.text) };
    return read.found;
  }

  const recentDeclarations = () =>
    read && buffer.lineCount() > SHORT_SCRIPT_LINES ? read.found : currentDeclarations();
  const script = { buffer, path, project, declarations: recentDeclarations };

  return {
    /** Does the slow reading ahead of need. For a pause in typing. */
    prepare() {
      currentDeclarations();
      engineGlobals(project.classes);
    },

    /** `{ choices, hint }` at the caret. Choices come only while typing. */
    suggest({ selection, wasTyped } = editor.store.getState()) {
      if (selection.start < selection.end) return { choices: [], hint: null };
      const { choices, hint } = complete(script, selection.start);
      return { choices: wasTyped ? choices : [], hint };
    },

    definition() {
      currentDeclarations();
      return project.whenRead(() => definitionAt(script, editor.selection.start));
    },

    /** The functions, as `[{ name, signature, line }]`. */
    outline: () => outlineOf(currentDeclarations()).sort((a, b) => a.line - b.line),
  };
}
