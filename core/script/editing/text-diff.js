export const isLowSurrogate = (code) => code >= 0xdc00 && code <= 0xdfff;

/** The greatest length up to `limit` that `agree(from, to)` holds for, found in halving strides. */
function agreedLength(limit, agree) {
  let length = 0;
  for (let stride = 4096; stride >= 1; stride >>= 1) {
    while (length + stride <= limit && agree(length, length + stride)) length += stride;
  }
  return length;
}

/**
 * The one replacement `{ from, to, insert }` that turns `before` into `after`. Where repeated
 * characters leave its place open, it is put at `selection`.
 */
export function diffText(before, after, selection = { start: before.length, end: 0 }) {
  const shorter = Math.min(before.length, after.length);
  const tail = (text, from, to) => text.slice(text.length - to, text.length - from);
  const head = agreedLength(
    shorter,
    (from, to) => before.slice(from, to) === after.slice(from, to),
  );
  const foot = agreedLength(
    shorter,
    (from, to) => tail(before, from, to) === tail(after, from, to),
  );

  const afterSelection = before.length - selection.end;
  const endsAtSelection = foot >= afterSelection && selection.start <= selection.end;
  let prefix = head;
  if (endsAtSelection) prefix = Math.min(head, selection.start, shorter - afterSelection);
  const isReplacedSelection = endsAtSelection && prefix === selection.start;
  let suffix = isReplacedSelection ? afterSelection : Math.min(foot, shorter - prefix);

  if (prefix > 0 && isLowSurrogate(before.charCodeAt(prefix))) prefix--;
  if (isLowSurrogate(before.charCodeAt(before.length - suffix))) suffix--;
  const insert = after.slice(prefix, after.length - suffix);
  return { from: prefix, to: before.length - suffix, insert };
}
