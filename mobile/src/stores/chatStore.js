import { defineStore } from './defineStore';

export const getChatStore = defineStore({
    /** Set when a chat task has failed, until the next sync starts. */
    isRetryDue: false,
});
