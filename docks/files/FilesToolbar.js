import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import SearchField from '../../components/SearchField';
import { useWorkspace } from '../../global/hooks';
import { dockBar, sizes, space, type } from '../../global/theme';

const ROOMY_WIDTH = 210;

export default function FilesToolbar({ view, width, actions }) {
  const { browser } = useWorkspace().fileOps;
  const [searching, setSearching] = useState(false);
  const { query, selecting, selection } = view;
  const isRoomy = width >= ROOMY_WIDTH;
  const showsField = isRoomy || searching || query !== '';

  if (selecting) {
    return (
      <View style={dockBar}>
        <IconButton icon="close" label="Stop selecting" onPress={browser.stopSelecting} />
        <Label aria-label={`${selection.length} selected`} style={styles.count}>
          {width >= 4 * sizes.target ? `${selection.length} selected` : selection.length}
        </Label>
        <IconButton
          icon="dots-vertical"
          label="Actions for the selected files"
          disabled={selection.length === 0}
          onPress={() => actions.showMenu(selection)}
        />
      </View>
    );
  }

  return (
    <View style={[dockBar, showsField && styles.padded]}>
      {showsField ? (
        <SearchField
          label="Find files"
          autoFocus={searching}
          {...((!isRoomy || query !== '') && { icon: null })}
          value={query}
          style={styles.field}
          onChangeText={browser.setQuery}
          onBlur={() => setSearching(false)}
        />
      ) : (
        <IconButton
          icon="magnify"
          label="Find files"
          style={styles.first}
          onPress={() => setSearching(true)}
        />
      )}
      {(isRoomy || !showsField) && (
        <>
          <IconButton
            icon="plus"
            label="New or add files"
            onPress={() => actions.showNewMenu(view.folder)}
          />
          <IconButton icon="dots-vertical" label="File options" onPress={actions.showViewMenu} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: 2 },
  first: { marginRight: 'auto', flexShrink: 1 },
  field: { flex: 1, marginHorizontal: space.xs },
  count: { ...type.strong, flex: 1, textAlign: 'center' },
});
