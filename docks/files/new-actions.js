import FilePicker from '../../components/FilePicker';
import { pickFromTree } from '../../components/pick-from-tree';
import SaveAsDialog from '../../components/SaveAsDialog';
import { fileChoices, saveAsOptions } from '../../core/files/choices';
import { newResourceText, newShaderText, SHADER_TYPES } from '../../core/files/new-files';
import { classOfFile } from '../../core/inspector/file-types';
import { snakeCase } from '../../core/inspector/values/words';
import { stemOf } from '../../core/projects/res-paths';
import { classChoices } from '../../core/scene/choices';
import { inheritedSceneText, newSceneText, USUAL_ROOTS } from '../../core/scene/new-scene';
import { nodeNameFor } from '../../core/scene/node-names';

const USUAL_BASES = ['Node', 'Node2D', 'Node3D', 'Control', 'Resource', 'RefCounted'];

export function createNewActions({ workspace, dialogs }) {
  const { catalog, fileOps } = workspace;

  /** Asks for a name, has `write(path)` make the file, and opens it. */
  async function create(title, options, write) {
    const path = await dialogs.show((close) => (
      <SaveAsDialog
        title={title}
        label="Name"
        confirmLabel="Create"
        {...saveAsOptions(workspace, options)}
        onClose={close}
      />
    ));
    if (!path) return;
    await write(path);
    fileOps.browser.reveal([path]);
    if (catalog.get(path)) await workspace.open(path);
    else fileOps.browser.focus(path);
  }

  const createFile = (title, options, textFor) =>
    create(title, options, (path) => fileOps.createFile(path, textFor(path)));

  const pickClass = (title, base, first) =>
    pickFromTree(dialogs, { title, ...classChoices(workspace, base, first) });

  const isScene = (path) => classOfFile(workspace, path) === 'PackedScene';

  function pickScene() {
    const items = fileChoices(workspace, { accept: ({ path }) => isScene(path) });
    return dialogs.show((close) => (
      <FilePicker title="Inherit from" items={items} onClose={close} />
    ));
  }

  return {
    isScene,
    newFolder: (folder) => create('New folder', { folder }, fileOps.createFolder),
    newText: (folder) =>
      createFile('New text file', { folder, name: 'notes', extension: 'txt' }, () => ''),

    async newScene(folder) {
      const root = await pickClass('Root node', 'Node', USUAL_ROOTS);
      if (!root) return;
      await createFile('New scene', { folder, name: 'new_scene', extension: 'tscn' }, (path) =>
        newSceneText({
          name: nodeNameFor(path),
          type: root.type,
          script: catalog.get(root.script),
        }),
      );
    },

    async newInheritedScene(folder, chosen) {
      const base = chosen ?? (await pickScene());
      if (!base) return;
      const options = { folder, name: stemOf(base), extension: 'tscn' };
      await createFile('New inherited scene', options, (path) =>
        inheritedSceneText({ name: nodeNameFor(path), base: catalog.get(base) }),
      );
    },

    async newScript(folder) {
      const base = await pickClass(
        'Script extends',
        'Object',
        USUAL_BASES.map((name) => ({ name })),
      );
      if (!base) return;
      await create('New script', { folder, name: 'new_script', extension: 'gd' }, (path) =>
        workspace.scripts.create(path, base.name),
      );
    },

    async newShader(folder) {
      const items = Object.entries(SHADER_TYPES).map(([value, { label }]) => ({
        label,
        detail: value,
        value,
      }));
      const type = await dialogs.menu({ title: 'Shader for', items });
      if (!type) return;
      const options = { folder, name: 'new_shader', extension: 'gdshader' };
      await createFile('New shader', options, () => newShaderText(type));
    },

    async newResource(folder) {
      const chosen = await pickClass('Resource type', 'Resource');
      if (!chosen) return;
      const options = { folder, name: snakeCase(chosen.name), extension: 'tres' };
      await createFile(`New ${chosen.name}`, options, () =>
        newResourceText(chosen.type, catalog.get(chosen.script)),
      );
    },
  };
}
