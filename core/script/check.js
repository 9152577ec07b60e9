import { namesEditorClass } from './editor-classes.js';
import { lint } from './lint.js';

const PAUSE_MS = 500;

const isUp = (stageState) => stageState?.status === 'running';

/**
 * A GDScript buffer's errors, as `[{ line, message }]`: Godot's own where a trusted project's stage
 * is running, and otherwise those that the tokens show.
 */
export async function findErrors({ classes, scripts, stage, trusted }, { buffer, path }) {
  const canAsk = trusted && isUp(stage?.store.getState());
  if (!canAsk || namesEditorClass(classes, buffer.text)) return lint(buffer);
  const autoloadScripts = await scripts.symbols.whenRead(scripts.symbols.autoloadScripts);
  const lastLine = buffer.lineAt(buffer.text.trimEnd().length) + 1;
  // A stage that stops meanwhile says why in the viewport.
  const errors = await stage
    .request('check-script', { path, source: buffer.text, autoloadScripts })
    .catch(() => null);
  if (!errors) return lint(buffer);

  // Godot notices an open bracket at the end of the file; the tokens show where it began.
  const unclosed = errors.some(({ line }) => line > lastLine) ? await lint(buffer) : [];
  if (unclosed.length > 0) return unclosed;
  // A line's later errors follow from its first.
  const firsts = errors.filter((error) => error === errors.find(({ line }) => line === error.line));
  return firsts.map(({ line, message }) => ({
    line: Math.min(line, lastLine),
    message: message.replace(/^Parse Error: /, '').replaceAll('.gdc', '.gd'),
  }));
}

/** Keeps an editor's errors in the list, finding them after each pause in typing. */
export function watchForErrors(workspace, editor) {
  const { path } = editor;
  let timer = null;
  let round = 0;

  async function check() {
    const own = round;
    await editor.assistant.prepare();
    if (own !== round) return;
    const errors = await findErrors(workspace, editor);
    if (own === round) workspace.output.setProblems(path, errors);
  }

  function cancel() {
    round++;
    clearTimeout(timer);
  }

  function checkSoon() {
    cancel();
    timer = setTimeout(check, PAUSE_MS);
  }

  const subscriptions = [
    editor.store.subscribe((now, before) => now.text !== before.text && checkSoon()),
    workspace.stage?.store.subscribe((now, before) => isUp(now) && !isUp(before) && checkSoon()),
    // A file that was saved, added or moved may be one that this script uses.
    workspace.catalog.store.subscribe(checkSoon),
  ];
  checkSoon();

  return function stop() {
    cancel();
    subscriptions.forEach((unsubscribe) => unsubscribe?.());
    workspace.output.setProblems(path, []);
  };
}
