import { StyleSheet } from 'react-native';
import Row from '../../../components/Row';
import { variant } from '../../../core/formats/variant';
import { without } from '../../../core/inspector/commands';
import { EVENT_KINDS, eventChoices } from '../../../core/inspector/config/input-map';
import { colors, radius } from '../../../global/theme';

/** The keys and buttons of one input action. They are chosen from lists: a phone has none to press. */
export default function EventsEditor({ row: { detail: events }, editing }) {
  const { workspace, dialogs } = editing;
  const change = (edit) => editing.set((old) => variant('Array', edit(old.value)));

  const kindItems = (put) =>
    EVENT_KINDS.map((kind) => ({
      label: kind.label,
      icon: kind.icon,
      async onPress() {
        const picked = await dialogs.pick({
          title: kind.label,
          items: eventChoices(workspace.classes, kind),
        });
        if (picked) change((old) => put(old, picked.event()));
      },
    }));

  const add = () =>
    dialogs.menu({ title: 'Add Input', items: kindItems((old, event) => [...old, event]) });

  function edit(index) {
    const replace = kindItems((old, event) => old.map((other, i) => (i === index ? event : other)));
    const remove = {
      label: 'Remove',
      destructive: true,
      onPress: () => change((old) => without(old, index)),
    };
    const items = [remove, ...replace.map((item) => ({ ...item, section: 'Replace with' }))];
    dialogs.menu({ title: events[index].title, items });
  }

  return (
    <>
      {events.map((event, index) => (
        <Row key={index} {...event} style={styles.row} onPress={() => edit(index)} />
      ))}
      <Row
        title="Add Input"
        icon="plus"
        iconColor={colors.accent}
        titleStyle={styles.add}
        style={styles.row}
        onPress={add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.base, overflow: 'hidden' },
  add: { fontSize: 13, color: colors.accentStrong },
});
