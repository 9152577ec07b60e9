// An offer is `{ lists, accept?, insertOf? }`: the symbols that may stand at the caret, nearest
// first, and the text that choosing one puts in.
import { ANNOTATIONS, KEYWORDS, VALUE_KEYWORDS } from '../keywords.js';
import { isLookupArgument, printNodeReference } from '../node-references.js';
import { openBracketBefore, chainStart, readChain } from './expressions.js';
import { symbol } from './members.js';
import { signatureOf } from './signatures.js';

const STANDS_ALONE = new Set([
  ...VALUE_KEYWORDS,
  'pass',
  'break',
  'continue',
  'breakpoint',
  'void',
]);
const ENDINGS = { else: ':', return: '' };

const keywords = (names) =>
  names.map((name) => {
    const ending = STANDS_ALONE.has(name) ? '' : (ENDINGS[name] ?? ' ');
    return symbol(name, 'keyword', { insert: name + ending });
  });

const DECLARING = [
  'func',
  'var',
  'const',
  'signal',
  'enum',
  'extends',
  'class_name',
  'class',
  'static',
];
const NAMING = new Set(['var', 'const', 'signal', 'enum', 'class', 'class_name', 'for']);
const BEFORE_TYPE = new Set(['extends', '->', 'as', 'is']);
const NOT_IN_CODE = new Set([...DECLARING.slice(3), 'void', 'preload', 'assert']);

const CLASS_KEYWORDS = keywords(DECLARING);
const CODE_KEYWORDS = keywords([...KEYWORDS].filter((name) => !NOT_IN_CODE.has(name)));
const VOID = [symbol('void', 'type')];
const NEW = [symbol('new', 'function', { params: [], isStatic: true })];

export const ANNOTATION_OFFER = {
  lists: [
    ANNOTATIONS.map((text) => {
      const name = `@${text.replace('()', '')}`;
      return symbol(name, 'keyword', { insert: text.endsWith('()') ? `${name}()` : `${name} ` });
    }),
  ],
};

const nodeSymbols = ({ resolver, scope }) => resolver.project.nodeSymbols(scope.owner.path);

/** After `$` or `%`. */
export const nodeOffer = (source, sigil) => ({
  lists: [nodeSymbols(source)],
  accept: ({ name }) => (name[0] === '%') === (sigil === '%'),
  insertOf: ({ name }) => printNodeReference(name),
});

/** What a string at the token `index` may hold, given the call that it is in. */
export function stringOffer(source, index, call, typed) {
  const { project } = source.resolver;
  const { words } = source.statement;
  const param = call?.symbol?.params?.[call.argument]?.name;
  if (isLookupArgument(words, index)) return { lists: [nodeSymbols(source)] };
  const isAction = param
    ? /action$|^(negative|positive)_[xy]$/.test(param)
    : call?.name.startsWith('is_action') && call.argument === 0;
  if (isAction) return { lists: [project.actionSymbols()] };
  const isPath =
    /^(preload|load|change_scene_to_file)$/.test(call?.name) ||
    typed.startsWith('res:') ||
    words[index - 2] === '@icon';
  return isPath ? { lists: [project.fileSymbols()] } : null;
}

/** Whether the token at `index` is where a type is written. */
function isTypePlace(statement, index) {
  const { words } = statement;
  const previous = words[index - 1];
  const open = openBracketBefore(statement, index);
  if (words[open] === '[') return words[open - 1] === 'Array' || words[open - 1] === 'Dictionary';
  if (previous !== ':') return BEFORE_TYPE.has(previous);
  const isParameter = [words[open - 1], words[open - 2]].some(
    (word) => word === 'func' || word === 'signal',
  );
  return isParameter || NAMING.has(words[index - 3]);
}

function memberOffer(source, dot) {
  const { type } = readChain(source, chainStart(source.statement, dot), dot);
  const lists = [...source.resolver.membersOf(type)];
  if (!type?.isClass) return { lists, accept: (member) => !member.isVirtual };
  const canCreate = type.declared || source.resolver.project.classes.canCreate(type.engine);
  const constants = lists.flat().filter((member) => member.kind === 'constant');
  return {
    lists: [canCreate ? NEW : [], constants, ...lists],
    accept: (member) => member.isStatic,
  };
}

function overrideOffer({ resolver, scope }) {
  const [own, ...inherited] = resolver.membersOf(scope.owner);
  return {
    lists: inherited,
    accept: (member) =>
      member.kind === 'function' &&
      (member.isVirtual || member.path) &&
      !own.some(({ name }) => name === member.name),
    insertOf: (member) => `${member.name}${signatureOf(member)}:`,
  };
}

/** What the name at the token `index` may be. With nothing typed, only narrow choices are offered. */
export function nameOffer(source, index, typed) {
  const { resolver, scope, statement, inFunction } = source;
  const previous = statement.words[index - 1];
  if (previous === '.') return memberOffer(source, index - 1);
  if (previous === 'func') return inFunction ? null : overrideOffer(source);
  if (!typed || NAMING.has(previous)) return null;

  const [locals, own, ...rest] = resolver.visibleIn(scope);
  if (isTypePlace(statement, index)) {
    const isType = ({ kind, initializer }) => kind === 'type' || initializer?.endsWith('.gd")');
    return { lists: [previous === '->' ? VOID : [], own, ...rest], accept: isType };
  }
  const isValue = statement.words.some((word) => word.endsWith('='));
  if (!inFunction && !isValue && openBracketBefore(statement, index) < 0) {
    return { lists: [CLASS_KEYWORDS] };
  }
  const lists = index === 0 ? [CODE_KEYWORDS, locals, own] : [locals, own, CODE_KEYWORDS];
  return { lists: [...lists, ...rest], accept: (member) => !member.isVirtual };
}
