import { defineStore } from './defineStore';

export const getPremiumStore = defineStore({
    /** The gated action that opened the offer. It runs once the member has premium. */
    deferredAction: null,
    /** Can be stale and still say premium, as after a 403, so it never closes the offer. */
    entitlementBeforeOffer: null,
    /** The promises of the running verifications, by purchase token. */
    activeVerifications: {},
    /** A purchase that is pending, or whose verification failed with a retryable error. */
    unverifiedPurchase: null,
});
