import { ScrollView, StyleSheet, Text, View } from 'react-native';
import Button from '../../components/Button';
import { useDialogs } from '../../components/use-dialogs';
import { groupsFor, setMembership } from '../../core/inspector/groups';
import { useWorkspace } from '../../global/hooks';
import { space, type } from '../../global/theme';
import CheckRow from './parts/CheckRow';
import { useInspectedNodes } from './use-inspector';

export default function GroupList({ header }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const nodes = useInspectedNodes();
  const groups = nodes.length > 0 ? groupsFor(workspace, nodes) : [];
  const set = (name, isMember) =>
    dialogs.attempt(() => setMembership(workspace, nodes, name, isMember));

  async function add() {
    const validate = (typed) => (typed.trim() ? undefined : 'A group needs a name.');
    const name = await dialogs.prompt({ title: 'New Group', confirmLabel: 'Add', validate });
    if (name) set(name.trim(), true);
  }

  return (
    <ScrollView aria-label="Group list">
      {header}
      <View style={styles.body}>
        {groups.length === 0 && (
          <Text style={styles.note}>A group is a tag that scripts can find nodes by.</Text>
        )}
        {groups.map(({ name, isMember, isInherited }) => (
          <CheckRow
            key={name}
            label={isInherited ? `${name} (inherited)` : name}
            checked={isMember}
            disabled={isInherited}
            onChange={(isOn) => set(name, isOn)}
          />
        ))}
        <Button kind="quiet" label="New Group" onPress={add} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.xs },
  note: { ...type.caption, margin: 6, marginBottom: space.md },
});
