import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { countOf, formatBytes } from '../../core/amounts';
import { card, colors, space, type } from '../../global/theme';

/** Follows an import job. `onClose(project)` means that the user wants it opened. */
export default function ImportSheet({ job, onClose }) {
  const { state, name, choices, fileCount, bytes, totalBytes, warnings, project, error } = useStore(
    job.store,
  );
  const dismiss = (label) => ({ label, kind: 'quiet', onPress: () => onClose() });

  if (state === 'failed') {
    return (
      <Dialog
        title={`${name} was not imported`}
        tone="error"
        onClose={onClose}
        actions={[dismiss('Close')]}
      >
        {error.split('\n').map((line) => (
          <Text key={line} style={type.paragraph}>
            {line}
          </Text>
        ))}
      </Dialog>
    );
  }

  if (state === 'choosing') {
    return (
      <Dialog
        title="Which project?"
        message={`${name} holds ${countOf(choices.length, 'project')}.`}
        bodyStyle={styles.body}
        onClose={onClose}
        actions={[dismiss('Cancel')]}
      >
        {choices.map((folder) => (
          <Row
            key={folder}
            icon="folder-outline"
            title={folder}
            style={card}
            onPress={() => job.choose(folder)}
          />
        ))}
      </Dialog>
    );
  }

  const ofTotal = project ? '' : ` of ${formatBytes(totalBytes)}`;
  return (
    <Dialog
      holdsInput
      width={warnings.length > 2 ? 620 : 480}
      title={project ? `Imported ${project.name}` : `Importing ${name}`}
      tone={project ? 'success' : undefined}
      bodyStyle={styles.body}
      onClose={onClose}
      actions={
        project
          ? [dismiss('Done'), { label: 'Open', onPress: () => onClose(project) }]
          : [dismiss('Cancel')]
      }
    >
      <ProgressBar
        label="Import"
        value={project ? 1 : bytes / totalBytes}
        color={project ? colors.success : colors.accent}
      />
      {fileCount === 0 ? (
        <View style={styles.counts}>
          <Text style={type.body}>Looking for the project…</Text>
          <ActivityIndicator color={colors.accent} />
        </View>
      ) : (
        <View style={styles.counts}>
          <Text style={type.body}>{countOf(fileCount, 'file')}</Text>
          <Text style={type.body}>{`${formatBytes(bytes)}${ofTotal} copied`}</Text>
        </View>
      )}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  counts: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
