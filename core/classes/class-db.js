import { createStore } from 'zustand/vanilla';
import { parseVariant } from '../formats/parse-variant.js';
import { applyHeadings, readMembers, readProperty } from './description.js';

const GLOBAL_SCOPE = '@GlobalScope';
const NO_STATES = { conditions: {}, revealed: [], items: {} };

/**
 * What the engine says about its classes. Nothing is read until it is asked for. Lists include
 * what a class inherits, nearest class first, and are shared: do not change them. An unknown class
 * has no parent and no members.
 */
export function createClassDb({ bundled }) {
  // `described` replaces the bundled snapshot once an engine of another version has answered.
  const store = createStore(() => ({ described: null }));
  const caches = [];

  function remembered(compute) {
    const cache = new Map();
    caches.push(cache);
    return (key) => {
      if (!cache.has(key)) cache.set(key, compute(key));
      return cache.get(key);
    };
  }

  const data = remembered(() => ({ ...bundled.classSnapshot(), ...store.getState().described }));
  const own = (table, name) => (Object.hasOwn(table, name) ? table[name] : undefined);
  const entryOf = (name) => own(data().classes, name);
  const parentOf = (name) => entryOf(name)?.[0] || null;
  const canCreate = (name) => entryOf(name)?.[1] ?? false;
  const lineageOf = remembered((name) =>
    entryOf(name) ? [name, ...lineageOf(parentOf(name))] : [],
  );
  const inherits = (name, base) => lineageOf(name).includes(base);
  const names = remembered(() => Object.keys(data().classes));
  const subclassesOf = remembered((base) => names().filter((name) => inherits(name, base)));

  const propertyTable = remembered((name) => {
    if (!entryOf(name)) return new Map();
    const lists = JSON.parse(entryOf(name)[2]);
    const states = own(data().states, name);
    const { conditions, revealed, items } = states ? JSON.parse(states) : NO_STATES;
    const read = (record) => readProperty(record, name);

    const table = new Map(applyHeadings(lists.own.map(read)).map((item) => [item.name, item]));
    for (const [key, property] of propertyTable(parentOf(name))) {
      if (!table.has(key) && !property.isDynamic) table.set(key, property);
    }
    const amend = (key, changes) =>
      table.has(key) && table.set(key, { ...table.get(key), ...changes });
    for (const record of lists.changed) {
      const { name: key, defaultText, hint, hintString, className } = read(record);
      amend(key, { defaultText, hint, hintString, className });
    }
    for (const record of [...lists.extra, ...revealed]) {
      if (!table.has(record[0])) table.set(record[0], { ...read(record), isDynamic: true });
    }
    for (const key in conditions) amend(key, { shownWhen: conditions[key] });
    for (const key in items) amend(key, { item: items[key].map(read) });
    return table;
  });

  const parsed = remembered(parseVariant);
  function defaultOf(name, key) {
    // An abstract class has no object to ask, so its first concrete class answers.
    const asked = canCreate(name) ? name : subclassesOf(name).find(canCreate);
    const property = propertyTable(asked).get(key);
    if (property?.type === 'Object') return parsed('null');
    return property?.defaultText ? parsed(property.defaultText) : undefined;
  }

  const ownMembers = remembered((name) =>
    readMembers(entryOf(name)?.[3] ?? data().builtIns[name], name),
  );
  const membersOf = (kind) =>
    remembered((name) => {
      const owners = !entryOf(name) && own(data().builtIns, name) ? [name] : lineageOf(name);
      return owners.flatMap((owner) => ownMembers(owner)[kind]);
    });
  const methodsOf = membersOf('methods');
  const constantsOf = membersOf('constants');

  return {
    store,
    version: () => data().version,
    names,
    has: (name) => entryOf(name) !== undefined,
    parentOf,
    /** The class itself, then its ancestors. */
    lineageOf,
    /** A class inherits itself. */
    inherits,
    /** At any depth, with `base` itself, by name. */
    subclassesOf,
    canCreate,
    isEditorClass: (name) => data().editorClasses.includes(name),
    singletons: () => data().singletons,

    /** `{ name, type, className, hint, hintString, usage, owner, group, subgroup }` */
    propertiesOf: remembered((name) => [...propertyTable(name).values()]),
    propertyOf: (name, key) => propertyTable(name).get(key),
    /** A Variant, or undefined where the engine gives none. */
    defaultOf,
    /** `{ name, args: [{ name, type, initial }], owner }` */
    signalsOf: membersOf('signals'),
    /** Like signals, with `returns`, `isVirtual`, `isStatic`, `isVararg`. Built-in types too. */
    methodsOf,
    /** `{ name, value, enumName, owner }`. Built-in types too. */
    constantsOf,

    builtInTypes: remembered(() =>
      Object.keys(data().builtIns).filter((name) => name !== GLOBAL_SCOPE && name !== 'Nil'),
    ),
    /** `{ name, type }`, such as a Vector2's `x`. */
    fieldsOf: membersOf('fields'),
    globalFunctions: () => methodsOf(GLOBAL_SCOPE),
    globalConstants: () => constantsOf(GLOBAL_SCOPE),
    /** The project settings, as properties. */
    settings: remembered(() => JSON.parse(data().settings).map((record) => readProperty(record))),

    /** Takes `{ version, singletons, classes }` from a running engine. */
    adopt(described) {
      for (const cache of caches) cache.clear();
      store.setState({ described });
    },
  };
}
