import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
    completePurchase,
    loadPlans,
    purchasePremium,
    restorePremium,
} from '../services/premium/purchases';
import { getPremiumStore } from '../stores/premiumStore';
import { useAppContext } from './useAppContext';
import { useIsOnline } from './useIsOnline';
import { usePremium } from './usePremium';
import { useServiceMutation, useServiceQuery } from './useService';
import { useToast } from './useToast';

export const useUnverifiedPurchase = () => {
    const purchase = useStore(
        getPremiumStore(useAppContext()),
        (state) => state.unverifiedPurchase,
    );
    const isPaymentPending = purchase?.purchaseState === 'pending';
    return {
        purchase,
        isPaymentPending,
        hasVerificationFailed: purchase !== null && !isPaymentPending,
    };
};

/** Observes the entitlement, because premium also arrives without a tap, as after a reconnect. */
const useCloseOnPremium = () => {
    const { t } = useTranslation();
    const context = useAppContext();
    const navigation = useNavigation();
    const showToast = useToast();
    const { entitlement } = usePremium();

    useFocusEffect(
        useCallback(() => {
            const store = getPremiumStore(context);
            const { deferredAction, entitlementBeforeOffer } = store.getState();
            if (entitlement?.premium && entitlement !== entitlementBeforeOffer) {
                store.setState({ deferredAction: null });
                navigation.goBack();
                showToast(t('premium.activated'));
                deferredAction?.();
            }
        }, [context, entitlement, navigation, showToast, t]),
    );
};

export const usePremiumOffer = () => {
    const isOnline = useIsOnline();
    const plansQuery = useServiceQuery(['premiumPlans'], loadPlans);
    const { purchase, isPaymentPending, hasVerificationFailed } = useUnverifiedPurchase();
    // One mutation serves all three operations, so that each clears the previous error.
    const { mutate, variables, error, isPending } = useServiceMutation(
        (context, { service, argument }) => service(context, argument),
        { showsErrorToast: false },
    );
    useCloseOnPremium();

    return {
        plansQuery,
        error,
        isOnline,
        isPaymentPending,
        hasVerificationFailed,
        isRestoring: isPending && variables.service === restorePremium,
        isPurchasing: isPending && variables.service !== restorePremium,
        purchasePlan: (plan) => mutate({ service: purchasePremium, argument: plan.id }),
        restorePurchases: () => mutate({ service: restorePremium }),
        retryVerification: () => mutate({ service: completePurchase, argument: purchase }),
    };
};
