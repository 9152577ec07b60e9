import { variant } from '../../formats/variant.js';
import { resolvePath } from '../../projects/res-paths.js';
import { engineGlobal, engineMember, engineType } from './engine-names.js';
import { asType, evaluate, UNKNOWN } from './evaluate.js';

/**
 * The names that one GDScript class can see. `members` is its `readDeclarations`, and `outer` the
 * scope around an inner class. `project` gives `classes`, `scopeAt(path)`, `scopeNamed(name)` for
 * global classes and autoloads, and `resourceAt(path)` -> `{ path, native, scriptClass }`.
 */
export function createScope(project, path, members, outer = null) {
  const { classes } = project;
  const known = new Map();

  /** An answer is worked out once. A definition that leads back to itself finds nothing. */
  function once(key, compute) {
    if (!known.has(key)) known.set(key, undefined).set(key, compute());
    return known.get(key);
  }

  const resourceAt = (target) => project.resourceAt(resolvePath(path, target));

  const baseType = () =>
    once('extends', () => {
      const base = members.extendsPath
        ? project.scopeAt(resourceAt(members.extends).path)?.type
        : evaluate(members.extends ?? 'RefCounted', outer ?? scope).names;
      // Asking for the far end finds out a circle of `extends`.
      return base?.native ? base : undefined;
    });

  function enumType(declaration) {
    if (known.has(declaration)) return known.get(declaration);
    // Known before it is filled, since a value may be written in terms of those before it.
    const type = { name: 'int', enumValues: [] };
    known.set(declaration, type);
    let next = 0;
    for (const { name, initializer } of declaration.values) {
      const find = (other) => enumMember(type, other) ?? scope.find(other);
      next = Number(evaluate(initializer, { ...scope, find }).value?.value ?? next);
      type.enumValues.push([name, next++]);
    }
    return type;
  }

  function enumMember(type, name) {
    const entry = type.enumValues.find(([key]) => key === name);
    return entry && { type, value: variant('int', entry[1]) };
  }

  function declared(name) {
    const named = (list) => list.find((member) => member.name === name);
    const [constant, variable] = [named(members.constants), named(members.variables)];
    if (constant) return scope.read(constant);
    if (variable) return { type: scope.read(variable).type };
    if (named(members.enums)) return { names: enumType(named(members.enums)) };
    const inner = named(members.classes);
    if (inner) return { names: createScope(project, path, inner, scope).type };
    const unnamed = members.enums.find((item) => !item.name && named(item.values));
    return unnamed && enumMember(enumType(unnamed), name);
  }

  function memberOf(type, name) {
    if (type.enumValues) return enumMember(type, name);
    if (type.name === 'Nil') return engineGlobal(classes, `Variant.${name}`);
    return type.scope
      ? type.scope.member(name)
      : engineMember(classes, type.native ?? type.name, name);
  }

  function global(name) {
    const type = project.scopeNamed(name)?.type;
    return type ? { names: type } : engineGlobal(classes, name);
  }

  const scope = {
    path,
    members,
    isInner: outer !== null,
    type: {
      name: 'Object',
      get native() {
        return baseType()?.native;
      },
      get scope() {
        return scope;
      },
    },
    parent: () => baseType()?.scope,
    member: (name) =>
      once(`.${name}`, () => declared(name)) ?? (baseType() && memberOf(baseType(), name)),
    memberOf: (type, name) => memberOf(type, name) ?? UNKNOWN,
    typeNamed: (text) => engineType(classes, text) ?? evaluate(text, scope).names,
    /** A constant's or variable's type and first value. */
    read: ({ type, initializer }) => asType(evaluate(initializer, scope), scope.typeNamed(type)),
    globalFunction: (name) => classes.globalFunctions().find((item) => item.name === name),

    find(name) {
      const type = engineType(classes, name);
      if (type) return { names: type };
      return scope.member(name) ?? (outer ? outer.find(name) : global(name)) ?? UNKNOWN;
    },

    preload(target) {
      const file = resourceAt(target);
      const names = file.native === 'GDScript' ? project.scopeAt(file.path)?.type : undefined;
      const type = project.scopeNamed(file.scriptClass)?.type ?? engineType(classes, file.native);
      return { names, type, value: variant('Resource', file.path) };
    },

    returnTypeOf(type, name) {
      for (let owner = type?.scope; owner; owner = owner.parent()) {
        const found = owner.members.functions.find((item) => item.name === name);
        if (found) return owner.typeNamed(found.returnType);
      }
      const methods = classes.methodsOf(type?.native ?? type?.name);
      return scope.typeNamed(methods.find((item) => item.name === name)?.returns);
    },
  };
  return scope;
}
