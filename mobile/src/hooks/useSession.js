import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

export const useSession = (selector) => useStore(useAppContext().sessionStore, selector);

/** @returns {import('../api/schema').AccountResponse} */
export const useAccount = () => useSession((session) => session.account);
