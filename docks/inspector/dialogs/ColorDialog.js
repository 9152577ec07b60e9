import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDialogs } from '../../../components/use-dialogs';
import { refusalOf } from '../../../core/inspector/refusal';
import { replaced } from '../../../core/inspector/values/arrays';
import {
  colorOfPick,
  hexOf,
  pickOf,
  readHex,
  repicked,
} from '../../../core/inspector/values/colors';
import { colors, radius, shadow, sizes, space } from '../../../global/theme';
import Drawing, { Ramp } from '../parts/Drawing';
import FieldBox from '../parts/FieldBox';
import Swatch from '../parts/Swatch';
import EditDialog from './EditDialog';
import { askNumber } from './NumberPad';

const CHANNELS = ['Red', 'Green', 'Blue', 'Alpha'];
const HUES = [0, 60, 120, 180, 240, 300, 0].map((hue) =>
  colorOfPick({ hue, saturation: 1, value: 1 }),
);
const SHADE = [0, 1].map((alpha) => [0, 0, 0, alpha]);
const MARK = 20;
const MOST_INTENSE = 1024;

const fraction = (at, length) => Math.round(Math.min(Math.max(at / length, 0), 1) * 1000) / 1000;
const short = (number) => String(Number(number.toFixed(3)));

/** A drawing that reports where the finger is, and marks `at`, both as fractions of its size. */
function PickArea({ label, at: [x, y], onPick, style, children }) {
  const [size, setSize] = useState(null);
  const pick = (event) => onPick(fraction(event.x, size.width), fraction(event.y, size.height));
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(pick).onUpdate(pick);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        collapsable={false}
        style={style}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <Drawing style={styles.fill}>{children}</Drawing>
        <View style={[styles.mark, { left: `${x * 100}%`, top: `${y * 100}%` }]} />
      </View>
    </GestureDetector>
  );
}

/** Calls `onChange` with each colour that is tried. */
export default function ColorDialog({ title, first, hasAlpha, onChange, onClose }) {
  const dialogs = useDialogs();
  // The pick is kept beside the colour, because grey has no hue to read back.
  const [{ color, pick }, setState] = useState({ color: first, pick: pickOf(first) });

  function show(next, nextPick = pickOf(next)) {
    setState({ color: next, pick: nextPick });
    onChange(next);
  }
  const repick = (changes) => show(repicked(color, pick, changes), { ...pick, ...changes });

  async function askHex() {
    const validate = (typed) => refusalOf(() => readHex(typed));
    const hex = await dialogs.prompt({
      title: 'Hex',
      label: 'Hex digits',
      value: hexOf(color),
      mono: true,
      validate,
    });
    // Hex holds neither all of a colour's digits nor its intensity.
    if (!hex || hex === hexOf(color)) return;
    show([...readHex(hex).slice(0, 3), hasAlpha ? readHex(hex)[3] : color[3]]);
  }

  async function ask(name, number, [low, high], apply) {
    const answer = await askNumber(dialogs, {
      title: name,
      part: { number, range: { low, high } },
    });
    if (answer?.number !== undefined) apply(answer.number);
  }
  const askChannel = (index) =>
    ask(CHANNELS[index], color[index], [0, index < 3 ? MOST_INTENSE : 1], (number) =>
      show(replaced(color, index, number)),
    );
  const askIntensity = () =>
    ask('Intensity', pick.intensity, [1, MOST_INTENSE], (intensity) => repick({ intensity }));

  return (
    <EditDialog title={title} bodyStyle={styles.body} onClose={onClose}>
      <PickArea
        label="Saturation and brightness"
        at={[pick.saturation, 1 - pick.value]}
        style={styles.fill}
        onPick={(x, y) => repick({ saturation: x, value: 1 - y })}
      >
        {(size) => (
          <>
            <Ramp
              size={size}
              tints={[0, 1].map((saturation) =>
                colorOfPick({ hue: pick.hue, saturation, value: 1 }),
              )}
            />
            <Ramp isDown size={size} tints={SHADE} />
          </>
        )}
      </PickArea>
      <PickArea
        label="Hue"
        at={[0.5, pick.hue / 360]}
        style={styles.bar}
        onPick={(_, y) => repick({ hue: y * 360 })}
      >
        {(size) => <Ramp isDown size={size} tints={HUES} />}
      </PickArea>
      {hasAlpha && (
        <PickArea
          label="Opacity"
          at={[0.5, 1 - pick.alpha]}
          style={styles.bar}
          onPick={(_, y) => repick({ alpha: fraction(1 - y, 1) })}
        >
          {(size) => (
            <Ramp isDown size={size} tints={[1, 0].map((alpha) => [...color.slice(0, 3), alpha])} />
          )}
        </PickArea>
      )}
      <View style={styles.numbers}>
        <FieldBox
          label="Hex"
          text={hexOf(color)}
          leading={<Swatch color={color} style={styles.bar} />}
          style={styles.whole}
          onPress={askHex}
        />
        {CHANNELS.slice(0, hasAlpha ? 4 : 3).map((name, index) => (
          <FieldBox
            key={name}
            label={name}
            text={short(color[index])}
            style={styles.half}
            onPress={() => askChannel(index)}
          />
        ))}
        <FieldBox
          label="Intensity"
          text={`× ${short(pick.intensity)}`}
          style={styles.whole}
          onPress={askIntensity}
        />
      </View>
    </EditDialog>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', paddingTop: MARK / 2 },
  fill: { flex: 1 },
  bar: { width: sizes.target },
  numbers: { width: 168, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  whole: { width: '100%' },
  half: { width: '40%', flexGrow: 1 },
  mark: {
    ...shadow,
    position: 'absolute',
    width: MARK,
    height: MARK,
    margin: -MARK / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.heading,
    pointerEvents: 'none',
  },
});
