import { StyleSheet, View } from 'react-native';
import Dialog from '../../../components/Dialog';
import Label from '../../../components/Label';
import { variant } from '../../../core/formats/variant';
import { optionsOf } from '../../../core/inspector/hints';
import { CUSTOM_PRESET, PRESET_ANCHORS } from '../../../core/inspector/stored-as/control-layout';
import { colors, space } from '../../../global/theme';
import FieldBox, { boxOf } from '../parts/FieldBox';
import Tile, { GRID } from '../parts/Tile';

// Presets where they lie on screen, with the stretched ones along the right and the bottom.
const ORDER = [0, 5, 1, 10, 4, 8, 6, 14, 2, 7, 3, 12, 9, 13, 11, 15, CUSTOM_PRESET];
const FRAME = 20;
const SPOT = 8;

function PresetPicture({ preset }) {
  if (!PRESET_ANCHORS[preset]) return null;
  const [left, top, right, bottom] = PRESET_ANCHORS[preset].map(
    (anchor) => anchor * (FRAME - SPOT),
  );
  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.spot,
          { left, top, width: right - left + SPOT, height: bottom - top + SPOT },
        ]}
      />
    </View>
  );
}

export default function AnchorsEditor({ row, editing }) {
  const { field, value } = row;
  const nameOf = (preset) => optionsOf(field).find((option) => option.value === preset)?.label;

  async function choose() {
    const preset = await editing.dialogs.show((close) => (
      <Dialog title={field.title} width={620} bodyStyle={GRID} onClose={close}>
        {ORDER.map((option) => (
          <Tile
            key={option}
            label={nameOf(option)}
            selected={option === value.value}
            style={styles.tile}
            onPress={() => close(option)}
          >
            <PresetPicture preset={option} />
            <Label style={styles.name}>{nameOf(option)}</Label>
          </Tile>
        ))}
      </Dialog>
    ));
    if (preset !== undefined) editing.set(variant('int', preset));
  }

  return <FieldBox {...boxOf(row, editing, nameOf(value.value))} icon="anchor" onPress={choose} />;
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME + 2,
    height: FRAME + 2,
    borderWidth: 1,
    borderColor: colors.heading,
    backgroundColor: colors.surface,
  },
  spot: { position: 'absolute', backgroundColor: colors.accent },
  tile: { width: '24.2%', flexDirection: 'row', gap: 6, paddingHorizontal: space.sm },
  name: { flex: 1, fontSize: 13 },
});
