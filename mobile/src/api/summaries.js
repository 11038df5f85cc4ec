/**
 * The latest 3 weeks of each of a trainer's clients, newest first.
 *
 * @returns {Promise<import('./schema').SummaryResponse[]>}
 */
export const getLatestSummaries = async (api) => (await api.get('/summaries')).data;

/**
 * The latest 52 weeks of one connection, newest first.
 *
 * @returns {Promise<import('./schema').SummaryResponse[]>}
 */
export const getSummaries = async (api, connectionId) =>
    (await api.get(`/summaries/${connectionId}`)).data;

/** @param {import('./schema').SummaryFields} body */
export const putSummary = (api, connectionId, weekStart, body) =>
    api.put(`/summaries/${connectionId}/${weekStart}`, body);
