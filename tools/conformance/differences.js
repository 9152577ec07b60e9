// Only Godot's editor has a use for these, and only there are they always stored.
const EDITOR_ONLY = /^(editor_settings\/|gi_lightmap_scale$|debug_color$)/;
// Godot's importer works a model's rest pose and bounds out again, which changes the last digits.
const REWORKED = /:(bones\/\d+\/\w+|bounds)$/;
const TOLERANCE = 1e-5;

const brief = (value) => String(JSON.stringify(value) ?? 'nothing').slice(0, 120);
const isContainer = (value) => typeof value === 'object' && value !== null;
const isSameKind = (a, b) => isContainer(a) && isContainer(b) && 'file' in a === 'file' in b;

function isClose(ours, theirs) {
  const [a, b] = [ours, theirs].map((text) => /\((.*)\)/.exec(text)?.[1].split(','));
  return Boolean(a && b) && a.every((part, index) => Math.abs(part - b[index]) <= TOLERANCE);
}

function* valueDifferences(ours, theirs, trail) {
  if (isSameKind(ours, theirs)) {
    for (const key of new Set([...Object.keys(theirs), ...Object.keys(ours)])) {
      const deeper = key === 'properties' ? trail : `${trail}:${key}`;
      if (!EDITOR_ONLY.test(key)) yield* valueDifferences(ours[key], theirs[key], deeper);
    }
  } else if (ours !== theirs && !(REWORKED.test(trail) && isClose(ours, theirs))) {
    yield `${trail} is ${brief(ours)}, and in Godot ${brief(theirs)}`;
  }
}

/** Sentences on how two dumps of a scene differ. Values are compared once the trees agree. */
export function sceneDifferences(ours, theirs) {
  const longer = ours.length > theirs.length ? ours : theirs;
  const at = longer.findIndex((_, index) => ours[index]?.path !== theirs[index]?.path);
  if (at >= 0) return [...valueDifferences(ours[at]?.path, theirs[at]?.path, `Node ${at + 1}`)];
  return theirs.flatMap((node, index) => [...valueDifferences(ours[index], node, node.path)]);
}

// The preview takes the place out of a message, and Godot's output gives only a first line.
const isSameError = (ours, theirs) =>
  theirs.message.includes(ours.message.split('\n')[0].replace(/\.$/, '')) &&
  (!theirs.file || (theirs.file === ours.file && theirs.line === ours.line));

// The preview leaves this out, as the script's own error says it all.
const isRepeat = ({ message }, all) =>
  all.some(({ file }) => message.startsWith(`Failed to load script "${file}"`));

/** The errors that only one of the two runs had. */
export function errorDifferences(ours, theirs) {
  const only = (who) => (error) => ({ ...error, message: `Only in ${who}: ${error.message}` });
  return [
    ...ours.filter((own) => !theirs.some((e) => isSameError(own, e))).map(only('the preview')),
    ...theirs
      .filter((error) => !isRepeat(error, theirs) && !ours.some((own) => isSameError(own, error)))
      .map(only('Godot')),
  ];
}
