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
export function createAssistant(editor, project, declarations) {
  const { buffer, path } = editor;
  const recentDeclarations = () =>
    buffer.lineCount() > SHORT_SCRIPT_LINES ? declarations.recent(path) : declarations.at(path);
  const script = { buffer, path, project, declarations: recentDeclarations };

  return {
    /** Does the slow reading ahead of need. For a pause in typing. */
    async prepare() {
      await declarations.readAhead(path);
      engineGlobals(project.classes);
    },

    /** `{ choices, hint }` at the caret. Choices come only while typing. */
    suggest({ selection, wasTyped } = editor.store.getState()) {
      if (selection.start < selection.end) return { choices: [], hint: null };
      const { choices, hint } = complete(script, selection.start);
      return { choices: wasTyped ? choices : [], hint };
    },

    definition() {
      declarations.at(path);
      return project.whenRead(() => definitionAt(script, editor.selection.start));
    },

    /** The functions, as `[{ name, signature, line }]`. */
    outline: () => outlineOf(declarations.at(path)).sort((a, b) => a.line - b.line),
  };
}
