import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import TextField from '../../components/TextField';
import { useDialogs } from '../../components/use-dialogs';
import { countOf } from '../../core/amounts';
import { straightQuotes } from '../../core/script/editing/smart-punctuation';
import { findMatches, nextMatch, replaceMatches } from '../../core/script/find';
import { colors, space, type } from '../../global/theme';

/** `find` comes from useFind. The current match is the one that is selected. */
export default function FindBar({ editor, find, onClose, fieldProps }) {
  const { search, matches, openings } = find;
  const field = useRef(null);
  const dialogs = useDialogs();
  const selection = useStore(editor.store, (state) => state.selection);
  const [replacement, setReplacement] = useState(null);
  const isReplacing = replacement !== null;
  const current = matches.findIndex(
    ({ start, end }) => start === selection.start && end === selection.end,
  );
  const disabled = matches.length === 0;

  useEffect(() => field.current.focus(), [openings]);

  function go(direction, wanted = search) {
    const match = nextMatch(findMatches(editor.buffer.text, wanted), editor.selection, direction);
    if (match) editor.select(match);
  }

  function change(patch) {
    find.setSearch({ ...search, ...patch });
    go(0, { ...search, ...patch });
  }

  function replaceCurrent() {
    if (current >= 0) editor.run('Replace', replaceMatches, [matches[current]], replacement);
    go(0);
  }

  function replaceAll() {
    editor.run('Replace all', replaceMatches, matches, replacement);
    dialogs.toast(`Replaced in ${countOf(matches.length, 'place')}.`);
  }

  const option = (key, icon, label) => (
    <IconButton
      {...{ icon, label }}
      active={search[key]}
      onPress={() => change({ [key]: !search[key] })}
    />
  );

  return (
    <View style={styles.bar}>
      <View style={styles.group}>
        <TextField
          {...fieldProps}
          ref={field}
          selectTextOnFocus
          hideLabel
          mono
          label="Find"
          placeholder="Find"
          returnKeyType="search"
          blurOnSubmit={false}
          style={styles.field}
          value={search.query}
          onChangeText={(text) => change({ query: straightQuotes(search.query, text) })}
          onSubmitEditing={() => go(1)}
        >
          {search.query ? (
            <Label aria-live="polite" style={styles.count}>
              {current < 0 ? matches.length || 'None' : `${current + 1}/${matches.length}`}
            </Label>
          ) : null}
        </TextField>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          disabled={disabled}
          onPress={() => go(-1)}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          disabled={disabled}
          onPress={() => go(1)}
        />
      </View>
      {isReplacing && (
        <View style={styles.group}>
          <TextField
            {...fieldProps}
            hideLabel
            mono
            label="Replace with"
            placeholder="Replace with"
            style={styles.field}
            value={replacement}
            onChangeText={(text) => setReplacement(straightQuotes(replacement, text))}
          />
          <IconButton
            icon="check"
            label="Replace this match"
            disabled={disabled}
            onPress={replaceCurrent}
          />
          <IconButton
            icon="check-all"
            label="Replace all"
            disabled={disabled}
            onPress={replaceAll}
          />
        </View>
      )}
      <View style={styles.options}>
        {!isReplacing && option('matchCase', 'format-letter-case', 'Match case')}
        {!isReplacing && option('wholeWord', 'format-letter-matches', 'Whole words')}
        <IconButton
          icon="find-replace"
          label="Replace"
          active={isReplacing}
          onPress={() => setReplacement(isReplacing ? null : '')}
        />
        <IconButton icon="close" label="Close find" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 2,
    paddingVertical: 2,
    backgroundColor: colors.page,
  },
  group: { flexGrow: 1, flexBasis: 188, flexDirection: 'row', paddingLeft: space.xs },
  field: { flex: 1 },
  options: { flexDirection: 'row' },
  count: { ...type.caption, marginRight: space.sm },
});
