import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import TextField from '../../components/TextField';
import { dockBar, sizes, space, type } from '../../global/theme';

/** `buttons` stand in order of need: those that do not fit are left to the menu, which is last. */
export default function TreeToolbar({ width, buttons, note, filter, onFilter, onMenu }) {
  if (filter !== null) {
    return (
      <View style={styles.search}>
        <TextField
          autoFocus
          hideLabel
          role="searchbox"
          label="Filter nodes"
          placeholder="Name, type, group"
          returnKeyType="search"
          value={filter}
          onChangeText={onFilter}
        >
          <IconButton
            icon="close"
            label="Close filter"
            size={sizes.smallIcon}
            style={styles.close}
            onPress={() => onFilter(null)}
          />
        </TextField>
      </View>
    );
  }
  const room = Math.max(1, Math.floor((width + space.sm) / sizes.target) - 1);
  return (
    <View style={dockBar}>
      {buttons.slice(0, room).map((button) => (
        <IconButton key={button.label} {...button} />
      ))}
      <Label style={styles.note}>{note}</Label>
      <IconButton icon="dots-vertical" label="Node actions" onPress={onMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { ...type.caption, flex: 1 },
  search: { paddingHorizontal: space.xs, paddingBottom: 1 },
  close: { margin: -1 },
});
