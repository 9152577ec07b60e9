import { itemRanges } from '../statements.js';
import { chainStart, openBracketBefore, readChain } from './expressions.js';

const paramText = ({ name, type }) => (type ? `${name}: ${type}` : name);

export const signatureOf = ({ params, typeName, isVararg }) =>
  `(${[...params.map(paramText), ...(isVararg ? ['…'] : [])].join(', ')})` +
  (typeName ? ` -> ${typeName}` : '');

/** The call whose arguments the statement ends in: `{ name, symbol, argument }`, or null. */
export function openCall(source) {
  const { statement } = source;
  const { tokens, words } = statement;
  const open = openBracketBefore(statement, words.length);
  const isCallee = tokens[open - 1]?.kind === 'name' || words[open - 1] === 'preload';
  if (words[open] !== '(' || !isCallee || words[open - 2] === 'func') return null;
  const begun = itemRanges(statement, open).length;
  return {
    name: words[open - 1],
    symbol: readChain(source, chainStart(statement, open), open).symbol,
    argument: words[words.length - 1] === ',' ? begun : Math.max(0, begun - 1),
  };
}

/** A call's signature in three parts, the middle one being the parameter at the caret. */
export function hintFor(call) {
  const param = call?.symbol?.params?.[call.argument];
  if (!param) return null;
  const passed = call.symbol.params.slice(0, call.argument).map((other) => `${other.name}, `);
  const rest = signatureOf({ ...call.symbol, params: call.symbol.params.slice(call.argument) });
  const active = paramText(param);
  return {
    before: `${call.name}(${passed.join('')}`,
    active,
    after: rest.slice(active.length + 1),
  };
}
