import { splitBuiltIn } from '../../workspace/document-text.js';
import { versionDefaults } from '../../classes/version-defaults.js';
import { externalOf, externalTarget, subResourceOf } from '../../formats/resources.js';
import { getProp, propValue } from '../../formats/section.js';
import { resolvePath } from '../../projects/res-paths.js';
import { sectionPath } from '../../scene/node-paths.js';
import { downgradeSection } from '../downgrade.js';
import { rewriteScript } from '../rewrite-script.js';
import { isAllowedClass, isAllowedKey } from './allow-list.js';
import { isStageScript, routeOf } from './file-routes.js';
import { confineShader, includesOf } from './shader-includes.js';
import { encodeValue } from './wire.js';

/** The id of a .tres file's own resource, and of a shader file's. */
export const MAIN = '';

const SCRIPT_SOURCE = 'script/source';
const FAMILIES = ['Control', 'Node2D', 'Node3D'];

const textsOf = (attr) => attr?.value.map((item) => item.value ?? item) ?? [];

/** The plain class that takes the place of a node which cannot be built. */
function standInType(classes, node) {
  if (!node) return 'Node';
  const family = FAMILIES.find((name) => classes.inherits(node.type, name));
  if (family || (classes.has(node.type) && !node.instancePath)) return family ?? 'Node';
  if (node.stored('transform')?.value.type === 'Transform3D') return 'Node3D';
  if (node.stored('layout_mode') || node.stored('offset_right')) return 'Control';
  return node.stored('position') ? 'Node2D' : standInType(classes, node.parent);
}

/**
 * Encodes the sections of one file for the stage, leaving out what it may not or need not build.
 * The files that they refer to gather in `uses`.
 */
export function createSectionEncoder({ workspace, userFolder }, path, document, uses) {
  const { catalog, classes, trusted } = workspace;
  const defaults = versionDefaults(workspace);
  const nodeOf = (section) => workspace.scenes.tree(path)?.nodeAt(sectionPath(section));
  const typeOf = (section) => section.attrs.type ?? document.sections[0].attrs.type;

  const mayBuild = (type, base) =>
    classes.canCreate(type) &&
    classes.inherits(type, base) &&
    (trusted || isAllowedClass(classes, type));

  function file(reference) {
    const target = catalog.resolve(reference) ?? reference.path;
    uses.add(target);
    return ['file', target];
  }

  function link({ type, value, uid, className }) {
    if (type === 'SubResource') return ['part', path, value];
    if (type === 'Resource') return file({ uid, path: resolvePath(path, value) });
    if (type === 'ExtResource') {
      const external = externalOf(document, value);
      return external ? file(externalTarget(external, path)) : null;
    }
    if (!mayBuild(className, 'Resource') || classes.inherits(className, 'Script')) return null;
    return ['object', className, value.flatMap(([key, part]) => pair(className, key, part))];
  }

  function shaderCode(code) {
    const exists = (target) => routeOf(workspace, target) === 'shader';
    const kept = trusted ? code : confineShader(code, path, exists);
    includesOf(kept, path).forEach((target) => uses.add(target));
    return `s:${kept}`;
  }

  /** A container typed by a script that is not attached would refuse its items. */
  function holdsGameClass({ elementType, valueType }) {
    const script = elementType ?? valueType;
    return Boolean(script?.type) && routeOf(workspace, link(script)?.[1]) === 'unused';
  }

  /** `[[key, value]]`, or nothing for a property that is withheld. */
  function pair(type, key, value) {
    if ((!trusted && !isAllowedKey(key)) || (!key.includes('/') && holdsGameClass(value)))
      return [];
    if (key === 'code' && type.startsWith('Shader'))
      return [[key, shaderCode(String(value.value))]];
    if (key === SCRIPT_SOURCE) return [[key, `s:${rewriteScript(value.value, { userFolder })}`]];
    return [[key, encodeValue(value, link)]];
  }

  function isBuilt(section) {
    const type = typeOf(section);
    if (!mayBuild(type, 'Resource')) return false;
    const source = getProp(section, SCRIPT_SOURCE)?.value;
    return !classes.inherits(type, 'Script') || isStageScript(classes, source ?? '');
  }

  function hasGameScript(section) {
    const own = getProp(section, 'script');
    if (own?.type === 'SubResource') {
      const builtIn = subResourceOf(document, own.value);
      return !builtIn || !isBuilt(builtIn);
    }
    const external = own?.type === 'ExtResource' && externalOf(document, own.value);
    const inherited = !own && !section.attrs.type && section.tag === 'node';
    const script = external
      ? catalog.resolve(externalTarget(external, path))
      : inherited && nodeOf(section)?.scriptPath;
    return Boolean(script) && !splitBuiltIn(script)[1] && routeOf(workspace, script) !== 'packed';
  }

  /** A variable of a script that is not attached. Followed, these would load the whole game. */
  const isGameVariable = (section, type, key) =>
    !key.includes('/') &&
    key !== 'script' &&
    key !== 'libraries' &&
    hasGameScript(section) &&
    !classes.propertyOf(type ?? nodeOf(section)?.type, key);

  const propsOf = (section, type, nodeKeys = []) =>
    downgradeSection(section, document, defaults).props.flatMap((prop) =>
      (prop.raw.includes('ExtResource') || nodeKeys.includes(prop.key)) &&
      isGameVariable(section, type, prop.key)
        ? []
        : pair(type ?? '', prop.key, propValue(section, prop)),
    );

  return {
    file,
    isBuilt,
    isGameVariable,
    pair,
    shaderCode,
    typeOf,

    /** `[{ id, type, props }]` for those of `sections` that are resources to build. */
    resources: (sections) =>
      sections
        .filter((section) => section.tag === 'sub_resource' || section.tag === 'resource')
        .filter(isBuilt)
        .map((section) => ({
          id: section.attrs.id ?? MAIN,
          type: typeOf(section),
          props: propsOf(section, typeOf(section)),
        })),

    /** A node section as `encodeTable` takes it. */
    record(section) {
      const { name, parent = '.', type, index, groups, node_paths: nodeKeys } = section.attrs;
      const { instance, instance_placeholder: placeholder } = section.attrs;
      const scene = instance ? link(instance) : placeholder && file({ path: placeholder });
      const declares = type || scene !== undefined;
      return {
        name,
        parent,
        index: Number(index?.value ?? index),
        type: !declares || mayBuild(type, 'Node') ? type : standInType(classes, nodeOf(section)),
        instance: scene,
        props: propsOf(section, type, textsOf(nodeKeys)),
        nodeKeys: textsOf(nodeKeys),
        groups: textsOf(groups),
      };
    },
  };
}
