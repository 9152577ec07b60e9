/** On a phone an active gesture stops the list's scrolling by itself. */
export function useScrollLock() {}
