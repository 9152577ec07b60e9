import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import FileTabs from '../../components/FileTabs';
import IconButton from '../../components/IconButton';
import { settleUnsaved } from '../../components/settle-unsaved';
import { useDialogs } from '../../components/use-dialogs';
import { nameSome } from '../../core/amounts';
import { fileName, folderOf } from '../../core/projects/res-paths';
import { fileOf } from '../../core/workspace/document-text';
import { useWorkspace } from '../../global/hooks';
import { dark, sizes } from '../../global/theme';

/** Files of the same name are told apart by their folders. */
function titleOf(path, open) {
  if (fileOf(path) !== path) return `${fileName(fileOf(path))} (built-in)`;
  const hasTwin = open.some((other) => other !== path && fileName(other) === fileName(path));
  return hasTwin ? `${fileName(folderOf(path))}/${fileName(path)}` : fileName(path);
}

function menuItems(editor, actions) {
  const section = (name, items) => items.map((item) => item && { ...item, section: name });
  return [
    ...section('Go', [
      editor.assistant && actions.goToDefinition,
      actions.goToLine,
      actions.searchFiles,
    ]),
    ...section('Edit', [
      { ...actions.copy, disabled: !editor.selectedText() },
      actions.comment,
      actions.duplicate,
      actions.moveUp,
      actions.moveDown,
      actions.matchIndentation,
    ]),
    ...section('Editor', [actions.openScript, actions.newScript, actions.textSize]),
  ];
}

/** The open texts, with the buttons of the one on show. */
export default function ScriptTabs({ editor, actions }) {
  const { documents, tabs } = useWorkspace();
  const dialogs = useDialogs();
  const open = useStore(tabs.store, (state) => state.texts);
  const current = useStore(tabs.store, (state) => state.textPath);
  const dirty = useStore(
    documents.store,
    useShallow(() => open.filter(documents.isDirty)),
  );

  async function close(path) {
    // Edits that another tab still shows need no decision yet.
    const others = [...tabs.store.getState().scenes, ...open.filter((other) => other !== path)];
    const unsaved = others.map(fileOf).includes(fileOf(path)) ? [] : documents.unsavedWith(path);
    const names = nameSome(unsaved.map(fileName));
    if (await settleUnsaved(dialogs, documents, unsaved, names)) tabs.closeText(path);
  }

  const button = ({ icon, label, onPress }) => <IconButton onDark {...{ icon, label, onPress }} />;
  const showMenu = () =>
    dialogs.menu({ title: titleOf(current, open), items: menuItems(editor, actions) });

  return (
    <View style={styles.bar}>
      <FileTabs
        label="Open scripts"
        tabs={open.map((path) => ({
          path,
          title: titleOf(path, open),
          dirty: dirty.includes(path),
        }))}
        current={current}
        onSelect={tabs.showText}
        onClose={(path) => dialogs.attempt(() => close(path))}
      >
        {editor?.assistant && button(actions.goToFunction)}
        {editor && button(actions.find)}
        {editor && button({ icon: 'dots-vertical', label: 'Script menu', onPress: showMenu })}
      </FileTabs>
    </View>
  );
}

const styles = StyleSheet.create({
  // The left dock's grip sits here, clear of the gutter.
  bar: { paddingLeft: sizes.target, backgroundColor: dark.panel },
});
