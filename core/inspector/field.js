import { HINT, USAGE } from '../classes/description.js';
import { ANY_TYPE } from './hints.js';

/** A property that no class or script declares, in the form that theirs have. */
export const makeField = (name, type, more) => ({
  ...ANY_TYPE,
  name,
  type,
  usage: USAGE.editor | USAGE.storage,
  ...more,
});

export const resourceField = (name, className, more) =>
  makeField(name, 'Object', { hint: HINT.resourceType, hintString: className, className, ...more });

/** A row that only has a button. The dock knows each `command`. */
export const makeButton = (command, label, more) =>
  makeField(`<${label}>`, 'Nil', { editor: 'button', isVirtual: true, command, label, ...more });
