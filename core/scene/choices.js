// What the node and class pickers offer: `{ items, browseItems }`, to search and to browse.
import { classLook } from '../classes/class-look.js';
import { descendants } from './scene-tree.js';

/** Each item has its `node`. Those that `accept` refuses stay in the tree, disabled. */
export function nodeChoices({ classes }, tree, { accept = () => true, current } = {}) {
  const browseItems = descendants(tree.root, (node) => node.shown).map((node) => ({
    ...classLook(classes, node.type),
    node,
    title: node.name,
    depth: node.depth,
    selected: node === current,
    disabled: !accept(node),
  }));
  const items = browseItems
    .filter((item) => !item.disabled)
    .map((item) => ({ ...item, depth: 0, subtitle: item.node.path }));
  return { items, browseItems };
}

/** A class and its ancestors, through the project's `class_name` scripts down to the engine's. */
export function classLineage({ classes, catalog }, name) {
  const scripted = [];
  let next = name;
  while (next && !classes.has(next) && !scripted.includes(next)) {
    const wanted = next;
    scripted.push(wanted);
    next = catalog.scriptClasses().find((script) => script.name === wanted)?.base;
  }
  return [...scripted, ...classes.lineageOf(next)];
}

/**
 * The classes at or under `base`, as a hierarchy after the `first` ones, `{ name, subtitle }`.
 * Each item has `name`, its engine `type`, and `script`, the path of a `class_name` script.
 */
export function classChoices(workspace, base, first = []) {
  const { classes, catalog } = workspace;
  const engine = classes.subclassesOf(base).filter((name) => !classes.isEditorClass(name));
  const all = [...engine.map((name) => ({ name })), ...catalog.scriptClasses()]
    .map(({ name, path, isAbstract }) => {
      const lineage = classLineage(workspace, name);
      const type = lineage.find(classes.has);
      const trail = lineage.slice(0, lineage.indexOf(base) + 1).reverse();
      return {
        ...classLook(classes, type),
        name,
        type,
        script: path,
        title: name,
        trail: trail.join(' '),
        depth: trail.length - 1,
        parent: lineage[1],
        disabled: !!isAbstract || !classes.canCreate(type),
      };
    })
    .filter((item) => item.trail && !classes.isEditorClass(item.type))
    .sort((a, b) => (a.trail < b.trail ? -1 : 1));

  const items = all
    .filter((item) => !item.disabled)
    .map((item) => ({ ...item, depth: 0, subtitle: item.script ?? item.parent }));
  const leading = first.flatMap(({ name, subtitle }) => {
    const item = items.find((other) => other.name === name);
    return item ? { ...item, subtitle } : [];
  });
  return { items, browseItems: [...leading, ...all] };
}
