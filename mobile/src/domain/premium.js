import { DAY_MS } from '../utils/dates';

/** @typedef {import('../api/schema').EntitlementResponse & {receivedAt: number}} Entitlement */

export const PRODUCT_IDS = { year: 'ringside.premium.yearly', month: 'ringside.premium.monthly' };

export const PurchaseErrorCode = {
    ALREADY_OWNED: 'purchase_already_owned',
    BILLING_UNAVAILABLE: 'billing_unavailable',
    CANCELLED: 'purchase_cancelled',
    EXPIRED: 'purchase_expired',
    INVALID: 'invalid_purchase',
    NOTHING_TO_RESTORE: 'nothing_to_restore',
    OWNED_BY_OTHER_ACCOUNT: 'purchase_owned_by_other_account',
    PENDING: 'purchase_pending',
};

const OFFLINE_GRACE_MS = 7 * DAY_MS;
const RESPONSE_TTL_MS = DAY_MS;

/**
 * A recent response counts whatever its `expiresAt`, which a store outage leaves in the past.
 *
 * @param {Entitlement | null} entitlement
 */
export const isEntitlementActive = (entitlement, now) =>
    Boolean(entitlement?.premium) &&
    (now < entitlement.receivedAt + RESPONSE_TTL_MS ||
        now < Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS);
