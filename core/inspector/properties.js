import { createScriptTypes } from './exports/script-types.js';
import { createSources } from './sources.js';
import { nodeSubject } from './subject.js';
import { fitted } from './values/convert.js';
import { changesOf } from './write.js';

/**
 * Reads and sets nodes' properties under the names that the inspector shows. A resource in a value
 * is a link, `{ type: 'Resource', value: path }`. A key that a node lacks gives undefined.
 */
export function createProperties(workspace) {
  const sources = createSources(workspace);
  const subjectOf = (node) => nodeSubject(workspace, node);

  return {
    sources,
    scripts: createScriptTypes(workspace, sources),
    /**
     * An engine property, always in its own type, or else just what files store. It reads no script:
     * the viewport asks every node for keys that most of them lack.
     */
    valueOf(node, key) {
      if (!workspace.classes.propertyOf(node.type, key)) return subjectOf(node).stored(key);
      const value = subjectOf(node).value(key);
      const usual = value && workspace.classes.defaultOf(node.type, key);
      return usual && usual.type !== value.type ? fitted(value, usual) : value;
    },

    /**
     * Sets `[{ node, key, value }]` in one undo step; no value reverts. A node may be from an
     * earlier version of its scene, as during a drag. `options` are those of `documents.commit`.
     */
    set(edits, options) {
      const current = edits.flatMap(({ node, ...edit }) => {
        const now = workspace.scenes.tree(node.tree.path)?.node(node.id);
        return now ? { ...edit, subject: subjectOf(now) } : [];
      });
      workspace.documents.commit({
        label: 'Set property',
        ...options,
        changes: changesOf(current),
      });
    },
  };
}
