import fc from 'fast-check';

import { runTransaction } from '../../src/database/sql';
import { countRows } from '../../src/database/tableScan';
import { refreshConnections } from '../../src/services/chat/connections';
import { downloadThread, loadThread, receiveMessage } from '../../src/services/chat/messages';
import { markThreadRead } from '../../src/services/chat/readCursors';
import { syncChat } from '../../src/services/chat/syncChat';
import {
    PAGE_ROUTE,
    createBodies,
    createConversation,
    getCachedConnection,
    listBodies,
} from '../support/chat';
import { listRequests } from '../support/coaching';

const listCachedBodies = async (context, { id }) =>
    listBodies((await loadThread(context, id, 1000)).messages);

const createSyncedConversation = async (messageCount) => {
    const conversation = await createConversation();
    conversation.addIncomingMessages(...createBodies(messageCount));
    await syncChat(conversation.context);
    return conversation;
};

test('the first sync caches only the latest page', async () => {
    const { context, connection } = await createSyncedConversation(120);

    expect(await listCachedBodies(context, connection)).toEqual(createBodies(120).slice(70));
});

test('pages backwards to the first message', async () => {
    const { context, connection } = await createSyncedConversation(120);

    await downloadThread(context, await getCachedConnection(context), 150);

    expect(await listCachedBodies(context, connection)).toEqual(createBodies(120));
});

test('catches up from the last cached seq', async () => {
    const { context, server, connection, addIncomingMessages } = await createSyncedConversation(3);
    addIncomingMessages(...createBodies(63).slice(3));

    await syncChat(context);

    expect(listRequests(server, PAGE_ROUTE).map(({ query }) => query.after)).toEqual([
        undefined,
        3,
        53,
    ]);
    expect(await listCachedBodies(context, connection)).toEqual(createBodies(63));
});

test('requests no page when the cache is current', async () => {
    const { context, server } = await createSyncedConversation(3);

    await syncChat(context);

    expect(listRequests(server, PAGE_ROUTE)).toHaveLength(1);
});

test('leaves no gap when events are lost, repeated or reordered', async () => {
    const { context, connection } = await createSyncedConversation(12);
    const seqLists = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 });

    await fc.assert(
        fc.asyncProperty(seqLists, async (seqs) => {
            await runTransaction(context.database, (transaction) =>
                transaction.execute('DELETE FROM messages'),
            );
            await Promise.all(
                seqs.map((seq) =>
                    receiveMessage(context, {
                        connectionId: connection.id,
                        seq,
                        message: connection.messages[seq - 1],
                    }),
                ),
            );

            const { messages } = await loadThread(context, connection.id);
            const cachedSeqs = messages.map(({ seq }) => seq);
            expect(cachedSeqs).toEqual(cachedSeqs.map((_, index) => cachedSeqs[0] + index));
            expect(cachedSeqs).toContain(Math.max(...seqs));
        }),
    );
});

test('keeps a read cursor that was set offline, and uploads it with the next sync', async () => {
    const { context, adapters, connection, addIncomingMessages } =
        await createSyncedConversation(2);
    adapters.deviceStore.setState({ isOnline: false });
    await expect(
        markThreadRead(context, { connectionId: connection.id, seq: 2 }),
    ).rejects.toMatchObject({ code: 'offline' });
    addIncomingMessages('Unread');
    adapters.deviceStore.setState({ isOnline: true });

    await syncChat(context);

    expect((await getCachedConnection(context)).unreadCount).toBe(1);
    expect(connection.readSeqs[context.accountId]).toBe(2);
});

test('a connection list that an event has overtaken does not undo the event', async () => {
    const { context, server, connection, otherId } = await createSyncedConversation(1);
    context.api.interceptors.response.use(async (response) => {
        const message = server.addMessage(connection, { senderId: otherId, body: 'Newer' });
        await receiveMessage(context, { connectionId: connection.id, seq: 2, message });
        return response;
    });

    await refreshConnections(context);

    expect(await getCachedConnection(context)).toMatchObject({
        lastMessage: { body: 'Newer' },
        unreadCount: 2,
    });
});

test('deletes the messages of a connection that the server no longer lists', async () => {
    const { context, server } = await createSyncedConversation(3);
    server.connections = [];

    await syncChat(context);

    expect(await countRows(context.database, 'messages')).toBe(0);
});
