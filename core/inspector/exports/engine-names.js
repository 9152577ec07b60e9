// The engine's types, enums and constants as a script names them, in evaluate.js's terms.
import { TYPE_NAMES } from '../../classes/description.js';
import { parseVariant } from '../../formats/parse-variant.js';
import { variant } from '../../formats/variant.js';
import { constant } from './evaluate.js';

const indexes = new WeakMap();

function indexOf(constants) {
  if (!indexes.has(constants)) {
    const enums = new Map();
    for (const { name, value, enumName } of constants.filter((item) => item.enumName)) {
      if (!enums.has(enumName)) enums.set(enumName, { name: 'int', enumValues: [] });
      enums.get(enumName).enumValues.push([name, value]);
    }
    indexes.set(constants, { enums, byName: new Map(constants.map((item) => [item.name, item])) });
  }
  return indexes.get(constants);
}

function amongConstants(constants, name) {
  const { enums, byName } = indexOf(constants);
  const found = byName.get(name);
  if (!found) return enums.has(name) ? { names: enums.get(name) } : undefined;
  if (typeof found.value === 'string') return constant(parseVariant(found.value));
  return { type: enums.get(found.enumName) ?? { name: 'int' }, value: variant('int', found.value) };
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
