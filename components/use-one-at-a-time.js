import { useRef } from 'react';
import { useDialogs } from './use-dialogs';

/** Gives `alone(action)`: a handler that shows its error, and ignores taps while one is at work. */
export function useOneAtATime() {
  const { attempt } = useDialogs();
  const busy = useRef(false);
  return (action) =>
    async (...args) => {
      if (busy.current) return;
      busy.current = true;
      await attempt(() => action(...args));
      busy.current = false;
    };
}
