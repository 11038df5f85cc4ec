export const requestCode = async (api, email) => {
    await api.post('/auth/code', { email });
};

/**
 * @param {import('./schema').CodeVerificationRequest} body
 * @returns {Promise<import('./schema').SessionResponse>}
 */
export const verifyCode = async (api, body) => (await api.post('/auth/verify', body)).data;

/** @returns {Promise<import('./schema').SessionResponse>} */
export const renewToken = async (api) => (await api.post('/auth/renew')).data;

export const revokeToken = async (api) => {
    await api.delete('/auth/session');
};
