import FilePicker from '../../components/FilePicker';
import { pickFromTree } from '../../components/pick-from-tree';
import SaveAsDialog from '../../components/SaveAsDialog';
import { fileChoices, saveAsOptions } from '../../core/files/choices';
import { NIL } from '../../core/formats/variant';
import { link } from '../../core/inspector/links';
import { fieldTakes, newResourceChoices, resourceOfChoice } from '../../core/inspector/resources';
import { snakeCase } from '../../core/inspector/values/words';
import { folderOf } from '../../core/projects/res-paths';

/** Asks for a file that the field takes, and gives a link to it. */
export async function pickResourceFile({ workspace, dialogs }, field, current) {
  const accept = (entry) => fieldTakes(workspace, field, entry);
  const items = fileChoices(workspace, { accept, current });
  const title = `Load ${field.className.split(',')[0] || 'Resource'}`;
  const path = await dialogs.show((close) => (
    <FilePicker title={title} items={items} onClose={close} />
  ));
  return path && link(path);
}

/** What can be done with a resource field, as menu items. */
export function resourceMenu({ field, value, detail }, editing) {
  const { workspace, dialogs } = editing;
  const { inspector } = workspace;
  const isScript = field.name === 'script';

  async function create() {
    const items = newResourceChoices(workspace, field.className);
    const choice =
      items.length === 1
        ? items[0]
        : await pickFromTree(dialogs, { title: `New ${field.title}`, items });
    if (!choice) return;
    inspector.set(field.name, (_, subject) => resourceOfChoice(choice, subject));
    if (choice.isCode) await workspace.open(inspector.valueOf(field.name).value);
    else editing.enter();
  }

  async function load() {
    const picked = await pickResourceFile(editing, field, value.value);
    if (picked) editing.set(picked);
  }

  function askPath(title, name, extension) {
    const place = { folder: folderOf(inspector.page().path), name: snakeCase(name), extension };
    return dialogs.show((close) => (
      <SaveAsDialog title={title} {...saveAsOptions(workspace, place)} onClose={close} />
    ));
  }

  async function saveAs() {
    const path = await askPath('Save Resource', detail.type, 'tres');
    if (path) await inspector.saveAs(field.name, path);
  }

  async function createScript() {
    const [{ node, type }] = inspector.subjects();
    const path = await askPath('New Script', node?.name ?? type, 'gd');
    if (!path) return;
    await workspace.scripts.create(path, type);
    inspector.set(field.name, link(path));
    await workspace.open(path);
  }

  return [
    isScript && { label: 'New Script', icon: 'text-box-plus-outline', onPress: createScript },
    { label: isScript ? 'New Built-in Script' : 'New', icon: 'plus', onPress: create },
    { label: 'Load', icon: 'folder-open-outline', onPress: load },
    detail && { label: 'Clear', icon: 'close-circle-outline', onPress: () => editing.set(NIL) },
    detail?.isCopyable && {
      label: 'Make Unique',
      icon: 'link-variant-off',
      onPress: () => inspector.makeUnique(field.name),
    },
    detail?.isCopyable && { label: 'Save as File', icon: 'content-save-outline', onPress: saveAs },
  ];
}
