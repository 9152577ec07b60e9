import { useEffect, useRef, useState } from 'react';
import { positionOf } from '../../core/script/editing/caret-moves';
import { sizes } from '../../global/theme';

const COLUMNS_AROUND = 4;

/** Scrolls to the caret when it moves, and when a keyboard takes room while `isTyping`. */
export function useCaretInView({ buffer, selection, scroll, metrics, contentHeight, isTyping }) {
  const { lineHeight, letterWidth, inset } = metrics;
  const [firstSelection] = useState(selection);
  const shown = useRef(null);

  useEffect(() => {
    const area = scroll.width * scroll.height;
    if (area === 0) return;
    const before = shown.current;
    shown.current = { selection, area, lineHeight };
    if (!before) scroll.restore();
    const hasMoved = before
      ? before.selection !== selection || before.lineHeight !== lineHeight
      : !scroll.wasKept || selection !== firstSelection;
    if (!hasMoved && !(isTyping && before?.area !== area)) return;

    const grewBackwards = hasMoved && before?.selection.end === selection.end;
    const { line, column } = positionOf(buffer, grewBackwards ? selection.start : selection.end);
    const around = {
      left: inset + (column - COLUMNS_AROUND) * letterWidth,
      right: inset + (column + COLUMNS_AROUND) * letterWidth,
      top: line * lineHeight,
      // The room below the line is for the completion chips.
      bottom: (line + 1) * lineHeight + sizes.target,
    };
    scroll.show(around, contentHeight);
  });
}
