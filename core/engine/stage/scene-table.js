// PackedScene's node table, version 3. The engine hardly checks one, so only this file makes them.

const ID_IS_PATH = 1 << 30;
const PROPERTY_IS_NODE = 1 << 30;
const TYPE_INSTANTIATED = 0x7fffffff;
const NAME_INDEX_BITS = 18;
const MAX_INDEX = 2 ** (31 - NAME_INDEX_BITS) - 2;

function createIndex() {
  const indices = new Map();
  return {
    of: (key) => indices.get(key) ?? indices.set(key, indices.size).size - 1,
    list: () => [...indices.keys()],
  };
}

/**
 * `records` is `[{ name, parent, index, type, instance, props, nodeKeys, groups }]`, root first.
 * With an `instance`, `type` is what stands in for a scene that did not load; with neither, the
 * record changes a node that an instance brought. `nodeKeys` names the props that point at nodes.
 */
export function encodeTable(records) {
  const [names, parents] = [createIndex(), createIndex()];
  const table = { variants: [], standIns: [], nodes: [], nodeCount: records.length };
  const { nodes, variants } = table;

  records.forEach(({ name, parent, index, type, instance, props, nodeKeys, groups }, at) => {
    const scene = instance === undefined ? -1 : variants.push(instance) - 1;
    if (scene >= 0) table.standIns.push([scene, type]);
    if (scene >= 0 && at === 0) table.baseScene = scene;
    const place = index >= 0 && index <= MAX_INDEX ? index + 1 : 0;
    nodes.push(
      at === 0 ? -1 : ID_IS_PATH | parents.of(parent),
      at === 0 || !type ? -1 : 0,
      type && scene < 0 ? names.of(type) : TYPE_INSTANTIATED,
      names.of(name) | (place << NAME_INDEX_BITS),
      at === 0 ? -1 : scene,
      props.length,
    );
    for (const [key, value] of props) {
      const flag = nodeKeys.includes(key) ? PROPERTY_IS_NODE : 0;
      nodes.push(names.of(key) | flag, variants.push(value) - 1);
    }
    nodes.push(groups.length, ...groups.map(names.of));
  });
  return { ...table, names: names.list(), parents: parents.list() };
}
