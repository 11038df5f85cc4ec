import { insertRows, selectRow, selectRows } from './sql';

const parsePayload = (row) => ({ ...row, payload: JSON.parse(row.payload) });

/** `firstSeq` and `lastSeq` are null when no message is cached. */
export const getCachedRange = (executor, connectionId) =>
    // SQLite reads min or max from the index only when it is the query's single aggregate.
    selectRow(
        executor,
        `SELECT (SELECT min(seq) FROM messages WHERE connectionId = ?) AS firstSeq,
                (SELECT max(seq) FROM messages WHERE connectionId = ?) AS lastSeq`,
        [connectionId, connectionId],
    );

/** In ascending order of seq. */
export const listLatestMessages = async (executor, connectionId, limit) => {
    const rows = await selectRows(
        executor,
        'SELECT * FROM messages WHERE connectionId = ? ORDER BY seq DESC LIMIT ?',
        [connectionId, limit],
    );
    return rows.map(parsePayload).reverse();
};

/** @param {import('../api/schema').MessageResponse[]} messages */
export const insertMessages = (transaction, messages) =>
    insertRows(
        transaction,
        'messages',
        messages.map(({ connectionId, seq, clientId, senderId, kind, body, payload, sentAt }) => ({
            connectionId,
            seq,
            clientId,
            senderId,
            kind,
            body,
            payload: JSON.stringify(payload),
            sentAt: Date.parse(sentAt),
        })),
        'ON CONFLICT DO NOTHING',
    );

export const listOutboxMessages = async (executor) =>
    (await selectRows(executor, 'SELECT * FROM outbox_messages ORDER BY queueIndex')).map(
        parsePayload,
    );

export const getNextQueuedMessage = async (executor) => {
    const row = await selectRow(
        executor,
        'SELECT * FROM outbox_messages WHERE errorCode IS NULL ORDER BY queueIndex LIMIT 1',
    );
    return row && parsePayload(row);
};

/** Adds the message to the end of the queue, or moves it there if its `clientId` exists. */
export const appendOutboxMessage = (
    transaction,
    { clientId, connectionId, kind, body, payload, queuedAt },
) =>
    transaction.execute(
        `REPLACE INTO outbox_messages
            (clientId, connectionId, kind, body, payload, queuedAt, serverErrorCount, queueIndex)
         SELECT ?, ?, ?, ?, ?, ?, 0, coalesce(max(queueIndex), 0) + 1 FROM outbox_messages`,
        [clientId, connectionId, kind, body, JSON.stringify(payload), queuedAt],
    );

export const updateOutboxFailure = (transaction, { clientId, serverErrorCount, errorCode }) =>
    transaction.execute(
        'UPDATE outbox_messages SET serverErrorCount = ?, errorCode = ? WHERE clientId = ?',
        [serverErrorCount, errorCode, clientId],
    );

export const deleteOutboxMessages = (transaction, clientIds) =>
    transaction.execute(
        'DELETE FROM outbox_messages WHERE clientId IN (SELECT value FROM json_each(?))',
        [JSON.stringify(clientIds)],
    );
