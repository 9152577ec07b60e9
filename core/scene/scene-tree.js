import { externalOf, externalTarget } from '../formats/resources.js';
import { getProp } from '../formats/section.js';
import { joinNodePath, namesOf, ROOT_PATH, writtenPath } from './node-paths.js';
import { declares, indexScene } from './scene-index.js';

const NONE = Object.freeze([]);
const FEW = 8;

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
    return this.section?.attrs.type ?? this.base?.type ?? 'Node';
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

  get children() {
    return (this.knownChildren ??= childrenOf(this));
  }

  child(name) {
    // Most versions of a tree are asked for a few nodes only, which a search finds sooner.
    this.asked = (this.asked ?? 0) + 1;
    if (this.asked <= FEW) return this.children.find((child) => child.name === name);
    this.byName ??= new Map(this.children.map((child) => [child.name, child]).reverse());
    return this.byName.get(name);
  }
}

function declaredNode(tree, parent, section) {
  const { name, instance } = section.attrs;
  const base = (instance && tree.instances.get(instance.value).tree?.root) ?? null;
  return new SceneNode(tree, parent, name, section, null, base);
}

function childrenOf(parent) {
  const { tree, base, path } = parent;
  const sections = tree.index.children.get(path) ?? NONE;
  const implied = tree.index.implied.get(path) ?? NONE;
  if (sections === NONE && implied === NONE && !base) return NONE;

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
    if (index === undefined || index < 0) children.push(node);
    else children.splice(index.value ?? index, 0, node);
  }

  if (implied !== NONE) {
    const missing = new Set(implied);
    children.forEach((child) => missing.delete(child.name));
    missing.forEach((name) => children.push(foreignNode(name, null)));
  }
  return children;
}

/**
 * One version of a scene, with its instances resolved. Nodes are made as they are asked for.
 * `instances` maps resource ids to `{ path, tree, problem }`, and `locate` turns a reference,
 * `{ uid, path }`, into the path of its file.
 */
export class SceneTree {
  constructor(path, document, instances, locate) {
    Object.assign(this, { path, document, instances, locate, index: indexScene(document) });
    this.root = this.index.root && declaredNode(this, null, this.index.root);
    this.byId = new Map();
  }

  nodeAt(path) {
    return namesOf(path).reduce((node, name) => node?.child(name), this.root ?? undefined);
  }

  node(id) {
    if (!this.byId.has(id)) this.byId.set(id, findNode(this, id));
    return this.byId.get(id);
  }

  sectionWithId(id) {
    const { sections } = this.document;
    if (this.byId.size < FEW) return sections.find((section) => section.id === id);
    this.sectionsById ??= new Map(sections.map((section) => [section.id, section]));
    return this.sectionsById.get(id);
  }

  /** The file that a resource value of this scene names; `scene::id` for a built-in one. */
  resourcePath({ type, value }) {
    if (type === 'SubResource') return `${this.path}::${value}`;
    const external = type === 'ExtResource' && externalOf(this.document, value);
    return external ? this.locate(externalTarget(external, this.path)) : null;
  }
}

function findNode(tree, id) {
  if (!id) return undefined;
  if (id[0] === '?') return tree.nodeAt(id.slice(1));
  const slash = id.indexOf('/');
  if (slash >= 0) {
    const anchor = tree.node(id.slice(0, slash));
    const inner = anchor?.base?.tree.node(id.slice(slash + 1));
    return inner && tree.nodeAt(joinNodePath(anchor.path, inner.path));
  }
  const section = tree.sectionWithId(Number(id));
  if (section?.tag !== 'node') return undefined;
  if (section === tree.index.root) return tree.root;
  const parent = tree.nodeAt(writtenPath(section.attrs.parent ?? ROOT_PATH));
  const named = parent?.child(section.attrs.name);
  // Siblings may share a name in a file that was merged badly.
  return named?.section === section
    ? named
    : parent?.children.find((child) => child.section === section);
}

/** A node and all below it, parents first. A branch that `enter` refuses is left out. */
export function descendants(top, enter = () => true) {
  const nodes = [];
  const visit = (node) => {
    if (!enter(node)) return;
    nodes.push(node);
    node.children.forEach(visit);
  };
  if (top) visit(top);
  return nodes;
}
