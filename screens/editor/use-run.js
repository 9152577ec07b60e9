import { useNavigation } from '@react-navigation/native';
import FilePicker from '../../components/FilePicker';
import { useDialogs } from '../../components/use-dialogs';
import { useOneAtATime } from '../../components/use-one-at-a-time';
import { fileChoices } from '../../core/files/choices';
import { useServices } from '../../global/hooks';
import { finishTyping } from '../../navigation/finish-typing';
import { warnOfUntrustedCode } from '../trust';

/** Run, with the checks before it: trust, the unlock and a main scene. */
export function useRun() {
  const { editor, entitlement, projects } = useServices();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const alone = useOneAtATime();
  const current = () => editor.store.getState().workspace;
  const isUnlocked = () => entitlement.store.getState().owned;

  async function leaveRecovery() {
    const { project } = current();
    if ((await warnOfUntrustedCode(dialogs, project)) !== 'normal') return;
    await projects.trust(project.id);
    const { opened } = await editor.reopen({ recovery: false });
    await opened;
  }

  const visitPaywall = () =>
    new Promise((resolve) => {
      const stopListening = navigation.addListener('focus', () => resolve(stopListening()));
      navigation.navigate('Paywall');
    });

  async function chooseMainScene(workspace) {
    await workspace.catalog.whenReady();
    const { scenePath } = workspace.tabs.store.getState();
    const scenes = fileChoices(workspace, { kinds: ['scene'], current: scenePath });
    const path = await dialogs.show((close) => (
      <FilePicker
        title="Choose a main scene"
        emptyMessage="This project has no scenes yet. Create one, then run it."
        items={scenes.sort((a, b) => b.selected - a.selected)}
        onClose={close}
      />
    ));
    if (path) await workspace.fileOps.setMainScene(path);
    return Boolean(path);
  }

  async function run(scenePath) {
    await finishTyping();
    await editor.requireSameFolder();
    if (!current().trusted) await leaveRecovery();
    const workspace = current();
    if (!workspace.trusted) return;
    if (!isUnlocked()) await visitPaywall();
    if (!isUnlocked()) return;
    if (!(scenePath || (await workspace.run.mainScene()) || (await chooseMainScene(workspace))))
      return;
    dialogs.hideToast();
    dialogs.attempt(() => workspace.run.start({ scenePath }), { title: 'The game did not start' });
    navigation.navigate('Preview');
  }

  return { run: alone(run), leaveRecovery: alone(leaveRecovery) };
}
