import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radius, shadow, sizes, space } from '../global/theme';
import Label from './Label';
import { useRowDrag } from './use-row-drag';

const GHOST_RISE = 58;

const rowAt = (rows, index) => rows.at(index);
const countRows = (rows) => rows.length;
const rowLayout = (_, index) => ({ length: sizes.row, offset: sizes.row * index, index });

function DropMark({ target: { index, zone, inset = 0 }, offset }) {
  const top = (zone === 'after' ? index + 1 : index) * sizes.row - offset;
  const look = zone === 'inside' ? styles.dropBox : [styles.dropLine, { left: inset + space.md }];
  return <View testID={`drop-${zone}`} style={[styles.floating, look, { top }]} />;
}

/**
 * A virtualised list of 44-high rows. `rows` is anything with `length` and `at`. A swipe scrolls;
 * holding a row calls `onLift`, and letting go without moving calls `onHold`. `drag` may hold:
 *   dropAt(source, row, zone)  null to refuse, else an object that may change the mark's `zone`,
 *                              `index` and `inset`. Zones: before, inside, after, end (no row).
 *   onDrop(source, target)     with that object
 *   onHover(row)               after a rest inside a row
 *   onMove, onEnd              `(source, point)` in the window; the point is null if cancelled
 *   label(source)              text that follows the finger
 * The ref has `reveal(index)`.
 */
export default function TreeList({ ref, label, rows, keyOf, renderRow, extraData, ...handlers }) {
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
  const { gesture, viewRef, held } = useRowDrag(frame, { rows, ...handlers });

  // Tried again as the list gets its size and its rows, until the user scrolls.
  function showWanted() {
    const { height, offset, scrollTo } = frame.current;
    if (wanted.current === null || height === 0) return;
    const top = wanted.current * sizes.row;
    scrollTo(Math.min(top, Math.max(offset, top + sizes.row - height)));
  }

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

  const ghost = held && handlers.drag?.label?.(held.row);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={viewRef}
        collapsable={false}
        style={styles.frame}
        onLayout={measure}
        onTouchStart={() => (wanted.current = null)}
      >
        <VirtualizedList
          ref={list}
          role="list"
          aria-label={label}
          data={rows}
          extraData={extraData}
          getItem={rowAt}
          getItemCount={countRows}
          getItemLayout={rowLayout}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => renderRow(item, index)}
          initialNumToRender={12}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (frame.current.offset = nativeEvent.contentOffset.y)}
          onContentSizeChange={showWanted}
        />
        {held?.target ? <DropMark target={held.target} offset={frame.current.offset} /> : null}
        {ghost ? (
          <View
            style={[styles.floating, styles.ghost, { top: Math.max(0, held.point.y - GHOST_RISE) }]}
          >
            <Label style={styles.ghostText}>{ghost}</Label>
          </View>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: sizes.row },
  floating: { position: 'absolute', pointerEvents: 'none' },
  dropBox: {
    left: 0,
    right: 0,
    height: sizes.row,
    borderWidth: 2,
    borderRadius: radius.base,
    borderColor: colors.accent,
  },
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
