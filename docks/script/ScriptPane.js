import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useDialogs } from '../../components/use-dialogs';
import { lineStart } from '../../core/script/editing/caret-moves';
import { findMatches } from '../../core/script/find';
import { useWorkspace } from '../../global/hooks';
import CodeView from './CodeView';
import FindBar from './FindBar';
import KeyboardToolbar from './KeyboardToolbar';
import { createScriptActions, shortcutOf } from './script-actions';
import { selectedQuery } from './script-dialogs';
import ScriptTabs from './ScriptTabs';
import Suggestions from './Suggestions';

// Long enough for the focus to pass from one field to another without the docks coming back.
const HANDOVER_MS = 60;

// A browser moves the focus to whatever is pressed, which would put the keyboard away.
const KEEP_FOCUS = Platform.select({
  web: {
    onMouseDown: (event) => event.target.matches('input, textarea') || event.preventDefault(),
  },
});

/** Which field is typed in: 'code', 'find' or null. The docks give way while there is one. */
function useTypingField() {
  const { tabs } = useWorkspace();
  const [field, setField] = useState(null);

  useEffect(() => {
    if (field) return tabs.setTyping(true);
    const timer = setTimeout(() => tabs.setTyping(false), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [tabs, field]);

  useEffect(() => {
    // Android's Back hides the keyboard and leaves the field focused.
    const hiding =
      Platform.OS === 'android' &&
      Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => {
      if (hiding) hiding.remove();
      tabs.setTyping(false);
    };
  }, [tabs]);

  const propsFor = (name) => ({
    onFocus: () => setField(name),
    onBlur: () => setField((current) => (current === name ? null : current)),
  });
  return [field, propsFor];
}

/** One open text with its tabs, find bar, suggestions and keyboard toolbar. */
export default function ScriptPane({ editor }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const { tabs } = workspace;
  const input = useRef(null);
  const [field, propsFor] = useTypingField();
  const [taps, setTaps] = useState(0);
  const [search, setSearch] = useState(null);
  const typing = useStore(tabs.store, (state) => state.typing);
  const reveal = useStore(tabs.store, (state) => state.views[editor.path]?.reveal);
  const searched = useStore(editor.store, (state) => search && state.text);
  const matches = useMemo(() => (search ? findMatches(searched, search) : []), [searched, search]);

  const actions = useMemo(() => {
    const openFind = () =>
      setSearch((open) => ({ ...open, query: selectedQuery(editor) || (open?.query ?? '') }));
    return createScriptActions({ workspace, dialogs, editor, openFind });
  }, [workspace, dialogs, editor]);

  useEffect(() => {
    if (!reveal) return;
    editor.select(lineStart(editor, reveal.line));
    tabs.setView(editor.path, { reveal: undefined });
  }, [tabs, editor, reveal]);

  // The input gets the focus only once it has the tapped place, or it would scroll to the old one.
  useEffect(() => {
    if (taps > 0) input.current.focus();
  }, [taps]);

  function onKeyPress(event) {
    editor.input.noteKey(event.nativeEvent.key);
    const action = actions[shortcutOf(event.nativeEvent)];
    if (!action) return;
    event.preventDefault();
    action.onPress();
  }

  return (
    <View style={styles.pane} {...KEEP_FOCUS}>
      {!typing && <ScriptTabs editor={editor} actions={actions} />}
      {search && (
        <FindBar
          {...{ editor, search, matches }}
          fieldProps={propsFor('find')}
          onSearch={setSearch}
          onClose={() => {
            Keyboard.dismiss();
            propsFor('find').onBlur();
            setSearch(null);
          }}
        />
      )}
      <CodeView
        {...{ editor, matches }}
        focused={field === 'code'}
        onTap={() => setTaps(taps + 1)}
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
