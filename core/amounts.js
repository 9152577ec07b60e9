const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Such as "1 file" or "12,000 files". */
export const countOf = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** Such as "512 bytes", "3.4 MB" or "200 MB". */
export function formatBytes(bytes) {
  if (bytes < 1024) return countOf(bytes, 'byte');
  const power = Math.min(Math.floor(Math.log2(bytes) / 10), UNITS.length);
  const amount = bytes / 1024 ** power;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[power - 1]}`;
}

/** Such as "a, b, c and 4 more". */
export const nameSome = (names, most = 3) =>
  names.slice(0, most).join(', ') + (names.length > most ? ` and ${names.length - most} more` : '');
