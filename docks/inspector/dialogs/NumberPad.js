import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Dialog from '../../../components/Dialog';
import Icon from '../../../components/Icon';
import Label from '../../../components/Label';
import TextField from '../../../components/TextField';
import { refusalOf } from '../../../core/inspector/refusal';
import {
  describeEntry,
  pressKey,
  readNumber,
  typedForm,
} from '../../../core/inspector/values/numbers';
import { isSlidable, snapNumber } from '../../../core/inspector/values/scrubbing';
import { colors, opacity, radius, sizes, space } from '../../../global/theme';

const KEYS = [
  ['7', '8', '9', '÷', '(', 'Delete'],
  ['4', '5', '6', '×', ')', 'Clear'],
  ['1', '2', '3', '−', '±', 'Next'],
  ['0', '.', ',', '+', 'OK'],
];
// prettier-ignore
const NAMES = {
  '÷': 'Divide', '×': 'Times', '−': 'Minus', '+': 'Plus', '±': 'Change sign', '.': 'Point',
  ',': 'Comma', '(': 'Open bracket', ')': 'Close bracket',
};

function Key({ sign, disabled, onPress }) {
  const isMain = sign === 'OK';
  return (
    <Pressable
      role="button"
      aria-label={NAMES[sign] ?? sign}
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, isMain && styles.wideKey]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            /[\d.,]/.test(sign) && styles.digit,
            isMain && styles.main,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}
        >
          {sign === 'Delete' ? (
            <Icon name="backspace-outline" />
          ) : (
            <Label style={[sign.length > 1 ? styles.word : styles.sign, isMain && styles.mainWord]}>
              {sign}
            </Label>
          )}
        </View>
      )}
    </Pressable>
  );
}

/**
 * Our own keypad, since the system's numeric ones lack minus, brackets or one of the decimal marks.
 * Closes with `{ number, goesOn }`; there is no number if nothing was typed. `problemOf(number)`
 * gives the reason why the property refuses it.
 */
export default function NumberPad({ title, part, hasNext, problemOf, onClose }) {
  // The number that is there at first counts as selected: a digit replaces it.
  const [entry, setEntry] = useState({ text: typedForm(part.number), isFresh: true });
  const [error, setError] = useState(null);
  const { text, isFresh, isEdited } = entry;

  function enter(next, more) {
    setEntry({ text: next, isEdited: true, ...more });
    setError(null);
  }

  function submit(goesOn) {
    if (!isEdited) return onClose({ goesOn });
    const problem = refusalOf(() => readNumber(text, part)) ?? problemOf?.(readNumber(text, part));
    return problem ? setError(problem) : onClose({ number: readNumber(text, part), goesOn });
  }

  const press = (sign) =>
    sign === 'OK' || sign === 'Next'
      ? submit(sign === 'Next')
      : enter(pressKey(text, sign, isFresh));

  const slider = isSlidable(part) && (
    <Slider
      aria-label={`${title} slider`}
      minimumValue={part.range.min}
      maximumValue={part.range.max}
      value={Number(part.number)}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.accent}
      style={styles.slider}
      onValueChange={(number) => enter(typedForm(snapNumber(number, part)), { isFresh: true })}
    />
  );

  return (
    <Dialog
      title={title}
      header={slider}
      holdsInput={isEdited}
      bodyStyle={styles.body}
      onClose={onClose}
    >
      <TextField
        hideLabel
        autoFocus
        selectTextOnFocus
        showSoftInputOnFocus={false}
        inputMode="none"
        label="Number"
        value={text}
        error={error}
        hint={describeEntry(text, part)}
        inputStyle={styles.entry}
        submitBehavior="submit"
        onChangeText={(typed) => enter(typed)}
        onSubmitEditing={() => submit(false)}
      />
      <View>
        {KEYS.map((signs) => (
          <View key={signs[0]} style={styles.keys}>
            {signs.map((sign) => (
              <Key
                key={sign}
                sign={sign}
                disabled={sign === 'Next' && !hasNext}
                onPress={() => press(sign)}
              />
            ))}
          </View>
        ))}
      </View>
    </Dialog>
  );
}

/** Shows the pad, and gives what it closes with. */
export const askNumber = (dialogs, props) =>
  dialogs.show((close) => <NumberPad {...props} onClose={close} />);

const styles = StyleSheet.create({
  body: { gap: space.xs },
  slider: { height: sizes.target },
  entry: { fontSize: 20 },
  keys: { flexDirection: 'row', marginHorizontal: -2 },
  key: { width: `${100 / 6}%`, height: 48, padding: 2, userSelect: 'none' },
  wideKey: { width: `${100 / 3}%` },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.base,
    backgroundColor: colors.disc,
  },
  digit: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  main: { backgroundColor: colors.accentStrong },
  pressed: { backgroundColor: colors.border },
  disabled: { opacity: opacity.disabled },
  sign: { fontSize: 20 },
  word: { fontWeight: 'bold', color: colors.heading },
  mainWord: { color: colors.onFill },
});
