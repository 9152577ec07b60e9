import { createStore } from 'zustand/vanilla';
import { ROOT } from '../projects/res-paths.js';

export const MAX_LINES = 1000;
export const MAX_ERRORS = 300;

const PARSE_ERROR = /^Parse Error: /;

// The engine words a parse error the same way when checking and when running, but for its prefix.
const keyOf = ({ file, line, message }) => `${file}:${line}:${message.replace(PARSE_ERROR, '')}`;

/** Such as `player/player.gd:12`; '' where the error names no file. */
export const placeOf = ({ file, line }) =>
  file ? file.replace(ROOT, '') + (line ? `:${line}` : '') : '';

export const describeError = (error) =>
  error.file ? `${error.message} (${placeOf(error)})` : error.message;

export const isParseError = ({ message }) => PARSE_ERROR.test(message);

/** One run's errors in the store's state, without its warnings. */
export const errorsOfRun = ({ errors }, id) =>
  errors.filter(({ sessionId, severity }) => sessionId === id && severity === 'error');

function toRow({ sessionId = null, file = '', line = 0, message, severity = 'error', count = 1 }) {
  return { key: keyOf({ file, line, message }), sessionId, file, line, message, severity, count };
}

/**
 * What the engine printed and what went wrong, bounded, with repeats merged into a count.
 * `errors`: `[{ key, sessionId, file, line, message, severity, count }]`; `file` is '' and `line`
 * is 0 where unknown. `lines`: `[{ key, text, kind: 'print' | 'error' | 'notice', count }]`.
 */
export function createOutput(workspace) {
  const store = createStore(() => ({ errors: [], lines: [] }));
  const reported = new Map();
  const problemsByFile = new Map();
  let lastLineKey = 0;
  let sessionId = null;

  function publishErrors() {
    const problems = [...problemsByFile.values()].flat().map((row) => [row.key, row]);
    store.setState({ errors: [...new Map([...problems, ...reported]).values()] });
  }

  function record(error) {
    const row = toRow(error);
    row.count += reported.get(row.key)?.count ?? 0;
    // The first errors are the causes and the newest is the present, so the middle gives way.
    if (!reported.has(row.key) && reported.size >= MAX_ERRORS) {
      reported.delete([...reported.keys()][MAX_ERRORS / 2]);
    }
    reported.set(row.key, row);
  }

  function print(added) {
    const lines = [...store.getState().lines];
    for (const { text, kind } of added) {
      const last = lines[lines.length - 1];
      if (last?.text === text && last.kind === kind) {
        lines[lines.length - 1] = { ...last, count: last.count + 1 };
      } else {
        lines.push({ key: ++lastLineKey, text, kind, count: 1 });
      }
    }
    store.setState({ lines: lines.slice(-MAX_LINES) });
  }

  // A run's parse errors are about the text that it ran. An edited script is checked afresh.
  const stopFollowingEdits = workspace.documents.store.subscribe((now, before) => {
    if (now.revision === before.revision) return;
    const wasEdited = ({ file }) =>
      before.entries.has(file) &&
      now.entries.get(file)?.document !== before.entries.get(file).document;
    const outdated = [...reported.values()].filter((row) => isParseError(row) && wasEdited(row));
    outdated.forEach(({ key }) => reported.delete(key));
    if (outdated.length > 0) publishErrors();
  });

  const stopListening = workspace.services.engineSession.on('log', ({ lines, errors, skipped }) => {
    const notice = skipped ? [{ text: `${skipped} lines skipped`, kind: 'notice' }] : [];
    if (lines.length > 0) print([...notice, ...lines]);
    for (const error of errors) record({ ...error, sessionId });
    if (errors.length > 0) publishErrors();
  });

  return {
    store,
    dispose() {
      stopFollowingEdits();
      stopListening();
    },

    /** `error` is `{ message, file?, line?, severity? }`. */
    report(error) {
      record({ sessionId, ...error });
      publishErrors();
    },

    has: (error) => reported.has(keyOf(error)),

    /** Replaces the errors found in `file` as it is typed. */
    setProblems(file, errors) {
      if (errors.length === 0 && !problemsByFile.has(file)) return;
      if (errors.length === 0) problemsByFile.delete(file);
      else
        problemsByFile.set(
          file,
          errors.slice(0, MAX_ERRORS).map((error) => toRow({ ...error, file })),
        );
      publishErrors();
    },

    /** Names the run that later errors belong to; null between runs. */
    setSession(id) {
      sessionId = id;
    },

    /** Errors found while typing stay, since they are still true. */
    clear() {
      reported.clear();
      store.setState({ lines: [] });
      publishErrors();
    },
  };
}
