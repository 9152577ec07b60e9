import { StyleSheet, View } from 'react-native';
import { positionOf } from '../../core/script/editing/caret-moves';
import { radius, syntax } from '../../global/theme';

const MAX_MATCH_MARKS = 200;
const LINE_GROUNDS = { error: syntax.errorLine, warning: syntax.warningLine };

/** What lies behind the lines `first..last`: the current line, lines with problems, and matches. */
export default function CodeMarks({ buffer, first, last, selection, problems, matches, metrics }) {
  const { lineHeight: height, letterWidth, inset } = metrics;
  const [from, to] = [buffer.startOf(first), buffer.endOf(last)];

  const lineMark = (key, line, backgroundColor) => (
    <View key={key} style={[styles.line, { top: line * height, height, backgroundColor }]} />
  );

  function matchMark({ start, end }) {
    const { line, column } = positionOf(buffer, start);
    const width = (positionOf(buffer, end).column - column) * letterWidth;
    const place = { top: line * height, left: inset + column * letterWidth, width, height };
    const isCurrent = start === selection.start && end === selection.end;
    return <View key={start} style={[styles.match, isCurrent && styles.currentMatch, place]} />;
  }

  return (
    <>
      {lineMark('current', buffer.lineAt(selection.end), syntax.currentLine)}
      {Array.from(problems, ([line, { severity }]) => lineMark(line, line, LINE_GROUNDS[severity]))}
      {matches
        .filter(({ start }) => start >= from && start <= to)
        .filter(({ start }, index) => index < MAX_MATCH_MARKS || start === selection.start)
        .map(matchMark)}
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0 },
  match: { position: 'absolute', borderRadius: radius.small, backgroundColor: syntax.match },
  currentMatch: { backgroundColor: syntax.currentMatch },
});
