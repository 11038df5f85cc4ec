import { isEntitlementActive } from '../../src/domain/premium';
import { getAppContext } from '../../src/services/appContext';
import {
    getStoredEntitlement,
    refreshEntitlement,
    saveEntitlement,
} from '../../src/services/premium/entitlement';
import { closeSession, restoreSession } from '../../src/services/session';
import { Refusal } from '../fakes/api/refusal';
import { createMemberContext, restartApp, signInAccount } from '../support/context';

const createPremiumContext = async () => {
    const context = await createMemberContext();
    context.adapters.server.grantPremium(context.accountId);
    await refreshEntitlement(context);
    return context;
};

test.each([
    ['before its expiry', '2027-01-01', '2027-01-20', true],
    ['until 7 days after its expiry', '2027-01-01', '2027-02-07T23:59:59Z', true],
    ['7 days after its expiry', '2027-01-01', '2027-02-08', false],
    ['after a recent response during a store outage', '2027-03-01', '2027-03-01T12:00:00Z', true],
    ['a day after the last response during a store outage', '2027-03-01', '2027-03-02', false],
])('evaluates a premium entitlement %s', (_name, receivedAt, now, expected) => {
    const entitlement = {
        premium: true,
        expiresAt: '2027-02-01T00:00:00Z',
        receivedAt: Date.parse(receivedAt),
    };

    expect(isEntitlementActive(entitlement, Date.parse(now))).toBe(expected);
});

test('loads the entitlement with the session, without a request', async () => {
    const adapters = restartApp(await createPremiumContext());
    adapters.deviceStore.setState({ isOnline: false });

    const context = await restoreSession(getAppContext(adapters));

    expect(getStoredEntitlement(context).premium).toBe(true);
});

test('keeps the entitlement when the refresh fails', async () => {
    const context = await createPremiumContext();
    context.adapters.server.refusals['GET /entitlements'] = new Refusal(
        503,
        'database_unavailable',
    );

    await expect(refreshEntitlement(context)).rejects.toMatchObject({ status: 503 });

    expect(getStoredEntitlement(context).premium).toBe(true);
});

test('ends premium at once when the server reports a refund', async () => {
    const context = await createPremiumContext();
    const { clock, server } = context.adapters;
    server.grantPremium(context.accountId, { premium: false });

    await refreshEntitlement(context);

    expect(isEntitlementActive(getStoredEntitlement(context), clock.getTime())).toBe(false);
});

test('does not give the entitlement to the next account on the phone', async () => {
    const context = await createPremiumContext();
    await closeSession(context);

    expect(getStoredEntitlement(await signInAccount(context.adapters))).toBeNull();
});

test('discards a refresh that began before a verification ended', async () => {
    const context = await createMemberContext();

    await Promise.all([refreshEntitlement(context), saveEntitlement(context, { premium: true })]);

    expect(getStoredEntitlement(context).premium).toBe(true);
});
