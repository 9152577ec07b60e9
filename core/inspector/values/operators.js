import { holdsIntegers, TUPLE_SIZES, variant } from '../../formats/variant.js';

const MAX_SHIFT = 64n;

const ARITHMETIC = {
  '+': (a, b) => a + b,
  '-': (a, b) => a - b,
  '*': (a, b) => a * b,
  '/': (a, b) => a / b,
  '%': (a, b) => a % b,
};
const BITWISE = {
  '|': (a, b) => a | b,
  '&': (a, b) => a & b,
  '^': (a, b) => a ^ b,
  '<<': (a, b) => a << (b % MAX_SHIFT),
  '>>': (a, b) => a >> (b % MAX_SHIFT),
};

export const isNumber = ({ type }) => type === 'int' || type === 'float';

/** An int from a BigInt, which it stays only where a number would lose digits. */
export const intOf = (big) => variant('int', Number.isSafeInteger(Number(big)) ? Number(big) : big);

/** The value of a GDScript number literal; undefined for one that is malformed. */
export function numberOf(literal) {
  const text = literal.replaceAll('_', '');
  if (/^(\d+|0x[\da-f]+|0b[01]+)$/i.test(text)) return intOf(BigInt(text));
  return Number.isNaN(Number(text)) ? undefined : variant('float', Number(text));
}

function applyToInts(operator, a, b) {
  if (operator === '**') {
    const power = Math.trunc(Math.pow(Number(a), Number(b)));
    return Number.isFinite(power) ? intOf(BigInt(power)) : undefined;
  }
  const apply = ARITHMETIC[operator] ?? BITWISE[operator];
  return apply && (b !== 0n || !'/%'.includes(operator)) ? intOf(apply(a, b)) : undefined;
}

/** `a operator b` as GDScript works it out, or undefined where we cannot. */
export function applyOperator(operator, a, b) {
  if (a.type === 'int' && b.type === 'int') {
    return applyToInts(operator, BigInt(a.value), BigInt(b.value));
  }
  const apply = operator === '**' ? Math.pow : ARITHMETIC[operator];
  if (!apply) return undefined;
  if (isNumber(a) && isNumber(b)) return variant('float', apply(Number(a.value), Number(b.value)));
  if (operator === '+' && a.type === b.type && (a.type === 'String' || a.type === 'Array')) {
    return variant(a.type, a.value.concat(b.value));
  }
  const { type, value } = isNumber(a) ? b : a;
  if (!TUPLE_SIZES.has(type) || ![a, b].every((x) => isNumber(x) || x.type === type)) {
    return undefined;
  }
  const partOf = (operand, i) => (isNumber(operand) ? Number(operand.value) : operand.value[i]);
  const parts = value.map((_, i) => apply(partOf(a, i), partOf(b, i)) + 0);
  if (a.type === 'float' || b.type === 'float') return variant(type.replace(/i$/, ''), parts);
  return variant(type, holdsIntegers(type) ? parts.map(Math.trunc) : parts);
}

export function applyPrefix(operator, operand) {
  if (operator === 'not' || operator === '!') {
    return operand.type === 'bool' ? variant('bool', !operand.value) : undefined;
  }
  if (operator === '+') return operand;
  return applyOperator(operator === '~' ? '^' : '*', operand, variant('int', -1));
}
