// The persistent queue of outgoing messages. The server ignores a repeated clientId.

import { v4 as createUuid } from 'uuid';

import { ApiError } from '../../api/client';
import { postMessage } from '../../api/messages';
import { getConnection } from '../../database/connections';
import {
    appendOutboxMessage,
    deleteOutboxMessages,
    getNextQueuedMessage,
    updateOutboxFailure,
} from '../../database/messages';
import { runTransaction } from '../../database/sql';
import { MAX_BODY_LENGTH, MAX_PAYLOAD_BYTES, countPayloadBytes } from '../../domain/messages';
import { AppError } from '../../utils/errors';
import { countCodePoints, normalizeText } from '../../utils/text';
import { refreshEntitlement } from '../premium/entitlement';
import { invalidateQueries } from '../queryInvalidation';
import { refreshConnections } from './connections';
import { receiveMessage } from './messages';
import { defineOperationQueue } from '../operationQueue';
import { runChatTask } from './runChatTask';

// These say nothing about the message. Null means that no response arrived.
const TRANSIENT_STATUSES = [null, 401, 408, 429, 502, 503, 504];
// A message that always causes a server error must not block the queue.
const MAX_SERVER_ERROR_COUNT = 3;

const enqueueOperation = defineOperationQueue();

/** Marks a refused message as not sent. Rethrows `error` if the message stays in the queue. */
const handleSendError = async (context, message, error) => {
    if (!(error instanceof ApiError) || TRANSIENT_STATUSES.includes(error.status)) {
        throw error;
    }
    const isServerError = error.status >= 500;
    const serverErrorCount = message.serverErrorCount + Number(isServerError);
    const isRefused = !isServerError || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    await runTransaction(context.database, (transaction) =>
        updateOutboxFailure(transaction, {
            clientId: message.clientId,
            serverErrorCount,
            errorCode: isRefused ? error.code : null,
        }),
    );
    if (!isRefused) {
        throw error;
    }
    await invalidateQueries(context, 'messages');
    // The composer was available, so the cached entitlement or connection is out of date.
    await runChatTask(
        context,
        error.code === 'premium_required' ? refreshEntitlement : refreshConnections,
    );
};

const sendMessage = (context, outboxMessage) =>
    postMessage(context.api, outboxMessage).then(
        (message) =>
            receiveMessage(context, {
                connectionId: message.connectionId,
                seq: message.seq,
                message,
            }),
        (error) => handleSendError(context, outboxMessage, error),
    );

const drainQueue = async (context) => {
    let message = await getNextQueuedMessage(context.database);
    while (message) {
        await sendMessage(context, message);
        message = await getNextQueuedMessage(context.database);
    }
};

/** Sends the queue in order. Rejects at the first failure that is not a refusal. */
export const sendQueuedMessages = (context) => enqueueOperation(context, drainQueue);

const validateSize = ({ body, payload }) => {
    if (countCodePoints(body) > MAX_BODY_LENGTH) {
        throw new AppError('body_too_large', `body exceeds ${MAX_BODY_LENGTH} code points`);
    }
    if (countPayloadBytes(payload) > MAX_PAYLOAD_BYTES) {
        throw new AppError('body_too_large', `payload exceeds ${MAX_PAYLOAD_BYTES} bytes`);
    }
};

/**
 * Resolves once the message is stored on the phone, and starts sending it. With the `clientId` of
 * a message that was not sent, it queues that message again.
 */
export const queueMessage = async (
    context,
    { connectionId, kind = 'text', body = '', payload = null, clientId = createUuid() },
) => {
    const queuedAt = context.adapters.clock.getTime();
    const message = { clientId, connectionId, kind, body: normalizeText(body), payload, queuedAt };
    validateSize(message);
    await runTransaction(context.database, async (transaction) => {
        if (!(await getConnection(transaction, connectionId))) {
            throw new AppError('not_found', 'connectionId is not a cached connection');
        }
        await appendOutboxMessage(transaction, message);
    });
    await invalidateQueries(context, 'messages');
    runChatTask(context, sendQueuedMessages);
};

export const deleteUnsentMessage = async (context, clientId) => {
    await runTransaction(context.database, (transaction) =>
        deleteOutboxMessages(transaction, [clientId]),
    );
    await invalidateQueries(context, 'messages');
};
