import { putReadCursor } from '../../api/messages';
import { advanceOwnReadSeq, confirmOwnReadSeq } from '../../domain/connections';
import { cancelChatNotice } from './chatNotices';
import { loadConnections, updateCachedConnection } from './connections';
import { defineOperationQueue } from '../operationQueue';

const enqueueOperation = defineOperationQueue();

const putUnconfirmedCursors = async (context) => {
    for (const { id, ownReadSeq, confirmedReadSeq } of await loadConnections(context)) {
        if (ownReadSeq > confirmedReadSeq) {
            await putReadCursor(context.api, id, ownReadSeq);
            await updateCachedConnection(context, id, (cached) =>
                confirmOwnReadSeq(cached, ownReadSeq),
            );
        }
    }
};

export const uploadReadCursors = (context) => enqueueOperation(context, putUnconfirmedCursors);

/** The unread count falls at once, also if the upload then fails. */
export const markThreadRead = async (context, { connectionId, seq }) => {
    await updateCachedConnection(context, connectionId, (cached) => advanceOwnReadSeq(cached, seq));
    await cancelChatNotice(context, connectionId);
    await uploadReadCursors(context);
};
