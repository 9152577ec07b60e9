import FilePicker from '../../components/FilePicker';
import SaveAsDialog from '../../components/SaveAsDialog';
import { pickFromTree } from '../../components/pick-from-tree';
import { fileChoices, saveAsOptions } from '../../core/files/choices';
import { folderOf, ROOT } from '../../core/projects/res-paths';
import { classChoices } from '../../core/scene/choices';
import { lineStart } from '../../core/script/editing/caret-moves';
import SearchDialog from './SearchDialog';
import { CODE_TEXT_SIZE, TEXT_SIZES } from './use-code-metrics';
import { selectedQuery } from './use-find';

// Each of these takes `{ workspace, dialogs, editor }`.

export async function newScript({ workspace, dialogs }) {
  const usual = ['Node', 'Node2D', 'Node3D', 'Control', 'Resource', 'RefCounted'].map((name) => ({
    name,
  }));
  const base = await pickFromTree(dialogs, {
    title: 'Extends',
    ...classChoices(workspace, 'Object', usual),
  });
  if (!base) return;
  const folder = folderOf(workspace.tabs.store.getState().textPath ?? ROOT);
  const options = saveAsOptions(workspace, { folder, name: 'new_script', extension: 'gd' });
  const path = await dialogs.show((close) => (
    <SaveAsDialog title="New script" {...options} onClose={close} />
  ));
  if (!path) return;
  await workspace.scripts.create(path, base.name);
  await workspace.open(path);
}

export async function openScript({ workspace, dialogs }) {
  await workspace.catalog.whenReady();
  const items = fileChoices(workspace, { kinds: ['script', 'shader', 'text'] });
  const path = await dialogs.show((close) => (
    <FilePicker title="Open a script" items={items} onClose={close} />
  ));
  if (path) await workspace.open(path, { asText: true });
}

export async function searchFiles({ workspace, dialogs, editor }) {
  const query = selectedQuery(editor);
  const result = await dialogs.show((close) => (
    <SearchDialog initialQuery={query} onClose={close} />
  ));
  if (result) await workspace.open(result.path, { line: result.line });
}

export async function goToLine({ dialogs, editor }) {
  const count = editor.buffer.lineCount();
  const isLine = (text) => /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= count;
  const answer = await dialogs.prompt({
    title: 'Go to line',
    label: 'Line number',
    placeholder: `1 to ${count}`,
    inputMode: 'numeric',
    confirmLabel: 'Go',
    validate: (text) => (isLine(text) ? undefined : `Enter a number from 1 to ${count}.`),
  });
  if (answer) editor.select(lineStart(editor, Number(answer)));
}

export async function goToFunction({ dialogs, editor }) {
  const functions = editor.assistant.outline();
  const caretLine = editor.buffer.lineAt(editor.selection.start) + 1;
  const current = functions.findLast(({ line }) => line <= caretLine);
  const items = functions.map(({ name, signature, line }) => ({
    title: name,
    subtitle: signature,
    icon: 'function',
    selected: line === current?.line,
    line,
  }));
  const picked = await dialogs.pick({
    title: 'Functions',
    items,
    emptyMessage: 'This script has no functions yet.',
  });
  if (picked) editor.select(lineStart(editor, picked.line));
}

export async function goToDefinition({ workspace, dialogs, editor }) {
  const found = await editor.assistant.definition();
  if (!found) dialogs.toast('No definition found. Put the caret on a name or a file path.');
  else if (found.path) await workspace.open(found.path, { line: found.line });
  else await dialogs.alert({ title: 'Built into Godot', message: found.description });
}

export function chooseTextSize({ workspace, dialogs }) {
  const { prefs } = workspace.services;
  const items = TEXT_SIZES.map((size) => ({
    label: `${size} points`,
    icon: 'format-size',
    checked: size === prefs.get(CODE_TEXT_SIZE),
    onPress: () => prefs.set(CODE_TEXT_SIZE, size),
  }));
  return dialogs.menu({ title: 'Text size', items });
}
