// The WebSocket of live events; docs/coaching.md describes the protocol.

import { SECOND_MS } from '../utils/dates';
import { REQUEST_TIMEOUT_MS } from './client';

export const PING_INTERVAL_MS = 25 * SECOND_MS;
export const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Exponential backoff. The jitter spreads the reconnects that follow a server restart. */
const computeReconnectDelay = (failureCount) =>
    Math.min(SECOND_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);

/** Keeps a socket open, and replaces it when it closes or stops answering. Returns `closeSocket`. */
export const connectEventSocket = ({ server, getToken, onEvent, onUnauthorized }) => {
    let socket = null;
    let timer = null;
    let failureCount = 0;

    const replaceTimer = (callback, delayMs) => {
        clearTimeout(timer);
        timer = setTimeout(callback, delayMs);
    };

    const closeSocket = () => {
        clearTimeout(timer);
        if (socket) {
            Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
            socket.close();
            socket = null;
        }
    };

    const scheduleReconnect = () => {
        closeSocket();
        replaceTimer(openSocket, computeReconnectDelay(failureCount));
        failureCount += 1;
    };

    // A dead TCP connection raises no close event, and Android's WebSocket sends no pings.
    const sendPing = () => {
        replaceTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
        socket.send(JSON.stringify({ type: 'ping' }));
    };

    const openSocket = () => {
        replaceTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
        socket = server.openSocket(`${server.baseUrl.replace(/^http/, 'ws')}/events`);
        socket.onopen = () =>
            socket.send(JSON.stringify({ type: 'authenticate', token: getToken() }));
        socket.onmessage = ({ data }) => {
            failureCount = 0;
            replaceTimer(sendPing, PING_INTERVAL_MS);
            onEvent(JSON.parse(data));
        };
        socket.onclose = ({ code }) => {
            scheduleReconnect();
            if (code === UNAUTHORIZED_CLOSE_CODE) {
                onUnauthorized();
            }
        };
    };

    openSocket();
    return closeSocket;
};
