import { FormatError } from '../errors.js';

const ESCAPE = /\\(u[0-9a-fA-F]{4}|U(?:0[0-9a-fA-F]|10)[0-9a-fA-F]{4}|[^])/g;
const CONTROLS = { b: '\b', t: '\t', n: '\n', f: '\f', r: '\r' };
const CONFLICT = /^<{7}(?: |\r?$)/m;
const SEMICOLON = 59;
const BACKSLASH = 92;

/** The line, counted from 1, that holds this offset. */
export function lineAt(text, offset) {
  let line = 1;
  for (let i = text.indexOf('\n'); i >= 0 && i < offset; i = text.indexOf('\n', i + 1)) line++;
  return line;
}

/** A reading position in one of Godot's text files. */
export class Cursor {
  constructor(text, { file = '', eol = '\n' } = {}) {
    this.text = text;
    this.file = file;
    this.eol = eol;
    this.at = 0;
  }

  fail(reason, at = this.at) {
    const conflict = this.text.search(CONFLICT);
    const offset = conflict < 0 ? Math.min(at, this.text.length - 1) : conflict;
    const line = lineAt(this.text, offset);
    throw new FormatError(conflict < 0 ? reason : 'Merge conflict', this.file, line);
  }

  /** Passes white space and comments, and gives the next character without taking it. */
  peek() {
    const { text } = this;
    for (;;) {
      const code = text.charCodeAt(this.at);
      if (code <= 32) this.at++;
      else if (code === SEMICOLON) this.passLine();
      else return text[this.at];
    }
  }

  passLine() {
    this.at = this.text.indexOf('\n', this.at) + 1 || this.text.length;
  }

  accept(character) {
    if (this.peek() !== character) return false;
    this.at++;
    return true;
  }

  expect(character) {
    const from = this.at;
    if (!this.accept(character)) this.fail(`Expected "${character}"`, from);
  }

  /** Takes what a sticky pattern matches right here, or gives null. */
  match(pattern) {
    pattern.lastIndex = this.at;
    const found = pattern.exec(this.text);
    if (found) this.at = pattern.lastIndex;
    return found;
  }

  /** Reads items up to `closer`, with commas between them. */
  list(closer, readItem) {
    const items = [];
    while (!this.accept(closer)) {
      items.push(readItem());
      const end = this.at;
      if (!this.accept(',') && this.peek() !== closer)
        this.fail(`Expected "," or "${closer}"`, end);
    }
    return items;
  }

  string() {
    if (!this.accept('"')) this.fail('Expected text in quotes');
    const { text, at: start } = this;
    let end = start - 1;
    let slashes;
    do {
      end = text.indexOf('"', end + 1);
      if (end < 0) this.fail('Unclosed quote', start);
      slashes = 0;
      while (text.charCodeAt(end - 1 - slashes) === BACKSLASH) slashes++;
    } while (slashes % 2);
    this.at = end + 1;

    const written = text.slice(start, end);
    const body = this.eol === '\n' ? written : written.replaceAll(this.eol, '\n');
    if (!body.includes('\\')) return body;
    return body.replace(ESCAPE, (_, code) => {
      if (code.length > 1) return String.fromCodePoint(parseInt(code.slice(1), 16));
      if (code === 'u' || code === 'U') this.fail(`Malformed \\${code} escape`, start);
      return CONTROLS[code] ?? code;
    });
  }
}
