import { closingIndex, createStatementReader } from './statements.js';
import { isStringToken, stringValue } from './strings.js';

/** What follows `extends` at `from`: a dotted class name, or a path as it is written. */
export function readBase({ tokens, words }, from) {
  const extendsPath = isStringToken(tokens[from]);
  if (!extendsPath && tokens[from]?.kind !== 'name') {
    return { extends: null, extendsPath, next: from };
  }
  let next = from + 1;
  while (words[next] === '.' && tokens[next + 1]?.kind === 'name') next += 2;
  const base = extendsPath ? stringValue(words[from]) : words.slice(from, next).join('');
  return { extends: base, extendsPath, next };
}

/**
 * What a script says of itself before its first member. `extends` is a class name, or a path as
 * written when `extendsPath` is true, or null (Godot then takes RefCounted).
 */
export function readScriptHeader(text) {
  const header = {
    className: null,
    extends: null,
    extendsPath: false,
    icon: null,
    isTool: false,
    isAbstract: false,
  };
  // `@abstract` is the script's own only when `class_name` or `extends` comes after it.
  let sawAbstract = false;
  const reader = createStatementReader(text);

  for (let statement = reader.read(); statement; statement = reader.read()) {
    const { tokens, words } = statement;
    for (let index = 0; index < words.length; index++) {
      const word = words[index];
      if (tokens[index].kind === 'annotation') {
        if (word === '@tool') header.isTool = true;
        if (word === '@abstract') sawAbstract = true;
        if (word === '@icon' && isStringToken(tokens[index + 2])) {
          header.icon = stringValue(words[index + 2]);
        }
        if (words[index + 1] === '(') index = closingIndex(tokens, index + 1);
      } else if (word === 'class_name' && tokens[index + 1]?.kind === 'name') {
        Object.assign(header, { className: words[++index], isAbstract: sawAbstract });
      } else if (word === 'extends') {
        const { next, ...base } = readBase(statement, index + 1);
        Object.assign(header, base, { isAbstract: sawAbstract });
        index = next - 1;
      } else if (word !== ';' && tokens[index].kind !== 'string') {
        return header;
      }
    }
  }
  return header;
}
