import { memo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Icon from '../../components/Icon';
import { useDialogs } from '../../components/use-dialogs';
import { dark, opacity, sizes, space, syntax, tones } from '../../global/theme';

const MARK_SIZE = 15;

/** The numbers of the lines `first..last` (from 0), and a mark that explains each problem. */
function Gutter({ first, last, current, digits, problems, metrics }) {
  const dialogs = useDialogs();
  const { lineHeight, letterWidth, textStyle } = metrics;
  const numbers = Array.from({ length: last - first + 1 }, (_, index) => first + index + 1);

  return (
    <View style={{ width: Math.max(sizes.target, digits * letterWidth + MARK_SIZE + space.lg) }}>
      <View aria-hidden style={{ top: first * lineHeight }}>
        {numbers.map((number) => (
          <Text
            key={number}
            allowFontScaling={false}
            style={[
              textStyle,
              styles.number,
              { height: lineHeight },
              number === current + 1 && styles.current,
            ]}
          >
            {number}
          </Text>
        ))}
      </View>
      {Array.from(problems, ([line, { severity, message }]) => {
        const title = `${severity === 'error' ? 'Error' : 'Warning'} on line ${line + 1}`;
        const top = (line + 0.5) * lineHeight - sizes.target / 2;
        return (
          <Pressable
            key={line}
            role="button"
            aria-label={title}
            onPress={() => dialogs.alert({ title, message, tone: severity })}
            style={({ pressed }) => [styles.mark, { top }, pressed && styles.pressed]}
          >
            <Icon name={tones[severity].icon} size={MARK_SIZE} color={dark[severity]} />
          </Pressable>
        );
      })}
    </View>
  );
}

export default memo(Gutter);

const styles = StyleSheet.create({
  number: {
    paddingRight: space.sm,
    textAlign: 'right',
    color: syntax.lineNumber,
    userSelect: 'none',
  },
  current: { color: dark.text },
  mark: {
    position: 'absolute',
    width: '100%',
    height: sizes.target,
    justifyContent: 'center',
    paddingLeft: space.xs,
  },
  pressed: { opacity: opacity.pressed },
});
