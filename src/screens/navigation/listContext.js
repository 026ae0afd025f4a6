import {createContext, useContext} from 'react';

// On a tablet a tab's list sits outside its stack, so lists use these and not `useNavigation`.

export const OpenContext = createContext(null);
export const OpenedContext = createContext(undefined);

/** `open(name, params)` shows a screen from a list, in place of whatever the list opened before. */
export const useOpen = () => useContext(OpenContext);

/** The route that is showing beside the list, so that its row can be marked; none on a phone. */
export const useOpened = () => useContext(OpenedContext);
