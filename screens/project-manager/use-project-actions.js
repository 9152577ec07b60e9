import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDialogs } from '../../components/use-dialogs';
import { useOneAtATime } from '../../components/use-one-at-a-time';
import { EXAMPLES } from '../../core/projects/examples';
import { useServices } from '../../global/hooks';
import { askHowToOpen } from '../trust';
import ExportSheet from './ExportSheet';
import ImportSheet from './ImportSheet';
import NewProjectDialog from './NewProjectDialog';

export function useProjectActions() {
  const { projects, editor, pickers, share } = useServices();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const [oneOpen, oneCopy] = [useOneAtATime(), useOneAtATime()];
  const [openingId, setOpeningId] = useState(null);

  const open = oneOpen(async ({ id }, way) => {
    const project = await projects.recheck(id);
    if (!project.canOpen) {
      const title = `${project.name} can’t be opened`;
      return dialogs.alert({ title, tone: 'error', message: project.problem });
    }
    const chosen = way ?? (await askHowToOpen(dialogs, project));
    if (!chosen) return;
    setOpeningId(id);
    try {
      if (chosen === 'normal' && !project.trusted) await projects.trust(id);
      await editor.open(id, { recovery: chosen === 'recovery' });
      dialogs.hideToast();
      navigation.navigate('Editor');
    } finally {
      setOpeningId(null);
    }
  });

  async function create() {
    const project = await dialogs.show((close) => <NewProjectDialog onClose={close} />);
    if (project) await open(project);
  }

  const copyExample = oneCopy(async (example) => {
    const project = await projects.copyExample(example.id);
    const action = { label: 'Open', onPress: () => open(project) };
    dialogs.toast(`Copied to your projects as “${project.name}”`, { action });
  });

  async function importFrom(pick) {
    const picked = await pick();
    if (!picked) return;
    const job = projects.startImport(picked);
    const project = await dialogs.show((close) => <ImportSheet job={job} onClose={close} />);
    if (project) await open(project);
    else job.cancel();
  }

  async function exportZip({ id, name }) {
    const job = projects.startExport(id);
    const { zipPath, error } = await dialogs
      .show((close) => {
        job.finished.then(close);
        return <ExportSheet name={name} job={job} />;
      })
      .then(() => job.finished);
    if (error) dialogs.alert({ title: `${name} was not exported`, tone: 'error', message: error });
    else dialogs.attempt(() => share(zipPath));
  }

  async function rename(project) {
    const name = await dialogs.prompt({
      title: 'Rename project',
      message: 'Its folder is renamed too.',
      value: project.name,
      confirmLabel: 'Rename',
      autoCapitalize: 'words',
      validate: (text) => projects.renameProblem(project.id, text),
    });
    if (name !== undefined && name !== project.name) await projects.rename(project.id, name);
  }

  async function remove(project) {
    const confirmed = await dialogs.confirm({
      title: `Delete ${project.name}?`,
      message: `The folder ${project.folderPath} and everything in it will be removed from this device. This can’t be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await projects.remove(project.id);
  }

  const showMenu = (project) =>
    dialogs.menu({
      title: project.name,
      items: [
        { label: 'Open', icon: 'folder-open-outline', onPress: () => open(project) },
        {
          label: 'Open in Recovery',
          icon: 'shield-outline',
          onPress: () => open(project, 'recovery'),
        },
        { label: 'Rename', icon: 'pencil-outline', onPress: () => rename(project) },
        { label: 'Export ZIP', icon: 'export-variant', onPress: () => exportZip(project) },
        { label: 'Delete', destructive: true, onPress: () => remove(project) },
      ],
    });

  const chooseSource = () =>
    dialogs.menu({
      title: 'Import a copy of a project',
      items: [
        {
          label: 'ZIP file',
          icon: 'folder-zip-outline',
          onPress: () => importFrom(pickers.pickZip),
        },
        { label: 'Folder', icon: 'folder-outline', onPress: () => importFrom(pickers.pickFolder) },
      ],
    });

  const chooseExample = () =>
    dialogs.menu({
      title: 'Copy Example',
      items: EXAMPLES.map((example) => ({
        label: example.title,
        icon: 'content-copy',
        onPress: () => copyExample(example),
      })),
    });

  return { openingId, open, create, import: chooseSource, copyExample, chooseExample, showMenu };
}
