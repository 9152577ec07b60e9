import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { measureInApp } from './measure-in-app';

const targets = new Set();
// The targets that take the held file, each with its rectangle in the window, smallest first.
let offered = [];

const IDLE = { file: null, x: 0, y: 0, over: null };

/** The file that a finger holds, where it is in the window, and the target under it. */
export const fileDrag = createStore(() => IDLE);

const areaOf = ({ width, height }) => width * height;

const placeAt = (x, y) =>
  offered.find(
    ({ left, top, width, height }) => x >= left && x < left + width && y >= top && y < top + height,
  );

export function startFileDrag(file) {
  const places = (offered = []);
  for (const target of targets) {
    if (!target.options.accepts(file)) continue;
    measureInApp(target.ref.current, ({ x: left, y: top, width, height }) => {
      places.push({ target, left, top, width, height });
      places.sort((a, b) => areaOf(a) - areaOf(b));
    });
  }
  fileDrag.setState({ ...IDLE, file });
}

export const moveFileDrag = ({ x, y }) =>
  fileDrag.setState({ x, y, over: placeAt(x, y)?.target ?? null });

/** Ends the drag at `point`, or nowhere without one. Gives what the target's `onDrop` gives. */
export function endFileDrag(point) {
  const { file } = fileDrag.getState();
  const place = file && point && placeAt(point.x, point.y);
  offered = [];
  fileDrag.setState(IDLE);
  if (!place) return undefined;
  return place.target.options.onDrop(file, { x: point.x - place.left, y: point.y - place.top });
}

/**
 * Lets a view take a file that is dragged out of the file dock. Put `ref` on a View with
 * `collapsable={false}`. `accepts(file)` and `onDrop(file, { x, y })` get the catalog's entry; the
 * point is within the view. `isOffered` is true while an accepted file is held anywhere.
 */
export function useDropTarget(options) {
  const ref = useRef(null);
  const [target] = useState({ ref, options });
  useEffect(() => {
    target.options = options;
    targets.add(target);
    return () => targets.delete(target);
  });
  const held = useStore(fileDrag, (drag) => drag.file);
  const isOver = useStore(fileDrag, (drag) => drag.over === target);
  return { ref, isOver, isOffered: held !== null && options.accepts(held) };
}
