export const TRUST_WARNING =
  'Projects and editor plugins contain code that can reach this app’s files and the network. Trust only code that you understand.';

const CANCEL = { label: 'Cancel' };
const OPEN = { label: 'Open', value: 'normal', kind: 'outline' };
const RECOVERY = {
  label: 'Open in Recovery',
  value: 'recovery',
  icon: 'shield-outline',
  kind: 'secondary',
};

/** Gives 'normal', 'recovery', or undefined for Cancel. */
export const warnOfUntrustedCode = (dialogs, project) =>
  dialogs.choose({
    title: `Do you trust ${project.name}?`,
    icon: 'shield-alert-outline',
    tone: 'warning',
    width: 480,
    message: `${TRUST_WARNING}\n\nOpen trusts this project and lets its scripts run. In Recovery you can read and edit it while none of them does.`,
    choices: [CANCEL, OPEN, RECOVERY],
  });

/** Like `warnOfUntrustedCode`, but asks only where there is a reason to. */
export async function askHowToOpen(dialogs, project) {
  if (!project.trusted) return warnOfUntrustedCode(dialogs, project);
  if (!project.opening) return 'normal';
  return dialogs.choose({
    title: `${project.name} didn’t finish opening`,
    tone: 'warning',
    width: 480,
    message:
      'The last time, the app or its engine stopped while opening this project. A tool script may be the cause, and Recovery opens the project without running any.',
    choices: [CANCEL, OPEN, RECOVERY],
  });
}
