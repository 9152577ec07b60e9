import { useEffect } from 'react';

const RIGHT_BUTTON = 2;
const MIDDLE_BUTTON = 4;
const PIXELS_PER_LINE = 30;
const PIXELS_TO_DOUBLE = 400;
// A touchpad's pinch arrives as small wheel steps with Ctrl held.
const PINCH_GAIN = 5;

/** The left button is a finger. The wheel zooms, the middle button pans and the right one orbits. */
export function useMouse(ref, cameras) {
  useEffect(() => {
    const element = ref.current;
    const listening = new AbortController();
    const on = (type, listener) =>
      element.addEventListener(type, listener, { passive: false, signal: listening.signal });
    let last = [0, 0];

    on('wheel', (event) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const gain = (event.deltaMode ? PIXELS_PER_LINE : 1) * (event.ctrlKey ? PINCH_GAIN : 1);
      const factor = 2 ** ((-event.deltaY * gain) / PIXELS_TO_DOUBLE);
      cameras.zoom(factor, [event.clientX - left, event.clientY - top]);
      cameras.remember();
    });
    on('pointermove', ({ buttons, clientX, clientY, shiftKey }) => {
      const by = [clientX - last[0], clientY - last[1]];
      last = [clientX, clientY];
      if (buttons & MIDDLE_BUTTON || (buttons & RIGHT_BUTTON && shiftKey)) cameras.pan(by);
      else if (buttons & RIGHT_BUTTON) cameras.swipe(by);
    });
    on('pointerup', cameras.remember);
    on('contextmenu', (event) => event.preventDefault());
    return () => listening.abort();
  }, [ref, cameras]);
}
