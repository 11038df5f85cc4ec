import { test } from '../support/fixtures.js';
import { captureScreen } from '../support/screenshots.js';

/** Runs in the page. Product requests wait until `window.releaseProducts()` is called. */
const delayProducts = () => {
    const { billing } = window.devTools.adapters;
    const { getProducts } = billing;
    const { promise, resolve } = Promise.withResolvers();
    window.releaseProducts = resolve;
    billing.getProducts = (productIds) => promise.then(() => getProducts(productIds));
};

const subscribeWithOutcome = async (app, purchaseOutcome) => {
    await app.setDeviceState({ purchaseOutcome });
    await app.pressControl(/^Subscribe/);
};

test('Premium offer', async ({ app }) => {
    await app.signIn();
    await app.page.evaluate(delayProducts);
    await app.setDeviceState({ purchaseOutcome: 'billing-unavailable' });
    await app.pressControl('Settings');
    await app.pressControl(/Get Premium/);
    await captureScreen(app, 'premium/loading');
    await app.page.evaluate(() => window.releaseProducts());
    await captureScreen(app, 'premium/store-unavailable');
    await app.setDeviceState({ purchaseOutcome: 'active', isOnline: false });
    await captureScreen(app, 'premium/offline');
    await app.setDeviceState({ isOnline: true });
    await captureScreen(app, 'premium/offer');

    await subscribeWithOutcome(app, 'cancelled');
    await captureScreen(app, 'premium/cancelled');
    await subscribeWithOutcome(app, 'pending');
    await captureScreen(app, 'premium/pending');
    await app.page.evaluate(() =>
        window.devTools.adapters.billing.purchaseStore.setState({ purchases: [] }),
    );
    await app.callService('src/services/premium/purchases.js', 'completeUnfinishedPurchases');
    await subscribeWithOutcome(app, 'unavailable-once');
    await captureScreen(app, 'premium/verification-failed');

    await app.pressControl('Close');
    await app.getControl('Restore purchases').scrollIntoViewIfNeeded();
    await captureScreen(app, 'premium/settings-unverified');
    await app.pressControl('Retry');
    await captureScreen(app, 'premium/settings-active');
});
