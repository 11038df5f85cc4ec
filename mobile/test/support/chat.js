import { buildThreadRows } from '../../src/domain/messages';
import { startChatTasks } from '../../src/services/chat/chatTasks';
import { loadConnections, refreshConnections } from '../../src/services/chat/connections';
import { loadThread } from '../../src/services/chat/messages';
import { registerCleanup } from './cleanup';
import { createMemberContext, createTrainerContext } from './context';
import { enterText, pressControl, renderApp } from './renderApp';
import { flushPromises } from './timers';

export const SEND_ROUTE = 'POST /connections/{connection_id}/messages';
export const PAGE_ROUTE = 'GET /connections/{connection_id}/messages';

export const enableFakeTimers = () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    registerCleanup(() => jest.useRealTimers());
};

/** An account with one cached connection: to Maya Okafor for a member, to Alex Brandt for a trainer. */
export const createConversation = async ({
    role = 'member',
    isPremium = true,
    state,
    device,
} = {}) => {
    const context = await (role === 'member' ? createMemberContext : createTrainerContext)({
        device,
    });
    const { adapters, accountId } = context;
    const { server } = adapters;
    if (role === 'member' && isPremium) {
        server.grantPremium(accountId);
    }
    const connection = server.addConnection(accountId, { state });
    const otherId = role === 'member' ? connection.trainerId : connection.memberId;
    await refreshConnections(context);
    const addIncomingMessages = (...bodies) =>
        bodies.forEach((body) => server.addMessage(connection, { senderId: otherId, body }));
    return { context, adapters, server, connection, otherId, addIncomingMessages };
};

export const createBodies = (count) =>
    Array.from({ length: count }, (_, index) => `Message ${index + 1}`);

export const listBodies = (messages) => messages.map(({ body }) => body);

export const getCachedConnection = async (context) => (await loadConnections(context))[0];

/** Returns the [body, status] pairs of the only conversation. */
export const listStatuses = async (context) => {
    const connection = await getCachedConnection(context);
    const rows = buildThreadRows(await loadThread(context, connection.id), connection, 0);
    return rows.map(({ message }) => [message.body, message.status]);
};

export const startLiveChat = async (context) => {
    registerCleanup(startChatTasks(context));
    await flushPromises();
};

export const renderMemberChat = async (adapters) => {
    await renderApp(adapters);
    await pressControl(/^Messages/);
    await pressControl(/^Maya Okafor/);
};

export const sendText = async (text) => {
    await enterText('Message', text);
    await pressControl('Send');
};
