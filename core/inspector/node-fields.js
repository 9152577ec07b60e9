import { variant } from '../formats/variant.js';
import { nodeChoices } from '../scene/choices.js';
import { followPath, relativePath } from '../scene/node-paths.js';
import { classFits } from './file-types.js';
import { nodeSubject } from './subject.js';

// A path in a resource starts from the node that the resource was reached through.
const holderOf = ({ inspector }) => inspector.subjects(0)[0]?.node;

export const pathFrom = ({ node, workspace }, target) =>
  variant('NodePath', relativePath((node ?? holderOf(workspace)).path, target.path));

/** What the node picker offers for a field; null where no scene is being inspected. */
export async function nodeFieldChoices(workspace, field, value) {
  const holder = holderOf(workspace);
  if (!holder) return null;
  const wanted = field.hintString;
  const needsScript = wanted.split(',').some((name) => name && !workspace.classes.has(name.trim()));
  const accept = (node) =>
    classFits(workspace, needsScript ? nodeSubject(workspace, node).className : node.type, wanted);
  const current = value.value
    ? holder.tree.nodeAt(followPath(holder.path, value.value))
    : undefined;
  return workspace.properties.sources.whenLoaded(() =>
    nodeChoices(workspace, holder.tree, { accept, current }),
  );
}
