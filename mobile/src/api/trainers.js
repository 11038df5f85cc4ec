// A file of 10 MB needs longer than the default timeout on a mobile network.
const UPLOAD_TIMEOUT_MS = 120000;

const putFile = async (api, path, file) => {
    const body = new FormData();
    body.append('file', file);
    return (await api.put(path, body, { timeout: UPLOAD_TIMEOUT_MS })).data;
};

/** @returns {Promise<import('./schema').DirectoryPage>} */
export const getDirectoryPage = async (api, params) =>
    (await api.get('/trainers', { params })).data;

/** @returns {Promise<import('./schema').TrainerDetailResponse>} */
export const getTrainer = async (api, trainerId) => (await api.get(`/trainers/${trainerId}`)).data;

export const putRating = (api, trainerId, stars) =>
    api.put(`/trainers/${trainerId}/rating`, { stars });

/** @returns {Promise<import('./schema').TrainerProfileResponse>} */
export const getTrainerProfile = async (api) => (await api.get('/trainer-profile')).data;

/** @param {import('./schema').TrainerProfileRequest} body */
export const putTrainerProfile = async (api, body) =>
    (await api.put('/trainer-profile', body)).data;

export const putPhoto = (api, file) => putFile(api, '/trainer-profile/photo', file);

export const deletePhoto = async (api) => (await api.delete('/trainer-profile/photo')).data;

export const putCertificate = (api, file) => putFile(api, '/trainer-profile/certificate', file);
