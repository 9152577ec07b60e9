// The numbers inside a value, each as `{ heading, label, axis, range, isWhole, number, put }`.
// `number` is in the unit shown, and `put(value, number)` gives a value with that one changed.
import { shortestSingle } from '../../formats/print-variant.js';
import { holdsIntegers, variant } from '../../formats/variant.js';
import { rangeOf } from '../hints.js';
import { partsOfTransform, withTransformPart } from '../stored-as/transform-parts.js';
import { replaced } from './arrays.js';

const DEGREES = 180 / Math.PI;
const AXES = ['x', 'y', 'z', 'w'];
const INT_32 = { low: -Math.pow(2, 31), high: Math.pow(2, 31) - 1 };
const TRANSFORM_PARTS = {
  Transform2D: ['position', 'rotation', 'scale', 'skew'],
  Transform3D: ['position', 'rotation', 'scale'],
  Basis: ['rotation', 'scale'],
};
const HEADINGS = {
  Rect2: ['position', 'size'],
  Rect2i: ['position', 'size'],
  AABB: ['position', 'size'],
  Projection: AXES.map((axis) => `column_${axis}`),
};

// An angle was a 32-bit float in radians, so only its first digits mean anything in degrees.
const shown = (number, range) =>
  range.inDegrees ? Number((number * DEGREES).toPrecision(6)) : number;

/** An angle that is entered as it was shown keeps the digits of `old`. */
function stored(number, range, old) {
  if (!range.inDegrees) return number;
  return number === shown(old, range) ? old : shortestSingle(number / DEGREES);
}

function transformParts(field, { type, value: numbers }) {
  const parts = partsOfTransform(numbers);
  return TRANSFORM_PARTS[type].flatMap((heading) => {
    const hints = { position: field.hintString, scale: '' }[heading] ?? 'radians_as_degrees';
    const range = rangeOf({ hintString: hints });
    const isList = Array.isArray(parts[heading]);
    return [parts[heading]].flat().map((number, index) => ({
      ...(isList ? { heading, label: AXES[index], axis: AXES[index] } : { label: heading }),
      range,
      number: shown(number, range),
      put({ value }, entered) {
        const olds = [partsOfTransform(value)[heading]].flat();
        const next = stored(entered, range, olds[index]);
        if (next === olds[index]) return variant(type, value);
        const part = isList ? replaced(olds, index, next) : next;
        return variant(type, withTransformPart(value, heading, part));
      },
    }));
  });
}

export function numberPartsOf(field, value) {
  const { type } = value;
  const range = rangeOf(field);
  if (type === 'int' || type === 'float') {
    const put = (_, number) => variant(type, stored(number, range, value.value));
    return [{ range, isWhole: type === 'int', number: shown(value.value, range), put }];
  }
  if (TRANSFORM_PARTS[type]) return transformParts(field, value);

  const isWhole = holdsIntegers(type);
  const limits = { low: Math.max(range.low, INT_32.low), high: Math.min(range.high, INT_32.high) };
  const perHeading = value.value.length / (HEADINGS[type]?.length ?? 1);
  return value.value.map((number, index) => ({
    heading: HEADINGS[type]?.[Math.floor(index / perHeading)],
    label: (field.partNames ?? (type === 'Plane' ? 'xyzd' : AXES))[index % perHeading],
    axis: field.partNames ? 'w' : AXES[index % perHeading],
    range: isWhole ? { ...range, ...limits } : range,
    isWhole,
    number: shown(number, range),
    put: (old, entered) =>
      variant(type, replaced(old.value, index, stored(entered, range, old.value[index]))),
  }));
}

/** A vector with one part set and the others kept in proportion to it. */
export function inProportion({ type, value }, index, number) {
  const round = holdsIntegers(type) ? Math.round : (n) => Number(n.toPrecision(7));
  const scale = (part) => (value[index] === 0 ? part || number : (part * number) / value[index]);
  return variant(
    type,
    value.map((part, i) => (i === index ? number : round(scale(part)))),
  );
}
