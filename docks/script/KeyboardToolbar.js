import { memo, useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import { useWorkspace } from '../../global/hooks';
import { dark, fonts, opacity, radius, sizes, space } from '../../global/theme';

const REPEAT_MS = 60;
const FIRST_KEYS = ['indent', 'outdent', 'left', 'right'];
const LAST_KEYS = [
  'up',
  'down',
  'comment',
  'moveUp',
  'moveDown',
  'duplicate',
  'deleteLines',
  'find',
];
// The most used first, since a small phone shows only six without scrolling.
const SYMBOLS = [...'_(.:="$),[]-+*/<>!#@%{}\'&|\\;^~', '->', ':='];

/** The row above the keyboard. `actions` are those of createScriptActions. */
function KeyboardToolbar({ editor, actions }) {
  const { documents } = useWorkspace();
  const canUndo = useStore(documents.store, () => documents.canUndo(editor.path));
  const canRedo = useStore(documents.store, () => documents.canRedo(editor.path));
  const repeat = useRef(null);
  const stopRepeating = () => clearInterval(repeat.current);
  useEffect(() => stopRepeating, []);

  function actionKey(name, disabled) {
    const { label, icon, onPress, repeats } = actions[name];
    const held = repeats && {
      delayLongPress: 300,
      onLongPress: () => (repeat.current = setInterval(onPress, REPEAT_MS)),
      onPressOut: stopRepeating,
    };
    return <IconButton key={name} onDark {...{ label, icon, onPress, disabled }} {...held} />;
  }

  return (
    <View role="toolbar" aria-label="Keyboard toolbar" style={styles.bar}>
      {actionKey('undo', !canUndo)}
      {actionKey('redo', !canRedo)}
      {actionKey('paste')}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.keys}
      >
        {FIRST_KEYS.map((name) => actionKey(name))}
        {SYMBOLS.map((symbol) => (
          <Pressable
            key={symbol}
            role="button"
            aria-label={`Type ${symbol}`}
            style={styles.key}
            onPress={() => editor.type(symbol)}
          >
            {({ pressed }) => (
              <View style={[styles.cap, pressed && styles.pressed]}>
                <Label style={styles.symbol}>{symbol}</Label>
              </View>
            )}
          </Pressable>
        ))}
        {LAST_KEYS.map((name) => actionKey(name))}
      </ScrollView>
      <Pressable
        role="button"
        aria-label="Done"
        style={({ pressed }) => [styles.done, pressed && styles.pressed]}
        onPress={actions.done.onPress}
      >
        <Label style={styles.doneLabel}>Done</Label>
      </Pressable>
    </View>
  );
}

export default memo(KeyboardToolbar);

const styles = StyleSheet.create({
  bar: {
    height: sizes.target,
    flexDirection: 'row',
    backgroundColor: dark.panel,
    userSelect: 'none',
  },
  keys: { flex: 1, borderLeftWidth: 1, borderRightWidth: 1, borderColor: dark.border },
  key: { width: sizes.target, paddingVertical: 5, paddingHorizontal: 3 },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.base,
    backgroundColor: dark.raised,
  },
  pressed: { opacity: opacity.pressed },
  symbol: {
    fontFamily: fonts.mono,
    fontSize: 17,
    color: dark.text,
  },
  done: { justifyContent: 'center', paddingHorizontal: space.md },
  doneLabel: { fontSize: 16, fontWeight: 'bold', color: dark.accent },
});
