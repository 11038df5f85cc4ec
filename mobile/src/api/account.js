/**
 * @param {import('./schema').RegistrationRequest} body
 * @returns {Promise<import('./schema').AccountResponse>}
 */
export const putRegistration = async (api, body) =>
    (await api.put('/account/registration', body)).data;

/**
 * @param {import('./schema').AccountUpdateRequest} body
 * @returns {Promise<import('./schema').AccountResponse>}
 */
export const patchAccount = async (api, body) => (await api.patch('/account', body)).data;

export const deleteAccountRecords = async (api) => {
    await api.delete('/account');
};
