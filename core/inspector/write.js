import { UserError } from '../errors.js';
import { mapSections } from '../formats/document.js';
import { settleResources } from '../formats/resources.js';
import { getProp, setAttrs, setProp } from '../formats/section.js';
import { sameVariant, variant, visitVariant } from '../formats/variant.js';
import { editNodeSection } from '../scene/node-sections.js';
import { scriptMisfit } from '../script/base-class.js';
import { storeSetting } from './config/config-subject.js';
import { holdsNodes } from './hints.js';
import { rankOf } from './key-order.js';
import { withReferences } from './links.js';
import { ruleFor } from './stored-as/rules.js';
import { resourceSubject } from './subject.js';
import { sameValue, untyped } from './values/convert.js';

/** `setProp`, with a new key in its place among the others. */
export function withProp(subject, section, key, value) {
  if (!value || getProp(section, key)) return setProp(section, key, value);
  const rank = rankOf(subject, key);
  const before = section.props.find((prop) => rankOf(subject, prop.key) > rank)?.key;
  return setProp(section, key, value, { before });
}

/** A node's header lists the properties whose paths the engine is to turn into nodes. */
function withNodePath(section, key, isListed) {
  const keys = section.attrs.node_paths?.value ?? [];
  if (keys.includes(key) === isListed) return section;
  const next = isListed ? [...keys, key] : keys.filter((other) => other !== key);
  const listed = next.length > 0 ? variant('PackedStringArray', next) : undefined;
  return setAttrs(section, { node_paths: listed });
}

/** The engine cannot load a resource that holds itself, or a file that refers to itself. */
function refuseCircle(subject, value, seen = new Set()) {
  visitVariant(value, (part) => {
    if (part.type !== 'Resource' || seen.has(part.value)) return;
    seen.add(part.value);
    const inner = subject.node ? undefined : resourceSubject(subject.workspace, part.value);
    if (part.value === subject.path || inner?.id === subject.id) {
      throw new UserError('A scene or resource cannot contain itself.');
    }
    const cycle = subject.workspace.scenes.cycleProblem(subject.path, part.value);
    if (cycle) throw new UserError(cycle);
    inner?.keys().forEach((key) => refuseCircle(subject, inner.stored(key), seen));
  });
}

function refuseMisfit({ workspace, type }, script) {
  const problem = script.type === 'Resource' && scriptMisfit(workspace, script.value, type);
  if (problem) throw new UserError(problem);
}

/** One file in the middle of an edit. Edited sections go in at the end, in one pass over it. */
function createDraft(start) {
  let document = start;
  const edited = new Map();

  function store(subject, key, wanted) {
    const { workspace, path, node, section } = subject;
    const property = subject.declared(key);
    const isDefault = !wanted || (!property?.keepsDefault && sameValue(wanted, subject.base(key)));
    let value = isDefault ? undefined : wanted;
    if (start.format === 'config') {
      document = storeSetting(document, key, value);
      return;
    }

    const isNode = Boolean(value && property && holdsNodes(property));
    if (value)
      ({ document, value } = withReferences(
        workspace,
        path,
        document,
        isNode ? untyped(value) : value,
      ));
    function change(old) {
      const next = withProp(subject, old, key, value);
      return node && (property || isDefault) ? withNodePath(next, key, isNode) : next;
    }
    if (node?.foreign) document = editNodeSection(document, node, change);
    else edited.set(section.id, change(edited.get(section.id) ?? section));
  }

  function finish() {
    if (start.format === 'config') return document;
    return settleResources(
      start,
      mapSections(document, (old) => edited.get(old.id) ?? old),
    );
  }

  return { store, finish };
}

/** The keys that an edit stores. One without a value is left out of the file. */
function keysOf({ subject, key, value, isStored }, get) {
  if (isStored) return { [key]: value };
  const wanted = value ?? subject.defaultValue(key);
  const rule = wanted && ruleFor(subject, key);
  const now = rule?.read ? rule.read(get, subject) : get(key);
  if (value && !rule?.isAction && sameVariant(value, now) && sameVariant(value, subject.value(key)))
    return {};
  if (rule) return rule.write(get, wanted, subject);
  const staysWritten = subject.declared(key)?.keepsDefault && !subject.inherited(key);
  return { [key]: staysWritten ? wanted : value };
}

/**
 * The next documents, by path, after `[{ subject, key, value }]`. No value means Revert, and with
 * `isStored` the key is one of the file's own. A value that the file need not state is left out.
 */
export function changesOf(edits) {
  const drafts = new Map();
  const written = new Map();
  for (const edit of edits) {
    const { subject, key, value } = edit;
    const { id, path } = subject;
    if (!drafts.has(path)) drafts.set(path, createDraft(subject.document));
    if (!written.has(id)) written.set(id, new Map());
    const get = (other) => written.get(id).get(other) ?? subject.raw(other);
    if (value) refuseCircle(subject, value);
    if (value && key === 'script') refuseMisfit(subject, value);

    for (const [storedKey, stored] of Object.entries(keysOf(edit, get))) {
      // A rule restates keys that it does not change, and their lines must stay as they are.
      if (storedKey !== key && stored && sameValue(stored, get(storedKey))) continue;
      written.get(id).set(storedKey, stored ?? subject.base(storedKey));
      drafts.get(path).store(subject, storedKey, stored);
    }
  }
  return Object.fromEntries([...drafts].map(([path, draft]) => [path, draft.finish()]));
}
