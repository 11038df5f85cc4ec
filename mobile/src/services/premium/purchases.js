import { verifyPurchase } from '../../api/entitlements';
import { PRODUCT_IDS, PurchaseErrorCode } from '../../domain/premium';
import { getPremiumStore } from '../../stores/premiumStore';
import { AppError } from '../../utils/errors';
import { reportError } from '../crashReports';
import { getStoredEntitlement, refreshEntitlement, saveEntitlement } from './entitlement';

const FINAL_ERROR_CODES = [PurchaseErrorCode.INVALID, PurchaseErrorCode.OWNED_BY_OTHER_ACCOUNT];

const hasPremium = (context) => Boolean(getStoredEntitlement(context)?.premium);

/** Returns the store's products, yearly first, each with its billing `period`. */
export const loadPlans = async ({ adapters }) => {
    const productIds = Object.values(PRODUCT_IDS);
    const products = await adapters.billing.getProducts(productIds);
    if (products.length === 0) {
        throw new AppError(
            PurchaseErrorCode.BILLING_UNAVAILABLE,
            `Store returned no product for ids ${productIds}`,
        );
    }
    return Object.entries(PRODUCT_IDS).flatMap(([period, productId]) =>
        products.filter(({ id }) => id === productId).map((product) => ({ ...product, period })),
    );
};

/** Returns the purchase to retry after `error`, or null if the error is final. */
const getRetryablePurchase = (purchase, error) => {
    if (error.code === PurchaseErrorCode.PENDING) {
        return { ...purchase, purchaseState: 'pending' };
    }
    return FINAL_ERROR_CODES.includes(error.code) ? null : purchase;
};

/** A rejected purchase stays unfinished, so its owner can verify it or Google Play refunds it. */
const verifyAndFinishPurchase = async (context, purchase) => {
    const store = getPremiumStore(context);
    try {
        if (purchase.purchaseState === 'pending') {
            throw new AppError(PurchaseErrorCode.PENDING, 'purchaseState is pending');
        }
        await saveEntitlement(context, await verifyPurchase(context.api, purchase));
    } catch (error) {
        store.setState({ unverifiedPurchase: getRetryablePurchase(purchase, error) });
        throw error;
    }
    store.setState({ unverifiedPurchase: null });
    // After a failure the store still lists the purchase as unfinished, so the next resume retries.
    await context.adapters.billing
        .finishPurchase(purchase)
        .catch((error) => reportError(context, error));
};

/** Joins a running verification: one purchase arrives as a result, as an event and on resume. */
export const completePurchase = (context, purchase) => {
    const store = getPremiumStore(context);
    const getVerification = () => store.getState().activeVerifications[purchase.purchaseToken];
    const setVerification = (verification) =>
        store.setState(({ activeVerifications }) => ({
            activeVerifications: { ...activeVerifications, [purchase.purchaseToken]: verification },
        }));
    if (!getVerification()) {
        setVerification(
            verifyAndFinishPurchase(context, purchase).finally(() => setVerification(null)),
        );
    }
    return getVerification();
};

/** Attempts every purchase. Rejects with the first error, unless another one granted premium. */
const completePurchases = async (context, purchases) => {
    const errors = [];
    for (const purchase of purchases) {
        await completePurchase(context, purchase).catch((error) => errors.push(error));
    }
    const isGranted = errors.length < purchases.length && hasPremium(context);
    if (errors.length > 0 && !isGranted) {
        throw errors[0];
    }
};

export const completeUnfinishedPurchases = async (context) => {
    const store = getPremiumStore(context);
    const purchases = await context.adapters.billing.getUnfinishedPurchases();
    const { unverifiedPurchase } = store.getState();
    if (purchases.length > 0) {
        await completePurchases(context, purchases);
    } else if (unverifiedPurchase?.purchaseState === 'pending') {
        // The store drops a pending purchase whose payment was declined.
        store.setState({ unverifiedPurchase: null });
    } else if (unverifiedPurchase) {
        // A restored purchase is already finished, so the store does not list it.
        await completePurchase(context, unverifiedPurchase);
    }
};

export const restorePremium = async (context) => {
    const purchases = await context.adapters.billing.restore();
    // Without a purchase in this store, the account can still have one in the other.
    await (purchases.length > 0
        ? completePurchases(context, purchases)
        : refreshEntitlement(context));
    if (!hasPremium(context)) {
        throw new AppError(
            PurchaseErrorCode.NOTHING_TO_RESTORE,
            `None of ${purchases.length} restored purchases grants premium`,
        );
    }
};

export const purchasePremium = async (context, productId) => {
    const { adapters, accountId } = context;
    try {
        await completePurchase(context, await adapters.billing.purchase({ productId, accountId }));
    } catch (error) {
        if (error.code !== PurchaseErrorCode.ALREADY_OWNED) {
            throw error;
        }
        await restorePremium(context);
    }
    if (!hasPremium(context)) {
        throw new AppError(PurchaseErrorCode.EXPIRED, `Purchase of ${productId} is not active`);
    }
};

export const openSubscriptionSettings = ({ adapters }) =>
    adapters.billing.openSubscriptionSettings();
