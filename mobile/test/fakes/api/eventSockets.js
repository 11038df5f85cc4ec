import { subscribeToValue } from '../../../dev/standIns/deviceStore';

const ABNORMAL_CLOSURE = 1006;
const UNAUTHORIZED = 4401;

/**
 * Adds the WebSocket at /events to the fake server. `server.sockets` holds the open sockets, and
 * one with `isUnresponsive` set drops every frame without closing.
 */
export const addEventSockets = (server) => {
    server.sockets = [];

    const deliverEvent = (socket, event) => {
        const data = JSON.stringify(event);
        Promise.resolve().then(() => socket.isUnresponsive || socket.onmessage?.({ data }));
    };

    const receiveFrame = (socket, { type, token }) => {
        if (type === 'authenticate') {
            socket.accountId = server.accountsByToken.get(token)?.id;
        }
        if (socket.accountId) {
            deliverEvent(socket, { type: type === 'ping' ? 'pong' : 'ready' });
        } else {
            socket.close(UNAUTHORIZED);
        }
    };

    server.openSocket = (url) => {
        const socket = {
            url,
            send: (data) => receiveFrame(socket, JSON.parse(data)),
            close: (code) => {
                server.sockets = server.sockets.filter((candidate) => candidate !== socket);
                Promise.resolve().then(() => socket.onclose?.({ code }));
            },
        };
        server.sockets.push(socket);
        Promise.resolve().then(() =>
            server.deviceStore.getState().isOnline
                ? socket.onopen?.()
                : socket.close(ABNORMAL_CLOSURE),
        );
        return socket;
    };

    server.publishEvent = (connection, event) =>
        server.sockets
            .filter(({ accountId }) =>
                [connection.memberId, connection.trainerId].includes(accountId),
            )
            .forEach((socket) => deliverEvent(socket, { ...event, connectionId: connection.id }));

    subscribeToValue(
        server.deviceStore,
        (state) => state.isOnline,
        (isOnline) =>
            isOnline || server.sockets.forEach((socket) => socket.close(ABNORMAL_CLOSURE)),
    );
};
