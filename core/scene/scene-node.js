import { kindOf } from '../files/kinds.js';
import { getProp } from '../formats/section.js';
import { joinNodePath, ROOT_PATH } from './node-paths.js';
import { declares } from './scene-index.js';

const NONE = Object.freeze([]);
// Most versions of a tree are asked for a few nodes only, which a search finds sooner than a table.
export const FEW = 8;

/** A model can be placed before the engine has read it, since its root is always a Node3D. */
const unreadRootType = (path) => (path && kindOf(path) === 'model' ? 'Node3D' : 'Node');

/**
 * A node of one version of a scene. `section` is its section in this file, if it has one, and
 * `base` is the node that it stands for in an instanced scene. A foreign node comes from such a
 * scene; `anchor` is the instance in this file that brings it.
 */
class SceneNode {
  constructor(tree, parent, name, section, anchor, base) {
    this.tree = tree;
    this.parent = parent;
    this.name = name;
    this.section = section;
    this.anchor = anchor;
    this.base = base;
  }

  get path() {
    return (this.knownPath ??= this.parent ? joinNodePath(this.parent.path, this.name) : ROOT_PATH);
  }

  /** Stays the same through edits, renames and reparenting. */
  get id() {
    if (!this.anchor) return String(this.section.id);
    return this.base ? `${this.anchor.id}/${this.base.id}` : `?${this.path}`;
  }

  get parentId() {
    return this.parent?.id ?? null;
  }

  get foreign() {
    return this.anchor !== null;
  }

  /** Named by this file, but not found in the scene that it should come from. */
  get orphan() {
    return this.foreign && !this.base;
  }

  get type() {
    return this.section?.attrs.type ?? this.base?.type ?? unreadRootType(this.instance?.path);
  }

  /** `{ path, tree, problem }` where this file makes the node an instance. */
  get instance() {
    return this.tree.instances.get(this.section?.attrs.instance?.value);
  }

  get instancePath() {
    const placeholder = this.section?.attrs.instance_placeholder;
    return this.instance?.path ?? placeholder ?? this.base?.instancePath ?? null;
  }

  /** The path of the root of the scene that declares this node. */
  get ownerPath() {
    return this.anchor
      ? joinNodePath(this.anchor.path, this.base?.ownerPath ?? ROOT_PATH)
      : ROOT_PATH;
  }

  /** False inside an instance, unless its children are editable. */
  get editable() {
    const owner = this.ownerPath;
    return owner === ROOT_PATH || this.tree.index.editables.has(owner);
  }

  /** Whether the dock lists it: it is editable, or this file has something at or under it. */
  get shown() {
    if (this.section || this.editable) return true;
    const { children, implied, editables } = this.tree.index;
    if (children.has(this.path) || implied.has(this.path)) return true;
    return (!this.anchor.parent || editables.has(this.anchor.path)) && this.base.shown;
  }

  get depth() {
    return this.parent ? this.parent.depth + 1 : 0;
  }

  get scriptPath() {
    const found = this.stored('script');
    return found ? found.tree.resourcePath(found.value) : null;
  }

  get groups() {
    const own = this.section?.attrs.groups?.value.map((group) => group.value ?? group) ?? NONE;
    return this.base ? [...new Set([...this.base.groups, ...own])] : own;
  }

  /** Every stored value by key, those of instanced scenes included. */
  get properties() {
    const own = this.section?.props.map(({ key }) => [key, getProp(this.section, key)]) ?? NONE;
    return new Map([...(this.base?.properties ?? NONE), ...own]);
  }

  /** `{ value, tree }` from the nearest file that sets the key. Its resource ids are that tree's. */
  stored(key) {
    const value = this.section ? getProp(this.section, key) : undefined;
    return value ? { value, tree: this.tree } : this.base?.stored(key);
  }

  /** One section for each child, in order; null where an instance or an `index` has a say. */
  get childSections() {
    const { children, implied, reordered } = this.tree.index;
    if (this.base || implied.has(this.path) || reordered.has(this.path)) return null;
    return children.get(this.path) ?? NONE;
  }

  get children() {
    return (this.knownChildren ??= childrenOf(this));
  }

  /** Makes this child alone where it can, since a node may have thousands. */
  childAt(place) {
    const sections = !this.knownChildren && this.childSections;
    if (!sections) return this.children[place];
    const made = (this.madeChildren ??= []);
    return sections[place] && (made[place] ??= declaredNode(this.tree, this, sections[place]));
  }

  /** Among its siblings, from 0. */
  get place() {
    const { childSections } = this.parent;
    return childSections ? childSections.indexOf(this.section) : this.parent.children.indexOf(this);
  }

  child(name) {
    this.names ??= this.childSections?.map((s) => s.attrs.name) ?? this.children.map((c) => c.name);
    this.asked = (this.asked ?? 0) + 1;
    if (this.asked <= FEW) return this.childAt(this.names.indexOf(name));
    return this.childAt((this.places ??= placesOf(this.names)).get(name) ?? -1);
  }
}

/** Of siblings with one name, the first counts. */
function placesOf(names) {
  const places = new Map();
  for (let place = names.length - 1; place >= 0; place--) places.set(names[place], place);
  return places;
}

export function declaredNode(tree, parent, section) {
  const { name, instance } = section.attrs;
  const base = (instance && tree.instances.get(instance.value).tree?.root) ?? null;
  return new SceneNode(tree, parent, name, section, null, base);
}

function childrenOf(parent) {
  const { tree, base, path, childSections, madeChildren = NONE } = parent;
  if (childSections) {
    return childSections.map(
      (section, i) => madeChildren[i] ?? declaredNode(tree, parent, section),
    );
  }

  const sections = tree.index.children.get(path) ?? NONE;
  const implied = tree.index.implied.get(path) ?? NONE;
  const anchor = parent.anchor ?? parent;
  const overriding = implied === NONE ? NONE : sections.filter((section) => !declares(section));
  const overrides = new Map(overriding.map((section) => [section.attrs.name, section]));
  const foreignNode = (name, inner) =>
    new SceneNode(tree, parent, name, overrides.get(name) ?? null, anchor, inner);

  const inherited = base?.children.filter((inner) => !inner.orphan) ?? NONE;
  const children = inherited.map((inner) => foreignNode(inner.name, inner));
  const own = overriding.length > 0 ? sections.filter(declares) : sections;
  for (let i = 0; i < own.length; i++) {
    const { index } = own[i].attrs;
    const node = declaredNode(tree, parent, own[i]);
    if (index === undefined || (index.value ?? index) < 0) children.push(node);
    else children.splice(index.value ?? index, 0, node);
  }

  if (implied !== NONE) {
    const missing = new Set(implied);
    children.forEach((child) => missing.delete(child.name));
    missing.forEach((name) => children.push(foreignNode(name, null)));
  }
  return children;
}
