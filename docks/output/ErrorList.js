import { FlatList, Pressable, StyleSheet, Text, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import { describeError, placeOf } from '../../core/engine/output';
import { colors, sizes, space, tones, type } from '../../global/theme';
import RepeatCount from './RepeatCount';

const WORDS = { error: 'Error', warning: 'Warning' };

function ErrorRow({ error, onOpen }) {
  const { icon, color } = tones[error.severity];
  return (
    <Pressable
      role="button"
      aria-label={`${WORDS[error.severity]}: ${describeError(error)}`}
      disabled={!error.file}
      onPress={() => onOpen(error)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={icon} size={sizes.smallIcon} color={color} />
      <View style={styles.words}>
        <Text numberOfLines={6} style={styles.message}>
          {error.message}
        </Text>
        <Text style={type.caption}>
          <Text style={[type.label, { color }]}>{WORDS[error.severity]}</Text>
          {error.file ? `  ${placeOf(error)}` : ''}
        </Text>
      </View>
      <RepeatCount count={error.count} />
      {error.file ? (
        <Icon name="chevron-right" size={sizes.smallIcon} color={colors.caption} />
      ) : null}
    </Pressable>
  );
}

export default function ErrorList({ errors, onOpen }) {
  if (errors.length === 0) return <EmptyState compact icon={null} message="No errors" />;
  return (
    <FlatList
      data={errors}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <ErrorRow error={item} onOpen={onOpen} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  pressed: { backgroundColor: colors.pressed },
  words: { flex: 1, gap: 2 },
  message: { ...type.body, fontSize: 13 },
});
