// What the rest of the editor may take for granted about the headers of a scene or resource.
import { MAX_DEPTH } from '../limits.js';
import { followPath, joinNodePath, ROOT_PATH, splitNodePath } from '../scene/node-paths.js';

const NEEDED_ATTRS = new Map([
  ['node', ['name']],
  ['ext_resource', ['path', 'id']],
  ['sub_resource', ['type', 'id']],
  ['connection', ['signal', 'from', 'to', 'method']],
  ['editable', ['path']],
]);

const isText = (attr) => typeof attr === 'string';
const isNames = ({ type, value }) =>
  type === 'PackedStringArray' || (type === 'Array' && value.every((item) => isText(item.value)));

const TEXT_ATTRS = 'name type parent path uid from to signal method instance_placeholder';
const FORMS = new Map([
  ...TEXT_ATTRS.split(' ').map((key) => [key, [isText, 'text in quotes']]),
  ['groups', [isNames, 'a list of names']],
  ['node_paths', [isNames, 'a list of names']],
  ['id', [Boolean, 'a name']],
  ['binds', [(attr) => attr.type === 'Array', 'a list']],
  ['instance', [(attr) => !isText(attr), 'ExtResource(…)']],
  ['index', [(attr) => /^-?\d{1,9}$/.test(attr.type === 'int' ? attr.value : attr), 'a number']],
]);

const NO_NAME = /^\.{0,2}$|\//;
const DETOUR = /(^|\/)\.{0,2}(\/|$)/;
const OUTSIDE = /^(\/|\.\.(\/|$))/;

/** People write './Level' or 'Level/' for 'Level'. The header keeps its text until it is edited. */
const direct = (path) =>
  DETOUR.test(path) && path[0] !== '/' ? followPath(ROOT_PATH, path) : path;

/** Whether a node's header makes a node, and does not just override one of an instance. */
export const makesNode = (attrs) =>
  (attrs.type ?? attrs.instance ?? attrs.instance_placeholder) !== undefined;

function attrProblem(tag, attrs) {
  for (const key of NEEDED_ATTRS.get(tag) ?? []) {
    if (attrs[key] === undefined) return `A ${tag} without "${key}"`;
  }
  for (const key in attrs) {
    const form = FORMS.get(key);
    if (form && !form[0](attrs[key])) return `Expected ${form[1]} for "${key}"`;
  }
  return null;
}

/**
 * Gives a function that takes a file's headers in order, and says what is wrong with one. It also
 * puts the node paths in `attrs` in their direct form.
 */
export function createHeaderCheck(isScene) {
  // By a parent's path, the attributes of its children by name.
  const families = new Map();
  const parentNames = new Set();
  let hasRoot = false;
  let written;
  let parent;
  let siblings;

  function nodeProblem(attrs) {
    const { name } = attrs;
    if (!hasRoot) {
      hasRoot = true;
      return attrs.parent === undefined ? null : 'A root node with a parent';
    }
    if (attrs.parent === undefined) return 'A second node with no parent';
    if (attrs.parent !== written) {
      parent = direct((written = attrs.parent));
      if (OUTSIDE.test(parent)) return 'A parent path that leaves the scene';
      if (parent.length > MAX_DEPTH && parent.split('/').length >= MAX_DEPTH) {
        return `Nodes nested deeper than the limit of ${MAX_DEPTH}`;
      }
      families.set(parent, (siblings = families.get(parent) ?? new Map()));
      parentNames.add(splitNodePath(parent)[1]);
    }
    // Siblings share one string, which is compared far sooner than two equal ones.
    attrs.parent = parent;
    if (NO_NAME.test(name)) return 'A node name that is empty, only dots, or holds "/"';
    const twin = siblings.get(name);
    if (twin && makesNode(twin) === makesNode(attrs)) return `A second "${name}" under one parent`;
    siblings.set(name, attrs);
    const isLate = parentNames.has(name) && families.has(joinNodePath(parent, name));
    return isLate && makesNode(attrs) ? 'A node after its own children' : null;
  }

  function placeProblem(tag, attrs) {
    if (tag === 'node') return nodeProblem(attrs);
    if (tag === 'connection') [attrs.from, attrs.to] = [direct(attrs.from), direct(attrs.to)];
    if (tag === 'editable') attrs.path = direct(attrs.path);
    return hasRoot && tag.endsWith('resource') ? `A section ${tag} after a node` : null;
  }

  return ({ tag, attrs }) => attrProblem(tag, attrs) ?? (isScene ? placeProblem(tag, attrs) : null);
}
