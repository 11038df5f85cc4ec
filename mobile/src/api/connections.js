/** @returns {Promise<import('./schema').ConnectionResponse[]>} */
export const getConnections = async (api) => (await api.get('/connections')).data;

/**
 * @param {import('./schema').ConnectionRequest} body
 * @returns {Promise<import('./schema').ConnectionResponse>}
 */
export const postConnection = async (api, body) => (await api.post('/connections', body)).data;

/**
 * @param {import('./schema').ConnectionUpdateRequest} body
 * @returns {Promise<import('./schema').ConnectionResponse>}
 */
export const patchConnection = async (api, connectionId, body) =>
    (await api.patch(`/connections/${connectionId}`, body)).data;

/** @param {import('./schema').ReportRequest} body */
export const postReport = (api, body) => api.post('/reports', body);

/** @returns {Promise<import('./schema').BlockResponse[]>} */
export const getBlocks = async (api) => (await api.get('/blocks')).data;

export const putBlock = (api, accountId) => api.put(`/blocks/${accountId}`);

export const deleteBlock = (api, accountId) => api.delete(`/blocks/${accountId}`);
