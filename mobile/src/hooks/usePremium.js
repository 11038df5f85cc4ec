import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { isEntitlementActive } from '../domain/premium';
import { reportError } from '../services/crashReports';
import {
    getEntitlementKey,
    getStoredEntitlement,
    refreshEntitlement,
} from '../services/premium/entitlement';
import { getPremiumStore } from '../stores/premiumStore';
import { HOUR_MS } from '../utils/dates';
import { useAppContext } from './useAppContext';
import { useNow } from './useClock';
import { usePreference } from './usePreference';

/**
 * `requirePremium(feature, action)` runs `action` now, or after a purchase or restore in the offer.
 * `openOffer(feature)` handles a 403 `premium_required`, and refreshes the entitlement.
 * `feature` is 'programmes', 'mealPlans', 'messaging' or undefined.
 */
export const usePremium = () => {
    const context = useAppContext();
    const navigation = useNavigation();
    const now = useNow(HOUR_MS);
    const entitlement = usePreference(getEntitlementKey(context)) ?? null;
    const isPremium = context.role === 'trainer' || isEntitlementActive(entitlement, now);

    const openOffer = useCallback(
        (feature, deferredAction = null) => {
            getPremiumStore(context).setState({
                deferredAction,
                entitlementBeforeOffer: getStoredEntitlement(context),
            });
            navigation.navigate('PremiumOffer', { feature });
            refreshEntitlement(context).catch((error) => reportError(context, error));
        },
        [context, navigation],
    );

    const requirePremium = (feature, action) => (isPremium ? action() : openOffer(feature, action));

    return { isPremium, entitlement, requirePremium, openOffer };
};
