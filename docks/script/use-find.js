import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { findMatches } from '../../core/script/find';

/** The selection, where it is short enough to be something that one looks for. */
export const selectedQuery = (editor) => /^.{0,80}$/.exec(editor.selectedText())?.[0] ?? '';

/** The state of the find bar. `openings` is 0 while it is closed, and counts the calls to `open`. */
export function useFind(editor) {
  const [openings, setOpenings] = useState(0);
  const [search, setSearch] = useState({ query: '', matchCase: false, wholeWord: false });
  const text = useStore(editor.store, (state) => (openings > 0 ? state.text : ''));
  const matches = useMemo(() => findMatches(text, search), [text, search]);

  const open = useCallback(() => {
    setSearch((last) => ({ ...last, query: selectedQuery(editor) || last.query }));
    setOpenings((count) => count + 1);
  }, [editor]);

  return { openings, search, setSearch, matches, open, close: () => setOpenings(0) };
}
