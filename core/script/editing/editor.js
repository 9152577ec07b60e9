import { createStore } from 'zustand/vanilla';
import { MAX_SCRIPT_BYTES, MIB } from '../../limits.js';
import { languageOf } from '../languages.js';
import { detectIndent } from '../text-style.js';
import { createBuffer } from './buffer.js';
import { widestLine } from './display.js';
import { createInputSync } from './input-sync.js';
import { indentLines, mapOffset } from './line-commands.js';
import { createProblemPins } from './problem-pins.js';
import { straighten } from './smart-punctuation.js';
import { assistTyping, caretAt, withCaret } from './typing.js';
import { createUndoSteps } from './undo-steps.js';

// Thumbs are slow: a word typed with pauses this long is still one step.
const TYPING_PAUSE_MS = 4000;

/** More than a keyboard enters at once, which is a word and the character after it. */
const isPasted = ({ insert }) => /[\s!-/:-@[-^{-~]./s.test(insert);

/**
 * One open text. `store` is `{ text, selection, input, columns, wasTyped }`: `input` is what the
 * text input should show, `columns` is the width of the longest line, and `wasTyped` tells that
 * the caret got where it is by typing.
 */
export function createEditor({ workspace, path, copiedText }) {
  const { documents } = workspace;
  const language = languageOf(path, documents.get(path));
  const buffer = createBuffer(documents.text(path), language.scan);
  const sync = createInputSync(buffer);
  const steps = createUndoSteps();
  const store = createStore(() => ({ columns: widestLine(buffer.text) }));
  const editor = { path, language, buffer, store, indent: detectIndent(buffer.text) };
  // What the documents held when we last looked; null while our own edit goes in.
  let known = look();
  let lastInserts = [];

  function look() {
    return { document: documents.get(path), caret: documents.caretOf(path) };
  }

  function publish({ start, end }, { wasTyped = false, changed } = {}) {
    const { text } = buffer;
    let { columns } = store.getState();
    if (changed) {
      const [first, last] = [buffer.lineAt(changed.from), buffer.lineAt(changed.to)];
      columns = widestLine(text.slice(buffer.startOf(first), buffer.endOf(last)), columns);
    }
    const selection = { start: Math.min(start, text.length), end: Math.min(end, text.length) };
    const input = sync.show(selection);
    if (start < end) copiedText.remember(input);
    editor.selection = selection;
    store.setState({ text, selection, input, columns, wasTyped });
  }

  /** `edits` are in file order. Without a `mergeKey` they are an undo step of their own. */
  function commit({ edits, selection }, label, mergeKey) {
    const growth = mapOffset(buffer.text.length, edits) - buffer.text.length;
    if (growth > 0 && buffer.source.length + growth > MAX_SCRIPT_BYTES) {
      workspace.notify(
        `That would pass the script editor's limit of ${MAX_SCRIPT_BYTES / MIB} MiB.`,
      );
      return publish(editor.selection);
    }
    known = null;
    documents.setCaret(path, editor.selection);
    buffer.replace(edits);
    documents.setText(path, buffer.source, {
      label,
      caret: selection,
      mergeKey,
      mergeWindow: TYPING_PAUSE_MS,
    });
    known = look();
    if (!mergeKey) steps.close();
    const changed = { from: edits[0].from, to: edits.at(-1).to + growth };
    publish(selection, { changed, wasTyped: label === 'Type' });
  }

  const commitOne = (edit, ...rest) =>
    commit({ edits: [edit], selection: edit.selection }, ...rest);
  const overSelection = (insert) => ({
    from: editor.selection.start,
    to: editor.selection.end,
    insert,
  });

  function run(label, command, ...args) {
    const change = command(editor, ...args);
    if (change) commit(change, label);
    else publish(editor.selection);
  }

  function type(edit) {
    if (edit.insert === '\t' && edit.from < edit.to) return run('Indent', indentLines);
    commitOne(assistTyping(editor, edit), 'Type', steps.keyFor(edit));
  }

  function paste(edit) {
    const text = edit.insert.replaceAll('\r\n', '\n');
    const insert = editor.indent === '\t' ? copiedText.restoreTabs(text) : text;
    commitOne(withCaret({ ...edit, insert }), 'Paste');
  }

  function select(selection) {
    lastInserts = [];
    steps.close();
    publish(selection);
  }

  /** After Undo, Redo, a reload, or another dock's edit. */
  function follow() {
    if (!known || documents.get(path) === known.document) return;
    const [before, source] = [known, documents.text(path)];
    known = look();
    if (source === undefined || source === buffer.source) return;
    const edit = buffer.adopt(source);
    const changed = { from: edit.from, to: edit.from + edit.insert.length };
    const { start, end } = editor.selection;
    let selection = { start: mapOffset(start, [edit]), end: mapOffset(end, [edit]) };
    if (known.caret && known.caret !== before.caret) {
      const isBefore = buffer.lineAt(known.caret.end) < buffer.lineAt(changed.from) - 1;
      const isAfter = buffer.lineAt(known.caret.start) > buffer.lineAt(changed.to);
      selection = isBefore || isAfter ? caretAt(changed.to) : known.caret;
    }
    editor.indent = detectIndent(buffer.text, editor.indent);
    steps.close();
    publish(selection, { changed });
  }

  publish(known.caret ?? caretAt(0));

  return Object.assign(editor, {
    select,
    problemsAt: createProblemPins(buffer),
    dispose: documents.store.subscribe(follow),
    undo: () => documents.undo(path),
    redo: () => documents.redo(path),
    /** As if typed on the keyboard. */
    type: (text) => type(overSelection(text)),
    paste: (text) => text && paste(overSelection(text)),
    selectedText: () => buffer.text.slice(editor.selection.start, editor.selection.end),
    accept: (choice) =>
      commitOne(choice.edit, choice.edit.insert.endsWith('()') ? 'Type' : 'Complete'),

    /** Runs a command such as those of line-commands.js. */
    run,

    /** The text input's events. */
    input: {
      settle: sync.settle,
      noteKey: sync.noteKey,
      changeText(value) {
        const reported = sync.readText(value);
        if (!reported) return;
        const edit = straighten(editor, reported, lastInserts);
        lastInserts = [edit.insert, lastInserts[0]];
        if (isPasted(edit)) paste(edit);
        else type(edit);
      },
      changeSelection(range) {
        const selection = sync.readSelection(range);
        if (selection) select(selection);
      },
    },
  });
}
