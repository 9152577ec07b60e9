/** A refusal or failure whose message is written for the user. */
export class UserError extends Error {
  name = 'UserError';
}

/** A fault in a file's text. `reason` is the message without the file and line. */
export class FormatError extends UserError {
  name = 'FormatError';

  constructor(reason, file, line) {
    super(`${reason} at line ${line}${file ? ` of ${file}` : ''}`);
    Object.assign(this, { reason, file, line });
  }
}

/** Throws the reason, if there is one. */
export function refuse(reason) {
  if (reason) throw new UserError(reason);
}
