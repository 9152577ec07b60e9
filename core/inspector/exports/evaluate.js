// What can be known of an expression without running the script. A result is
//   { type, value }  a constant          { type }  only its type is known
//   { names: type }  the name of a type  {}        nothing is known
//   { returns: type }  a function
// and a type is `{ name }` with a Variant type's name, plus `items` for a typed container,
// `enumValues` for an enum, or `native` and maybe `scope` (a script's class) for an Object.
import { UserError } from '../../errors.js';
import { NIL, sameVariant, variant } from '../../formats/variant.js';
import { stringValue } from '../../script/strings.js';
import { convert } from '../values/convert.js';
import { parseExpression } from '../values/expression.js';
import { applyOperator, applyPrefix, numberOf } from '../values/operators.js';
import { callGlobal, construct } from './constructors.js';

export const UNKNOWN = {};

const LITERALS = new Map([
  ['true', variant('bool', true)],
  ['false', variant('bool', false)],
  ['null', NIL],
  ['PI', variant('float', Math.PI)],
  ['TAU', variant('float', 2 * Math.PI)],
  ['INF', variant('float', Infinity)],
  ['NAN', variant('float', NaN)],
]);
const COMPARISON = /^([=!<>]=|[<>]|and|or|&&|\|\|)$/;

export const constant = (value) => (value ? { type: { name: value.type }, value } : UNKNOWN);

/** `result` as a variable declared with `type` holds it. */
export function asType(result, type) {
  if (!type || type.name === 'Nil') return result;
  const isObject = type.name === 'Object';
  return {
    type,
    value: isObject ? result.value : result.value && convert(result.value, type.name),
  };
}

const valuesOf = (results) => (results.every((r) => r.value) ? results.map((r) => r.value) : null);
const literal = (type) => (node) => constant(variant(type, stringValue(node.text)));

function container(name, values) {
  return { type: { name }, value: values ? variant(name, values) : undefined };
}

function call({ callee, args }, scope) {
  const values = valuesOf(args.map((arg) => run(arg, scope)));
  if (callee.text === 'preload' || callee.text === 'load') {
    const loaded = values?.[0]?.type === 'String' ? scope.preload(values[0].value) : UNKNOWN;
    return callee.text === 'load' ? { type: scope.typeNamed('Resource') } : loaded;
  }
  const { names, returns, isEngineFunction } = run(callee, scope);
  if (names) {
    const namedColor = (name) => scope.memberOf(names, name).value;
    return { type: names, value: values ? construct(names.name, values, namedColor) : undefined };
  }
  if (callee.name === 'new') return { type: run(callee.object, scope).names };
  const isKnown = values && isEngineFunction && callee.kind === 'name';
  const value = isKnown && callGlobal(callee.text, values, returns?.name);
  return value ? constant(value) : { type: returns };
}

const RULES = {
  number: (node) => constant(numberOf(node.text)),
  string: literal('String'),
  stringName: literal('StringName'),
  nodePath: literal('NodePath'),
  node: (_, scope) => ({ type: scope.typeNamed('Node') }),
  keyword: (node, scope) => RULES.name(node, scope),
  name: ({ text }, scope) => (LITERALS.has(text) ? constant(LITERALS.get(text)) : scope.find(text)),
  cast: (node, scope) => asType(run(node.operand, scope), run(node.type, scope).names),
  call,

  array: ({ items }, scope) => container('Array', valuesOf(items.map((item) => run(item, scope)))),

  dictionary(node, scope) {
    const pairs = node.pairs.map((pair) => valuesOf(pair.map((part) => run(part, scope))));
    return container('Dictionary', pairs.every(Boolean) && pairs);
  },

  unary({ operator, operand }, scope) {
    const { type, value } = run(operand, scope);
    return value ? constant(applyPrefix(operator, value)) : { type };
  },

  binary({ operator, left, right }, scope) {
    const [a, b] = [run(left, scope), run(right, scope)];
    const value = a.value && b.value && applyOperator(operator, a.value, b.value);
    if (value) return constant(value);
    if (COMPARISON.test(operator)) return { type: { name: 'bool' } };
    const widens = a.type?.name === 'int' || (a.type?.name === 'float' && b.type?.name !== 'int');
    const name = (widens ? b : a).type?.name;
    return name ? { type: { name } } : UNKNOWN;
  },

  choice({ test, yes, no }, scope) {
    const { value } = run(test, scope);
    return value?.type === 'bool'
      ? run(value.value ? yes : no, scope)
      : { type: run(yes, scope).type };
  },

  member({ object, name }, scope) {
    const { names, type, value } = run(object, scope);
    const axis = value?.type.startsWith('Vector') ? ['x', 'y', 'z', 'w'].indexOf(name) : -1;
    const found = names || type ? scope.memberOf(names ?? type, name) : UNKNOWN;
    return axis >= 0 && found.type ? constant(variant(found.type.name, value.value[axis])) : found;
  },

  index({ object, keys }, scope) {
    const { names, value } = run(object, scope);
    const results = keys.map((key) => run(key, scope));
    if (names) return { names: { ...names, items: results.map((result) => result.names) } };
    const key = results[0]?.value;
    if (value?.type === 'Array' && key?.type === 'int') return constant(value.value[key.value]);
    if (value?.type !== 'Dictionary') return UNKNOWN;
    return constant(value.value.find(([other]) => sameVariant(other, key))?.[1]);
  },
};

const run = (node, scope) => RULES[node.kind](node, scope);

/** A script in the middle of being typed is normal here: what does not parse is unknown. */
export function evaluate(source, scope) {
  if (!source) return UNKNOWN;
  try {
    return run(parseExpression(source), scope);
  } catch (error) {
    if (error instanceof UserError) return UNKNOWN;
    throw error;
  }
}
