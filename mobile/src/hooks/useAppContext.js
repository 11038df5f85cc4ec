import { createContext, useContext } from 'react';

export const AppContext = createContext(null);

/** Returns the account context below the signed-in navigators, and the app context elsewhere. */
export const useAppContext = () => useContext(AppContext);
