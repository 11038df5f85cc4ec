import { useStore } from 'zustand';

import { useAppContext } from './useAppContext';

export const usePreference = (name) =>
    useStore(useAppContext().preferencesStore, (preferences) => preferences[name]);
