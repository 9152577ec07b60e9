// A type is `{ engine: name, element? }`, a script's class `{ declared, path, outer? }` or an enum
// `{ values }`. With `isClass` it is the class itself, as in `Vector2.ZERO`, and not one of its objects.
// A symbol is `{ name, lower, kind }` with its `type`, or with the `typeName` or `initializer` to
// work that out from inside `owner`. Functions have `params`; the project's own have `path` and `line`.
// The engine's constants have their `value`, and those of an enum have all of its as `siblings`.
import { oncePer } from '../../once-per.js';

export const symbol = (name, kind, details) => ({
  name,
  lower: name.toLowerCase(),
  kind,
  ...details,
});

/** Builds a list once for as long as `source` is the same object. */
const cached = oncePer((_source, build) => build());

const engineFunction = ({ name, args, returns, isStatic, isVirtual, isVararg }) =>
  symbol(name, 'function', { params: args, typeName: returns, isStatic, isVirtual, isVararg });

const engineConstant = ({ name, value, owner }) =>
  symbol(name, 'constant', {
    typeName: typeof value === 'number' ? 'int' : owner,
    value,
    isStatic: true,
  });

const enumSymbol = (name, values, place) =>
  symbol(name, 'type', { type: { values, isClass: true }, isStatic: true, ...place });

function engineConstants(constants) {
  const symbols = constants.map(engineConstant);
  const enums = new Map();
  constants.forEach(({ enumName }, index) => {
    if (!enumName) return;
    if (!enums.has(enumName)) enums.set(enumName, enumSymbol(enumName, []));
    symbols[index].siblings = enums.get(enumName).type.values;
    symbols[index].siblings.push(symbols[index]);
  });
  return [...symbols, ...enums.values()];
}

export const engineMembers = (classes, name) =>
  cached(classes.methodsOf(name), () => [
    ...[...classes.fieldsOf(name), ...classes.propertiesOf(name)]
      .filter((property) => !property.name.includes('/') && property.name[0] !== '_')
      .map(({ name: key, type, className }) =>
        symbol(key, 'variable', { typeName: className?.split(',').pop() || type }),
      ),
    ...classes.methodsOf(name).map(engineFunction),
    ...classes
      .signalsOf(name)
      .map((signal) => symbol(signal.name, 'signal', { typeName: 'Signal' })),
    ...engineConstants(classes.constantsOf(name)),
  ]);

export const engineGlobals = (classes) =>
  cached(classes.names(), () => {
    const singletons = new Set(classes.singletons());
    const typeSymbol = (name) =>
      symbol(name, 'type', { type: { engine: name, isClass: !singletons.has(name) } });
    return [
      ...classes.globalFunctions().map(engineFunction),
      ...[...classes.builtInTypes(), ...singletons, 'Variant'].map(typeSymbol),
      ...classes
        .names()
        .filter((name) => !singletons.has(name) && !classes.isEditorClass(name))
        .map(typeSymbol),
      ...engineConstants(classes.globalConstants()),
    ];
  });

/** What a script's class declares itself. */
export function declaredMembers({ declared, path, outer }) {
  return cached(declared, () => {
    const owner = { declared, path, outer };
    const member = ({ name, line, isStatic, type, initializer }, kind, details) =>
      symbol(name, kind, { typeName: type, initializer, isStatic, owner, path, line, ...details });
    const enumMembers = ({ name, values, line }) => {
      const siblings = [];
      for (const value of values) {
        siblings.push(
          member({ ...value, line, isStatic: true, type: 'int' }, 'constant', { siblings }),
        );
      }
      return name ? enumSymbol(name, siblings, { path, line }) : siblings;
    };
    const innerClass = (inner) => ({ declared: inner, path, outer: owner, isClass: true });
    return [
      ...declared.variables.map((item) => member(item, 'variable')),
      ...declared.functions.map((item) =>
        member(item, 'function', { params: item.params, typeName: item.returnType }),
      ),
      ...declared.signals.map((item) => member(item, 'signal', { typeName: 'Signal' })),
      ...declared.constants.map((item) => member(item, 'constant', { isStatic: true })),
      ...declared.enums.flatMap(enumMembers),
      ...declared.classes.map((item) =>
        member(item, 'type', { type: innerClass(item), isStatic: true }),
      ),
    ];
  });
}
