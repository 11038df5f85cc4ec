/** @returns {Promise<import('./schema').EntitlementResponse>} */
export const getEntitlement = async (api) => (await api.get('/entitlements')).data;

/** @returns {Promise<import('./schema').EntitlementResponse>} */
export const verifyPurchase = async (api, { store, productId, purchaseToken }) =>
    (await api.post('/entitlements/verify', { store, productId, purchaseToken })).data;
