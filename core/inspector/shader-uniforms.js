import { HINT } from '../classes/description.js';
import { NIL, TUPLE_SIZES, variant } from '../formats/variant.js';
import { resolvePath } from '../projects/res-paths.js';
import { makeField } from './field.js';
import { zeroOf } from './values/convert.js';

export const SHADER_PREFIX = 'shader_parameter/';

// prettier-ignore
const TYPES = new Map(Object.entries({
  bool: 'bool', int: 'int', uint: 'int', float: 'float', bvec2: 'int', bvec3: 'int', bvec4: 'int',
  vec2: 'Vector2', vec3: 'Vector3', vec4: 'Vector4',
  ivec2: 'Vector2i', ivec3: 'Vector3i', ivec4: 'Vector4i',
  uvec2: 'Vector2i', uvec3: 'Vector3i', uvec4: 'Vector4i',
  mat2: 'Transform2D', mat3: 'Basis', mat4: 'Projection',
}));
const ARRAYS = {
  float: 'PackedFloat32Array',
  Vector2: 'PackedVector2Array',
  Vector3: 'PackedVector3Array',
  Vector4: 'PackedVector4Array',
  Color: 'PackedColorArray',
  Object: 'Array',
};
const TEXTURES = { '2D': 'Texture2D', '3D': 'Texture3D' };

const COMMENT = /("[^"\n]*")|\/\/.*|\/\*[^]*?\*\//g;
const STATEMENT =
  /#include\s*"([^"]+)"|\b(global\s+|instance\s+)?(group_uniforms|uniform)\b([^;]*);/g;
const UNIFORM =
  /^(?:(?:low|medium|high)p\s+)?(\w+)\s*(\[.*?\])?\s*(\w+)\s*(\[.*?\])?([^=]*)=?(.*)$/s;

/** Undefined for a default that is more than plain numbers. */
function defaultOf(type, source) {
  if (!source) return type === 'Object' ? NIL : zeroOf(type);
  if (type === 'bool') return variant(type, source === 'true');
  const numbers = source
    .replace(/^\w+\s*\((.*)\)$/s, '$1')
    .split(',')
    .map((part) => Number(part.trim().replace(/[fu]$/, '')));
  if (numbers.some(Number.isNaN)) return undefined;
  const size = TUPLE_SIZES.get(type);
  if (!size) return type === 'int' || type === 'float' ? variant(type, numbers[0]) : undefined;
  const given = Number(/^[iu]?vec(\d)/.exec(source)?.[1]);
  const partAt = (_, i) => (i < given ? (numbers[i] ?? numbers[0]) : 1);
  return given ? variant(type, Array.from({ length: size }, partAt)) : undefined;
}

function hintOf(glslType, hints) {
  const sampler = /sampler(.*)/.exec(glslType);
  if (sampler) {
    const className = TEXTURES[sampler[1]] ?? 'TextureLayered';
    return { type: 'Object', hint: HINT.resourceType, hintString: className, className };
  }
  const isColor = glslType.startsWith('vec') && hints.includes('source_color');
  const type = isColor ? 'Color' : TYPES.get(glslType);
  const [, kind, args = ''] = /hint_(range|enum)\s*\((.*)\)/s.exec(hints) ?? [];
  return { type, hint: HINT[kind ?? 'none'], hintString: args.replaceAll('"', '') };
}

/**
 * The uniforms of a shader that a material sets, as properties; `shaderGroups` names their groups.
 * `textAt(path)` gives the code of the shader and of what it includes.
 */
export function uniformsOf(path, textAt, seen = new Set()) {
  if (seen.has(path)) return [];
  seen.add(path);
  const uniforms = [];
  let shaderGroups = [];
  const code = (textAt(path) ?? '').replace(COMMENT, '$1');
  for (const [, included, scope, keyword, rest] of code.matchAll(STATEMENT)) {
    if (included) uniforms.push(...uniformsOf(resolvePath(path, included), textAt, seen));
    if (keyword === 'group_uniforms') shaderGroups = rest.trim().split('.').filter(Boolean);
    const parts = keyword === 'uniform' && !scope && UNIFORM.exec(rest.trim());
    if (!parts) continue;
    const [, glslType, sizeBefore, name, sizeAfter, hints, initializer] = parts;
    const single = hintOf(glslType, hints);
    if (!single.type) continue;
    const list = { type: ARRAYS[single.type] ?? 'PackedInt32Array' };
    const hinted = sizeBefore || sizeAfter ? list : single;
    const initial = defaultOf(hinted.type, initializer.trim());
    // Scripts read null for a parameter that a material leaves out, so a default is written too.
    const more = { ...hinted, initial, shaderGroups, keepsDefault: true };
    uniforms.push(makeField(SHADER_PREFIX + name, hinted.type, more));
  }
  return uniforms;
}
