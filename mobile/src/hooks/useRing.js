import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getPairedRing } from '../database/ring';
import { syncRing } from '../services/syncRing';
import { getRingStore } from '../stores/ringStore';
import { useAppContext } from './useAppContext';
import { useServiceMutation, useServiceQuery } from './useService';

/** `data` is null when no ring is paired. */
export const useRing = () => useServiceQuery(['ring'], ({ database }) => getPairedRing(database));

export const useSyncStatus = () =>
    useStore(
        getRingStore(useAppContext()),
        useShallow(({ activeSync, syncProgress, syncErrorCode }) => ({
            isSyncing: activeSync !== null,
            progress: syncProgress,
            errorCode: syncErrorCode,
        })),
    );

/** Returns the props of `Screen` that make pull to refresh sync the ring. */
export const usePullToSync = () => {
    const { mutate, isPending } = useServiceMutation(syncRing);
    return { isRefreshing: isPending, onRefresh: () => mutate() };
};
