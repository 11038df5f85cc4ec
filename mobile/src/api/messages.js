/**
 * Without `after` or `before`, returns the latest messages.
 *
 * @param {{after?: number, before?: number, limit: number}} params
 * @returns {Promise<import('./schema').MessagePage>}
 */
export const getMessagePage = async (api, connectionId, params) =>
    (await api.get(`/connections/${connectionId}/messages`, { params })).data;

/** @returns {Promise<import('./schema').MessageResponse>} */
export const postMessage = async (api, { connectionId, clientId, kind, body, payload }) =>
    (await api.post(`/connections/${connectionId}/messages`, { clientId, kind, body, payload }))
        .data;

export const putReadCursor = (api, connectionId, seq) =>
    api.put(`/connections/${connectionId}/read-cursor`, { seq });
