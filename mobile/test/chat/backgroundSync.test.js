import { syncChatInBackground } from '../../src/services/chat/chatTasks';
import { queueMessage } from '../../src/services/chat/outbox';
import { markThreadRead } from '../../src/services/chat/readCursors';
import { createConversation, enableFakeTimers, listStatuses } from '../support/chat';
import { flushPromises } from '../support/timers';

/** No test advances the fake timers, as Android suspends timers during a background sync. */
const createBackgroundConversation = async (options) => {
    const conversation = await createConversation({ device: { isAppActive: false }, ...options });
    enableFakeTimers();
    return { ...conversation, notifications: conversation.adapters.notifications };
};

test('shows one notice per conversation, without the message text', async () => {
    const { context, connection, notifications, addIncomingMessages } =
        await createBackgroundConversation();
    addIncomingMessages('How is the knee?', 'Rest today');

    await syncChatInBackground(context);

    expect(notifications.listShown()).toMatchObject([
        {
            kind: 'coaching',
            title: 'Maya Okafor',
            body: 'Sent you 2 messages',
            route: { name: 'Chat', params: { connectionId: connection.id } },
        },
    ]);
});

test('shows a notice again only for a newer message', async () => {
    const { context, notifications, addIncomingMessages } = await createBackgroundConversation();
    jest.spyOn(notifications, 'showNotification');
    addIncomingMessages('One');
    await syncChatInBackground(context);
    await syncChatInBackground(context);
    addIncomingMessages('Two');

    await syncChatInBackground(context);

    expect(notifications.showNotification.mock.calls.map(([{ body }]) => body)).toEqual([
        'Sent you a message',
        'Sent you 2 messages',
    ]);
});

test('does not repeat a notice because of an own message', async () => {
    const { context, server, connection, notifications, addIncomingMessages } =
        await createBackgroundConversation();
    addIncomingMessages('One');
    await syncChatInBackground(context);
    await notifications.cancelAllNotifications();
    server.addMessage(connection, { senderId: context.accountId, body: 'From the queue' });

    await syncChatInBackground(context);

    expect(notifications.listShown()).toEqual([]);
});

test.each([
    ['trainer', 1],
    ['member', 0],
])('a pending request gives the %s %i notices in two syncs', async (role, expectedCount) => {
    const { context, notifications } = await createBackgroundConversation({
        role,
        state: 'requested',
    });
    jest.spyOn(notifications, 'showNotification');

    await syncChatInBackground(context);
    await syncChatInBackground(context);

    expect(notifications.showNotification).toHaveBeenCalledTimes(expectedCount);
});

test('reading a conversation removes its notice', async () => {
    const { context, connection, notifications, addIncomingMessages } =
        await createBackgroundConversation();
    addIncomingMessages('One');
    await syncChatInBackground(context);

    await markThreadRead(context, { connectionId: connection.id, seq: 1 });

    expect(notifications.listShown()).toEqual([]);
});

test('sends the queue once the phone is online', async () => {
    const { context, adapters, connection } = await createBackgroundConversation();
    adapters.deviceStore.setState({ isOnline: false });
    await queueMessage(context, { connectionId: connection.id, body: 'One' });
    await syncChatInBackground(context);
    await flushPromises();
    adapters.deviceStore.setState({ isOnline: true });

    await syncChatInBackground(context);

    expect(await listStatuses(context)).toEqual([['One', 'sent']]);
});
