// Reads and fills the cache of messages that the server has stored.

import { getMessagePage } from '../../api/messages';
import { getConnection, upsertConnections } from '../../database/connections';
import {
    deleteOutboxMessages,
    getCachedRange,
    insertMessages,
    listLatestMessages,
    listOutboxMessages,
} from '../../database/messages';
import { runTransaction } from '../../database/sql';
import { applyMessage, getLastSeq } from '../../domain/connections';
import { invalidateQueries } from '../queryInvalidation';

export const PAGE_SIZE = 50;

const listOwnClientIds = ({ accountId }, messages) =>
    messages.filter(({ senderId }) => senderId === accountId).map(({ clientId }) => clientId);

/** Reads the latest `limit` cached messages, and the connection's part of the outbox. */
export const loadThread = async (context, connectionId, limit = PAGE_SIZE) => {
    // In this order, a message that is confirmed between the reads is in both lists, not in neither.
    const outboxMessages = await listOutboxMessages(context.database);
    const messages = await listLatestMessages(context.database, connectionId, limit);
    const confirmedIds = listOwnClientIds(context, messages);
    return {
        messages,
        outboxMessages: outboxMessages.filter(
            (message) =>
                message.connectionId === connectionId && !confirmedIds.includes(message.clientId),
        ),
    };
};

/** `messages` are consecutive. Returns false if the cache lacks their connection or predecessor. */
const storeMessages = async (context, connectionId, messages) => {
    const isStored = await runTransaction(context.database, async (transaction) => {
        const connection = await getConnection(transaction, connectionId);
        const { firstSeq, lastSeq } = await getCachedRange(transaction, connectionId);
        if (!connection || (lastSeq !== null && messages[0].seq > lastSeq + 1)) {
            return false;
        }
        // The reply to a repeated request can lie before the cached range. Paging reaches it.
        if (firstSeq === null || messages.at(-1).seq >= firstSeq - 1) {
            await insertMessages(transaction, messages);
        }
        await deleteOutboxMessages(transaction, listOwnClientIds(context, messages));
        await upsertConnections(transaction, [messages.reduce(applyMessage, connection)]);
        return true;
    });
    await invalidateQueries(context, 'messages', 'connections');
    return isStored;
};

/** Returns whether another page follows in the direction of `cursor`. */
const downloadPage = async (context, connectionId, cursor) => {
    const { items, hasMore } = await getMessagePage(context.api, connectionId, {
        ...cursor,
        limit: PAGE_SIZE,
    });
    return items.length > 0 && (await storeMessages(context, connectionId, items)) && hasMore;
};

const downloadNewerMessages = async (context, connectionId, targetSeq) => {
    const { lastSeq } = await getCachedRange(context.database, connectionId);
    const cursor = lastSeq === null ? {} : { after: lastSeq };
    if ((lastSeq ?? 0) < targetSeq && (await downloadPage(context, connectionId, cursor))) {
        await downloadNewerMessages(context, connectionId, targetSeq);
    }
};

const downloadOlderMessages = async (context, connectionId, messageCount) => {
    const { firstSeq, lastSeq } = await getCachedRange(context.database, connectionId);
    const isIncomplete = firstSeq > 1 && lastSeq - firstSeq + 1 < messageCount;
    if (isIncomplete && (await downloadPage(context, connectionId, { before: firstSeq }))) {
        await downloadOlderMessages(context, connectionId, messageCount);
    }
};

/** Downloads those of the latest `messageCount` messages that the cache lacks. */
export const downloadThread = async (context, connection, messageCount = PAGE_SIZE) => {
    await downloadNewerMessages(context, connection.id, getLastSeq(connection));
    await downloadOlderMessages(context, connection.id, messageCount);
};

/** Stores `message`, or catches up to `seq` by cursor if it is null or would leave a gap. */
export const receiveMessage = async (context, { connectionId, seq, message }) => {
    const isStored = message !== null && (await storeMessages(context, connectionId, [message]));
    if (!isStored) {
        await downloadNewerMessages(context, connectionId, seq);
    }
};
