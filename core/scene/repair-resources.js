// Resources hold node paths too: animation tracks above all. They are read from the node that
// holds the resource, so one that several nodes share may have to become two.
import { mapSections, replaceSection } from '../formats/document.js';
import {
  createResourceCopier,
  externalTarget,
  referencesOf,
  resourcesOf,
} from '../formats/resources.js';
import { getProp, hasNodePaths, mapSection, sectionText } from '../formats/section.js';
import { ROOT_PATH, sectionPath } from './node-paths.js';
import { targetPath } from './relocation.js';
import { repairPath, trackStartOf } from './repair-nodes.js';

const FILE_TYPES_WITH_PATHS = /^Animation|^SceneReplicationConfig$/;

const isFilter = ({ attrs }) => attrs.type?.startsWith('AnimationNode');
const holdsPaths = (section) => isFilter(section) || hasNodePaths(section);

/** The `.tres` files with node paths that a file uses directly, by resource id. */
export function trackFilesOf({ document, path }, locate) {
  const externals = [...resourcesOf(document).ExtResource];
  const animated = externals.filter(([, { attrs }]) => FILE_TYPES_WITH_PATHS.test(attrs.type));
  const located = animated.map(([id, section]) => [id, locate(externalTarget(section, path))]);
  return new Map(located.filter(([, target]) => target.endsWith('.tres')));
}

function repairResource(section, relocation, from) {
  const start = section.attrs.type === 'ViewportTexture' ? ROOT_PATH : from;
  return mapSection(section, isFilter(section) ? '"' : 'NodePath', (value, key) => {
    // A key's value is read by the node that its track animates.
    const track =
      value.type === 'NodePath' &&
      key.endsWith('/keys') &&
      getProp(section, key.replace(/keys$/, 'path'));
    const reader = track ? targetPath(relocation.tree, start, track) : start;
    return repairPath(relocation, reader, value, key === 'filters');
  });
}

/** Every resource section that these references lead to, each with the path of its file. */
function reach(references, file, context, found = new Map()) {
  for (const { type, value } of references) {
    const path = type === 'SubResource' ? file.path : context.trackFiles(file).get(value);
    const document = path === file.path ? file.document : context.documentOf(path);
    const section =
      type === 'SubResource'
        ? resourcesOf(document).SubResource.get(value)
        : document?.sections?.find(({ tag }) => tag === 'resource');
    if (section && !found.has(section)) {
      reach(referencesOf(section), { path, document }, context, found.set(section, path));
    }
  }
  return found;
}

const withSections = (document, wanted) => mapSections(document, (old) => wanted.get(old) ?? old);

/**
 * `{ changes, left }`: the next documents by path, the scene's among them, and the resource files
 * that needed repair but must stay as they are for others. `isShared(path)` says whether other
 * scenes use such a file.
 */
export function repairResources(classes, relocation, { documentOf, isShared }) {
  const { tree } = relocation;
  const known = new Map();
  const trackFiles = (file) =>
    known.get(file.path) ?? known.set(file.path, trackFilesOf(file, tree.locate)).get(file.path);
  const context = { documentOf, trackFiles };
  const changes = { [tree.path]: tree.document };
  const left = new Set();
  const builtIn = [...resourcesOf(tree.document).SubResource.values()];
  if (trackFiles(tree).size === 0 && !builtIn.some(holdsPaths)) return { changes, left };

  const versions = new Map();
  const holders = [];
  for (const holder of tree.document.sections.filter(({ tag }) => tag === 'node')) {
    const files = reach(referencesOf(holder), tree, context);
    const wanted = new Map();
    for (const section of [...files.keys()].filter(holdsPaths)) {
      const from = trackStartOf(classes, tree.nodeAt(sectionPath(holder)));
      const repaired = repairResource(section, relocation, from);
      versions.set(section, (versions.get(section) ?? new Set()).add(sectionText(repaired)));
      if (repaired !== section) wanted.set(section, repaired);
    }
    if (wanted.size > 0) holders.push({ holder, files, wanted });
  }

  const isDisputed = (section) => versions.get(section)?.size > 1;
  for (const { holder, files, wanted } of holders) {
    for (const [section, repaired] of wanted) {
      const path = files.get(section);
      if (path !== tree.path && (isDisputed(section) || isShared(path))) left.add(path);
      else if (!isDisputed(section))
        changes[path] = replaceSection(changes[path] ?? documentOf(path), repaired);
    }
    const copier = createResourceCopier(
      withSections(tree.document, wanted),
      tree.path,
      changes[tree.path],
    );
    const needsCopy = (value) =>
      value.type === 'SubResource' &&
      [...reach([value], tree, context)].some(
        ([s, path]) => path === tree.path && wanted.has(s) && isDisputed(s),
      );
    const own = mapSection(holder, 'SubResource', (value) =>
      needsCopy(value) ? copier.value(value) : value,
    );
    changes[tree.path] = replaceSection(copier.document, own);
  }
  return { changes, left };
}
