import { pickFromTree } from '../../../components/pick-from-tree';
import { NIL, variant } from '../../../core/formats/variant';
import { nodeFieldChoices, pathFrom } from '../../../core/inspector/node-fields';
import FieldBox, { boxOf } from '../parts/FieldBox';
import Line from '../parts/Line';
import { askText } from './TextEditor';

/** A NodePath, or an exported node, which a scene stores as one. */
export default function NodeEditor({ row, editing }) {
  const { field, value } = row;
  const { workspace, dialogs } = editing;
  const typePath = () => askText(row, editing, 'NodePath');

  async function pick() {
    const choices = await nodeFieldChoices(workspace, field, value);
    if (!choices) return typePath();
    const picked = await pickFromTree(dialogs, { title: field.title, ...choices });
    return picked && editing.set((_, subject) => pathFrom(subject, picked.node));
  }

  const clear = () => editing.set(field.type === 'Object' ? NIL : variant('NodePath', ''));
  const openMenu = () =>
    editing.openMenu([
      { label: 'Type a Path', icon: 'pencil-outline', onPress: typePath },
      value.value && { label: 'Clear', icon: 'close-circle-outline', onPress: clear },
    ]);

  return (
    <Line row={row} editing={editing} onMenu={value.value ? openMenu : undefined}>
      <FieldBox
        {...boxOf(row, editing, value.value || 'Choose a node')}
        isFaint={!value.value || row.isMixed}
        icon="file-tree-outline"
        onPress={() => dialogs.attempt(pick)}
        onLongPress={openMenu}
      />
    </Line>
  );
}
