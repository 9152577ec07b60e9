import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import FilePicker from '../../../components/FilePicker';
import { fileChoices } from '../../../core/files/choices';
import { space } from '../../../global/theme';
import { pickTypedValue } from '../field-menu';
import { useRowWidth } from '../use-inspector';

const ROOM_FOR_ICON = 150;

// What a list needs to know before it can make an item.
const QUESTIONS = {
  name: ({ workspace, dialogs }, { label, list }) =>
    dialogs.prompt({
      title: label,
      confirmLabel: 'Add',
      validate: (name) => workspace.inspector.itemProblem(list, name),
    }),
  file: ({ workspace, dialogs }, { label }) =>
    dialogs.show((close) => (
      <FilePicker
        title={label}
        items={fileChoices(workspace, { kinds: ['script', 'scene'] })}
        onClose={close}
      />
    )),
};

const COMMANDS = {
  async 'add-item'(editing, field) {
    const seed = await QUESTIONS[field.asks]?.(editing, field);
    if (seed || !field.asks) editing.workspace.inspector.addItem(field.list, seed);
  },
  async 'add-metadata'(editing, { label }) {
    const { inspector } = editing.workspace;
    const name = await editing.dialogs.prompt({
      title: label,
      confirmLabel: 'Next',
      validate: inspector.metadataProblem,
    });
    const value = name && (await pickTypedValue(editing));
    if (value) inspector.addMetadata(name, value);
  },
  'add-import': ({ workspace }, { mediaPath }) => workspace.inspector.addImportFile(mediaPath),
};

export default function ButtonEditor({ row: { field }, editing }) {
  const icon = useRowWidth() >= ROOM_FOR_ICON ? 'plus' : undefined;
  const run = () => editing.dialogs.attempt(() => COMMANDS[field.command](editing, field));
  return (
    <Button kind="quiet" icon={icon} label={field.label} style={styles.button} onPress={run} />
  );
}

const styles = StyleSheet.create({
  button: { marginVertical: space.xs, paddingHorizontal: space.xs },
});
