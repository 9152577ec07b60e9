// A request is `{ node, signal, target, method, binds?, deferred?, oneShot? }`. Its signal is one of
// `signalsOf`, and `binds` are Variants that the method gets after the signal's own values.
import { UserError } from '../errors.js';
import { insertSections, removeSections } from '../formats/document.js';
import { newSection } from '../formats/section.js';
import { variant, visitVariant } from '../formats/variant.js';
import { detectIndent, detectLineEnd } from '../script/text-style.js';
import { fileOf, withText } from '../workspace/document-text.js';
import { readValue } from './check.js';
import { FLAG, methodOf, scopesOf } from './signals.js';
import { isIdentifier, snakeCase } from './values/words.js';

/** The values in a text such as `1, "easy"`. Throws why there are none. */
export function readBinds(text) {
  const list = readValue(`[${text}]`);
  visitVariant(list, ({ type }) => {
    if (type === 'Resource') throw new UserError('Pass a resource’s path as text, and load it.');
  });
  return list.value;
}

/** `{ name, type }` for each value that the method is called with. */
const argumentsOf = ({ signal, binds = [] }) => [
  ...signal.args,
  ...binds.map(({ type, className = type }, i) => ({ name: `extra_${i + 1}`, type: className })),
];

export function handlerName(node, target, signal) {
  const sender = node.path === target.path ? '' : `${snakeCase(node.name)}_`;
  return `_on_${sender}${signal.name}`.replace(/[^\p{L}\d_]/gu, '');
}

/** Whether a script's function, or an engine method, can be called with what a request sends. */
export function takesValues(method, request) {
  const args = argumentsOf(request);
  const params = method.params ?? method.args;
  const required = params.filter((param) => !param.initializer && !param.initial);
  return required.length <= args.length && (args.length <= params.length || method.isVararg);
}

function withHandler({ classes, catalog }, text, request) {
  const isGlobal = (type) =>
    classes.has(type) ||
    classes.builtInTypes().includes(type) ||
    type === 'Variant' ||
    catalog.scriptClasses().some((script) => script.name === type);
  // A type that only the sender's script knows would not compile here.
  const parameter = ({ name: argument, type }) =>
    type?.match(/[^\s,[\]]+/g).every(isGlobal) ? `${argument}: ${type}` : argument;
  const lineEnd = detectLineEnd(text);
  const endings = text.slice(text.trimEnd().length).split('\n').length - 1;
  const gap = lineEnd.repeat(Math.max(3 - endings, text.endsWith('\n') ? 0 : 1));
  const lines = [
    `func ${request.method}(${argumentsOf(request).map(parameter).join(', ')}) -> void:`,
    `${detectIndent(text)}pass`,
    '',
  ];
  return text + gap + lines.join(lineEnd);
}

/** Throws why the connection cannot be made. */
export function checkConnection(workspace, request) {
  const { signal, target, method } = request;
  if (!isIdentifier(method)) {
    throw new UserError('A method’s name has letters, digits and _, and starts with no digit.');
  }
  if (signal.connections.some((other) => other.method === method && other.toPath === target.path)) {
    throw new UserError(`It is already connected to ${method}.`);
  }
  const existing = methodOf(workspace, target, method);
  if (existing && !takesValues(existing, request)) {
    throw new UserError(`${method} does not take the values that the signal sends.`);
  }
  if (!existing && scopesOf(workspace, target).length === 0) {
    throw new UserError(`${target.name} has no script to hold the method. Attach one first.`);
  }
  const members = scopesOf(workspace, target).flatMap((scope) =>
    ['variables', 'constants', 'signals', 'enums', 'classes'].flatMap(
      (list) => scope.members[list],
    ),
  );
  if (members.some(({ name }) => name === method)) {
    throw new UserError(`The script already has something else named ${method}.`);
  }
}

/** Adds the connection and, where the method is new, its handler, as one undo step. */
export function connect(workspace, request) {
  const { documents, scenes } = workspace;
  const { node, signal, target, method, binds, deferred, oneShot } = request;
  checkConnection(workspace, request);
  const { path, document } = scenes.tree(node.tree.path);
  const extra = (deferred ? FLAG.deferred : 0) | (oneShot ? FLAG.oneShot : 0);
  const section = newSection(document, 'connection', {
    ...{ signal: signal.name, from: node.path, to: target.path, method },
    flags: extra ? variant('int', extra | FLAG.persist) : undefined,
    binds: binds?.length > 0 ? variant('Array', binds) : undefined,
  });
  const changes = { [path]: insertSections(document, [section]) };
  if (!methodOf(workspace, target, method)) {
    const script = target.scriptPath;
    const text = withHandler(workspace, documents.text(script), request);
    changes[fileOf(script)] = withText(
      changes[fileOf(script)] ?? documents.get(script),
      script,
      text,
    );
  }
  documents.commit({ label: `Connect ${signal.name}`, changes });
  return methodOf(workspace, target, method);
}

export function disconnect({ scenes }, node, connection) {
  const tree = scenes.tree(node.tree.path);
  const document = removeSections(tree.document, ({ id }) => id === connection.id);
  scenes.commit(tree, document, { label: `Disconnect ${connection.signal}` });
}
