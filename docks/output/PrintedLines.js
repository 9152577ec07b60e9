import { memo, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { colors, space, type } from '../../global/theme';
import RepeatCount from './RepeatCount';

const NEAR_NEWEST = 8;

const Line = memo(function Line({ line }) {
  return (
    <View style={styles.line}>
      <Text style={[styles.text, styles[line.kind]]}>{line.text || ' '}</Text>
      <RepeatCount count={line.count} />
    </View>
  );
});

const renderLine = ({ item }) => <Line line={item} />;

/** Follows the newest line. Scrolled back, it holds still, however much the game prints. */
export default function PrintedLines({ lines }) {
  const list = useRef(null);
  const [held, setHeld] = useState(null);
  const shown = held ?? lines;
  const newestFirst = useMemo(() => [...shown].reverse(), [shown]);

  if (lines.length === 0) {
    if (held) setHeld(null);
    return <EmptyState compact icon={null} message="What the game prints appears here" />;
  }

  return (
    <View style={styles.fill}>
      <FlatList
        inverted
        ref={list}
        data={newestFirst}
        renderItem={renderLine}
        initialNumToRender={20}
        windowSize={5}
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setHeld(nativeEvent.contentOffset.y > NEAR_NEWEST ? shown : null)
        }
      />
      {shown !== lines && (
        <Button
          slim
          kind="secondary"
          icon="arrow-down"
          label="Newest"
          onPress={() => list.current.scrollToOffset({ offset: 0, animated: false })}
          style={styles.newest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  text: { ...type.code, flex: 1, fontSize: 12, lineHeight: 18 },
  error: { color: colors.error },
  notice: { color: colors.caption },
  newest: { position: 'absolute', right: space.sm, bottom: 0 },
});
