// The last known entitlement is a preference: preferences load before the first render, survive
// "Delete local data" and are not exported.

import { getEntitlement } from '../../api/entitlements';
import { savePreferences } from '../preferences';

export const getEntitlementKey = ({ accountId }) => `entitlement.${accountId}`;

/** @returns {import('../../domain/premium').Entitlement | null} */
export const getStoredEntitlement = (context) =>
    context.preferencesStore.getState()[getEntitlementKey(context)] ?? null;

export const saveEntitlement = (context, response) =>
    savePreferences(context, {
        [getEntitlementKey(context)]: { ...response, receivedAt: context.adapters.clock.getTime() },
    });

export const refreshEntitlement = async (context) => {
    const entitlementBeforeRequest = getStoredEntitlement(context);
    const response = await getEntitlement(context.api);
    // A verification that ended during the request is newer than this response.
    if (getStoredEntitlement(context) === entitlementBeforeRequest) {
        await saveEntitlement(context, response);
    }
};
