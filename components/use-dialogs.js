import { createContext, useContext } from 'react';

export const DialogsContext = createContext(null);

/** The methods of `createDialogs`. The object never changes, so it is safe in dependency lists. */
export const useDialogs = () => useContext(DialogsContext);
