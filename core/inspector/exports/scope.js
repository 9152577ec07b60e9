// The script editor's resolver finds what a name stands for. This gives that in evaluate.js's terms.
import { TYPE_NAMES } from '../../classes/description.js';
import { parseVariant } from '../../formats/parse-variant.js';
import { variant } from '../../formats/variant.js';
import { createResolver } from '../../script/symbols/resolver.js';
import { asType, constant, evaluate, UNKNOWN } from './evaluate.js';

function engineType(classes, name) {
  if (classes.has(name)) return { name: 'Object', native: name };
  if (name === 'Variant') return { name: 'Nil' };
  return TYPE_NAMES.includes(name) ? { name } : undefined;
}

const resolverType = ({ scope, values, native, name }) =>
  scope?.owner ?? (values ? { values, isClass: true } : { engine: native ?? name });

/**
 * Gives `scopeOf(owner)`: where the expressions of one of the resolver's script classes are
 * evaluated. `project` is the resolver's, with `resourceAt(from, path)` -> `{ path, className }`.
 */
export function createScopes(project) {
  const { classes } = project;
  const resolver = () => createResolver(project);
  const known = new Map();

  /** An answer is worked out once. A definition that leads back to itself finds nothing. */
  function once(key, compute) {
    if (!known.has(key)) known.set(key, undefined).set(key, compute());
    return known.get(key);
  }

  function typeFrom(found) {
    if (found?.values) return enumType(found.values);
    return found?.declared ? scopeOf(found).type : engineType(classes, found?.engine);
  }

  function enumType(values) {
    if (known.has(values)) return known.get(values);
    // Known before it is filled, since a value may be written in terms of those before it.
    const type = { name: 'int', values, enumValues: [] };
    known.set(values, type);
    let next = 0;
    for (const { name, value, initializer, owner } of values) {
      const scope = initializer && scopeOf(owner);
      const find = (other) => enumMember(type, other) ?? scope.find(other);
      next = Number(value ?? evaluate(initializer, { ...scope, find }).value?.value ?? next);
      type.enumValues.push([name, next++]);
    }
    return type;
  }

  function enumMember(type, name) {
    const entry = type.enumValues.find(([key]) => key === name);
    return entry && { type, value: variant('int', entry[1]) };
  }

  function describe(symbol) {
    const { kind, name, typeName, initializer, owner, value, siblings } = symbol;
    if (kind === 'type' || symbol.isGlobal) return { names: typeFrom(resolver().typeOf(symbol)) };
    if (siblings) return enumMember(enumType(siblings), name);
    if (value !== undefined) return constant(parseVariant(String(value)));
    const result = owner
      ? scopeOf(owner).read({ type: typeName, initializer })
      : { type: engineType(classes, typeName) };
    if (kind === 'function') return { returns: result.type, isEngineFunction: !owner };
    return kind === 'constant' ? result : { type: result.type };
  }

  const resultOf = (symbol) => (symbol && once(symbol, () => describe(symbol))) ?? UNKNOWN;

  function memberOf(type, name) {
    if (type.name === 'Nil') return resultOf(resolver().find({}, `Variant.${name}`));
    return resultOf(resolver().memberOf(resolverType(type), name));
  }

  function createScope(owner) {
    const bases = [...resolver().lineageOf(owner)].slice(1);
    const native = bases.at(-1)?.engine;
    const scope = {
      owner,
      path: owner.path,
      members: owner.declared,
      // Scripts that extend each other in a circle never reach an engine class.
      parent: () => (native && bases[0].declared ? scopeOf(bases[0]) : undefined),
      memberOf,
      typeNamed: (text) => engineType(classes, text) ?? evaluate(text, scope).names,
      /** A constant's or variable's type and first value. */
      read: ({ type, initializer }) => asType(evaluate(initializer, scope), scope.typeNamed(type)),

      find(name) {
        const type = engineType(classes, name);
        return type ? { names: type } : resultOf(resolver().find({ owner }, name));
      },

      preload(target) {
        const { path, className } = project.resourceAt(owner.path, target);
        const names = typeFrom(resolver().scriptType(path));
        return { names, type: scope.typeNamed(className), value: variant('Resource', path) };
      },
    };
    return Object.assign(scope, { type: { name: 'Object', native, scope } });
  }

  const scopeOf = (owner) => once(owner.declared, () => createScope(owner));
  return scopeOf;
}
