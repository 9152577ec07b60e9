import FilePicker from '../../components/FilePicker';
import { pickFromTree } from '../../components/pick-from-tree';
import SaveAsDialog from '../../components/SaveAsDialog';
import { fileChoices, saveAsOptions } from '../../core/files/choices';
import { NIL } from '../../core/formats/variant';
import { fileFits } from '../../core/inspector/file-types';
import { link } from '../../core/inspector/links';
import { newResourceChoices, resourceOfChoice } from '../../core/inspector/resources';
import { snakeCase } from '../../core/inspector/values/words';
import { folderOf } from '../../core/projects/res-paths';

/** Asks for a file that holds a resource of this class, and gives a link to it. */
export async function pickResourceFile({ workspace, dialogs }, className, current) {
  const accept = (entry) => fileFits(workspace, entry, className);
  const items = fileChoices(workspace, { accept, current });
  const title = `Load ${className.split(',')[0] || 'Resource'}`;
  const path = await dialogs.show((close) => (
    <FilePicker title={title} items={items} onClose={close} />
  ));
  return path && link(path);
}

/** What can be done with a resource field, as menu items. */
export function resourceMenu({ field, value, detail }, editing) {
  const { workspace, dialogs } = editing;
  const { inspector } = workspace;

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
    const picked = await pickResourceFile(editing, field.className, value.value);
    if (picked) editing.set(picked);
  }

  async function saveAs() {
    const place = {
      folder: folderOf(inspector.page().path),
      name: snakeCase(detail.type),
      extension: 'tres',
    };
    const path = await dialogs.show((close) => (
      <SaveAsDialog title="Save Resource" {...saveAsOptions(workspace, place)} onClose={close} />
    ));
    if (path) await inspector.saveAs(field.name, path);
  }

  return [
    { label: 'New', icon: 'plus', onPress: create },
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
