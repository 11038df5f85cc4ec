import { defineStore } from './defineStore';

export const getRingStore = defineStore({
    /** Incremented to cancel the operations that were queued before. */
    cancellationCount: 0,
    connection: null,
    /** The promise of the running sync. */
    activeSync: null,
    /** From 0 to 1. */
    syncProgress: 0,
    syncErrorCode: null,
});
