// The input map and the autoloads, as lists (see stored-as/lists.js) of one setting an item.
import { HINT } from '../../classes/description.js';
import { UserError } from '../../errors.js';
import { settingsOf } from '../../formats/settings.js';
import { variant } from '../../formats/variant.js';
import { stemOf } from '../../projects/res-paths.js';
import { makeField, rangeHint } from '../field.js';
import { zeroOf } from '../values/convert.js';
import { entryOf, withEntries } from '../values/dictionaries.js';
import { capitalize, freeName, isIdentifier } from '../values/words.js';

const DEADZONE = variant('float', 0.2);

const text = (value) => variant('String', value);
const nameOf = (item) => item['/name'].value;

function settingList({ tag, decode, encode, problemOf, ...list }) {
  const settings = (subject) => settingsOf(subject.document, tag);
  return {
    ...list,
    name: tag,
    prefix: `${tag}_`,
    titleOf: nameOf,
    read: (_, subject) =>
      settings(subject).map(([name, value]) => ({ '/name': text(name), ...decode(value) })),

    write(items, _, subject) {
      const old = settings(subject).map(([name]) => name);
      const names = items.map(nameOf);
      names.forEach((name, index) => {
        if (names.indexOf(name) !== index) throw new UserError(`“${name}” is already taken.`);
        const problem = !old.includes(name) && problemOf(name, subject.workspace);
        if (problem) throw new UserError(problem);
      });
      const pairs = items.map((item) => [item['/name'], encode(item)]);
      return { [`${tag}/`]: variant('Dictionary', pairs) };
    },
  };
}

const decodeAction = (source) => ({
  source,
  '/deadzone': entryOf(source, 'deadzone') ?? DEADZONE,
  '/events': entryOf(source, 'events') ?? zeroOf('Array'),
});

const ACTIONS = settingList({
  tag: 'input',
  label: 'Input Map',
  noun: 'Action',
  asks: 'name',
  fields: [
    makeField('/events', 'Array', { editor: 'events' }),
    makeField('/name', 'String'),
    makeField('/deadzone', 'float', rangeHint('0,1,0.01')),
  ],
  decode: decodeAction,
  encode: (item) =>
    withEntries(item.source, { deadzone: item['/deadzone'], events: item['/events'] }),
  create: (_, name) => ({ '/name': text(name.trim()), ...decodeAction() }),
  problemOf(name) {
    if (!name.trim()) return 'An action needs a name.';
    return /[/:=\\"\n]/.test(name) && 'An action’s name cannot hold / : = \\ or ".';
  },
});

const AUTOLOADS = settingList({
  tag: 'autoload',
  label: 'Autoloads',
  noun: 'Autoload',
  asks: 'file',
  fields: [
    makeField('/name', 'String'),
    makeField('/path', 'String', { hint: HINT.filePath, hintString: '*.gd,*.tscn,*.scn' }),
    makeField('/global_variable', 'bool'),
  ],
  decode: ({ value }) => ({
    '/path': text(String(value).replace(/^\*/, '')),
    '/global_variable': variant('bool', String(value).startsWith('*')),
  }),
  encode: (item) => text((item['/global_variable'].value ? '*' : '') + item['/path'].value),
  create(items, path, { workspace }) {
    const wanted = capitalize(stemOf(path)).replace(/[^\p{L}\d]/gu, '');
    const name = autoloadProblem(wanted, workspace) ? `Game${wanted}` : wanted;
    return {
      '/name': text(freeName(name, items.map(nameOf))),
      '/path': text(path),
      '/global_variable': variant('bool', true),
    };
  },
  problemOf: autoloadProblem,
});

function autoloadProblem(name, { classes, catalog }) {
  if (!isIdentifier(name)) return 'Scripts use this name: letters, digits and _, no digit first.';
  const types = [...classes.builtInTypes(), ...catalog.scriptClasses().map((item) => item.name)];
  return (classes.has(name) || types.includes(name)) && `“${name}” is the name of a class.`;
}

export const SETTING_LISTS = [ACTIONS, AUTOLOADS];
