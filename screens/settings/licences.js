import { FlatList, StyleSheet, Text } from 'react-native';
import Dialog from '../../components/Dialog';
import PickerDialog from '../../components/PickerDialog';
import { colors, space, type } from '../../global/theme';

export const LICENCE_GROUPS = [
  { id: 'engine', title: 'Godot Engine and its parts' },
  { id: 'examples', title: 'Example games' },
  { id: 'fonts', title: 'Fonts and icons' },
  { id: 'libraries', title: 'Libraries' },
];

// `{ notices: [{ group, name, licence, parts }], texts }`, where a part is an index into `texts`.
// It is large, so it loads when it is first asked for.
const readNotices = () => require('../../assets/notices.json');

export function showLicence(dialogs, name) {
  const { notices, texts } = readNotices();
  const { parts } = notices.find((notice) => notice.name === name);
  return dialogs.show((close) => (
    <Dialog title={name} width={620} scroll={false} onClose={close}>
      <FlatList
        data={parts}
        keyExtractor={(_, index) => String(index)}
        contentContainerStyle={styles.page}
        renderItem={({ item }) => (
          <Text selectable style={styles.paragraph}>
            {texts[item]}
          </Text>
        )}
      />
    </Dialog>
  ));
}

export function browseLicences(dialogs, { id, title }) {
  const items = readNotices()
    .notices.filter(({ group }) => group === id)
    .map(({ name, licence }) => ({ title: name, subtitle: licence }));
  return dialogs.show((close) => (
    <PickerDialog
      title={title}
      items={items}
      onClose={(item) => (item ? showLicence(dialogs, item.title) : close())}
    />
  ));
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  paragraph: { ...type.paragraph, color: colors.caption },
});
