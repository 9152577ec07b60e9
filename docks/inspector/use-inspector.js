import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../global/hooks';

/** From this width on, a label sits beside its value and not above it. */
export const WIDE = 250;

export const WidthContext = createContext(0);

/** The width that a row's controls share. */
export const useRowWidth = () => useContext(WidthContext);

export const useInspector = (selector) => useStore(useWorkspace().inspector.store, selector);

/** The selected nodes, for a tab that also follows the scripts and settings around them. */
export function useInspectedNodes() {
  const { documents, scenes } = useWorkspace();
  useStore(documents.store, ({ revision }) => revision);
  useStore(scenes.store);
  return scenes.selectedNodes();
}
