import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

/** The open project's workspace; null outside the Editor and Preview screens. */
export const useWorkspace = () => useContext(WorkspaceContext);

/** Like `useState`, for a preference made by `definePref`. */
export function usePref(pref) {
  const { prefs } = useServices();
  const value = useStore(prefs.store, () => prefs.get(pref));
  return [value, useCallback((next) => prefs.set(pref, next), [prefs, pref])];
}
