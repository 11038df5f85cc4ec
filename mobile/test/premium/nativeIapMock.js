// A mock of react-native-iap's Nitro module, with the shapes of its src/specs/RnIap.nitro.ts.
// The library's own JavaScript runs on top of it and validates each request.

import { PRODUCT_IDS } from '../../src/domain/premium';

const createPricingPhase = (formattedPrice, priceAmountMicros, recurrenceMode) => ({
    billingCycleCount: recurrenceMode === 1 ? 0 : 1,
    billingPeriod: 'P1Y',
    formattedPrice,
    priceAmountMicros,
    priceCurrencyCode: 'GBP',
    recurrenceMode,
});

const createAndroidOffer = (id, pricingPhaseList) => ({
    id,
    type: 'introductory',
    displayPrice: pricingPhaseList[0].formattedPrice,
    price: Number(pricingPhaseList[0].priceAmountMicros) / 1e6,
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
});

const RECURRING_PHASE = createPricingPhase('£44.99', '44990000', 1);

const PLATFORM_PRODUCT_FIELDS = {
    ios: { displayPrice: '£44.99', price: 44.99, typeIOS: 'autoRenewableSubscription' },
    android: {
        displayPrice: 'Free',
        price: 0,
        subscriptionOffers: JSON.stringify([
            createAndroidOffer('trial', [createPricingPhase('Free', '0', 2), RECURRING_PHASE]),
            createAndroidOffer('base', [RECURRING_PHASE]),
        ]),
    },
};

export const createNativePurchase = (platform, overrides) => ({
    id: '2000001',
    transactionId: '2000001',
    productId: PRODUCT_IDS.year,
    transactionDate: Date.parse('2027-01-08'),
    purchaseToken: 'purchase-token',
    store: platform === 'ios' ? 'apple' : 'google',
    quantity: 1,
    purchaseState: 'purchased',
    isAutoRenewing: true,
    ...overrides,
});

export const createNativeIapMock = (platform) => {
    const purchaseListeners = [];
    const errorListeners = new Set();
    const product = {
        id: PRODUCT_IDS.year,
        title: 'Premium',
        description: 'Yearly',
        type: 'subs',
        currency: 'GBP',
        platform,
        ...PLATFORM_PRODUCT_FIELDS[platform],
    };

    return {
        emitPurchase: (purchase, { isDuplicate = false } = {}) =>
            purchaseListeners
                .filter(
                    (entry) =>
                        entry && (!isDuplicate || entry.options?.dedupeTransactionIOS === false),
                )
                .forEach(({ listener }) => listener(purchase)),
        emitError: (code) =>
            errorListeners.forEach((listener) =>
                listener({ code, message: code, responseCode: -1 }),
            ),

        addPurchaseUpdatedListener: (listener, options) =>
            purchaseListeners.push({ listener, options }),
        removePurchaseUpdatedListener: (token) => {
            purchaseListeners[token - 1] = null;
        },
        addPurchaseErrorListener: (listener) => errorListeners.add(listener),
        removePurchaseErrorListener: (listener) => errorListeners.delete(listener),
        initConnection: jest.fn(async () => true),
        fetchProducts: jest.fn(async () => [product]),
        requestPurchase: jest.fn(async () => []),
        finishTransaction: jest.fn(async () => true),
        getAvailablePurchases: jest.fn(async () => []),
        getPendingTransactionsIOS: jest.fn(async () => []),
        syncIOS: jest.fn(async () => true),
        deepLinkToSubscriptionsAndroid: jest.fn(async () => {}),
        deepLinkToSubscriptionsIOS: jest.fn(async () => true),
    };
};
