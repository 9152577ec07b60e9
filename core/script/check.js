import { lint } from './lint.js';

const PAUSE_MS = 500;

/**
 * Lists a GDScript editor's errors after each pause in typing. They are Godot's own where a
 * trusted project's stage is running, and otherwise those that the tokens show.
 */
export function watchForErrors(workspace, editor) {
  const { engineSession } = workspace.services;
  const { buffer, path } = editor;
  let timer = null;
  let round = 0;

  const isStageUp = ({ mode, status }) => mode === 'stage' && status === 'running';

  async function findErrors() {
    if (!workspace.trusted || !isStageUp(engineSession.store.getState())) return lint(buffer);
    try {
      return await workspace.stage.request('check-script', { path, source: buffer.text });
    } catch {
      // The stage stopped or gave way to a run; it shows its own failures.
      return lint(buffer);
    }
  }

  async function check() {
    const own = round;
    editor.assistant.prepare();
    const errors = await findErrors();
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
    engineSession.store.subscribe(
      (now, before) => isStageUp(now) && !isStageUp(before) && checkSoon(),
    ),
    // A file that was saved, added or moved may be one that this script uses.
    workspace.catalog.store.subscribe(checkSoon),
  ];
  checkSoon();

  return function stop() {
    cancel();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    workspace.output.setProblems(path, []);
  };
}
