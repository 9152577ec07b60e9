import { settingsOf } from '../formats/settings.js';
import { PROJECT_FILE } from '../projects/res-paths.js';

/**
 * The groups on offer for some nodes: theirs, the rest of the scene file's and the project's. Each is
 * `{ name, isMember, isInherited }`; one that an instanced scene gives cannot be left here.
 */
export function groupsFor({ documents }, nodes) {
  const inFile = nodes[0].tree.document.sections.flatMap(
    ({ attrs }) => attrs.groups?.value.map((group) => group.value ?? group) ?? [],
  );
  const global = settingsOf(documents.get(PROJECT_FILE), 'global_group').map(([name]) => name);
  const names = new Set([...nodes.flatMap((node) => node.groups), ...inFile, ...global]);
  return [...names].sort().map((name) => ({
    name,
    isMember: nodes.every((node) => node.groups.includes(name)),
    isInherited: nodes.every((node) => node.base?.groups.includes(name)),
  }));
}

export function setMembership({ documents, sceneOps }, nodes, name, isMember) {
  documents.inOneStep(isMember ? 'Add to group' : 'Remove from group', () => {
    for (const node of nodes.filter(({ groups }) => groups.includes(name) !== isMember)) {
      const others = node.groups.filter((other) => other !== name);
      sceneOps.setGroups(node, isMember ? [...others, name] : others);
    }
  });
}
