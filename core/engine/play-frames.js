const PATIENCE_MS = 120000;

/**
 * Plays the main scene, or `scenePath`, for `frames` frames and stops it. Gives `{ ran, errors,
 * warnings, lines }`. A game that quits by itself sooner has run; one that hangs has not.
 */
export async function playFrames(
  workspace,
  { frames = 60, patienceMs = PATIENCE_MS, scenePath } = {},
) {
  const { run, output } = workspace;
  let hung = false;
  const deadline = setTimeout(() => {
    hung = true;
    output.report({
      message: `The game did not reach ${frames} frames in ${patienceMs / 1000} s.`,
    });
    run.stop();
  }, patienceMs);
  try {
    await run.start({ scenePath, debugFlags: [], args: ['--fixed-fps', '60'] });
    // The wait is cut short by a game that quits or crashes, which the session then shows.
    await Promise.allSettled([run.waitFrames(frames)]);
    await run.stop();
  } finally {
    clearTimeout(deadline);
  }

  const { session } = run.store.getState();
  if (session.state === 'failed' && !session.lastError)
    output.report({ message: session.reason, sessionId: session.id });
  const { errors, lines } = output.store.getState();
  const reported = (wanted) =>
    errors
      .filter(({ sessionId, severity }) => sessionId === session.id && severity === wanted)
      .map(({ file, line, message }) => ({ file, line, message }));
  return {
    ran: session.state === 'ended' && !hung,
    errors: reported('error'),
    warnings: reported('warning'),
    lines: lines.map(({ text }) => text),
  };
}
