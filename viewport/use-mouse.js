/** On a phone a mouse acts as a finger, and needs nothing of its own. */
export function useMouse() {}
