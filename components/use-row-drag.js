import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useScrollLock } from './use-scroll-lock';

export const HOLD_MS = 350;
const UNFOLD_MS = 700;
const TICK_MS = 30;
const SLOP = 8;
const EDGE = 36;
const EDGE_SPEED = 0.4;

const zoneAt = (fraction) => (fraction < 0.27 ? 'before' : fraction > 0.73 ? 'after' : 'inside');
const clamp = (value, low, high) => Math.max(low, Math.min(value, high));

/**
 * Hold-and-drag over a TreeList. `frame` is a ref to its `{ width, height, offset, scrollTo }`.
 * Gives the gesture, a ref for its view, and `{ row, point, target }` while a row is held.
 */
export function useRowDrag(frame, props) {
  const [held, setHeld] = useState(null);
  const latest = useRef(props);
  const session = useRef(null);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(() => () => clearInterval(session.current?.timer), []);

  const viewRef = useRef(null);
  const lifted = useRef(false);
  const isLifted = useCallback(() => lifted.current, []);
  useScrollLock(viewRef, isLifted);

  const gesture = useMemo(() => {
    function hit({ x, y }) {
      const { rows, columns, rowHeight } = latest.current;
      const { width, height, offset } = frame.current;
      if (x < 0 || x >= width) return { index: -1 };
      const line = (clamp(y, 0, height - 1) + offset) / rowHeight;
      const cell = Math.floor(line) * columns + Math.floor((x / width) * columns);
      const index = clamp(cell, 0, rows.length);
      const row = rows.at(index);
      return { index, row, zone: row ? zoneAt(line % 1) : 'end' };
    }

    function aim() {
      const { drag } = latest.current;
      const now = session.current;
      const { index, row, zone } = hit(now.point);
      const drop = index < 0 ? null : drag.dropAt(now.row, row, zone);
      now.target = drop && { index, zone, ...drop };

      const hovered = now.target?.zone === 'inside' ? index : -1;
      if (hovered !== now.hovered) Object.assign(now, { hovered, since: Date.now() });
      if (hovered >= 0 && row && Date.now() - now.since > UNFOLD_MS) {
        now.since = Infinity;
        drag.onHover?.(row);
      }
      setHeld((old) => {
        const same =
          old?.target?.index === now.target?.index && old?.target?.zone === now.target?.zone;
        return same && old?.point === now.point ? old : { ...now };
      });
    }

    function tick() {
      const { point, moved } = session.current;
      const { width, height, offset, scrollTo } = frame.current;
      if (!moved || point.x < 0 || point.x > width) return;
      const push = clamp(point.y - clamp(point.y, EDGE, height - EDGE), -2 * EDGE, 2 * EDGE);
      const { rows, columns, rowHeight } = latest.current;
      const end = Math.max(0, (Math.ceil(rows.length / columns) + 1) * rowHeight - height);
      if (push) scrollTo(clamp(offset + push * EDGE_SPEED, 0, end));
      aim();
    }

    const inWindow = ({ absoluteX, absoluteY }) => ({ x: absoluteX, y: absoluteY });

    return Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activateAfterLongPress(HOLD_MS)
      .onBegin(() => (lifted.current = false))
      .onStart(({ x, y }) => {
        const { row } = hit({ x, y });
        if (!row) return;
        const point = { x, y };
        session.current = { row, start: point, point, timer: setInterval(tick, TICK_MS) };
        lifted.current = true;
        setHeld({ row, point });
        latest.current.onLift?.(row);
      })
      .onUpdate((event) => {
        const now = session.current;
        const { drag } = latest.current;
        if (!now || !drag) return;
        now.point = { x: event.x, y: event.y };
        now.moved ||= Math.hypot(event.x - now.start.x, event.y - now.start.y) > SLOP;
        if (!now.moved) return;
        aim();
        drag.onMove?.(now.row, inWindow(event));
      })
      .onFinalize((event, completed) => {
        const ended = session.current;
        if (!ended) return;
        const { drag, onHold } = latest.current;
        clearInterval(ended.timer);
        session.current = null;
        setHeld(null);
        if (ended.moved) drag.onEnd?.(ended.row, completed ? inWindow(event) : null);
        if (completed && ended.target) drag.onDrop(ended.row, ended.target);
        if (completed && !ended.moved) onHold?.(ended.row);
      });
  }, [frame]);

  return { gesture, viewRef, held };
}
