import { StyleSheet } from 'react-native';
import { colors, sizes } from '../global/theme';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label = 'Search', value, onChangeText, ...props }) {
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="magnify"
      label={label}
      placeholder={label}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      {...props}
    >
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={sizes.smallIcon}
          color={colors.caption}
          style={styles.clear}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </TextField>
  );
}

const styles = StyleSheet.create({
  clear: { margin: -1 },
});
