import { memo, useEffect, useRef } from 'react';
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

const Chip = memo(function Chip({ editor, label, kind, detail }) {
  // A key may have come in since the chip was drawn, so its edit is worked out now.
  function accept() {
    const choice = editor.assistant.suggest().choices.find((other) => other.label === label);
    if (choice) editor.accept(choice);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Insert ${label}`}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      onPress={accept}
    >
      <View style={styles.chip}>
        <Icon name={KINDS[kind].icon} color={KINDS[kind].color} size={16} />
        <Label style={styles.name}>{label}</Label>
        {detail ? <Label style={[styles.detail, styles.short]}>{detail}</Label> : null}
      </View>
    </Pressable>
  );
});

/** Floats over the foot of the code: completions as chips, or else the signature of the open call. */
export default function Suggestions({ editor }) {
  const state = useStore(editor.store);
  useStore(useWorkspace().scripts.symbols.store);
  const { choices, hint } = editor.assistant.suggest(state);
  const strip = useRef(null);
  const best = choices[0]?.label;
  useEffect(() => void strip.current?.scrollTo({ x: 0, animated: false }), [best]);
  if (choices.length === 0 && !hint) return null;

  return (
    <ScrollView
      ref={strip}
      horizontal
      aria-label="Suggestions"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {choices.map(({ label, kind, detail }, index) => (
        <Chip
          key={index}
          {...{ editor, label, kind }}
          detail={index === 0 || choices.length <= FEW_CHOICES ? detail : ''}
        />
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
