import { USAGE } from '../classes/description.js';
import { isTextResource, kindOf } from '../files/kinds.js';
import { parseVariant } from '../formats/parse-variant.js';
import { subResourceOf } from '../formats/resources.js';
import { getProp, propValue } from '../formats/section.js';
import { NIL } from '../formats/variant.js';
import { oncePer } from '../once-per.js';
import { splitBuiltIn } from '../workspace/document-text.js';
import { resourceField } from './field.js';
import { withLinks } from './links.js';
import { SHADER_PREFIX, uniformsOf } from './shader-uniforms.js';
import { itemAt } from './stored-as/lists.js';
import { ruleFor } from './stored-as/rules.js';
import { fitted } from './values/convert.js';

export const SURFACE = 'surface_material_override/';

// A tile atlas has thousands of keys, and each of its rows looks one up.
const MANY_KEYS = 64;
const propsByKey = oncePer(({ props }) => new Map(props.map((prop) => [prop.key, prop])));

/**
 * A node or a resource as it is now, read by the keys that the inspector shows. Its values hold
 * links in place of resource ids. `section` is null for a node that this file does not override.
 */
export class Subject {
  constructor(workspace, path, document, section, type, node = null) {
    this.workspace = workspace;
    this.path = path;
    this.document = document;
    this.section = section;
    this.type = type;
    this.node = node;
  }

  get id() {
    return `${this.path}#${this.node?.id ?? this.section?.id}`;
  }

  get parent() {
    return this.node?.parent ? nodeSubject(this.workspace, this.node.parent) : null;
  }

  /** What its script declares; null without one, or until it has been read. */
  get script() {
    const value = this.stored('script');
    return value?.type === 'Resource' ? this.workspace.properties.scripts.at(value.value) : null;
  }

  /** The nearest `class_name` of its script, or else its engine class. */
  get className() {
    const named = this.script?.lineage.find(({ members }) => members.className);
    return named?.members.className ?? this.type;
  }

  /** The uniforms of a ShaderMaterial's shader. */
  get uniforms() {
    const shader = this.is('ShaderMaterial') ? this.stored('shader') : undefined;
    if (shader?.type !== 'Resource') return [];
    return (this.knownUniforms ??= uniformsOf(shader.value, (at) => codeAt(this.workspace, at)));
  }

  is(base) {
    return this.workspace.classes.inherits(this.type, base);
  }

  /** The keys that files store for it, those of instanced scenes included. */
  keys() {
    const sections = [this.section];
    for (let base = this.node?.base; base; base = base.base) sections.unshift(base.section);
    return [...new Set(sections.flatMap((section) => section?.props.map(({ key }) => key) ?? []))];
  }

  declared(key) {
    if (key.startsWith(SHADER_PREFIX)) return this.uniforms.find(({ name }) => name === key);
    if (key.startsWith(SURFACE)) return resourceField(key, 'BaseMaterial3D,ShaderMaterial');
    const ofClass = this.workspace.classes.propertyOf(this.type, key);
    return ofClass ?? this.script?.properties.get(key) ?? itemAt(this, key)?.field;
  }

  /** What an instanced scene stores. */
  inherited(key) {
    const found = this.node?.base?.stored(key);
    return found && withLinks(this.workspace, found.tree.path, found.tree.document, found.value);
  }

  /** What this file stores, as it is written there. */
  own(key) {
    const { section } = this;
    if (!section || section.props.length < MANY_KEYS)
      return section ? getProp(section, key) : undefined;
    const prop = propsByKey(section).get(key);
    return prop && propValue(section, prop);
  }

  stored(key) {
    const value = this.own(key);
    return value ? withLinks(this.workspace, this.path, this.document, value) : this.inherited(key);
  }

  /** What a stored key is when this file leaves it out. Undefined where that is not known. */
  base(key) {
    return this.inherited(key) ?? this.initial(key);
  }

  initial(key) {
    if (key === 'script') return NIL;
    const property = this.declared(key);
    if (!property || 'initial' in property) return property?.initial;
    if (property.type === 'Object') return NIL;
    // A theme override that is left out has no value at all.
    if (property.usage & USAGE.checkable || !property.defaultText) return undefined;
    return this.workspace.classes.defaultOf(this.type, key) ?? parseVariant(property.defaultText);
  }

  /** A stored key or its default, always of the default's type: rules do arithmetic on these. */
  raw(key, stored = this.stored(key)) {
    const initial = this.initial(key);
    return initial ? fitted(stored, initial) : (stored ?? undefined);
  }

  value(key) {
    const read = ruleFor(this, key)?.read;
    return read ? read((other) => this.raw(other), this) : (this.stored(key) ?? this.initial(key));
  }

  /** What Revert leads to. */
  defaultValue(key) {
    const rule = ruleFor(this, key);
    const read = rule?.readDefault ?? rule?.read;
    return read
      ? read((other) => this.raw(other, this.inherited(other) ?? null), this)
      : this.base(key);
  }

  /** The resource that a property holds, where it can be read. */
  resourceIn(key) {
    const value = this.value(key);
    return value?.type === 'Resource' ? resourceSubject(this.workspace, value.value) : undefined;
  }
}

export const nodeSubject = (workspace, node) =>
  new Subject(workspace, node.tree.path, node.tree.document, node.section, node.type, node);

/** The resource of a .tres file, or the one at `file::id`. Undefined until its file is loaded. */
export function resourceSubject(workspace, target) {
  const [path, id] = splitBuiltIn(target);
  const document = isTextResource(path) && workspace.properties.sources.documentAt(path);
  if (!document?.sections) return undefined;
  const { sections } = document;
  const section = id ? subResourceOf(document, id) : sections.find(({ tag }) => tag === 'resource');
  const type = (id ? section : sections[0])?.attrs.type;
  const isResource = section && !workspace.classes.inherits(type, 'Node');
  return isResource ? new Subject(workspace, path, document, section, type) : undefined;
}

function codeAt(workspace, path) {
  if (kindOf(path) === 'shader') return workspace.properties.sources.documentAt(path)?.text;
  const code = resourceSubject(workspace, path)?.stored('code');
  return code?.type === 'String' ? code.value : undefined;
}
