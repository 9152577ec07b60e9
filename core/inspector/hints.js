// Readers of the hint strings that come with a property.
import { HINT, TYPE_NAMES } from '../classes/description.js';
import { PACKED_ITEMS } from '../formats/variant.js';
import { oncePer } from '../once-per.js';
import { intOf } from './values/operators.js';

export const ANY_TYPE = { type: 'Nil', hint: HINT.none, hintString: '', className: '' };

function readRange({ hint, hintString }) {
  const words = hintString.split(',').map((word) => word.trim());
  const [min, max, step] = (hint === HINT.range ? words : []).map(parseFloat);
  const has = (word) => words.includes(word);
  const inDegrees = has('radians_as_degrees') || has('radians');
  const suffix = words.find((word) => word.startsWith('suffix:'))?.slice('suffix:'.length);
  const isRange = min <= max;
  return {
    ...(isRange && { min, max }),
    step: step || undefined,
    low: isRange && !has('or_less') ? min : has('positive_only') ? 0 : -Infinity,
    high: isRange && !has('or_greater') ? max : Infinity,
    suffix: suffix?.trim() ?? (inDegrees || has('degrees') ? '°' : ''),
    inDegrees,
  };
}

/** `{ min, max, step, low, high, suffix, inDegrees }`. `low` and `high` are the hard limits. */
export const rangeOf = oncePer(readRange);

function namedNumbers(hintString, numberAt) {
  let previous = -1;
  return hintString.split(',').flatMap((option, index) => {
    const [, label, number] = /^(.*?)(?::\s*(-?\d+))?$/s.exec(option.trim());
    previous = number === undefined ? numberAt(index, previous) : Number(number);
    return label ? { label, value: previous } : [];
  });
}

/** The `{ label, value }` of an enum, whose values are texts for a text property. */
export function optionsOf({ type, hintString, choices }) {
  if (choices) return choices.map((value) => ({ label: value || 'None', value }));
  if (type === 'int' || type === 'float') return namedNumbers(hintString, (_, last) => last + 1);
  return hintString.split(',').flatMap((value) => (value ? { label: value, value } : []));
}

/** The `{ label, value }` of each flag or layer. A layer with no name has an empty label. */
export function flagsOf({ hintString, choices }) {
  const bitAt = (index) => Math.pow(2, index);
  return (
    choices?.map((label, i) => ({ label, value: bitAt(i) })) ?? namedNumbers(hintString, bitAt)
  );
}

// JavaScript's own bit operators would turn the 32nd layer into a minus sign.
export const hasBits = (mask, bits) => (BigInt(mask) & BigInt(bits)) === BigInt(bits);

export const withBits = (mask, bits, isOn) =>
  intOf(isOn ? BigInt(mask) | BigInt(bits) : BigInt(mask) & ~BigInt(bits)).value;

/** Whether a file suits a filter such as `*.png,*.svg`. */
export function takesFile({ hint, hintString }, path) {
  const endings = hintString.toLowerCase().match(/\.[\w.]+/g);
  return hint !== HINT.dir && (!endings || endings.some((end) => path.toLowerCase().endsWith(end)));
}

// An item's type is either `type/hint:hint string`, by number, or the name of a type or class.
function itemType(text) {
  const [, type, hint = 0, hintString] = /^(\d+)(?:\/(\d+))?:(.*)$/s.exec(text) ?? [];
  if (type) {
    const className = TYPE_NAMES[type] === 'Object' ? hintString : '';
    return { type: TYPE_NAMES[type] ?? 'Nil', hint: Number(hint), hintString, className };
  }
  if (!text || text === 'Variant') return ANY_TYPE;
  if (TYPE_NAMES.includes(text)) return { ...ANY_TYPE, type: text };
  return { type: 'Object', hint: HINT.resourceType, hintString: text, className: text };
}

const CONTAINER_HINTS = [HINT.typeString, HINT.arrayType, HINT.dictionaryType];

/** What a container may hold, as partial properties: `[item]`, or `[key, value]`. */
export function itemTypesOf(property, value) {
  const hinted = CONTAINER_HINTS.includes(property.hint) ? property.hintString : '';
  const named = (type) => itemType(type?.type ? 'Resource' : type);
  if (value.type === 'Dictionary') {
    const [key, item] = hinted.split(';');
    return [named(key || value.keyType), named(item || value.valueType)];
  }
  return [named(hinted || value.elementType || PACKED_ITEMS.get(value.type))];
}

/** Whether the property is a node or holds nodes. A scene stores those as paths. */
export function holdsNodes(property) {
  const { type, hint } = property;
  if (type !== 'Array' && type !== 'Dictionary') return type === 'Object' && hint === HINT.nodeType;
  return itemTypesOf(property, { type }).some(holdsNodes);
}
