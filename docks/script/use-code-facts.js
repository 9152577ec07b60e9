import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '../../global/hooks';

/** A file's errors from typing, from the last run and from its format. */
export function useProblems(path) {
  const { documents, output } = useWorkspace();
  const ofFile = useShallow(({ errors }) => errors.filter(({ file }) => file === path));
  const errors = useStore(output.store, ofFile);
  const damage = useStore(documents.store, () => documents.get(path)?.error);

  return useMemo(() => {
    if (!damage) return errors;
    return [{ line: damage.line, message: damage.reason, severity: 'error' }, ...errors];
  }, [errors, damage]);
}

/** A test for the names to colour as types: the language's own, or the engine's and the project's. */
export function useIsType(language) {
  const { catalog, classes } = useWorkspace();
  const scriptClasses = useStore(catalog.store, (state) => state.scriptClasses);

  return useMemo(() => {
    if (language.isType) return language.isType;
    const others = new Set([
      'Variant',
      ...classes.builtInTypes(),
      ...scriptClasses.map(({ name }) => name),
    ]);
    return (name) => others.has(name) || classes.has(name);
  }, [language, classes, scriptClasses]);
}
