// The engine's types, enums and constants as a script names them, in evaluate.js's terms.
import { TYPE_NAMES } from '../../classes/description.js';
import { parseVariant } from '../../formats/parse-variant.js';
import { variant } from '../../formats/variant.js';
import { constant } from './evaluate.js';

function amongConstants(constants, name) {
  const enumType = (enumName) => {
    const members = constants.filter((item) => item.enumName === enumName);
    const enumValues = members.map((item) => [item.name, item.value]);
    return members.length > 0 ? { name: 'int', enumValues } : undefined;
  };
  const found = constants.find((item) => item.name === name);
  if (!found) return enumType(name) && { names: enumType(name) };
  if (typeof found.value === 'string') return constant(parseVariant(found.value));
  const type = found.enumName ? enumType(found.enumName) : { name: 'int' };
  return { type, value: variant('int', found.value) };
}

/** A constant, enum or property of an engine class or a built-in type. */
export function engineMember(classes, owner, name) {
  const field =
    classes.propertyOf(owner, name) ?? classes.fieldsOf(owner).find((item) => item.name === name);
  if (field && field.type !== 'Object') return { type: { name: field.type } };
  return amongConstants(classes.constantsOf(owner), name);
}

export function engineType(classes, name) {
  if (classes.has(name)) return { name: 'Object', native: name };
  if (name === 'Variant') return { name: 'Nil' };
  return TYPE_NAMES.includes(name) ? { name } : undefined;
}

export const engineGlobal = (classes, name) => amongConstants(classes.globalConstants(), name);
