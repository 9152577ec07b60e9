const TOOL_ADVICE = 'A @tool script may be the cause. Recovery opens the project without them.';

/** `{ line?, detail?, offersRecovery? }`: what to tell the user of the stage's state. */
export function describeStage({ status, reason, isSilent, frame }, trusted, scenePath) {
  if (status === 'absent') return { line: 'No picture', detail: reason };
  if (status !== 'failed' && !isSilent) {
    if (frame?.tree?.path === scenePath) return {};
    return { line: status === 'running' ? 'Drawing…' : 'Starting the engine…' };
  }
  const cause = reason ?? 'It may still be loading a large scene.';
  return {
    line: isSilent ? 'The engine is not answering' : 'The engine stopped',
    detail: trusted ? `${cause} ${TOOL_ADVICE}` : cause,
    offersRecovery: trusted,
  };
}
