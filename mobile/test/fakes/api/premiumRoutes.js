import { PRODUCT_IDS } from '../../../src/domain/premium';
import { DAY_MS } from '../../../src/utils/dates';
import { Refusal } from './refusal';

const FREE_ENTITLEMENT = { premium: false, productId: null, expiresAt: null, source: null };
const PERIOD_DAYS = { [PRODUCT_IDS.month]: 30, [PRODUCT_IDS.year]: 365 };

/** Verifies the receipts of dev/standIns/billing.js as the dev server does. */
export const createPremiumRoutes = (server) => {
    const entitlementsByAccountId = new Map();
    const ownerIdsByPurchaseId = new Map();
    const attemptedTokens = new Set();

    const getEntitlement = (account) => entitlementsByAccountId.get(account.id) ?? FREE_ENTITLEMENT;
    const getIsoTimeAfter = (dayCount) =>
        new Date(server.clock.getTime() + dayCount * DAY_MS).toISOString();

    /** `overrides` replaces fields of the entitlement: `{ premium: false }` expires it. */
    server.grantPremium = (accountId, { productId = PRODUCT_IDS.year, ...overrides } = {}) => {
        entitlementsByAccountId.set(accountId, {
            premium: true,
            source: 'store',
            productId,
            expiresAt: getIsoTimeAfter(PERIOD_DAYS[productId]),
            ...overrides,
        });
    };

    server.requirePremium = (account) => {
        if (account.role !== 'trainer' && !getEntitlement(account).premium) {
            throw new Refusal(403, 'premium_required');
        }
    };

    const verifyPurchase = ({ account, body }) => {
        const [, outcome, productId, purchaseId] = body.purchaseToken.split(':');
        const isFirstAttempt = !attemptedTokens.has(body.purchaseToken);
        attemptedTokens.add(body.purchaseToken);
        if (outcome === 'pending') {
            throw new Refusal(409, 'purchase_pending');
        }
        if (outcome === 'unavailable' || (outcome === 'unavailable-once' && isFirstAttempt)) {
            throw new Refusal(503, 'store_unavailable');
        }
        if (!['active', 'expired', 'unavailable-once'].includes(outcome)) {
            throw new Refusal(400, 'invalid_purchase');
        }
        if ((ownerIdsByPurchaseId.get(purchaseId) ?? account.id) !== account.id) {
            throw new Refusal(409, 'purchase_owned_by_other_account');
        }
        ownerIdsByPurchaseId.set(purchaseId, account.id);
        if (outcome !== 'expired') {
            server.grantPremium(account.id, { productId });
        }
        return getEntitlement(account);
    };

    return {
        'GET /entitlements': ({ account }) => getEntitlement(account),
        'POST /entitlements/verify': verifyPurchase,
    };
};
