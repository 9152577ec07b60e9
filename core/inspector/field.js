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

export const rangeHint = (hintString) => ({ hint: HINT.range, hintString });

export const enumHint = (hintString) => ({ hint: HINT.enum, hintString });

/** A row that stands for no value. */
export const makeDisplay = (editor, label, more) =>
  makeField(`<${label}>`, 'Nil', { editor, isVirtual: true, label, ...more });

/** The dock knows each `command`. */
export const makeButton = (command, label, more) =>
  makeDisplay('button', label, { command, ...more });
