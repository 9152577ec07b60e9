import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Dialog from '../../components/Dialog';
import PillTabs from '../../components/PillTabs';
import TextField from '../../components/TextField';
import { useDialogs } from '../../components/use-dialogs';
import { folderNameFor } from '../../core/projects/names';
import { useServices } from '../../global/hooks';
import { space, type } from '../../global/theme';

const TEMPLATES = [
  { value: '2d', label: '2D', icon: 'vector-square' },
  { value: '3d', label: '3D', icon: 'cube-outline' },
];

export default function NewProjectDialog({ onClose }) {
  const { projects } = useServices();
  const { attempt } = useDialogs();
  const [name, setName] = useState('');
  const [typedFolder, setTypedFolder] = useState(null);
  const [template, setTemplate] = useState('2d');
  const [step, setStep] = useState('editing');

  const folder = typedFolder ?? (name.trim() && folderNameFor(name.replace(/[()]/g, '')));
  const problems = projects.newProblems({ name, folder });
  const tried = step === 'refused';

  async function create() {
    if (step === 'creating') return;
    if (problems.name || problems.folder) return setStep('refused');
    setStep('creating');
    const project = await attempt(() => projects.create({ name, folder, template }));
    if (project) onClose(project);
    else setStep('refused');
  }

  return (
    <Dialog
      title="New project"
      width={620}
      holdsInput={name !== ''}
      onClose={onClose}
      bodyStyle={styles.fields}
      actions={[
        { label: 'Cancel', onPress: () => onClose() },
        { label: 'Create', busy: step === 'creating', onPress: create },
      ]}
    >
      <TextField
        autoFocus
        label="Name"
        placeholder="My Game"
        autoCapitalize="words"
        value={name}
        error={tried || name ? problems.name : null}
        onChangeText={setName}
        onSubmitEditing={create}
        style={styles.field}
      />
      <TextField
        label="Folder"
        hint="Inside Projects"
        value={folder}
        error={step !== 'creating' && (tried || folder) ? problems.folder : null}
        onChangeText={setTypedFolder}
        onSubmitEditing={create}
        style={styles.field}
      />
      <View style={styles.template}>
        <Text style={type.label}>Template</Text>
        <PillTabs tabs={TEMPLATES} value={template} onChange={setTemplate} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap' },
  field: { flex: 1, minWidth: 150 },
  template: { gap: space.xs },
});
