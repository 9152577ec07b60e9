/** Asks what is to become of the unsaved `paths`, and does it. Gives false if the user backs out. */
export async function settleUnsaved(dialogs, documents, paths, names) {
  if (paths.length === 0) return true;
  const choice = await dialogs.choose({
    title: 'Save your changes?',
    message: `There are unsaved changes in ${names}.`,
    choices: [
      { label: 'Cancel' },
      { label: 'Discard', value: 'discard', icon: 'trash-can-outline' },
      { label: 'Save', value: 'save' },
    ],
  });
  if (choice) for (const path of paths) await documents[choice](path);
  return Boolean(choice);
}
