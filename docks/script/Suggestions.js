import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import { useWorkspace } from '../../global/hooks';
import { dark, opacity, radius, sizes, space, syntax, type } from '../../global/theme';

// Among more choices than these, only the first has room for its signature.
const FEW_CHOICES = 4;

const KINDS = {
  variable: { icon: 'cube-outline', color: syntax.member },
  function: { icon: 'function', color: syntax.function },
  constant: { icon: 'lock-outline', color: syntax.constant },
  signal: { icon: 'access-point', color: syntax.annotation },
  type: { icon: 'shape-outline', color: syntax.type },
  keyword: { icon: 'code-tags', color: syntax.keyword },
  node: { icon: 'file-tree-outline', color: syntax.nodePath },
  action: { icon: 'gamepad-variant-outline', color: syntax.string },
  file: { icon: 'file-outline', color: syntax.string },
};

/** Floats over the foot of the code: completions as chips, or else the signature of the open call. */
export default function Suggestions({ editor }) {
  const state = useStore(editor.store);
  useStore(useWorkspace().scripts.symbols.store);
  const { choices, hint } = editor.assistant.suggest(state);
  if (choices.length === 0 && !hint) return null;

  return (
    <ScrollView
      key={choices[0]?.label}
      horizontal
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {choices.map((choice, index) => (
        <Pressable
          key={choice.label}
          role="button"
          aria-label={`Insert ${choice.label}`}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          onPress={() => editor.accept(choice)}
        >
          <View style={styles.chip}>
            <Icon name={KINDS[choice.kind].icon} color={KINDS[choice.kind].color} size={16} />
            <Label style={styles.name}>{choice.label}</Label>
            {choice.detail && (index === 0 || choices.length <= FEW_CHOICES) ? (
              <Label style={[styles.detail, styles.short]}>{choice.detail}</Label>
            ) : null}
          </View>
        </Pressable>
      ))}
      {choices.length === 0 && (
        <View style={styles.target}>
          <View style={[styles.chip, styles.hint]}>
            <Label style={styles.detail}>
              {hint.before}
              <Text style={styles.parameter}>{hint.active}</Text>
              {hint.after}
            </Label>
          </View>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    bottom: sizes.target,
    right: 0,
    backgroundColor: dark.ground,
    userSelect: 'none',
  },
  row: { gap: 6, paddingHorizontal: 6 },
  target: { height: sizes.target, paddingVertical: 5 },
  pressed: { opacity: opacity.pressed },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: dark.panel,
    borderWidth: 1,
    borderColor: dark.border,
  },
  hint: { borderRadius: radius.base, backgroundColor: dark.ground },
  name: { ...type.code, color: dark.text },
  detail: { ...type.caption, color: dark.caption },
  short: { maxWidth: 220 },
  parameter: { fontWeight: 'bold', color: dark.text },
});
