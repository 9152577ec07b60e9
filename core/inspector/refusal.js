import { UserError } from '../errors.js';

/** The message of the refusal that `action` meets, if it meets one. */
export function refusalOf(action) {
  try {
    action();
    return undefined;
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
}
