import { PRODUCT_IDS } from '../../src/domain/premium';
import { createNativeIapMock, createNativePurchase } from './nativeIapMock';

const SKU = PRODUCT_IDS.year;
const ACCOUNT_ID = '0b6f6c1e-6a55-4b0e-9a43-5d2f6f0c7a11';
const REQUEST = { productId: SKU, accountId: ACCOUNT_ID };

const loadAdapter = (platform) => {
    jest.resetModules();
    const nativeIap = createNativeIapMock(platform);
    jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
    jest.doMock('react-native-nitro-modules', () => ({
        NitroModules: { createHybridObject: () => nativeIap },
    }));
    nativeIap.requestPurchase.mockImplementation(async () =>
        nativeIap.emitPurchase(createNativePurchase(platform)),
    );
    return { nativeIap, billing: require('../../src/adapters/billing').billing };
};

const setSubscriptions = (nativeIap, purchases) =>
    nativeIap.getAvailablePurchases.mockImplementation(async ({ android }) =>
        android?.type === 'in-app' ? [] : purchases,
    );

describe.each([
    ['ios', 'apple'],
    ['android', 'google'],
])('on %s', (platform, store) => {
    test('returns the recurring price', async () => {
        const { billing, nativeIap } = loadAdapter(platform);

        expect(await billing.getProducts([SKU])).toMatchObject([
            { id: SKU, displayPrice: '£44.99', price: 44.99, currency: 'GBP' },
        ]);
        expect(nativeIap.fetchProducts).toHaveBeenCalledWith([SKU], 'subs');
    });

    test('resolves a purchase with the fields that the server verifies', async () => {
        const { billing } = loadAdapter(platform);

        expect(await billing.purchase(REQUEST)).toMatchObject({
            store,
            productId: SKU,
            purchaseToken: 'purchase-token',
            purchaseState: 'purchased',
        });
    });

    test.each([
        ['user-cancelled', 'purchase_cancelled'],
        ['already-owned', 'purchase_already_owned'],
        ['deferred-payment', 'purchase_pending'],
        ['network-error', 'offline'],
        ['sku-not-found', 'billing_unavailable'],
    ])('maps the error event %s to %s', async (storeCode, expectedCode) => {
        const { billing, nativeIap } = loadAdapter(platform);
        nativeIap.requestPurchase.mockImplementation(async () => nativeIap.emitError(storeCode));

        await expect(billing.purchase(REQUEST)).rejects.toMatchObject({ code: expectedCode });
    });

    test('rejects when the request fails without an event', async () => {
        const { billing, nativeIap } = loadAdapter(platform);
        nativeIap.requestPurchase.mockRejectedValue(new Error('No activity'));

        await expect(billing.purchase(REQUEST)).rejects.toMatchObject({
            code: 'billing_unavailable',
        });
    });

    test('reconnects after a failed connection', async () => {
        const { billing, nativeIap } = loadAdapter(platform);
        nativeIap.initConnection.mockRejectedValueOnce(new Error('Service disconnected'));

        await expect(billing.getProducts([SKU])).rejects.toMatchObject({
            code: 'billing_unavailable',
        });
        expect(await billing.getProducts([SKU])).toHaveLength(1);
    });

    test('restores the subscriptions of the store account', async () => {
        const { billing, nativeIap } = loadAdapter(platform);
        setSubscriptions(nativeIap, [createNativePurchase(platform)]);

        expect(await billing.restore()).toMatchObject([{ purchaseToken: 'purchase-token' }]);
    });

    test('delivers purchase events until the listener unsubscribes', () => {
        const { billing, nativeIap } = loadAdapter(platform);
        const listener = jest.fn();
        const unsubscribe = billing.subscribeToPurchases(listener);

        nativeIap.emitPurchase(createNativePurchase(platform));
        unsubscribe();
        nativeIap.emitPurchase(createNativePurchase(platform, { id: '2000002' }));

        expect(listener).toHaveBeenCalledTimes(1);
    });
});

test.each([
    ['ios', { apple: { sku: SKU, appAccountToken: ACCOUNT_ID } }],
    [
        'android',
        {
            google: {
                skus: [SKU],
                obfuscatedAccountId: ACCOUNT_ID,
                subscriptionOffers: [{ sku: SKU, offerToken: 'base-token' }],
            },
        },
    ],
])('requests a subscription for the account on %s', async (platform, expectedRequest) => {
    const { billing, nativeIap } = loadAdapter(platform);

    await billing.purchase(REQUEST);

    expect(nativeIap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', ...expectedRequest });
});

test.each([
    ['ios', { transactionId: '2000001' }],
    ['android', { purchaseToken: 'purchase-token', isConsumable: false }],
])('finishes a purchase without consuming it on %s', async (platform, expectedParameters) => {
    const { billing, nativeIap } = loadAdapter(platform);

    await billing.finishPurchase(await billing.purchase(REQUEST));

    expect(nativeIap.finishTransaction).toHaveBeenCalledWith({ [platform]: expectedParameters });
});

test('resolves when StoreKit returns a transaction that it already delivered', async () => {
    const { billing, nativeIap } = loadAdapter('ios');
    nativeIap.requestPurchase.mockImplementation(async () =>
        nativeIap.emitPurchase(createNativePurchase('ios'), { isDuplicate: true }),
    );

    expect(await billing.purchase(REQUEST)).toMatchObject({ id: '2000001' });
});

test('lists unfinished StoreKit transactions without a password prompt', async () => {
    const { billing, nativeIap } = loadAdapter('ios');
    nativeIap.getPendingTransactionsIOS.mockResolvedValue([createNativePurchase('ios')]);

    expect(await billing.getUnfinishedPurchases()).toMatchObject([{ id: '2000001' }]);
    expect(nativeIap.syncIOS).not.toHaveBeenCalled();
});

test('lists only unacknowledged Google Play purchases as unfinished', async () => {
    const { billing, nativeIap } = loadAdapter('android');
    setSubscriptions(nativeIap, [
        createNativePurchase('android', { id: 'finished', isAcknowledgedAndroid: true }),
        createNativePurchase('android', { id: 'unfinished', isAcknowledgedAndroid: false }),
    ]);

    expect(await billing.getUnfinishedPurchases()).toMatchObject([{ id: 'unfinished' }]);
});

test('opens the Google Play page of the owned subscription', async () => {
    const { billing, nativeIap } = loadAdapter('android');
    setSubscriptions(nativeIap, [
        createNativePurchase('android', { packageNameAndroid: 'app.ringside' }),
    ]);

    await billing.openSubscriptionSettings();

    expect(nativeIap.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
        skuAndroid: SKU,
        packageNameAndroid: 'app.ringside',
    });
});

test('opens the App Store subscription settings', async () => {
    const { billing, nativeIap } = loadAdapter('ios');

    await billing.openSubscriptionSettings();

    expect(nativeIap.deepLinkToSubscriptionsIOS).toHaveBeenCalled();
});
