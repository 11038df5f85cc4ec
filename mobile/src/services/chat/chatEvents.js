import { getConnection } from '../../database/connections';
import { advanceOtherReadSeq, confirmOwnReadSeq } from '../../domain/connections';
import { invalidateQueries } from '../queryInvalidation';
import { refreshConnections, updateCachedConnection } from './connections';
import { receiveMessage } from './messages';
import { syncChat } from './syncChat';

const reloadSummaries = (context) => invalidateQueries(context, 'summaries');

const recoverMissedEvents = (context) => Promise.all([syncChat(context), reloadSummaries(context)]);

// A change of sharing or state also deletes summaries.
const handleConnectionEvent = (context) =>
    Promise.all([refreshConnections(context), reloadSummaries(context)]);

const handleMessageEvent = async (context, event) =>
    (await getConnection(context.database, event.connectionId))
        ? receiveMessage(context, event)
        : syncChat(context);

const handleReadEvent = (context, { connectionId, readerId, seq }) =>
    updateCachedConnection(context, connectionId, (cached) =>
        readerId === context.accountId
            ? confirmOwnReadSeq(cached, seq)
            : advanceOtherReadSeq(cached, seq),
    );

const HANDLERS_BY_TYPE = {
    ready: recoverMissedEvents,
    catch_up: recoverMissedEvents,
    connection: handleConnectionEvent,
    message: handleMessageEvent,
    read: handleReadEvent,
    summary: reloadSummaries,
};

/** Ignores a pong, and any type that a newer server adds. */
export const handleChatEvent = async (context, event) =>
    HANDLERS_BY_TYPE[event.type]?.(context, event);
