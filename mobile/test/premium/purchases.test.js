import { PRODUCT_IDS } from '../../src/domain/premium';
import { getStoredEntitlement } from '../../src/services/premium/entitlement';
import { startPremiumTasks } from '../../src/services/premium/premiumTasks';
import {
    completeUnfinishedPurchases,
    loadPlans,
    purchasePremium,
    restorePremium,
} from '../../src/services/premium/purchases';
import { closeSession } from '../../src/services/session';
import { getPremiumStore } from '../../src/stores/premiumStore';
import { AppError } from '../../src/utils/errors';
import { createMemberContext, signInAccount } from '../support/context';

const countVerifications = ({ adapters }) =>
    adapters.server.requests.filter(({ routeName }) => routeName === 'POST /entitlements/verify')
        .length;

/** Creates a purchase that the server has not seen. */
const createStorePurchase = ({ adapters }, purchaseOutcome = 'active') => {
    adapters.deviceStore.setState({ purchaseOutcome });
    return adapters.billing.purchase({ productId: PRODUCT_IDS.year });
};

test('passes the account id to the store', async () => {
    const context = await createMemberContext();
    const purchaseSpy = jest.spyOn(context.adapters.billing, 'purchase');

    await purchasePremium(context, PRODUCT_IDS.month);

    expect(purchaseSpy).toHaveBeenCalledWith({
        productId: PRODUCT_IDS.month,
        accountId: context.accountId,
    });
});

test('verifies and finishes a purchase once when it also arrives as an event', async () => {
    const context = await createMemberContext();
    const stopTasks = startPremiumTasks(context);

    await purchasePremium(context, PRODUCT_IDS.year);
    stopTasks();

    expect(countVerifications(context)).toBe(1);
    expect(await context.adapters.billing.getUnfinishedPurchases()).toEqual([]);
});

test.each([
    ['pending', 'purchase_pending', true],
    ['unavailable', 'store_unavailable', true],
    ['malformed', 'invalid_purchase', false],
])(
    'neither grants nor finishes a purchase that is %s',
    async (purchaseOutcome, code, isRetryable) => {
        const context = await createMemberContext({ device: { purchaseOutcome } });

        await expect(purchasePremium(context, PRODUCT_IDS.year)).rejects.toMatchObject({ code });

        expect(getStoredEntitlement(context)).toBeNull();
        expect(await context.adapters.billing.getUnfinishedPurchases()).toHaveLength(1);
        expect(getPremiumStore(context).getState().unverifiedPurchase !== null).toBe(isRetryable);
    },
);

test('finishes an expired purchase and reports it', async () => {
    const context = await createMemberContext({ device: { purchaseOutcome: 'expired' } });

    await expect(purchasePremium(context, PRODUCT_IDS.year)).rejects.toMatchObject({
        code: 'purchase_expired',
    });

    expect(await context.adapters.billing.getUnfinishedPurchases()).toEqual([]);
});

test('grants premium when only finishing the purchase fails', async () => {
    const context = await createMemberContext();
    jest.spyOn(context.adapters.billing, 'finishPurchase').mockRejectedValue(
        new AppError('offline'),
    );

    await purchasePremium(context, PRODUCT_IDS.year);

    expect(getStoredEntitlement(context).premium).toBe(true);
});

test('restores a subscription that the store account already owns', async () => {
    const context = await createMemberContext();
    await createStorePurchase(context);
    jest.spyOn(context.adapters.billing, 'purchase').mockRejectedValue(
        new AppError('purchase_already_owned'),
    );

    await purchasePremium(context, PRODUCT_IDS.year);

    expect(getStoredEntitlement(context).premium).toBe(true);
});

test('restores a valid purchase that follows an invalid one', async () => {
    const context = await createMemberContext();
    await createStorePurchase(context, 'malformed');
    await createStorePurchase(context);

    await restorePremium(context);

    expect(getStoredEntitlement(context).premium).toBe(true);
});

test('restores premium that was bought in the other store', async () => {
    const context = await createMemberContext();
    context.adapters.server.grantPremium(context.accountId);

    await restorePremium(context);

    expect(getStoredEntitlement(context).premium).toBe(true);
});

test("rejects restoring another account's purchase", async () => {
    const buyerContext = await createMemberContext();
    await purchasePremium(buyerContext, PRODUCT_IDS.year);
    await closeSession(buyerContext);
    const context = await signInAccount(buyerContext.adapters);

    await expect(restorePremium(context)).rejects.toMatchObject({
        code: 'purchase_owned_by_other_account',
    });
});

test('retries the failed verification of a restored purchase on resume', async () => {
    const context = await createMemberContext();
    await context.adapters.billing.finishPurchase(
        await createStorePurchase(context, 'unavailable-once'),
    );
    await expect(restorePremium(context)).rejects.toMatchObject({ code: 'store_unavailable' });

    await completeUnfinishedPurchases(context);

    expect(getStoredEntitlement(context).premium).toBe(true);
});

test('clears a pending purchase whose payment was declined', async () => {
    const context = await createMemberContext({ device: { purchaseOutcome: 'pending' } });
    await expect(purchasePremium(context, PRODUCT_IDS.year)).rejects.toThrow('pending');
    context.adapters.billing.purchaseStore.setState({ purchases: [] });

    await completeUnfinishedPurchases(context);

    expect(getPremiumStore(context).getState().unverifiedPurchase).toBeNull();
});

test('treats a store without products as unavailable', async () => {
    const context = await createMemberContext();
    jest.spyOn(context.adapters.billing, 'getProducts').mockResolvedValue([]);

    await expect(loadPlans(context)).rejects.toMatchObject({ code: 'billing_unavailable' });
});
