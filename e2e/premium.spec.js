import { API_URL } from './support/addresses.js';
import { expect, test } from './support/fixtures.js';

const buyYearlyPlan = async (app) => {
    await app.pressControl('Settings');
    await app.pressControl(/Get Premium/);
    await app.pressControl('Subscribe for $49.99 a year');
};

const readStoreAccount = ({ page }) =>
    page.evaluate(() => window.devTools.adapters.billing.purchaseStore.getState());

/** Buys on `app`, and returns a second device with the same store account. */
const buyAndOpenSecondDevice = async (app, openApp) => {
    await buyYearlyPlan(app);
    await expect(app.getText('Yearly Premium')).toBeVisible();
    const secondApp = await openApp();
    await secondApp.page.evaluate(
        (state) => window.devTools.adapters.billing.purchaseStore.setState(state),
        await readStoreAccount(app),
    );
    return secondApp;
};

test('a member buys Premium and restores it on a second device', async ({ app, openApp }) => {
    const { account } = await app.signIn();
    const secondApp = await buyAndOpenSecondDevice(app, openApp);
    // Signing in would otherwise load the entitlement before the restore does.
    await secondApp.page.route(`${API_URL}/entitlements`, (route) => route.abort());
    await secondApp.signIn({ email: account.email });
    await secondApp.pressControl('Settings');
    await expect(secondApp.getText('Get Premium')).toBeVisible();

    await secondApp.pressControl('Restore purchases');

    await expect(secondApp.getText('Your Premium is restored.')).toBeVisible();
    await expect(secondApp.getText('Yearly Premium')).toBeVisible();
});

test('another account cannot restore the purchase', async ({ app, openApp }) => {
    await app.signIn();
    const secondApp = await buyAndOpenSecondDevice(app, openApp);
    await secondApp.signIn();
    await secondApp.pressControl('Settings');

    await secondApp.pressControl('Restore purchases');

    await expect(secondApp.getText(/belongs to another Ringside account/)).toBeVisible();
    await expect(secondApp.getText('Get Premium')).toBeVisible();
});

test('Retry completes a failed verification without a second purchase', async ({ app }) => {
    await app.signIn();
    await app.setDeviceState({ purchaseOutcome: 'unavailable-once' });
    await buyYearlyPlan(app);
    await expect(app.getText(/We couldn't confirm your purchase yet/)).toBeVisible();

    await app.pressControl('Retry');

    await expect(app.getText('Yearly Premium')).toBeVisible();
    expect((await readStoreAccount(app)).purchases).toMatchObject([{ isFinished: true }]);
});

test('a purchase interrupted by a lost connection completes at the next launch', async ({
    app,
}) => {
    await app.signIn();
    await app.page.route(`${API_URL}/entitlements/verify`, (route) => route.abort());
    await buyYearlyPlan(app);
    await expect(app.getControl('Retry')).toBeVisible();
    await app.page.unrouteAll();

    await app.launch();

    await app.pressControl('Settings');
    await expect(app.getText('Yearly Premium')).toBeVisible();
});

test('both plans stay in view above a status banner', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 640 });
    await app.signIn();
    await app.setDeviceState({ purchaseOutcome: 'cancelled' });

    await buyYearlyPlan(app);

    await expect(app.getText(/You haven't been charged/)).toBeVisible();
    await expect(app.getControl(/Monthly/, 'radio')).toBeInViewport({ ratio: 1 });
});
