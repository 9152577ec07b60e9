import { finishAtOnce } from '../slicer.js';
import { readBase, readScriptHeader } from './header.js';
import {
  closingIndex,
  createStatementReader,
  indexOutsideBrackets,
  itemRanges,
  sourceOf,
} from './statements.js';

const GROUPINGS = new Set(['export_category', 'export_group', 'export_subgroup']);
const OPENERS = new Set(['var', 'const', 'enum', 'signal', 'func', 'class', 'static', 'extends']);

const noMembers = () => ({
  variables: [],
  constants: [],
  enums: [],
  signals: [],
  functions: [],
  classes: [],
});

/** Reads `name: Type = value` from the tokens `from..to`, up to a setter's colon or a semicolon. */
export function readBinding(statement, from, to = statement.words.length) {
  const { words } = statement;
  let next = from + 1;
  let type = null;
  if (words[next] === ':' && words[next + 1] !== 'set' && words[next + 1] !== 'get') {
    const typeEnd = indexOutsideBrackets(statement, ['=', ':', ';', 'in'], next + 1, to);
    type = sourceOf(statement, next + 1, typeEnd);
    next = typeEnd;
  }
  const isAssigned = next < to && (words[next] === '=' || words[next] === ':=');
  const end = isAssigned ? indexOutsideBrackets(statement, [':', ';'], next + 1, to) : next;
  return { name: words[from], type, initializer: sourceOf(statement, next + 1, end) };
}

export const readBindings = (statement, open) =>
  statement.tokens[open]?.kind === 'open'
    ? itemRanges(statement, open).map(([from, to]) => readBinding(statement, from, to))
    : [];

function readFunction(statement, from) {
  const afterParams = closingIndex(statement.tokens, from + 1) + 1;
  const typeEnd = indexOutsideBrackets(statement, [':', ';'], afterParams);
  const hasType = statement.words[afterParams] === '->';
  return {
    name: statement.words[from],
    params: readBindings(statement, from + 1),
    returnType: hasType ? sourceOf(statement, afterParams + 1, typeEnd) : null,
  };
}

function readEnum(statement, from) {
  const name = statement.words[from] === '{' ? null : statement.words[from];
  const values = readBindings(statement, name ? from + 1 : from);
  return { name, values: values.map(({ type, ...value }) => value) };
}

const readSignal = (statement, from) => ({
  name: statement.words[from],
  params: readBindings(statement, from + 1),
});

function readClass(statement, from) {
  const { next, ...base } = readBase(statement, statement.words.indexOf('extends', from) + 1);
  return { name: statement.words[from], ...base, ...noMembers() };
}

const MEMBERS = new Map([
  ['var', { list: 'variables', read: readBinding }],
  ['const', { list: 'constants', read: readBinding }],
  ['enum', { list: 'enums', read: readEnum }],
  ['signal', { list: 'signals', read: readSignal }],
  ['func', { list: 'functions', read: readFunction }],
  ['class', { list: 'classes', read: readClass }],
]);

/** The `##` lines in the space before a statement, and one that ends its own line. */
function readDoc(text, gapStart, statement) {
  const gap = text.slice(gapStart, statement.start);
  const lineEnd = text.indexOf('\n', statement.end);
  const tail = text.slice(statement.end, lineEnd < 0 ? undefined : lineEnd);
  if (tail.includes('##')) return tail.replace(/^\s*#+/, '').trim();
  if (!gap.includes('##')) return '';
  const lines = gap.split('\n').slice(gapStart === 0 ? 0 : 1, -1);
  const doc = [];
  while (/^\s*##/.test(lines[lines.length - 1])) doc.unshift(lines.pop().trim().slice(2).trim());
  return doc.join(' ');
}

/**
 * A script's header and members, in file order. Types, initializers and annotation arguments are
 * source text, or null. Each member also has `{ line, annotations: [{ name, args }], isStatic, doc }`;
 * an `@export_group` and its kin are listed on the next variable.
 *
 *   variables, constants: { name, type, initializer }
 *   enums: { name or null, values: [{ name, initializer }] }
 *   signals: { name, params }   functions: { name, params, returnType }
 *   classes: { name, extends, extendsPath, and these six lists }
 */
export const readDeclarations = (text) => finishAtOnce(declarationSteps(text));

export function* declarationSteps(text) {
  const script = { ...readScriptHeader(text), ...noMembers() };
  // The classes that are open; `indent` is that of their members, once one has been seen.
  const scopes = [{ members: script, outer: -1, indent: 0 }];
  const reader = createStatementReader(text);
  let annotations = [];
  let doc = '';
  let previousEnd = 0;

  function scopeOf({ indent: { length } }) {
    while (length <= scopes[scopes.length - 1].outer) scopes.pop();
    const scope = scopes[scopes.length - 1];
    scope.indent ??= length;
    return length === scope.indent ? scope : null;
  }

  function readMembers(statement, scope) {
    const { tokens, words, line } = statement;
    for (let index = 0; index < words.length; index++) {
      const word = words[index];
      if (tokens[index].kind === 'annotation') {
        const ranges = words[index + 1] === '(' ? itemRanges(statement, index + 1) : null;
        const args = ranges?.map(([from, to]) => sourceOf(statement, from, to)) ?? [];
        annotations.push({ name: word.slice(1), args });
        if (ranges) index = closingIndex(tokens, index + 1);
        continue;
      }
      if (word === 'static') continue;

      const waiting = word === 'var' ? [] : annotations.filter(({ name }) => GROUPINGS.has(name));
      const isNamed = tokens[index + 1]?.kind === 'name' || words[index + 1] === '{';
      if (MEMBERS.has(word) && isNamed) {
        const { list, read } = MEMBERS.get(word);
        const member = Object.assign(read(statement, index + 1), {
          line,
          annotations: annotations.filter((annotation) => !waiting.includes(annotation)),
          isStatic: words[index - 1] === 'static',
          doc,
        });
        scope.members[list].push(member);
        if (word === 'class') scopes.push({ members: member, outer: scope.indent, indent: null });
      } else if (word === 'extends' && scope.members !== script) {
        const { next, ...base } = readBase(statement, index + 1);
        Object.assign(scope.members, base);
      }
      annotations = waiting;
      doc = '';
      if (word === 'func') return reader.skipBlock(statement.indent);
      index = indexOutsideBrackets(statement, [';'], index);
    }
  }

  for (let statement = reader.read(); statement; statement = reader.read()) {
    const declares = OPENERS.has(statement.words[0]) || statement.tokens[0].kind === 'annotation';
    const scope = declares && scopeOf(statement);
    if (scope) {
      doc = readDoc(text, previousEnd, statement) || doc;
      readMembers(statement, scope);
      yield;
    }
    previousEnd = statement.end;
  }
  return script;
}
