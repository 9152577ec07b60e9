/** The lines that only `before` has, with `-`, then those that only `after` has, with `+`. */
export function lineDiff(before, after) {
  function only(text, other, mark) {
    const rest = other.split('\n');
    const isShared = (line) => rest.includes(line) && rest.splice(rest.indexOf(line), 1);
    return text.split('\n').flatMap((line) => (isShared(line) ? [] : mark + line));
  }
  return [...only(before, after, '-'), ...only(after, before, '+')];
}
