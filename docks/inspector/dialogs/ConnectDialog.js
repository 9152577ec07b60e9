import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { pickFromTree } from '../../../components/pick-from-tree';
import TextField from '../../../components/TextField';
import { useDialogRoom } from '../../../components/use-dialog-room';
import { useDialogs } from '../../../components/use-dialogs';
import {
  checkConnection,
  handlerName,
  readBinds,
  takesValues,
} from '../../../core/inspector/connect';
import { refusalOf } from '../../../core/inspector/refusal';
import { functionsOf, methodOf } from '../../../core/inspector/signals';
import { fileName } from '../../../core/projects/res-paths';
import { nodeChoices } from '../../../core/scene/choices';
import { straightQuotes } from '../../../core/script/editing/smart-punctuation';
import { useWorkspace } from '../../../global/hooks';
import { space } from '../../../global/theme';
import CheckRow from '../parts/CheckRow';
import FieldBox from '../parts/FieldBox';
import { useInspectedNodes } from '../use-inspector';
import EditDialog from './EditDialog';

/** Closes with the request that `connect` takes. */
export default function ConnectDialog({ node, signal, onClose }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const { cramped } = useDialogRoom();
  // The receiver's script may still be on its way.
  useInspectedNodes();
  const { root } = node.tree;
  const [form, setForm] = useState({
    target: node.scriptPath && !root.scriptPath ? node : root,
    bindsText: '',
    deferred: false,
    oneShot: false,
  });
  const change = (fields) => setForm({ ...form, ...fields });
  const { target, method = handlerName(node, target, signal) } = form;
  const request = { ...form, node, signal, method };
  const problem = refusalOf(() => checkConnection(workspace, request));
  const fitting = functionsOf(workspace, target).filter((item) => takesValues(item, request));

  async function askBinds() {
    const bindsText = await dialogs.prompt({
      title: 'Extra Values',
      label: 'What the method gets after the signal’s own values',
      placeholder: '1, "easy", Vector2(0, 1)',
      value: form.bindsText,
      mono: true,
      correct: straightQuotes,
      validate: (typed) => refusalOf(() => readBinds(typed)),
    });
    if (bindsText !== undefined) change({ bindsText, binds: readBinds(bindsText) });
  }

  async function pickTarget() {
    const picked = await pickFromTree(dialogs, {
      title: 'Receiver',
      ...nodeChoices(workspace, node.tree, { current: target }),
    });
    if (picked) change({ target: picked.node });
  }

  async function pickMethod() {
    const items = fitting.map(({ name, path }) => ({
      title: name,
      subtitle: fileName(path),
      icon: 'function',
    }));
    const emptyMessage = `No method of ${target.name}’s script takes this signal’s values.`;
    const picked = await dialogs.pick({ title: 'Method', items, emptyMessage });
    if (picked) change({ method: picked.title });
  }

  return (
    <EditDialog
      title={`Connect ${signal.name}`}
      confirmLabel="Connect"
      result={request}
      isReady={!problem}
      onClose={onClose}
    >
      <TextField
        mono
        label="Method"
        hideLabel={cramped}
        value={method}
        error={problem}
        hint={
          methodOf(workspace, target, method)
            ? 'This method is there already.'
            : `It will be added to ${fileName(target.scriptPath ?? '')}.`
        }
        onChangeText={(typed) => change({ method: typed.trim() })}
      >
        <IconButton
          icon="format-list-bulleted"
          label="Choose an existing method"
          style={styles.inField}
          onPress={pickMethod}
        />
      </TextField>
      <View style={styles.options}>
        <FieldBox label="Receiver" text={target.name} style={styles.box} onPress={pickTarget} />
        <FieldBox
          label="Extra Values"
          text={form.bindsText || 'None'}
          isFaint={!form.bindsText}
          style={styles.box}
          onPress={askBinds}
        />
        <CheckRow
          label="Deferred"
          checked={form.deferred}
          style={styles.option}
          onChange={(deferred) => change({ deferred })}
        />
        <CheckRow
          label="One Shot"
          checked={form.oneShot}
          style={styles.option}
          onChange={(oneShot) => change({ oneShot })}
        />
      </View>
    </EditDialog>
  );
}

const styles = StyleSheet.create({
  inField: { margin: -1 },
  options: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1.6 },
  option: { flex: 1 },
});
