import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { columnOf, offsetAtColumn } from '../../core/script/editing/display';
import { spansOf } from '../../core/script/highlight';
import { dark, syntax } from '../../global/theme';

const INKS = Object.fromEntries(Object.entries(syntax).map(([name, color]) => [name, { color }]));

/** One coloured line, with its `problem` after it. Of a very long one, only some columns are drawn. */
function CodeLine({ line, problem, isType, metrics, fromColumn = 0, toColumn }) {
  const from = offsetAtColumn(line.text, fromColumn);
  const to = toColumn && offsetAtColumn(line.text, toColumn);
  const paddingLeft = columnOf(line.text, from) * metrics.letterWidth;

  return (
    <View style={[styles.line, { height: metrics.lineHeight, paddingLeft }]}>
      <Text allowFontScaling={false} style={[metrics.textStyle, styles.text]}>
        {spansOf(line, isType, from, to).map(({ text, color }, index) =>
          color === 'text' ? (
            text
          ) : (
            <Text key={index} style={INKS[color]}>
              {text}
            </Text>
          ),
        )}
      </Text>
      {problem && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.problem,
            { color: dark[problem.severity], fontSize: metrics.fontSize - 1 },
          ]}
        >
          {problem.message}
        </Text>
      )}
    </View>
  );
}

export default memo(CodeLine);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 0, color: syntax.text },
  problem: { flexShrink: 1, marginLeft: 24 },
});
