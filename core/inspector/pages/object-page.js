// A page is what the inspector shows at one step of its breadcrumb:
//   { id, title, className, path, fields, subjects,
//     valuesOf(field)         one value for each thing that is edited at once
//     isChanged(field)        whether there is something to revert
//     edits(field, change)    for write.js; `change(old)` gives the new value, or none to revert
//     itemEdits(list, change) `change(items, create)` gives the new items
//     pictureOf(list) }
import { countOf } from '../../amounts.js';
import { itemsIn, listsOf, storeItems } from '../stored-as/lists.js';
import { ruleFor } from '../stored-as/rules.js';
import { convert, sameValue, zeroOf } from '../values/convert.js';
import { pictureOf } from './pictures.js';
import { objectFields } from './object-fields.js';

/** The fields that all the subjects have. Objects of one class and script are not asked twice. */
function sharedFields([first, ...rest], start) {
  const kindOf = (subject) => `${subject.type} ${subject.script?.path}`;
  const signature = ({ name, type, hint }) => `${name} ${type} ${hint}`;
  const others = new Map(rest.map((subject) => [kindOf(subject), subject]));
  return [...others.values()].reduce(
    (fields, subject) => {
      const theirs = new Set(objectFields(subject, start).map(signature));
      return fields.filter((field) => theirs.has(signature(field)));
    },
    objectFields(first, start),
  );
}

/** The value to show. One that is unset and has no default starts from the theme's, or from zero. */
function shownValue(subject, field) {
  const value = subject.value(field.name);
  if (!value) {
    const themed = subject.workspace.classes.defaultOf(subject.type, field.name);
    return themed ?? field.zero ?? zeroOf(field.type);
  }
  if (value.type === 'Nil') return field.zero ?? zeroOf(field.type);
  // The engine declares a few properties as one type and stores them as another.
  return value.type === subject.initial(field.name)?.type
    ? value
    : (convert(value, field.type) ?? value);
}

function differs(subject, key) {
  if (!ruleFor(subject, key)?.read) {
    return subject.own(key) !== undefined && !sameValue(subject.stored(key), subject.base(key));
  }
  const initial = subject.defaultValue(key);
  return initial !== undefined && !sameValue(subject.value(key), initial);
}

/** `start` is the first item to show of a list that has pages. */
export function objectPage(subjects, title, start = 0) {
  const [first] = subjects;
  const listNamed = (subject, name) => listsOf(subject).find((list) => list.name === name);
  const isOneClass = subjects.every(({ className }) => className === first.className);
  return {
    id: subjects.map(({ id }) => id).join(),
    title: subjects.length > 1 ? countOf(subjects.length, first.node ? 'node' : 'resource') : title,
    className: isOneClass ? first.className : null,
    type: isOneClass ? first.type : null,
    path: first.path,
    subjects,
    fields: sharedFields(subjects, start),
    valuesOf: (field) => subjects.map((subject) => shownValue(subject, field)),
    isUnset: (field) => first.value(field.name) === undefined,
    isChanged: (field) => !field.isVirtual && subjects.some((s) => differs(s, field.name)),
    edits: (field, change) =>
      subjects.map((subject) => ({
        subject,
        key: field.name,
        value: change(shownValue(subject, field), subject),
      })),

    itemEdits: (name, change) =>
      subjects.flatMap((subject) => {
        const list = listNamed(subject, name);
        const old = itemsIn(subject, list);
        const items = change(old, (seed) => list.create(old, seed, subject));
        if (list.placeOf) items.sort((a, b) => list.placeOf(a) - list.placeOf(b));
        return Object.entries(storeItems(subject, list, items)).map(([key, value]) => ({
          subject,
          key,
          value,
          isStored: true,
        }));
      }),

    pictureOf(name) {
      const list = listNamed(first, name);
      return pictureOf(list.picture, itemsIn(first, list));
    },
  };
}
