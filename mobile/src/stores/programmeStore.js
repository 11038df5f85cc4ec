import { defineStore } from './defineStore';

export const getProgrammeStore = defineStore({
    /** The opened drafts by id. One is ahead of the database while its save is due. */
    drafts: {},
    /** By id, whether the draft's last save failed. */
    saveFailures: {},
});
