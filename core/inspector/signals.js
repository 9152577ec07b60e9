// A node's signals and connections. Scripts that are not loaded yet add their part once they are.
import { UserError } from '../errors.js';
import { insertSections, removeSections } from '../formats/document.js';
import { newSection } from '../formats/section.js';
import { variant } from '../formats/variant.js';
import { fileName } from '../projects/res-paths.js';
import { followPath, relativePath } from '../scene/node-paths.js';
import { detectIndent, detectLineEnd } from '../script/text-style.js';
import { fileOf, withText } from '../workspace/document-text.js';
import { nodeSubject } from './subject.js';
import { isIdentifier, snakeCase } from './values/words.js';

const FLAG = { deferred: 1, persist: 2, oneShot: 4 };

const scopesOf = (workspace, node) => nodeSubject(workspace, node).script?.lineage ?? [];

/** `{ name, params, path, line }` for each function of the node's script and of those it extends. */
export const functionsOf = (workspace, node) =>
  scopesOf(workspace, node).flatMap(({ members, path }) =>
    members.functions.map((method) => ({ ...method, path })),
  );

function methodOf(workspace, node, name) {
  const isNamed = (method) => method.name === name;
  return (
    functionsOf(workspace, node).find(isNamed) ??
    workspace.classes.methodsOf(node.type).find(isNamed)
  );
}

/** Those of this file and of the scenes that it instances, whose paths start from their own roots. */
function connectionsOf(workspace, node) {
  const connections = [];
  for (let sender = node; sender; sender = sender.base) {
    for (const { id, attrs } of sender.tree.index.connections) {
      if (attrs.from !== sender.path) continue;
      const toPath = followPath(node.path, relativePath(sender.path, attrs.to));
      const target = node.tree.nodeAt(toPath);
      const method = target && methodOf(workspace, target, attrs.method);
      const isUnread = target?.scriptPath && scopesOf(workspace, target).length === 0;
      connections.push({
        id,
        signal: attrs.signal,
        method: attrs.method,
        toPath,
        toName: target?.name ?? toPath,
        handler: method?.path ? { path: method.path, line: method.line } : null,
        isBroken: !method && !isUnread,
        madeIn: sender === node ? null : sender.tree.path,
      });
    }
  }
  return connections;
}

/** `{ name, owner, args: [{ name, type }], connections }`, the script's signals first. */
export function signalsOf(workspace, node) {
  const connections = connectionsOf(workspace, node);
  const declared = scopesOf(workspace, node).flatMap(({ members, path }) =>
    members.signals.map(({ name, params }) => ({
      name,
      args: params,
      owner: members.className ?? fileName(path),
    })),
  );
  const signals = [...declared, ...workspace.classes.signalsOf(node.type)];
  const gone = connections
    .map(({ signal }) => signal)
    .filter((name) => !signals.some((s) => s.name === name));
  return [
    ...[...new Set(gone)].map((name) => ({ name, args: [], owner: 'Not declared' })),
    ...signals,
  ].map((signal) => ({
    ...signal,
    connections: connections.filter((item) => item.signal === signal.name),
  }));
}

export function handlerName(node, target, signal) {
  const sender = node.path === target.path ? '' : `${snakeCase(node.name)}_`;
  return `_on_${sender}${signal.name}`.replace(/[^\p{L}\d_]/gu, '');
}

/** Whether a script's function, or an engine method, can be called with the signal's arguments. */
export function takesSignal(method, { args }) {
  const params = method.params ?? method.args;
  const required = params.filter((param) => !param.initializer && !param.initial);
  return required.length <= args.length && (args.length <= params.length || method.isVararg);
}

function withHandler({ classes, catalog }, text, name, signal) {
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
    `func ${name}(${signal.args.map(parameter).join(', ')}) -> void:`,
    `${detectIndent(text)}pass`,
    '',
  ];
  return text + gap + lines.join(lineEnd);
}

/** Throws why `signal`, one of `signalsOf`, cannot be connected to this method. */
export function checkConnection(workspace, { signal, target, method }) {
  if (!isIdentifier(method)) {
    throw new UserError('A method’s name has letters, digits and _, and starts with no digit.');
  }
  if (signal.connections.some((other) => other.method === method && other.toPath === target.path)) {
    throw new UserError(`It is already connected to ${method}.`);
  }
  const existing = methodOf(workspace, target, method);
  if (existing && !takesSignal(existing, signal)) {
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
  const { node, signal, target, method, deferred, oneShot } = request;
  checkConnection(workspace, request);
  const { path, document } = scenes.tree(node.tree.path);
  const extra = (deferred ? FLAG.deferred : 0) | (oneShot ? FLAG.oneShot : 0);
  const section = newSection(document, 'connection', {
    ...{ signal: signal.name, from: node.path, to: target.path, method },
    flags: extra ? variant('int', extra | FLAG.persist) : undefined,
  });
  const changes = { [path]: insertSections(document, [section]) };
  if (!methodOf(workspace, target, method)) {
    const script = target.scriptPath;
    const text = withHandler(workspace, documents.text(script), method, signal);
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
