import { externalOf, externalTarget } from '../formats/resources.js';
import { joinNodePath, namesOf } from './node-paths.js';
import { indexScene } from './scene-index.js';
import { declaredNode, FEW } from './scene-node.js';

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
  const parent = tree.nodeAt(section.attrs.parent);
  // Not by name: an instance may bring a sibling that has the same.
  const sections =
    parent && (parent.childSections ?? parent.children.map((child) => child.section));
  return parent?.childAt(sections.indexOf(section));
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
