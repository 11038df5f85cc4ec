import { defineStore } from './defineStore';

export const getWorkoutStore = defineStore({
    /** The draft that was opened last. It is ahead of the database while a save is due. */
    draft: null,
    hasSaveFailed: false,
});
