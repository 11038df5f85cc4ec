import axios from 'axios';

import { AppError } from '../utils/errors';

export const REQUEST_TIMEOUT_MS = 10000;

/** `code` is the server's error code, or 'offline' (with a null `status`) without a response. */
export class ApiError extends AppError {
    constructor({ config, response }) {
        const code = response ? (response.data?.code ?? 'server_unavailable') : 'offline';
        const retryAfterSeconds = Number(response?.headers['retry-after'] ?? 0);
        super(code, `${config.method.toUpperCase()} request failed with code ${code}`, {
            retryAfterSeconds,
            retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
        });
        this.status = response?.status ?? null;
    }
}

export const createApiClient = ({ baseUrl, adapter, getToken, onUnauthorized }) => {
    const api = axios.create({ baseURL: baseUrl, adapter, timeout: REQUEST_TIMEOUT_MS });

    api.interceptors.request.use((config) => {
        const token = getToken();
        if (token) {
            config.headers.Authorization = `Bearer ${token}`;
        }
        return config;
    });

    api.interceptors.response.use(undefined, (error) => {
        if (error.response?.status === 401) {
            onUnauthorized();
        }
        throw axios.isAxiosError(error) ? new ApiError(error) : error;
    });

    return api;
};
