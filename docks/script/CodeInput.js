import { useLayoutEffect } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { syntax } from '../../global/theme';

// A browser's input takes new text at once. A phone's has it, or has refused it, within this time.
const SETTLE_MS = 120;

/**
 * The text input, invisible but for its caret and selection, over the coloured lines. Coloured
 * children would not do: only `value` reaches a phone's input together with its selection.
 */
export default function CodeInput({ editor, input, style, ...props }) {
  useLayoutEffect(() => {
    if (Platform.OS === 'web') return editor.input.settle();
    const timer = setTimeout(editor.input.settle, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [editor, input]);

  return (
    <TextInput
      aria-label="Code"
      multiline
      dir="ltr"
      value={input.value}
      selection={input.selection}
      onChangeText={editor.input.changeText}
      onSelectionChange={({ nativeEvent }) => editor.input.changeSelection(nativeEvent.selection)}
      allowFontScaling={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      disableFullscreenUI
      scrollEnabled={false}
      rejectResponderTermination={false}
      textBreakStrategy="simple"
      keyboardAppearance="dark"
      cursorColor={syntax.caret}
      selectionHandleColor={syntax.function}
      // iOS draws its caret in this colour, and thins it for the selection by itself.
      selectionColor={Platform.OS === 'ios' ? syntax.function : syntax.selection}
      style={[style, styles.input]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    paddingTop: 0,
    paddingBottom: 0,
    textAlignVertical: 'top',
    color: syntax.unseen,
    ...Platform.select({
      web: { caretColor: syntax.caret, outlineStyle: 'none', overflow: 'hidden' },
    }),
  },
});
