import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { fileName } from '../../core/projects/res-paths';
import { nameAll } from './describe-item';

/** What adding files left undone. `onClose(true)` asks to pick the missing side files. */
export default function AddReport({ added, missing, notes, onClose }) {
  const users = [...new Set(missing.map(({ user }) => user))];
  const neededBy = (user) =>
    missing.filter((item) => item.user === user).map(({ path }) => fileName(path));
  return (
    <Dialog
      title={added.length > 0 ? `Added ${nameAll(added)}` : 'Nothing was added'}
      actions={[
        { label: users.length > 0 ? 'Not now' : 'OK', kind: 'quiet', onPress: () => onClose() },
        users.length > 0 && { label: 'Pick missing files', onPress: () => onClose(true) },
      ]}
      onClose={onClose}
    >
      {users.map((user) => (
        <Notice
          key={user}
          tone="warning"
          message={`${fileName(user)} also needs ${neededBy(user).join(', ')}.`}
        />
      ))}
      {notes.map(({ name, advice, kept }, index) => (
        <Notice
          key={index}
          tone={kept ? 'warning' : 'error'}
          message={`${name} ${kept ? 'will not show' : 'was left out'}. ${advice}`}
        />
      ))}
    </Dialog>
  );
}
