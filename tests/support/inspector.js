import assert from 'node:assert/strict';
import { sectionsOf } from '../../core/formats/document.js';
import { parseVariant } from '../../core/formats/parse-variant.js';
import { printVariant } from '../../core/formats/print-variant.js';
import { objectPage } from '../../core/inspector/pages/object-page.js';
import { fieldRow } from '../../core/inspector/rows.js';
import { nodeSubject, resourceSubject } from '../../core/inspector/subject.js';
import { descendants } from '../../core/scene/scene-tree.js';
import { openTestWorkspace } from './workspace.js';

export const MAIN = 'res://main.tscn';

/** Opens `main.tscn`, whose text after the header is `scene`, with the inspector watching. */
export async function openInspector(t, scene, files = {}) {
  let copied = '';
  const clipboard = { read: async () => copied, write: async (text) => (copied = text) };
  const sources = { 'main.tscn': `[gd_scene format=3]\n\n${scene.trim()}\n`, ...files };
  const workspace = await openTestWorkspace(sources, { services: { clipboard } });
  const { documents, inspector, properties, scenes } = workspace;
  t.after(inspector.watch());
  t.after(workspace.close);
  await workspace.open(MAIN);

  const loaded = () => properties.sources.whenLoaded(() => null);
  const node = (path) => scenes.store.getState().tree.nodeAt(path);
  const rows = () => [...inspector.store.getState().rows.values()];
  return {
    ...{ workspace, inspector, documents, clipboard, loaded, node, rows },
    row: (name) => inspector.store.getState().rows.get(name),
    names: () => rows().flatMap((row) => row.field?.name ?? []),
    crumb: () => inspector.store.getState().crumbs.at(-1),
    /** With the random endings of new resource ids cut off. */
    text: (path = MAIN) => documents.text(path).replace(/(?<=(id=|Resource\()"\w+)_\w{5}"/g, '"'),
    get: (name) => printVariant(inspector.valueOf(name)),
    set: (name, value) => inspector.set(name, value.type ? value : parseVariant(value)),
    select(...paths) {
      scenes.select(paths.map((path) => node(path).id));
      return loaded();
    },
    enter(name) {
      inspector.enter(name);
      return loaded();
    },

    /** Checks that `action` is refused with this message and that no document changes. */
    async refuses(action, message) {
      const { revision } = documents.store.getState();
      await assert.rejects(async () => action(), { name: 'UserError', message });
      assert.equal(documents.store.getState().revision, revision);
    },
  };
}

/** `{ page, rows }` for each node and built-in resource of a scene, with every field as a row. */
export function everyPage(workspace, path) {
  const { root, document } = workspace.scenes.tree(path);
  const subjects = [
    ...descendants(root, (node) => node.shown).map((node) => nodeSubject(workspace, node)),
    ...sectionsOf(document, 'sub_resource').map(({ attrs }) =>
      resourceSubject(workspace, `${path}::${attrs.id}`),
    ),
  ];
  return subjects.filter(Boolean).map((subject) => {
    const page = objectPage([subject]);
    return { page, rows: page.fields.map((field) => fieldRow(workspace, page, field)) };
  });
}
