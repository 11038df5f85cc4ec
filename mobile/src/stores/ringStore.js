import { defineStore } from './defineStore';

export const getRingStore = defineStore({
    /** Cancels the running and queued operations. */
    abortController: null,
    isConnected: false,
    /** The promise of the running sync. */
    activeSync: null,
    /** From 0 to 1. */
    syncProgress: 0,
    syncErrorCode: null,
});
