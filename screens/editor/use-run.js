import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../components/use-dialogs';
import { useOneAtATime } from '../../components/use-one-at-a-time';
import { mainSceneChoices, setMainScene } from '../../core/projects/main-scene';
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
    await (
      await editor.reopen({ recovery: false })
    ).opened;
  }

  const visitPaywall = () =>
    new Promise((resolve) => {
      const stopListening = navigation.addListener('focus', () => resolve(stopListening()));
      navigation.navigate('Paywall');
    });

  async function chooseMainScene(workspace) {
    const choice = await dialogs.pick({
      title: 'Choose a main scene',
      emptyMessage: 'This project has no scenes yet. Create one, then run it.',
      items: (await mainSceneChoices(workspace)).map((item) => ({
        ...item,
        icon: 'movie-open-outline',
      })),
    });
    if (choice) setMainScene(workspace, choice.path);
    return Boolean(choice);
  }

  async function run(scenePath) {
    await finishTyping();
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
