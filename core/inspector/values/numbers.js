// Numbers as people type and read them. A part is one of number-parts.js.
import { UserError } from '../../errors.js';
import { refusalOf } from '../refusal.js';
import { variant } from '../../formats/variant.js';
import { parseExpression } from './expression.js';
import { applyOperator, applyPrefix, numberOf } from './operators.js';

const NAMES = new Map([
  ['pi', Math.PI],
  ['tau', 2 * Math.PI],
  ['inf', Infinity],
]);
const SIGNS = { ',': '.', '×': '*', '÷': '/', '−': '-', '^': '**' };
const OPERATORS = new Set(['+', '-', '*', '/', '%', '**']);
const LARGEST_SINGLE = 3.4028234e38;
const TOO_LARGE = 'That number is too large.';

/** Only the word `inf` may give infinity. */
function finite(result) {
  if (Math.abs(Number(result?.value)) === Infinity) throw new UserError(TOO_LARGE);
  return result;
}

function calculate(node) {
  const name = node.text?.toLowerCase();
  if (NAMES.has(name)) return variant('float', NAMES.get(name));
  if (node.kind === 'number') return finite(numberOf(node.text));
  if (!OPERATORS.has(node.operator)) return undefined;
  const [a, b] = (node.operand ? [node.operand] : [node.left, node.right]).map(calculate);
  if (node.operand) return a && applyPrefix(node.operator, a);
  if (!a || !b) return undefined;
  if ('/%'.includes(node.operator) && b.value === 0) {
    throw new UserError('Nothing can be divided by zero.');
  }
  // Unlike in GDScript, 1/2 is a half.
  const isReal = node.operator === '/' || node.operator === '**';
  return finite(applyOperator(node.operator, isReal ? variant('float', Number(a.value)) : a, b));
}

/** Rounded to `digits`, though never ahead of the decimal point. */
export function formatNumber(number, digits = 6) {
  if (typeof number === 'bigint' || Number.isInteger(number)) return String(number);
  if (Number.isNaN(number)) return 'nan';
  const size = Math.abs(number);
  if (size === Infinity) return number < 0 ? '-inf' : 'inf';
  // Few digits, or a narrow box would cut off the exponent and show -4.37114e-8 as -4.37.
  if (size < 1e-4) return number.toExponential(1).replace('.0', '');
  return String(
    Number(size < Math.pow(10, digits - 1) ? number.toPrecision(digits) : number.toFixed(1)),
  );
}

function limitsOf({ low, high }) {
  const [from, to] = [formatNumber(low), formatNumber(high)];
  if (high === Infinity) return low === -Infinity ? '' : `${from} or more`;
  return low === -Infinity ? `${to} or less` : `from ${from} to ${to}`;
}

/** Throws, with the reason, unless the part can hold this number. */
export function checkNumber(number, { range, isWhole }) {
  if (number < range.low || number > range.high)
    throw new UserError(`It must be ${limitsOf(range)}.`);
  if (isWhole && typeof number !== 'bigint' && !Number.isInteger(number)) {
    throw new UserError('It must be a whole number.');
  }
  const overflows = isWhole
    ? BigInt.asIntN(64, BigInt(number)) !== BigInt(number)
    : Number.isFinite(number) && Math.abs(number) > LARGEST_SINGLE;
  if (overflows) throw new UserError(TOO_LARGE);
}

/** The number that typed arithmetic comes to, with a point or a comma. Throws why there is none. */
export function readNumber(text, part) {
  const plain = text.replace(/[,×÷−^]/g, (sign) => SIGNS[sign]).trim();
  if (!plain) throw new UserError('Type a number.');
  const result = !plain.includes('#') && calculate(parseExpression(plain));
  if (!result || Number.isNaN(result.value)) throw new UserError('That is not a number.');
  const isExact = part.isWhole && result.type === 'int';
  // Fifteen digits hide what binary arithmetic adds to 0.1 + 0.2. A plain number keeps all.
  const digits = Number.isNaN(Number(plain)) ? 15 : 17;
  const number = isExact ? result.value : Number(Number(result.value).toPrecision(digits)) + 0;
  checkNumber(number, part);
  return number;
}

/** With all its digits, to be edited. */
export const typedForm = (number) =>
  Number.isFinite(number) ? String(number) : formatNumber(number);

/** The pad's text after a key. While the text is fresh, only an operator builds on it. */
export function pressKey(text, key, isFresh) {
  if (key === 'Clear') return '';
  if (key === 'Delete') return text.slice(0, -1);
  if (key === '±')
    return /^[-−]?[\d.,]*$/.test(text) ? `-${text}`.replace(/^-[-−]/, '') : `-(${text})`;
  return isFresh && !'+×÷'.includes(key) ? key : text + key;
}

/** The line under the pad's text: what its arithmetic comes to so far, or else what is allowed. */
export function describeEntry(text, { range, isWhole }) {
  const anything = { range: { low: -Infinity, high: Infinity } };
  const isSum =
    Number.isNaN(Number(text.replace('−', '-'))) && !refusalOf(() => readNumber(text, anything));
  if (isSum) return `= ${formatNumber(readNumber(text, anything))}`;
  const unit = range.suffix === '°' ? 'degrees' : range.suffix;
  return [isWhole ? 'A whole number' : 'A number', limitsOf(range), unit && `in ${unit}`]
    .filter(Boolean)
    .join(', ');
}
