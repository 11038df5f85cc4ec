import { Platform } from 'react-native';
import {
    ErrorCode,
    deepLinkToSubscriptions,
    fetchProducts,
    finishTransaction,
    getAvailablePurchases,
    getPendingTransactionsIOS,
    initConnection,
    purchaseErrorListener,
    purchaseUpdatedListener,
    requestPurchase,
    restorePurchases,
} from 'react-native-iap';

import { PurchaseErrorCode } from '../domain/premium';
import { AppError } from '../utils/errors';

/**
 * @typedef {{id: string, displayPrice: string, price: number, currency: string}} Product
 * @typedef {{id: string, store: 'apple' | 'google', productId: string, purchaseToken: string, purchaseState: 'pending' | 'purchased' | 'unknown'}} Purchase
 *
 * @typedef {object} Billing Rejects with an AppError whose code is a PurchaseErrorCode or 'offline'.
 * @property {(productIds: string[]) => Promise<Product[]>} getProducts Omits products not on sale.
 * @property {(request: {productId: string, accountId: string}) => Promise<Purchase>} purchase
 * @property {() => Promise<Purchase[]>} restore Can prompt for the store account's password.
 * @property {() => Promise<Purchase[]>} getUnfinishedPurchases Never prompts.
 * @property {(purchase: Purchase) => Promise<void>} finishPurchase
 * @property {(listener: (purchase: Purchase) => void) => () => void} subscribeToPurchases
 * @property {() => Promise<void>} openSubscriptionSettings
 */

const MICROS_PER_UNIT = 1e6;

const ERROR_CODES = {
    [ErrorCode.AlreadyOwned]: PurchaseErrorCode.ALREADY_OWNED,
    [ErrorCode.DeferredPayment]: PurchaseErrorCode.PENDING,
    [ErrorCode.DuplicatePurchase]: PurchaseErrorCode.ALREADY_OWNED,
    [ErrorCode.NetworkError]: 'offline',
    [ErrorCode.Pending]: PurchaseErrorCode.PENDING,
    [ErrorCode.UserCancelled]: PurchaseErrorCode.CANCELLED,
};

/** Connects before each operation: Play Billing disconnects at any time, and connecting is idempotent. */
const runStoreOperation = async (operation) => {
    try {
        await initConnection();
        return await operation();
    } catch (error) {
        throw new AppError(
            ERROR_CODES[error.code] ?? PurchaseErrorCode.BILLING_UNAVAILABLE,
            `Store operation failed with code ${error.code}: ${error.message}`,
        );
    }
};

/** Google Play lists trials and discounts too. The base plan is the offer with one pricing phase. */
const toAndroidProduct = ({ id, subscriptionOffers }) => {
    const basePlan = subscriptionOffers?.find(
        (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    if (!basePlan) {
        return null;
    }
    const [phase] = basePlan.pricingPhasesAndroid.pricingPhaseList;
    return {
        id,
        displayPrice: phase.formattedPrice,
        price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
        currency: phase.priceCurrencyCode,
        offerToken: basePlan.offerTokenAndroid,
    };
};

const toIosProduct = ({ id, displayPrice, price, currency }) => ({
    id,
    displayPrice,
    price,
    currency,
});

const loadProducts = async (skus) =>
    (await fetchProducts({ skus, type: 'subs' }))
        .map(Platform.OS === 'android' ? toAndroidProduct : toIosProduct)
        .filter(Boolean);

const createPurchaseRequest = async ({ productId: sku, accountId }) => {
    if (Platform.OS === 'ios') {
        return { apple: { sku, appAccountToken: accountId } };
    }
    const products = await loadProducts([sku]);
    const subscriptionOffers = products.map(({ offerToken }) => ({ sku, offerToken }));
    return { google: { skus: [sku], obfuscatedAccountId: accountId, subscriptionOffers } };
};

/** The result of `requestPurchase` arrives through the listeners, not through its promise. */
const waitForPurchase = (request) => {
    const subscriptions = [];
    return new Promise((resolve, reject) => {
        subscriptions.push(
            // StoreKit answers a subscriber with the existing transaction, which the default drops.
            purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
            purchaseErrorListener(reject),
        );
        requestPurchase({ type: 'subs', request }).catch(reject);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
};

/** @type {Billing} */
export const billing = {
    getProducts: (productIds) => runStoreOperation(() => loadProducts(productIds)),
    purchase: (request) =>
        runStoreOperation(async () => waitForPurchase(await createPurchaseRequest(request))),
    restore: () =>
        runStoreOperation(async () => {
            await restorePurchases();
            return getAvailablePurchases();
        }),
    getUnfinishedPurchases: () =>
        runStoreOperation(async () =>
            Platform.OS === 'ios'
                ? getPendingTransactionsIOS()
                : (await getAvailablePurchases()).filter(
                      (purchase) => !purchase.isAcknowledgedAndroid,
                  ),
        ),
    finishPurchase: (purchase) =>
        runStoreOperation(() => finishTransaction({ purchase, isConsumable: false })),
    subscribeToPurchases: (listener) => {
        const subscription = purchaseUpdatedListener(listener);
        return () => subscription.remove();
    },
    openSubscriptionSettings: () =>
        runStoreOperation(async () => {
            const [purchase] = await getAvailablePurchases();
            await deepLinkToSubscriptions({
                skuAndroid: purchase?.productId,
                packageNameAndroid: purchase?.packageNameAndroid,
            });
        }),
};
