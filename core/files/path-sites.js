import { extensionOf } from '../projects/res-paths.js';
import { createStatementReader } from '../script/statements.js';
import { isStringToken, quoteString, splitLiteral, stringValue } from '../script/strings.js';

// A site is a place in a text that names a file: `{ start, end, coding, required, fromRoot, uid }`.
// `required` means that the file does not load without it; `uid` is the site of the UID beside it.
// A finder also yields null now and then, so that its caller can pause.

const PLAIN = { decode: (text) => text, encode: (text) => text };

const inQuotes = (quote) => ({
  decode: (text) => (text.includes('\\') ? stringValue(`"${text}"`) : text),
  encode: (text) => quoteString(text, quote).slice(1, -1),
});

const nested = (inner, outer) => ({
  decode: (text) => inner.decode(outer.decode(text)),
  encode: (text) => outer.encode(inner.encode(text)),
});

const QUOTED = inQuotes('"');

// In a format string a name's own % is doubled. NUL stands in for the % of a placeholder.
const FORMAT = {
  decode: (text) => text.replace(/%%?/g, (found) => (found === '%' ? '\0' : '%')),
  encode: (text) => text.replaceAll('%', '%%').replaceAll('\0', '%'),
};

// Exporters often leave a URI unescaped, so a % that begins no escape is part of the name.
const UTF8_ESCAPE = /%[0-7][\da-f]|(?:%[c-f][\da-f])(?:%[89ab][\da-f])+/gi;
const URI = {
  decode: (text) =>
    text.replace(UTF8_ESCAPE, (escape) =>
      new TextDecoder().decode(Uint8Array.from(escape.match(/\w\w/g), (hex) => parseInt(hex, 16))),
    ),
  encode: (text) => text.split('/').map(encodeURIComponent).join('/'),
};

