import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { sizes, space } from '../../global/theme';
import CodeGround from './CodeGround';
import CodeInput from './CodeInput';
import CodeLine from './CodeLine';
import CodeMarks from './CodeMarks';
import Gutter from './Gutter';
import { useCaretInView } from './use-caret-in-view';
import { useIsType, useProblems } from './use-code-facts';
import { useCodeMetrics } from './use-code-metrics';
import { useCodeScroll } from './use-code-scroll';

const SAMPLE = '0'.repeat(30);
const LONG_LINE = 300;
// Room after the longest line, so that the input never wraps and an error has space for its words.
const SPARE_COLUMNS = 40;

/**
 * The code: coloured lines near the screen, under a text input that holds the lines near the
 * caret. Until it has the focus the input takes no touches, so that a flick only scrolls.
 */
export default function CodeView({ editor, matches, field, onTap, onHold, inputProps }) {
  const { buffer } = editor;
  const { selection, input, columns } = useStore(editor.store);
  const allProblems = useProblems(editor.path);
  const isType = useIsType(editor.language);
  const scroll = useCodeScroll(editor.path);
  const font = useCodeMetrics();
  const [letterWidth, setLetterWidth] = useState(font.fontSize * 0.6);
  const metrics = useMemo(() => ({ ...font, letterWidth, inset: space.xs }), [font, letterWidth]);
  const { lineHeight, inset } = metrics;

  const lineCount = buffer.lineCount();
  const height = lineCount * lineHeight + 2 * sizes.target;
  const last = Math.min(lineCount - 1, Math.ceil(scroll.drawn.bottom / lineHeight));
  const first = Math.min(last, Math.max(0, Math.floor(scroll.drawn.top / lineHeight)));
  const lines = Array.from({ length: last - first + 1 }, (_, index) => buffer.line(first + index));
  const problems = editor.problemsAt(allProblems, first, last);
  const drawnColumns = {
    fromColumn: Math.max(0, Math.floor(scroll.drawn.left / letterWidth)),
    toColumn: Math.ceil(scroll.drawn.right / letterWidth),
  };

  useCaretInView({ buffer, selection, scroll, metrics, contentHeight: height, isTyping: !!field });

  return (
    <ScrollView
      {...scroll.down}
      testID="code-view"
      contentContainerStyle={[styles.page, { minHeight: height }]}
    >
      <Gutter
        {...{ first, last, problems, metrics }}
        current={buffer.lineAt(selection.end)}
        digits={String(lineCount).length}
      />
      <ScrollView
        {...scroll.across}
        horizontal
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, { width: inset + (columns + SPARE_COLUMNS) * letterWidth }]}>
          <CodeMarks {...{ buffer, first, last, selection, problems, matches, metrics }} />
          <View
            aria-hidden
            testID="code-lines"
            style={[styles.layer, { top: first * lineHeight, left: inset }]}
          >
            {lines.map((line, index) => (
              <CodeLine
                key={line.id}
                {...{ line, isType, metrics }}
                {...(line.text.length > LONG_LINE && drawnColumns)}
                problem={problems.get(first + index)}
              />
            ))}
          </View>
          <Text
            aria-hidden
            allowFontScaling={false}
            style={[font.textStyle, styles.sample]}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.width > 0 && setLetterWidth(layout.width / SAMPLE.length)
            }
          >
            {SAMPLE}
          </Text>
          <CodeGround {...{ buffer, metrics, onTap, onHold }} />
          <View
            // Flattened away once it is touchable, it would move the input and so end its focus.
            collapsable={false}
            style={[
              styles.layer,
              {
                top: input.firstLine * lineHeight,
                height: input.lineCount * lineHeight + space.sm,
              },
              field !== 'code' && styles.untouchable,
            ]}
          >
            <CodeInput
              {...{ editor, input }}
              style={[font.textStyle, { paddingLeft: inset }]}
              {...inputProps}
            />
          </View>
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  layer: { position: 'absolute', left: 0, right: 0 },
  sample: { position: 'absolute', opacity: 0 },
  untouchable: { pointerEvents: 'none' },
});
