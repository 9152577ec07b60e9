import { classLook } from '../classes/class-look.js';
import { GROUP_KEY, LOCK_KEY } from './scene-ops.js';
import { UNIQUE_KEY } from './unique-names.js';
import { warningsOf } from './warnings.js';

/** All that a row says about a node. `visible` is undefined for one that cannot be hidden. */
export function statusOf(workspace, node) {
  const { classes } = workspace;
  const isOn = (key) => node.stored(key)?.value.value === true;
  const canHide = classes.propertyOf(node.type, 'visible') !== undefined;
  return {
    ...classLook(classes, node.type),
    visible: canHide ? node.stored('visible')?.value.value !== false : undefined,
    script: node.scriptPath !== null,
    instance: node.instancePath !== null,
    unique: isOn(UNIQUE_KEY),
    signals: node.tree.index.senders.has(node.path),
    groups: node.groups.length > 0,
    locked: isOn(LOCK_KEY),
    grouped: isOn(GROUP_KEY),
    warnings: warningsOf(workspace, node),
  };
}
