// A node's signals and connections. Scripts that are not loaded yet add their part once they are.
import { printVariant } from '../formats/print-variant.js';
import { fileName } from '../projects/res-paths.js';
import { followPath, relativePath } from '../scene/node-paths.js';
import { nodeSubject } from './subject.js';

export const FLAG = { deferred: 1, persist: 2, oneShot: 4 };

export const scopesOf = (workspace, node) => nodeSubject(workspace, node).script?.lineage ?? [];

/** `{ name, params, path, line }` for each function of the node's script and of those it extends. */
export const functionsOf = (workspace, node) =>
  scopesOf(workspace, node).flatMap(({ members, path }) =>
    members.functions.map((method) => ({ ...method, path })),
  );

export function methodOf(workspace, node, name) {
  const isNamed = (method) => method.name === name;
  return (
    functionsOf(workspace, node).find(isNamed) ??
    workspace.classes.methodsOf(node.type).find(isNamed)
  );
}

/** In words, what sets a connection apart from a plain one. */
const optionsOf = ({ binds, flags }) =>
  [
    binds?.value.map((value) => printVariant(value)).join(', '),
    Number(flags?.value) & FLAG.deferred && 'deferred',
    Number(flags?.value) & FLAG.oneShot && 'one shot',
  ].filter(Boolean);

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
        options: optionsOf(attrs),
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
