import fuzzysort from 'fuzzysort';
import { placeAt, withCaret } from '../editing/typing.js';
import { nodePathOf } from '../node-references.js';
import { isStringToken, quoteString, splitLiteral } from '../strings.js';
import { sourceBefore } from './caret-source.js';
import { ANNOTATION_OFFER, nameOffer, nodeOffer, stringOffer } from './offers.js';
import { hintFor, openCall, signatureOf } from './signatures.js';

const MAX_CHOICES = 16;
const MAX_FUZZY_CANDIDATES = 200;

/** Names that begin with what was typed, then those that hold it, then abbreviations. */
function bestMatches({ lists, accept = () => true }, typed) {
  const query = typed.toLowerCase();
  const [exact, begins, holds, sameInitial] = [[], [], [], []];
  for (const list of lists) {
    for (let index = 0; index < list.length && exact.length < 2 * MAX_CHOICES; index++) {
      const candidate = list[index];
      const at = candidate.lower.indexOf(query);
      let tier = candidate.lower[0] === query[0] ? sameInitial : null;
      if (at === 0) tier = candidate.name.startsWith(typed) ? exact : begins;
      else if (at > 0 && query.length > 1) tier = holds;
      if (tier && tier.length < MAX_FUZZY_CANDIDATES && accept(candidate)) tier.push(candidate);
    }
  }
  const matches = [...exact, ...begins, ...holds];
  if (matches.length < MAX_CHOICES && query.length > 2) {
    const options = { key: 'name', limit: MAX_CHOICES };
    matches.push(...fuzzysort.go(typed, sameInitial, options).map(({ obj }) => obj));
  }
  const seen = new Set();
  return matches.filter(({ name }) => !seen.has(name) && seen.add(name)).slice(0, MAX_CHOICES);
}

/** `{ offer, typed, from, to }`: what may be put in place of the text `from..to`. */
function readCaret(source, call, { text }, caret, inString) {
  const { tokens, words } = source.statement;
  const index = tokens.length - 1;
  const kind = source.start + tokens[index]?.end === caret ? tokens[index].kind : null;
  const word = { typed: words[index], from: caret - words[index]?.length, to: caret };

  if (inString) {
    if (!isStringToken(tokens[index])) return {};
    const { prefix, quote, body } = splitLiteral(word.typed);
    const offer = stringOffer(source, index, call, body);
    const insertOf = ({ name }) => prefix + quoteString(name, quote);
    const to = text.startsWith(quote, caret) ? caret + quote.length : caret;
    // The rest of a string that the caret is in the middle of would be left dangling.
    const isAtEnd = to > caret || caret === text.length || text[caret] === '\n';
    return { ...word, to, typed: body, offer: offer && isAtEnd && { ...offer, insertOf } };
  }
  if (kind === 'annotation') return { ...word, offer: ANNOTATION_OFFER };
  if (kind === 'node') {
    const typed = nodePathOf(word.typed);
    return { ...word, typed, offer: nodeOffer(source, typed[0]) };
  }
  if (kind === 'name' || kind === 'keyword') {
    return { ...word, offer: nameOffer(source, index, word.typed) };
  }
  const quoted = '(,'.includes(words[index]) && stringOffer(source, index + 1, call, '');
  const offer = quoted
    ? { ...quoted, insertOf: ({ name }) => quoteString(name) }
    : nameOffer(source, index + 1, '');
  return { typed: '', from: caret, to: caret, offer };
}

/**
 * `{ choices, hint }` at the caret. A choice is `{ label, detail, kind, edit }`, and the hint is
 * the signature of the call that the caret is in.
 */
export function complete(editor, caret) {
  const { buffer } = editor;
  const { inString, inComment } = placeAt(buffer, caret);
  if (inComment) return { choices: [], hint: null };
  const source = sourceBefore(editor, caret);
  const call = openCall(source);
  const { offer, typed, from, to } = readCaret(source, call, buffer, caret, inString);
  const wantsCallable = call?.symbol?.params?.[call.argument]?.type === 'Callable';

  function toChoice(match) {
    const isFunction = match.kind === 'function';
    const brackets = isFunction && !wantsCallable && buffer.text[to] !== '(' ? '()' : '';
    const insert = offer.insertOf?.(match) ?? match.insert ?? match.name + brackets;
    const takesArguments = !isFunction || match.params.length > 0 || match.isVararg;
    return {
      label: match.name,
      detail: isFunction ? signatureOf(match) : (match.typeName ?? ''),
      kind: match.kind,
      edit: withCaret({ from, to, insert }, insert.endsWith('()') && takesArguments ? 1 : 0),
    };
  }

  const choices = (offer ? bestMatches(offer, typed) : [])
    .map(toChoice)
    .filter(({ edit }) => edit.insert.trim() !== buffer.text.slice(from, to));
  return { choices, hint: hintFor(call) };
}
