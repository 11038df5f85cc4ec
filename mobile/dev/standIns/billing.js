import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { PRODUCT_IDS, PurchaseErrorCode } from '../../src/domain/premium';
import { AppError } from '../../src/utils/errors';

export const SUBSCRIPTION_SETTINGS_URL = 'https://store.example/subscriptions';

const PRODUCTS = [
    { id: PRODUCT_IDS.month, displayPrice: '$6.99', price: 6.99, currency: 'USD' },
    { id: PRODUCT_IDS.year, displayPrice: '$49.99', price: 49.99, currency: 'USD' },
];

const createPurchase = ({ id, productId }, outcome) => ({
    id,
    productId,
    store: 'apple',
    purchaseToken: `fake:${outcome}:${productId}:${id}`,
    purchaseState: outcome === 'pending' ? 'pending' : 'purchased',
    isFinished: false,
});

/**
 * The fake `Billing`. `purchaseOutcome` in `deviceStore` is 'cancelled', 'billing-unavailable' or
 * a receipt outcome of docs/purchases.md, by default 'active'. `purchaseStore` holds the purchases
 * of the store account.
 */
export const createBillingStandIn = (deviceStore) => {
    const purchaseStore = createStore(() => ({ purchases: [] }));
    const listeners = new Set();

    const assertAvailable = () => {
        const { isOnline, purchaseOutcome } = deviceStore.getState();
        if (!isOnline) {
            throw new AppError('offline', 'isOnline is false');
        }
        if (purchaseOutcome === 'billing-unavailable') {
            throw new AppError(
                PurchaseErrorCode.BILLING_UNAVAILABLE,
                `purchaseOutcome is ${purchaseOutcome}`,
            );
        }
    };

    const listPurchases = () => {
        assertAvailable();
        return purchaseStore.getState().purchases;
    };

    const upsertPurchase = (purchase) =>
        purchaseStore.setState(({ purchases }) => ({
            purchases: [...purchases.filter(({ id }) => id !== purchase.id), purchase],
        }));

    const emitPurchase = (purchase) => {
        upsertPurchase(purchase);
        listeners.forEach((listener) => listener(purchase));
        return purchase;
    };

    return {
        purchaseStore,
        approvePendingPurchases: () =>
            listPurchases()
                .filter(({ purchaseState }) => purchaseState === 'pending')
                .forEach((purchase) => emitPurchase(createPurchase(purchase, 'active'))),

        getProducts: async (productIds) => {
            assertAvailable();
            return PRODUCTS.filter(({ id }) => productIds.includes(id));
        },
        purchase: async ({ productId }) => {
            assertAvailable();
            const { purchaseOutcome = 'active' } = deviceStore.getState();
            if (purchaseOutcome === 'cancelled') {
                throw new AppError(PurchaseErrorCode.CANCELLED, 'purchaseOutcome is cancelled');
            }
            return emitPurchase(createPurchase({ id: createUuid(), productId }, purchaseOutcome));
        },
        restore: async () => listPurchases(),
        getUnfinishedPurchases: async () => listPurchases().filter(({ isFinished }) => !isFinished),
        finishPurchase: async (purchase) => {
            assertAvailable();
            upsertPurchase({ ...purchase, isFinished: true });
        },
        subscribeToPurchases: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        openSubscriptionSettings: async () =>
            deviceStore.setState({ openedUrl: SUBSCRIPTION_SETTINGS_URL }),
    };
};
