import { Fragment, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radius, shadow, sizes, space } from '../global/theme';
import Label from './Label';
import { useRowDrag } from './use-row-drag';

const GHOST_RISE = 58;

// Above the finger, or below it where it would cover the first row.
const ghostTop = ({ y }) => (y < GHOST_RISE ? Math.max(y, 0) + sizes.row : y - GHOST_RISE);

function DropMark({ target: { index, zone, inset = 0 }, frame, columns, rowHeight }) {
  const top = (Math.floor(index / columns) + Number(zone === 'after')) * rowHeight - frame.offset;
  const width = frame.width / columns;
  const look =
    zone === 'inside'
      ? [styles.dropBox, { left: (index % columns) * width, width, height: rowHeight }]
      : [styles.dropLine, { left: inset + space.md }];
  return <View testID={`drop-${zone}`} style={[styles.floating, look, { top }]} />;
}

/**
 * A virtualised list or grid of even rows: anything with `length` and `at`. A swipe scrolls;
 * holding a row calls `onLift`, and letting go without moving calls `onHold`. `drag` may hold:
 *   dropAt(source, row, zone)  null to refuse, else an object that may change the mark's `zone`,
 *                              `inset` and `index` (-1 hides it). Zones: before, inside, after, end.
 *   onDrop(source, target)     with that object
 *   onHover(row)               after a rest inside a row
 *   onMove, onEnd              `(source, point)` in the window; the point is null if cancelled
 *   label(source)              text that follows the finger
 * The ref has `reveal(index)`.
 */
export default function TreeList({
  ref,
  label,
  rows,
  keyOf,
  renderRow,
  extraData,
  columns = 1,
  rowHeight = sizes.row,
  ...handlers
}) {
  const list = useRef(null);
  const wanted = useRef(null);
  const frame = useRef({
    width: 0,
    height: 0,
    offset: 0,
    scrollTo(offset) {
      frame.current.offset = offset;
      list.current?.scrollToOffset({ offset, animated: false });
    },
  });
  const { gesture, viewRef, held } = useRowDrag(frame, { rows, columns, rowHeight, ...handlers });

  // Tried again as the list gets its size and its rows, until the user scrolls.
  function showWanted() {
    const { height, offset, scrollTo } = frame.current;
    if (wanted.current === null || height === 0) return;
    const top = Math.floor(wanted.current / columns) * rowHeight;
    scrollTo(Math.min(top, Math.max(offset, top + rowHeight - height)));
  }

  const leaveToUser = () => (wanted.current = null);

  useImperativeHandle(ref, () => ({
    reveal(index) {
      wanted.current = index < 0 ? null : index;
      showWanted();
    },
  }));

  function measure({ nativeEvent: { layout } }) {
    Object.assign(frame.current, { width: layout.width, height: layout.height });
    showWanted();
  }

  function renderLine({ item, index: line }) {
    if (columns === 1) return renderRow(item, line);
    const first = line * columns;
    const cell = (_, i) => <Fragment key={i}>{renderRow(rows.at(first + i), first + i)}</Fragment>;
    const cells = Array.from({ length: Math.min(columns, rows.length - first) }, cell);
    return <View style={[styles.line, { height: rowHeight }]}>{cells}</View>;
  }

  const ghost = held && handlers.drag?.label?.(held.row);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={viewRef}
        collapsable={false}
        style={styles.frame}
        onLayout={measure}
        onTouchStart={leaveToUser}
        onWheel={leaveToUser}
      >
        <VirtualizedList
          ref={list}
          role="list"
          aria-label={label}
          data={rows}
          extraData={extraData}
          getItem={(_, line) => rows.at(line * columns)}
          getItemCount={() => Math.ceil(rows.length / columns)}
          getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
          keyExtractor={keyOf}
          renderItem={renderLine}
          initialNumToRender={12}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: rowHeight }}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (frame.current.offset = nativeEvent.contentOffset.y)}
          onContentSizeChange={showWanted}
        />
        {held?.target?.index >= 0 && (
          <DropMark
            target={held.target}
            frame={frame.current}
            columns={columns}
            rowHeight={rowHeight}
          />
        )}
        {ghost ? (
          <View style={[styles.floating, styles.ghost, { top: ghostTop(held.point) }]}>
            <Label style={styles.ghostText}>{ghost}</Label>
          </View>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  line: { flexDirection: 'row' },
  floating: { position: 'absolute', pointerEvents: 'none' },
  dropBox: { borderWidth: 2, borderRadius: radius.base, borderColor: colors.accent },
  dropLine: { right: 0, height: 3, marginTop: -1.5, backgroundColor: colors.accent },
  ghost: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.heading,
    ...shadow,
  },
  ghostText: { color: colors.onFill, fontWeight: '600' },
});