// What may open a whole path, and the text that then belongs to it. A colon begins a locale or
// a sub-resource, and a backslash before a quote marks a script inside a scene. No path is longer
// than 4,096 characters, and the bound keeps a damaged file from overflowing the matcher's stack.
const OPENINGS = [
  { mark: /\\"$/, body: /(?:[^"\\\n:]|\\\\.){0,4096}/y, coding: nested(QUOTED, QUOTED) },
  { mark: /"\*?$/, body: /(?:[^"\\\n:]|\\.){0,4096}/y, coding: QUOTED },
  { mark: /'$/, body: /(?:[^'"\\\n:]|\\\\?.){0,4096}/y, coding: nested(inQuotes("'"), QUOTED) },
  { mark: /\]$/, body: /[^["\\\n:]*/y, coding: QUOTED },
];

/** The `res://` and `uid://` paths in `text[from..to)`. */
function* wholePaths(text, from = 0, to = text.length) {
  const part = text.slice(from, to);
  for (let at = part.indexOf('://'); at >= 0; at = part.indexOf('://', at + 3)) {
    const start = at - 3;
    if (!part.startsWith('res', start) && !part.startsWith('uid', start)) continue;
    const before = part.slice(Math.max(0, start - 2), start);
    const opening = OPENINGS.find(({ mark }) => mark.test(before));
    if (!opening) continue;
    opening.body.lastIndex = at + 3;
    opening.body.test(part);
    yield { start: from + start, end: from + opening.body.lastIndex, coding: opening.coding };
  }
}

/** Each match of `pattern`, which ends with a group that holds the path. */
function* matches(text, pattern, coding) {
  for (const match of text.matchAll(pattern)) {
    const end = match.index + match[0].length;
    yield { start: end - match[1].length, end, coding, required: true };
  }
}

const EXTERNAL = /\[ext_resource\s(?:[^[\]"]|"(?:[^"\\\n]|\\.){0,4096}"){0,512}\]/y;
const ATTRIBUTE = /(\w+)\s*=\s*"((?:[^"\\]|\\.)*)"/g;

// A script or shader inside a scene names its neighbours from the scene's folder.
const BUILT_IN_RELATIVE = /(?:preload\(|extends |#include )\\"([^"\\\n:]+)(?=\\")/g;

function* resourceSites(text) {
  let done = 0;
  for (let at = 0; (at = text.indexOf('\n[ext_resource', at) + 1) > 0;) {
    EXTERNAL.lastIndex = at;
    const tag = EXTERNAL.exec(text)?.[0];
    if (!tag) continue;
    const attributes = {};
    for (const match of tag.matchAll(ATTRIBUTE)) {
      const end = at + match.index + match[0].length - 1;
      attributes[match[1]] = { start: end - match[2].length, end, coding: QUOTED };
    }
    // The first section holds the file's own UID, which is no reference.
    if (done > 0) yield* wholePaths(text, done, at);
    if (attributes.path) yield { ...attributes.path, uid: attributes.uid, required: true };
    done = at + tag.length;
  }
  yield* wholePaths(text, done || text.indexOf(']') + 1);
  if (text.includes('\\"')) yield* matches(text, BUILT_IN_RELATIVE, nested(QUOTED, QUOTED));
}

const SCRIPT_HINT = /:\/\/|load\s*\(|extends\s*r?["']|@icon/g;

function* scriptSites(text) {
  let last = -1;
  for (const match of text.matchAll(SCRIPT_HINT)) last = match.index;
  const reader = createStatementReader(text);
  for (let statement; last >= 0 && (statement = reader.read()) && statement.start <= last;) {
    const { tokens, words } = statement;
    for (let index = 0; index < tokens.length; index++) {
      if (!isStringToken(tokens[index])) continue;
      const { start, end } = tokens[index];
      const { prefix, quote, body } = splitLiteral(words[index]);
      const caller = words[index - 1] === '(' ? words[index - 2] : null;
      const owner = words[index - 3] === '.' ? words[index - 4] : 'ResourceLoader';
      const required = caller === 'preload' || words[index - 1] === 'extends';
      const fromRoot = caller === 'load' && owner === 'ResourceLoader';
      const quoted = inQuotes(quote[0]);
      const coding = words[index + 1] === '%' ? nested(FORMAT, quoted) : quoted;
      if (body.includes('://')) {
        for (const site of wholePaths(text, start, end)) yield { ...site, coding, required };
      } else if (required || fromRoot || caller === '@icon') {
        const from = start + prefix.length + quote.length;
        yield { start: from, end: from + body.length, coding, required, fromRoot };
      }
    }
    yield null;
  }
}

const shaderSites = (text) => matches(text, /^\uFEFF?[ \t]*#include\s*"([^"\n]+)/gm, PLAIN);
const modelSites = (text) =>
  matches(text, /"uri"\s*:\s*"(?!data:)((?:[^"\\]|\\.){1,4096})/g, nested(URI, QUOTED));

const FINDERS = new Map(
  Object.entries({
    tscn: resourceSites,
    escn: resourceSites,
    tres: resourceSites,
    gd: scriptSites,
    gdshader: shaderSites,
    gdshaderinc: shaderSites,
    godot: wholePaths,
    import: wholePaths,
    cfg: wholePaths,
    gdextension: wholePaths,
    json: wholePaths,
    cs: wholePaths,
    gltf: modelSites,
    glb: modelSites,
    obj: (text) => matches(text, /^\uFEFF?[ \t]*mtllib[ \t]+(\S(?:.*\S)?)/gm, PLAIN),
    mtl: (text) => matches(text, /^[ \t]*map_\w+[ \t]+(?:-bm \S+ )?(\S(?:.*\S)?)/gm, PLAIN),
    fnt: (text) => matches(text, /^page .*file="([^"\n]+)/gm, PLAIN),
  }),
);

export const hasPathSites = (path) => FINDERS.has(extensionOf(path));

export const pathSites = (path, text) => FINDERS.get(extensionOf(path))?.(text) ?? [];
