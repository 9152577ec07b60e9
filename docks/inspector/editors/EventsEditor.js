import { StyleSheet } from 'react-native';
import Row from '../../../components/Row';
import { variant } from '../../../core/formats/variant';
import { EVENT_KINDS, eventChoices, withModifier } from '../../../core/inspector/config/input-map';
import { replaced, without } from '../../../core/inspector/values/arrays';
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
    const put = (old, event) => replaced(old, index, event);
    const modifiers = events[index].modifiers.map(({ key, label, isHeld }) => ({
      label,
      section: 'While holding',
      checked: isHeld,
      onPress: () => change((old) => put(old, withModifier(old[index], key, !isHeld))),
    }));
    const others = kindItems(put).map((item) => ({ ...item, section: 'Replace with' }));
    const remove = {
      label: 'Remove',
      destructive: true,
      onPress: () => change((old) => without(old, index)),
    };
    dialogs.menu({ title: events[index].title, items: [remove, ...modifiers, ...others] });
  }

  return (
    <>
      {events.map(({ title, icon }, index) => (
        <Row key={index} title={title} icon={icon} style={styles.row} onPress={() => edit(index)} />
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
