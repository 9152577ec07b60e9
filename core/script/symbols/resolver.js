import { kindOf } from '../../files/kinds.js';
import { createStatementReader } from '../statements.js';
import { typeOfExpression } from './expressions.js';
import { declaredMembers, engineGlobals, engineMembers } from './members.js';

// Half-typed code may define a name, or extend a class, in a circle, or nest without end.
const MAX_STEPS = 400;

const objectOf = (type) => type && { ...type, isClass: false };

function findIn(lists, name) {
  for (const list of lists) {
    const found = list.find((candidate) => candidate.name === name);
    if (found) return found;
  }
  return null;
}

/**
 * Works out names and types for one question about a script. A scope is `{ owner, locals? }`, where
 * `owner` is the class that the code is in. What is unknown, or not read yet, is null.
 */
export function createResolver(project) {
  const { classes } = project;
  let steps = 0;
  const isSpent = () => ++steps > MAX_STEPS;

  function scriptType(path) {
    const declared = path && kindOf(path) !== 'text' && project.declarationsOf(path);
    return declared ? { declared, path } : null;
  }

  const nodeType = (node) => node && (scriptType(node.scriptPath) ?? { engine: node.type });

  function baseOf({ declared, path, outer }) {
    if (isSpent()) return null;
    if (declared.extendsPath) return scriptType(project.resolvePath(path, declared.extends));
    return typeNamed(declared.extends ?? 'RefCounted', { owner: outer });
  }

  /** A type, then the script classes that it extends, down to the first of the engine's. */
  function* lineageOf(type) {
    for (let next = type; next; next = next.declared && baseOf(next)) yield next;
  }

  /** The members of a type, as one list for each class. A list is made only once it is reached. */
  function* membersOf(type) {
    for (const next of lineageOf(type)) {
      if (next.values) yield next.isClass ? next.values : [];
      else yield next.engine ? engineMembers(classes, next.engine) : declaredMembers(next);
    }
  }

  /** Every name that code in `scope` can use, as lists, nearest first. */
  function* visibleIn({ owner, locals = [] }) {
    yield locals;
    yield* membersOf(owner);
    for (let outer = owner?.outer; outer; outer = outer.outer) {
      for (const list of membersOf(outer)) yield list.filter((member) => member.isStatic);
    }
    yield project.globals();
    yield engineGlobals(classes);
  }

  const find = (scope, name) => findIn(visibleIn(scope), name);
  const memberOf = (type, name) => findIn(membersOf(type), name);

  /** The objects of a type as it is written: `Node2D`, `Enemy.State`, `Array[Item]`. */
  function typeNamed(text, scope) {
    const [, dotted, element] = /^([^[]*)(?:\[(?:.*,)? *(.*)\])?/.exec(text);
    if (element) return { engine: dotted, element: typeNamed(element, scope) };
    if (classes.has(dotted) || classes.builtInTypes().includes(dotted)) return { engine: dotted };
    const [first, ...rest] = dotted.split('.');
    const outermost = typeOf(find(scope, first), scope);
    return objectOf(rest.reduce((type, name) => typeOf(memberOf(type, name)), outermost));
  }

  /** The type of a variable or a class name, or the type that a function returns. */
  function typeOf(found, localScope = {}) {
    if (!found || isSpent()) return null;
    if (found.type) return found.type;
    if (found.isGlobal) {
      const isScene = kindOf(found.path) === 'scene';
      const type = isScene ? nodeType(project.treeOf(found.path)?.root) : scriptType(found.path);
      return type && { ...type, isClass: found.kind === 'type' };
    }
    const earlier = localScope.locals?.slice(localScope.locals.indexOf(found) + 1);
    const scope = found.owner ? { owner: found.owner } : { ...localScope, locals: earlier };
    if (found.typeName) return typeNamed(found.typeName, scope);
    const statement = found.initializer && createStatementReader(found.initializer).read();
    return statement ? typeOfExpression({ resolver, scope, statement }) : null;
  }

  const resolver = {
    project,
    isSpent,
    scriptType,
    nodeType,
    baseOf,
    lineageOf,
    membersOf,
    visibleIn,
    find,
    memberOf,
    typeNamed,
    typeOf,
  };
  return resolver;
}
