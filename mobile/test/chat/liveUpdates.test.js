import { REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { MAX_RECONNECT_DELAY_MS, PING_INTERVAL_MS } from '../../src/api/eventSocket';
import { RETRY_INTERVAL_MS } from '../../src/services/chat/chatTasks';
import { queueMessage } from '../../src/services/chat/outbox';
import { MINUTE_MS, SECOND_MS } from '../../src/utils/dates';
import { Refusal } from '../fakes/api/refusal';
import {
    PAGE_ROUTE,
    SEND_ROUTE,
    createConversation,
    enableFakeTimers,
    getCachedConnection,
    listStatuses,
    startLiveChat,
} from '../support/chat';
import { listRequests } from '../support/coaching';
import { flushPromises } from '../support/timers';

const createLiveConversation = async (options) => {
    const conversation = await createConversation(options);
    enableFakeTimers();
    jest.spyOn(conversation.server, 'openSocket');
    await startLiveChat(conversation.context);
    return conversation;
};

test('connects over TLS, without the token in the URL', async () => {
    const { context, server } = await createLiveConversation();

    expect(server.sockets).toMatchObject([
        { url: 'wss://api.test/events', accountId: context.accountId },
    ]);
});

test('stores a message event without a request, and counts it as unread', async () => {
    const { context, server, addIncomingMessages } = await createLiveConversation();

    addIncomingMessages('One', 'Two');
    await flushPromises();

    expect(await getCachedConnection(context)).toMatchObject({
        lastMessage: { body: 'Two' },
        unreadCount: 2,
    });
    expect(listRequests(server, PAGE_ROUTE)).toEqual([]);
});

test('downloads a message that was too large for its event', async () => {
    const { context, server, connection, addIncomingMessages } = await createLiveConversation();
    jest.spyOn(server, 'publishEvent').mockImplementationOnce(() => {});
    addIncomingMessages('Large');

    server.publishEvent(connection, { type: 'message', seq: 1, message: null });
    await flushPromises();

    expect(await listStatuses(context)).toEqual([['Large', 'received']]);
});

test('reading on another device clears the unread count', async () => {
    const { context, server, connection, addIncomingMessages } = await createLiveConversation();
    addIncomingMessages('One');
    await flushPromises();

    server.readMessages(connection, context.accountId);
    await flushPromises();

    expect((await getCachedConnection(context)).unreadCount).toBe(0);
});

test('a summary event invalidates the summaries', async () => {
    const { context, server, connection } = await createLiveConversation({ role: 'trainer' });
    context.queryClient.setQueryData(['summaries'], []);

    server.publishEvent(connection, { type: 'summary' });
    await flushPromises();

    expect(context.queryClient.getQueryState(['summaries']).isInvalidated).toBe(true);
});

test.each(['isAppActive', 'isOnline'])(
    'has no socket while %s is false, then catches up',
    async (switchName) => {
        const { context, adapters, server, addIncomingMessages } = await createLiveConversation();
        adapters.deviceStore.setState({ [switchName]: false });
        await jest.advanceTimersByTimeAsync(MINUTE_MS);
        expect(server.sockets).toEqual([]);
        addIncomingMessages('Missed');

        adapters.deviceStore.setState({ [switchName]: true });
        await flushPromises();

        expect(await listStatuses(context)).toEqual([['Missed', 'received']]);
    },
);

test('reconnects after the server closes the socket', async () => {
    const { context, server, addIncomingMessages } = await createLiveConversation();
    server.sockets[0].close(1013);
    addIncomingMessages('Missed');

    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(await listStatuses(context)).toEqual([['Missed', 'received']]);
});

test('replaces a socket that does not answer a ping', async () => {
    const { context, server, addIncomingMessages } = await createLiveConversation();
    server.sockets[0].isUnresponsive = true;
    addIncomingMessages('Missed');

    await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + REQUEST_TIMEOUT_MS + SECOND_MS);

    expect(await listStatuses(context)).toEqual([['Missed', 'received']]);
    expect(server.sockets).toHaveLength(1);
});

test('keeps a socket that answers its pings', async () => {
    const { server } = await createLiveConversation();

    await jest.advanceTimersByTimeAsync(10 * PING_INTERVAL_MS);

    expect(server.openSocket).toHaveBeenCalledTimes(1);
});

test('backs off up to the maximum delay while connecting fails', async () => {
    const { server } = await createLiveConversation();
    const attemptTimes = [];
    server.openSocket.mockImplementation(() => {
        const socket = { close: () => {} };
        attemptTimes.push(jest.now());
        Promise.resolve().then(() => socket.onclose({ code: 1006 }));
        return socket;
    });
    server.sockets[0].close(1006);

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    const lastDelayMs = attemptTimes.at(-1) - attemptTimes.at(-2);
    expect(lastDelayMs).toBeGreaterThanOrEqual(MAX_RECONNECT_DELAY_MS / 2);
    expect(lastDelayMs).toBeLessThanOrEqual(MAX_RECONNECT_DELAY_MS);
});

test('signs out when the socket reports a revoked token', async () => {
    const { context, server } = await createLiveConversation();
    server.accountsByToken.clear();

    server.sockets[0].close(4401);
    await flushPromises();

    expect(context.sessionStore.getState().status).toBe('signedOut');
});

test('retries the queue without a change of network state', async () => {
    const { context, server, connection } = await createLiveConversation();
    server.refusals[SEND_ROUTE] = new Refusal(503, 'database_unavailable');
    await queueMessage(context, { connectionId: connection.id, body: 'One' });
    await flushPromises();
    delete server.refusals[SEND_ROUTE];

    await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

    expect(await listStatuses(context)).toEqual([['One', 'sent']]);
});

test.each([
    ['trainer', 'granted'],
    ['member', 'undetermined'],
])('after the start, the notice permission of a %s is %s', async (role, expectedPermission) => {
    const device = { notificationPermission: 'undetermined' };

    const { adapters } = await createLiveConversation({ role, device });

    expect(adapters.deviceStore.getState().notificationPermission).toBe(expectedPermission);
});
