import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useDialogs } from '../../components/use-dialogs';
import { isTablet } from '../../core/app/dock-layout';
import { lineStart, wordAround } from '../../core/script/editing/caret-moves';
import { caretAt } from '../../core/script/editing/typing';
import { useWorkspace } from '../../global/hooks';
import CodeView from './CodeView';
import FindBar from './FindBar';
import KeyboardToolbar from './KeyboardToolbar';
import { createScriptActions, shortcutOf } from './script-actions';
import ScriptTabs from './ScriptTabs';
import Suggestions from './Suggestions';
import { useFind } from './use-find';
import { useTypingField } from './use-typing-field';

// A browser moves the focus to whatever is pressed, which would put the keyboard away.
const KEEP_FOCUS = Platform.select({
  web: {
    onMouseDown: (event) => event.target.matches('input, textarea') || event.preventDefault(),
  },
});

/** One open text with its tabs, find bar, suggestions and keyboard toolbar. */
export default function ScriptPane({ editor }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const { tabs } = workspace;
  const input = useRef(null);
  const [field, propsFor] = useTypingField();
  const [taps, setTaps] = useState(0);
  const find = useFind(editor);
  const typing = useStore(tabs.store, (state) => state.typing);
  const reveal = useStore(tabs.store, (state) => state.views[editor.path]?.reveal);
  const isCramped = !isTablet(useWindowDimensions());
  const actions = useMemo(
    () => createScriptActions({ workspace, dialogs, editor, openFind: find.open }),
    [workspace, dialogs, editor, find.open],
  );

  useEffect(() => {
    if (!reveal) return;
    editor.select(lineStart(editor, reveal.line));
    tabs.setView(editor.path, { reveal: undefined });
  }, [tabs, editor, reveal]);

  // The input gets the focus only once it has the tapped place, or it would scroll to the old one.
  useEffect(() => {
    if (taps > 0) input.current.focus();
  }, [taps]);

  function onTap(offset) {
    editor.select(caretAt(offset));
    if (isCramped) find.close();
    setTaps(taps + 1);
  }

  function onHold(offset) {
    editor.select(wordAround(editor.buffer, offset));
    const word = editor.selectedText();
    const items = [
      word && editor.assistant && actions.goToDefinition,
      ...(word ? [actions.find, actions.searchFiles, actions.copy] : []),
      actions.paste,
      actions.comment,
      actions.deleteLines,
      {
        label: word ? 'Select' : 'Type here',
        icon: 'cursor-text',
        onPress: () => setTaps(taps + 1),
      },
    ];
    workspace.services.haptics.tick();
    dialogs.menu({ title: word || `Line ${editor.buffer.lineAt(offset) + 1}`, items });
  }

  function closeFind() {
    if (field === 'find') Keyboard.dismiss();
    // A field that is taken away reports no blur.
    propsFor('find').onBlur();
    find.close();
  }

  function onKeyPress(event) {
    editor.input.noteKey(event.nativeEvent.key);
    const action = actions[shortcutOf(event.nativeEvent)];
    if (!action) return;
    event.preventDefault();
    action.onPress();
  }

  return (
    <View style={styles.pane} {...KEEP_FOCUS}>
      {!(typing && isCramped) && <ScriptTabs editor={editor} actions={actions} />}
      {find.openings > 0 && (
        <FindBar editor={editor} find={find} fieldProps={propsFor('find')} onClose={closeFind} />
      )}
      <CodeView
        {...{ editor, field, onTap, onHold }}
        matches={find.matches}
        inputProps={{ ref: input, onKeyPress, ...propsFor('code') }}
      />
      {field === 'code' && editor.assistant && <Suggestions editor={editor} />}
      {field === 'code' && <KeyboardToolbar editor={editor} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
