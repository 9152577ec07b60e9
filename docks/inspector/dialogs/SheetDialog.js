import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Label from '../../../components/Label';
import Notice from '../../../components/Notice';
import { useDialogs } from '../../../components/use-dialogs';
import { colors, dark, sizes, space, type } from '../../../global/theme';
import FieldBox from '../parts/FieldBox';
import Tile from '../parts/Tile';
import { useImageSize } from '../parts/use-image-size';
import EditDialog from './EditDialog';
import { askNumber } from './NumberPad';
import { usePickedFrames } from './use-picked-frames';

const CUTS = { low: 1, high: 48, min: 1, max: 48 };
const SIDES = { columns: 'Columns', rows: 'Rows' };

const upTo = (length) => Array.from({ length }, (_, index) => index);

/** Cuts a sprite sheet into a grid. Closes with `{ grid, cells }` for `framesFromSheet`. */
export default function SheetDialog({ title, uri, onClose }) {
  const dialogs = useDialogs();
  const image = useImageSize(uri);
  const [cuts, setCuts] = useState({ columns: 4, rows: 4 });
  const [room, setRoom] = useState(null);
  const { dialogProps, tileProps, setPicked } = usePickedFrames();
  const { columns, rows } = cuts;

  async function askCuts(side) {
    const part = { number: cuts[side], isWhole: true, range: CUTS };
    const number = (await askNumber(dialogs, { title: SIDES[side], part }))?.number;
    if (!number) return;
    setCuts({ ...cuts, [side]: number });
    setPicked([]);
  }

  function renderSheet() {
    // The sheet fills the room, or scrolls where its cells would be too small to tap.
    const fitted = Math.min(room.width / image.width, room.height / image.height);
    const scale = Math.max(
      fitted,
      (sizes.target * columns) / image.width,
      (sizes.target * rows) / image.height,
    );
    const size = { width: image.width * scale, height: image.height * scale };
    return (
      <View style={[styles.sheet, size]}>
        <Image source={{ uri }} style={[StyleSheet.absoluteFill, size]} />
        {upTo(rows).map((y) => (
          <View key={y} style={styles.line}>
            {upTo(columns).map((x) => (
              <Tile
                key={x}
                label={`Row ${y + 1}, column ${x + 1}`}
                style={styles.cell}
                {...tileProps(y * columns + x)}
              />
            ))}
          </View>
        ))}
      </View>
    );
  }

  const result = { grid: { ...image, ...cuts }, cells: dialogProps.result };
  return (
    <EditDialog
      title={title}
      width={760}
      scroll={false}
      bodyStyle={styles.body}
      onClose={onClose}
      {...dialogProps}
      result={result}
    >
      <ScrollView style={styles.side} contentContainerStyle={styles.controls}>
        {Object.entries(SIDES).map(([side, label]) => (
          <FieldBox
            key={side}
            label={label}
            text={String(cuts[side])}
            onPress={() => askCuts(side)}
          />
        ))}
        <Button
          label="Select All"
          kind="quiet"
          disabled={!image?.width}
          onPress={() => setPicked(upTo(columns * rows))}
        />
        {image?.width > 0 && (
          <Label
            style={type.caption}
          >{`${Math.floor(image.width / columns)} × ${Math.floor(image.height / rows)} px each`}</Label>
        )}
      </ScrollView>
      <ScrollView style={styles.fill} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
        {image?.isUnreadable && (
          <Notice
            tone="error"
            message="This image cannot be shown here. Use a PNG, JPEG or WebP sheet."
          />
        )}
        <ScrollView horizontal>{image?.width > 0 && room && renderSheet()}</ScrollView>
      </ScrollView>
    </EditDialog>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  side: { width: 116, flexGrow: 0, flexShrink: 0 },
  controls: { gap: space.xs },
  fill: { flex: 1 },
  sheet: { backgroundColor: dark.raised },
  line: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, borderRadius: 0, backgroundColor: colors.clear },
});
