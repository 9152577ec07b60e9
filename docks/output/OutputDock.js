import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import IconButton from '../../components/IconButton';
import PillTabs from '../../components/PillTabs';
import { useDialogs } from '../../components/use-dialogs';
import { describeError } from '../../core/engine/output';
import { useWorkspace } from '../../global/hooks';
import { colors, space } from '../../global/theme';
import ErrorList from './ErrorList';
import PrintedLines from './PrintedLines';

/** `onOpened` is called once a tapped error's file is open. */
export default function OutputDock({ onOpened }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const { errors, lines } = useStore(workspace.output.store);
  const [chosen, setChosen] = useState(null);
  const tab = chosen ?? (errors.length === 0 && lines.length > 0 ? 'output' : 'errors');
  const isEmpty = (tab === 'errors' ? errors : lines).length === 0;
  const tabs = [
    { value: 'errors', label: errors.length > 0 ? `Errors (${errors.length})` : 'Errors' },
    { value: 'output', label: 'Output' },
  ];

  const open = ({ file, line }) =>
    dialogs.attempt(async () => {
      await workspace.open(file, line ? { line } : {});
      onOpened?.();
    });

  const copy = () =>
    dialogs.attempt(async () => {
      const rows = tab === 'errors' ? errors.map(describeError) : lines.map(({ text }) => text);
      await workspace.services.clipboard.write(rows.join('\n'));
      dialogs.toast('Copied');
    });

  return (
    <View style={styles.dock}>
      <ScrollView horizontal style={styles.header} contentContainerStyle={styles.tools}>
        <PillTabs tabs={tabs} value={tab} onChange={setChosen} style={styles.tabs} />
        <IconButton
          icon="content-copy"
          label={`Copy ${tab}`}
          size={20}
          disabled={isEmpty}
          onPress={copy}
        />
        <IconButton
          icon="broom"
          label="Clear errors and output"
          disabled={isEmpty}
          onPress={workspace.output.clear}
        />
      </ScrollView>
      {tab === 'errors' ? (
        <ErrorList errors={errors} onOpen={open} />
      ) : (
        <PrintedLines lines={lines} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, backgroundColor: colors.surface },
  header: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tools: { flexGrow: 1, paddingLeft: space.sm },
  tabs: { marginRight: 'auto' },
});
