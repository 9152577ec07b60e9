import { useEffect } from 'react';

/** A browser would take a moving finger for a scroll, or a resting one for its own menu. */
export function useScrollLock(viewRef, isLocked) {
  useEffect(() => {
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    const hold = (event) => isLocked() && event.cancelable && event.preventDefault();
    for (const name of ['touchmove', 'touchend', 'contextmenu']) {
      viewRef.current.addEventListener(name, hold, options);
    }
    return () => listening.abort();
  }, [viewRef, isLocked]);
}
