import { HINT } from '../classes/description.js';
import { FormatError, UserError } from '../errors.js';
import { parseVariant } from '../formats/parse-variant.js';
import { isReference, partsOf, sameVariant, TUPLE_SIZES, variant } from '../formats/variant.js';
import { fileName } from '../projects/res-paths.js';
import { classFits, fileFits } from './file-types.js';
import { itemTypesOf, optionsOf } from './hints.js';
import { isBuiltIn } from './links.js';
import { resourceSubject } from './subject.js';
import { colorOfHex } from './values/colors.js';
import { convert, TEXT_TYPES } from './values/convert.js';
import { numberPartsOf } from './values/number-parts.js';
import { checkNumber } from './values/numbers.js';

function checkResource(workspace, { className }, value) {
  const entry = workspace.catalog.get(value.value);
  const subject = isBuiltIn(value) && resourceSubject(workspace, value.value);
  if (!entry && !subject) throw new UserError(`${fileName(value.value)} is not in the project.`);
  const fits = subject
    ? classFits(workspace, subject.className, className)
    : fileFits(workspace, entry, className);
  if (!fits)
    throw new UserError(`This needs a resource of type ${className.split(',')[0] || 'Resource'}.`);
}

function checkItems(workspace, field, value, old) {
  const shape = old?.type === value.type && field.type !== 'Nil' ? old : value;
  const [first, second] = itemTypesOf(field, shape);
  const kept = new Set(old && partsOf(old));
  const check = (type, item) => (kept.has(item) ? item : checkValue(workspace, type, item));
  const items = value.value.map((item) =>
    second ? [check(first, item[0]), check(second, item[1])] : check(first, item),
  );
  return { ...shape, value: items };
}

/**
 * The value as the field holds it. Throws why it cannot. What `old` already had passes unchecked,
 * so that one odd part in a file does not block an edit of another.
 */
export function checkValue(workspace, field, value, old) {
  if (field.type === 'Object') {
    const types = field.hint === HINT.nodeType ? ['NodePath'] : ['Resource', 'NewResource'];
    if (![...types, 'Nil', old?.type].includes(value.type)) {
      throw new UserError(
        `This needs a value of type ${field.className || 'Resource'}, not ${value.type}.`,
      );
    }
    if (value.type === 'Resource') checkResource(workspace, field, value);
    return value;
  }

  const fitted = value.type === old?.type ? value : convert(value, field.type);
  if (!fitted) throw new UserError(`This needs a value of type ${field.type}, not ${value.type}.`);
  const { type } = fitted;
  if (type === 'Resource' && !sameVariant(fitted, old)) checkResource(workspace, field, fitted);
  if (type === 'Array' || type === 'Dictionary') return checkItems(workspace, field, fitted, old);
  if (type === 'int' && field.hint === HINT.enum && field.hintString) {
    const isListed = optionsOf(field).some((option) => option.value === fitted.value);
    if (!isListed) throw new UserError(`${fitted.value} is not one of the choices.`);
  }
  if (type === 'int' || type === 'float' || TUPLE_SIZES.has(type)) {
    const before = old?.type === type ? numberPartsOf(field, old) : [];
    // Read from the value as given, since converting it has cut off any fraction.
    const given = numberPartsOf(field, value);
    (fitted === value ? given : numberPartsOf(field, fitted)).forEach((part, i) => {
      if (!Object.is(given[i].number, before[i]?.number)) checkNumber(given[i].number, part);
    });
  }
  return fitted;
}

const holdsIds = (value) => isReference(value) || Boolean(partsOf(value)?.some(holdsIds));

/** The Variant that text in a scene file's syntax stands for. Throws why it is none. */
export function readValue(text) {
  try {
    const value = parseVariant(text.trim());
    if (holdsIds(value)) throw new UserError('Name a resource by its path: Resource("res://…").');
    if (value.type === 'Unknown') throw new UserError('That is not a type that Godot knows.');
    return value;
  } catch (cause) {
    throw cause instanceof FormatError ? new UserError(`${cause.reason}.`, { cause }) : cause;
  }
}

/** Text from the clipboard as a value. In a text property it is just text, and a colour may be hex. */
export function readPasted(field, text) {
  if (TEXT_TYPES.has(field.type)) return variant(field.type, text);
  const color = field.type === 'Color' && colorOfHex(text);
  return color ? variant('Color', color) : readValue(text);
}
