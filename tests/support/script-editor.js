/**
 * A stand-in for a phone's text input, as React Native's source describes it: it reports the key, its
 * whole text and then its selection, and refuses a text from the app that is older than its last report.
 * Nothing crosses in either direction until `report`, `receive` or `catchUp` is called.
 */
export function createPhoneInput(editor) {
  let { value, selection = { start: 0, end: 0 } } = editor.store.getState().input;
  let [sent, heard] = [0, 0];
  const reports = [];
  const commands = [];
  editor.store.subscribe(({ input }) => commands.push({ ...input, heard }));

  /** Replaces the selection, and `back` characters before it, as a keyboard does. */
  function enter(text, back = 0) {
    const from = Math.max(0, selection.start - back);
    const next = value.slice(0, from) + text + value.slice(selection.end);
    if (next === value) return;
    const caret = { start: from + text.length, end: from + text.length };
    [value, selection] = [next, caret];
    const count = ++sent;
    reports.push(() => {
      heard = count;
      editor.input.noteKey(text || 'Backspace');
      editor.input.changeText(next);
      editor.input.changeSelection(caret);
    });
  }

  const report = () => reports.shift()?.();

  function receive() {
    for (const command of commands.splice(0).filter((each) => each.heard === sent)) {
      [value, selection] = [command.value, command.selection ?? selection];
    }
  }

  function catchUp() {
    while (reports.length > 0) report();
    receive();
    editor.input.settle();
  }

  const press = (key) =>
    key === '\b' ? enter('', selection.start < selection.end ? 0 : 1) : enter(key);

  return {
    enter,
    press,
    report,
    receive,
    catchUp,
    value: () => value,
    /** Types slowly: the app answers each key before the next. `\b` is Backspace. */
    type(keys) {
      for (const key of keys) {
        catchUp();
        press(key);
      }
      catchUp();
    },
    select(start, end = start) {
      catchUp();
      selection = { start, end };
      editor.input.changeSelection(selection);
      catchUp();
    },
  };
}

let lastFile = 0;

/**
 * Opens a text in which `|` marks the caret, or two of them a selection. Gives the editor with its
 * `phone` input, `marked()` for its text in the same form, and `saved()` for what a save would write.
 */
export async function openMarked(workspace, marked, path = `res://text_${++lastFile}.gd`) {
  const source = marked.replaceAll('|', '');
  if (await workspace.files.stat(path)) {
    await workspace.documents.load(path);
    workspace.documents.setText(path, source);
  } else await workspace.documents.create(path, source);
  workspace.tabs.store.getState().texts.forEach(workspace.tabs.closeText);
  await workspace.open(path, { asText: true });

  const editor = workspace.scripts.editorFor(path);
  const [before, inside, after] = marked.replace(/^\uFEFF|\r(?=\n)/g, '').split('|');
  editor.select({
    start: before.length,
    end: before.length + (after === undefined ? 0 : inside.length),
  });
  return Object.assign(editor, {
    phone: createPhoneInput(editor),
    saved: () => workspace.documents.text(path),
    marked() {
      const {
        text,
        selection: { start, end },
      } = editor.store.getState();
      return `${text.slice(0, start)}|${start < end ? `${text.slice(start, end)}|` : ''}${text.slice(end)}`;
    },
  });
}
