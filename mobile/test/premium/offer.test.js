import { screen } from '@testing-library/react-native';

import { SUBSCRIPTION_SETTINGS_URL } from '../../dev/standIns/billing';
import { PRODUCT_IDS } from '../../src/domain/premium';
import { createMemberContext, restartApp } from '../support/context';
import { pressControl, renderApp, runInAct, setDeviceState } from '../support/renderApp';

const SUBSCRIBE = 'Subscribe for $49.99 a year';

const openSettings = async (adapters) => {
    await renderApp(adapters);
    await pressControl('Settings');
};

const openOffer = async (device) => {
    const { adapters } = await createMemberContext({ device });
    await openSettings(adapters);
    await pressControl(/Get Premium/);
    return adapters;
};

const openPremiumSettings = async (entitlementOverrides) => {
    const { adapters, accountId } = await createMemberContext();
    adapters.server.grantPremium(accountId, entitlementOverrides);
    await openSettings(adapters);
    return adapters;
};

test('buys the selected plan and shows its renewal date in Settings', async () => {
    await openOffer();

    await pressControl(/Monthly/, 'radio');
    await pressControl('Subscribe for $6.99 a month');

    expect(await screen.findByText('Monthly Premium')).toBeOnTheScreen();
    expect(screen.getByText(/Renews on 7 Feb 2027/)).toBeOnTheScreen();
});

test('loads the prices on Retry after the store was unavailable', async () => {
    const adapters = await openOffer({ purchaseOutcome: 'billing-unavailable' });
    expect(await screen.findByText(/The store isn't available/)).toBeOnTheScreen();

    await setDeviceState(adapters, { purchaseOutcome: 'active' });
    await pressControl('Retry');

    expect(await screen.findByText('$4.17 a month')).toBeOnTheScreen();
});

test('shows the offline state, and loads the prices on reconnect', async () => {
    const adapters = await openOffer({ isOnline: false });
    expect(await screen.findByText(/You're offline. Connect to subscribe/)).toBeOnTheScreen();

    await setDeviceState(adapters, { isOnline: true });

    expect(await screen.findByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test('stays open after a cancelled purchase', async () => {
    await openOffer({ purchaseOutcome: 'cancelled' });

    await pressControl(SUBSCRIBE);

    expect(await screen.findByText(/You haven't been charged/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
});

test('blocks a second purchase until a pending payment is approved', async () => {
    const { billing } = await openOffer({ purchaseOutcome: 'pending' });
    await pressControl(SUBSCRIBE);
    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeDisabled();

    await runInAct(billing.approvePendingPurchases);

    expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
});

test('retries a failed verification from Settings without a second purchase', async () => {
    const { billing } = await openOffer({ purchaseOutcome: 'unavailable-once' });
    await pressControl(SUBSCRIBE);
    await pressControl('Close');

    await pressControl('Retry');

    expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
    expect(billing.purchaseStore.getState().purchases).toHaveLength(1);
});

test('reports a restore that finds no subscription', async () => {
    await openOffer();

    await pressControl('Restore');

    expect(await screen.findByText(/We found no active subscription/)).toBeOnTheScreen();
});

test('completes an interrupted purchase at the next launch', async () => {
    const context = await createMemberContext();
    await context.adapters.billing.purchase({ productId: PRODUCT_IDS.year });

    await openSettings(restartApp(context));

    expect(await screen.findByText('Yearly Premium')).toBeOnTheScreen();
});

test('shows no past renewal date during a store outage', async () => {
    await openPremiumSettings({ expiresAt: '2026-12-01T00:00:00Z' });

    expect(await screen.findByText(/Waiting for the store to confirm/)).toBeOnTheScreen();
});

test("opens the store's subscription settings", async () => {
    const { deviceStore } = await openPremiumSettings();

    await pressControl('Manage subscription');

    expect(deviceStore.getState().openedUrl).toBe(SUBSCRIPTION_SETTINGS_URL);
});
