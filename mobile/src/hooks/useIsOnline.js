import { useSyncExternalStore } from 'react';

import { useAppContext } from './useAppContext';

export const useIsOnline = () => {
    const { network } = useAppContext().adapters;
    return useSyncExternalStore(network.subscribe, network.isOnline);
};
