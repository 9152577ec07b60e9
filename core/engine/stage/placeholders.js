import { referencesOf, subResourceOf } from '../../formats/resources.js';
import { fileName } from '../../projects/res-paths.js';
import { isAllowedClass } from './allow-list.js';
import { routeOf } from './file-routes.js';

const WITHHELD = 'is off in Recovery';
const FILE_FAULTS = { missing: 'is missing', withheld: WITHHELD };

/** A few words on why the stage cannot show a node as it is, or null if it can. */
export function placeholderLabel(workspace, node) {
  const { classes, trusted } = workspace;
  const { instance, section, tree, type } = node;
  if (!section) return null;
  if (!classes.has(type)) return `Unknown class ${type}`;
  const isWithheld = (name, bases) =>
    !trusted &&
    bases.some((base) => classes.inherits(name, base)) &&
    !isAllowedClass(classes, name);
  if (isWithheld(type, ['CanvasItem', 'Node3D'])) return `${type} ${WITHHELD}`;

  for (const reference of referencesOf(section)) {
    if (reference.type === 'SubResource') {
      const held = subResourceOf(tree.document, reference.value)?.attrs.type;
      if (isWithheld(held, ['Texture'])) return `${held} ${WITHHELD}`;
    } else {
      const path = tree.resourcePath(reference);
      const fault = path && FILE_FAULTS[routeOf(workspace, path)];
      if (fault && workspace.catalog.store.getState().ready) return `${fileName(path)} ${fault}`;
    }
  }
  return instance?.problem ? `${fileName(instance.path ?? node.name)} cannot be shown` : null;
}
