import { METHOD_FLAG } from '../../core/classes/description.js';

// A running engine cannot list its built-in types or global functions; only the editor dumps them.

const typeName = (type) =>
  type.replace(/^(enum|bitfield)::/, '').replace(/^typedarray::(.*)/, 'Array[$1]');

function signatureOf(method) {
  const flags =
    (method.is_static ? METHOD_FLAG.static : 0) | (method.is_vararg ? METHOD_FLAG.vararg : 0);
  const parameters = (method.arguments ?? []).map(({ name, type, default_value: initial }) =>
    initial === undefined ? [name, typeName(type)] : [name, typeName(type), initial],
  );
  return [method.name, typeName(method.return_type ?? 'void'), flags, ...parameters];
}

const enumConstants = (enums = []) =>
  enums.flatMap(({ name, values }) => values.map((item) => [item.name, item.value, name]));

const attributesOf = (tag) =>
  Object.fromEntries(
    [...tag.matchAll(/(\w+)="([^"]*)"/g)].map(([, key, text]) => [
      key,
      text.replaceAll('&quot;', '"'),
    ]),
  );

const tagsOf = (xml, name) =>
  (xml.match(new RegExp(`<${name} [^>]*>`, 'g')) ?? []).map(attributesOf);

/** GDScript's own functions (`range`, `preload`), from the editor's reference stub. */
function languageFunctions(xml) {
  return xml.match(/<method .*?<\/method>/gs).map((block) => {
    const [{ name, qualifiers = '' }] = tagsOf(block, 'method');
    return {
      name,
      is_vararg: qualifiers.includes('vararg'),
      return_type: tagsOf(block, 'return')[0].type,
      arguments: tagsOf(block, 'param').map((tag) => ({ ...tag, default_value: tag.default })),
    };
  });
}

/** `{ Vector2: members, ..., '@GlobalScope': members }`, in the form that classes have. */
export function describeBuiltIns(api, languageXml) {
  const builtIns = {};
  for (const type of api.builtin_classes) {
    builtIns[type.name] = JSON.stringify({
      fields: (type.members ?? []).map((member) => [member.name, member.type]),
      methods: (type.methods ?? []).map(signatureOf),
      constants: [
        ...(type.constants ?? []).map(({ name, value }) => [name, value, '']),
        ...enumConstants(type.enums),
      ],
    });
  }
  builtIns['@GlobalScope'] = JSON.stringify({
    methods: [...api.utility_functions, ...languageFunctions(languageXml)].map(signatureOf),
    constants: [
      ...tagsOf(languageXml, 'constant').map(({ name, value }) => [name, value, '']),
      ...enumConstants(api.global_enums),
    ],
  });
  return builtIns;
}
