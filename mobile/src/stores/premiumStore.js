import { defineStore } from './defineStore';

export const getPremiumStore = defineStore({
    /** The gated action that opened the offer. It runs once the member has premium. */
    deferredAction: null,
});
