import { createBillingStandIn } from '../standIns/billing';

const STORAGE_KEY = 'dev.storeAccount';

/** The fake Billing, with purchases that survive a reload as they do in a real store. */
export const createBrowserBilling = (deviceStore) => {
    const billing = createBillingStandIn(deviceStore);
    billing.purchaseStore.setState(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
    billing.purchaseStore.subscribe((state) =>
        localStorage.setItem(STORAGE_KEY, JSON.stringify(state)),
    );
    return billing;
};
