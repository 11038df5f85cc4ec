import axios, { AxiosError } from 'axios';

import { subscribeToValue } from '../standIns/deviceStore';

/** The real server, behind the dev panel's airplane mode. */
export const createBrowserServer = (baseUrl, deviceStore) => ({
    baseUrl,
    httpAdapter: async (config) => {
        if (!deviceStore.getState().isOnline) {
            throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK, config);
        }
        return axios.getAdapter('xhr')(config);
    },
    openSocket: (url) => {
        const socket = new WebSocket(url);
        const closeIfOffline = (isOnline) => isOnline || socket.close();
        socket.addEventListener(
            'close',
            subscribeToValue(deviceStore, (state) => state.isOnline, closeIfOffline),
        );
        closeIfOffline(deviceStore.getState().isOnline);
        return socket;
    },
});
