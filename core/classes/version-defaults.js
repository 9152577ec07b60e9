// A file leaves out what equals the default, so where a default has changed, the meaning of the
// file depends on the Godot that the project is made with, and not on the one that runs here.
import { parseVariant } from '../formats/parse-variant.js';
import { getSetting } from '../formats/settings.js';
import { PROJECT_FILE } from '../projects/res-paths.js';

const PARENT_SKELETON = 'animation/compatibility/default_parent_skeleton_in_mesh_instance_3d';

// `since` is the minor version, each value is `[before, after]`, and a project that turns on the
// setting `keptBy` keeps the older one.
const CHANGES = [
  {
    since: 6,
    keptBy: PARENT_SKELETON,
    types: ['MeshInstance3D', 'SoftBody3D'],
    values: { skeleton: ['NodePath("..")', 'NodePath("")'] },
  },
  {
    since: 6,
    types: ['Environment'],
    values: {
      glow_blend_mode: ['2', '1'],
      glow_intensity: ['0.8', '0.3'],
      'glow_levels/2': ['0.0', '0.8'],
      'glow_levels/3': ['1.0', '0.4'],
      'glow_levels/4': ['0.0', '0.1'],
      'glow_levels/5': ['1.0', '0.0'],
      ssr_depth_tolerance: ['0.2', '0.5'],
    },
  },
  { since: 6, types: ['PopupMenu'], values: { submenu_popup_delay: ['0.3', '0.2'] } },
  {
    since: 7,
    types: ['AudioStreamPlayer2D', 'AudioStreamPlayer3D'],
    values: { area_mask: ['1', '0'] },
  },
];

function readDefaults(project) {
  const features = getSetting(project, 'application/config/features')?.value;
  const minor = /(?:^|,)4\.(\d+)/.exec(String(features))?.[1];
  const defaults = (minor ? CHANGES : []).flatMap(({ since, keptBy, types, values }) => {
    const isOlder = minor < since || (keptBy && getSetting(project, keptBy)?.value);
    const own = Object.entries(values).map(([key, both]) => [key, both[isOlder ? 0 : 1]]);
    return types.map((type) => [type, own.map(([key, text]) => [key, parseVariant(text)])]);
  });
  return new Map(defaults);
}

const known = new WeakMap();

/** By class, `[key, Variant]` for each such default. Empty if project.godot names no version. */
export function versionDefaults({ documents }) {
  const project = documents.get(PROJECT_FILE);
  if (!known.has(project)) known.set(project, readDefaults(project));
  return known.get(project);
}

const defaultIn = (workspace, type, key) =>
  versionDefaults(workspace)
    .get(type)
    ?.find(([name]) => name === key)?.[1];

/** Gives the project's default skeleton to binary scenes too, and to meshes that scripts make. */
export const versionSettings = (workspace) => ({
  [PARENT_SKELETON]: defaultIn(workspace, 'MeshInstance3D', 'skeleton')?.value === '..',
});

/** The engine's classes, with the defaults of the project's own version. */
export function createProjectClasses(workspace) {
  const { classes } = workspace.services;
  return {
    ...classes,
    defaultOf: (type, key) => defaultIn(workspace, type, key) ?? classes.defaultOf(type, key),
  };
}
