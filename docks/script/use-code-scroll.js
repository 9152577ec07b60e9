import { useEffect, useRef, useState } from 'react';
import { useWorkspace } from '../../global/hooks';

// What is drawn changes in steps of this many points, and reaches a step beyond each edge.
const STEP = 400;

/** The scroll position that shows `from..to`. What lies far off is brought to the middle. */
function showing(position, length, from, to) {
  if (to < position - length / 2 || from > position + length * 1.5) return (from + to - length) / 2;
  return Math.min(from, Math.max(position, to - length));
}

/**
 * The two scroll views of a code view. `down` and `across` are their props, `drawn` is the area to
 * fill, in points, and `show` brings a rectangle into view. The position is kept with the tab.
 */
export function useCodeScroll(path) {
  const { tabs } = useWorkspace();
  const [kept] = useState(() => tabs.store.getState().views[path]?.scroll);
  const position = useRef({ x: 0, y: 0, ...kept });
  const views = { x: useRef(null), y: useRef(null) };
  const [frame, setFrame] = useState({ width: 0, height: 0, x: 0, y: 0 });
  const change = (key, value) =>
    setFrame((old) => (old[key] === value ? old : { ...old, [key]: value }));

  useEffect(() => () => tabs.setView(path, { scroll: position.current }), [tabs, path]);

  function note(axis, offset) {
    position.current[axis] = offset;
    change(axis, Math.floor(offset / STEP) * STEP);
  }

  function scrollTo(axis, wanted, always) {
    const offset = Math.max(0, wanted);
    if (offset === position.current[axis] && !always) return;
    views[axis].current?.scrollTo({ [axis]: offset, animated: false });
    note(axis, offset);
  }

  const propsFor = (axis, length) => ({
    ref: views[axis],
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'always',
    onScroll: ({ nativeEvent }) => note(axis, nativeEvent.contentOffset[axis]),
    onLayout: ({ nativeEvent }) => change(length, nativeEvent.layout[length]),
  });

  const { x, y, width, height } = frame;
  return {
    width,
    height,
    wasKept: kept !== undefined,
    across: propsFor('x', 'width'),
    down: propsFor('y', 'height'),
    drawn: {
      left: x - STEP,
      right: x + width + 2 * STEP,
      top: y - STEP,
      bottom: y + height + 2 * STEP,
    },
    restore: () => ['x', 'y'].forEach((axis) => scrollTo(axis, position.current[axis], true)),
    show({ left, right, top, bottom }, contentHeight) {
      scrollTo('x', right <= width ? 0 : showing(position.current.x, width, left, right));
      scrollTo(
        'y',
        Math.min(showing(position.current.y, height, top, bottom), contentHeight - height),
      );
    },
  };
}
