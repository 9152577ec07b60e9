// Normalizing is a call into the system on a phone, and most names need none.
export const isAscii = (text) => !/[^ -~]/.test(text);

/** The text with each accent joined to its letter, however a disk or a file spelled it. */
export const composed = (text) => (isAscii(text) ? text : text.normalize());
