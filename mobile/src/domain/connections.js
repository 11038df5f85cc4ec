/**
 * The server's record with the fields that only this phone has.
 *
 * @typedef {import('../api/schema').ConnectionResponse & typeof LOCAL_FIELDS} Connection
 */

export const MAX_ACTIVE_CONNECTIONS = 3;

const LOCAL_FIELDS = {
    draft: '',
    /** The `ownReadSeq` that the server has. It lags behind after reading offline. */
    confirmedReadSeq: 0,
    /** Identifies the activity that the last notice announced. */
    noticeKey: null,
};

export const getLastSeq = (connection) => connection.lastMessage?.seq ?? 0;

/** A conversation begins when the request is accepted, and stays readable after the end. */
export const hasConversation = (connection) => connection.acceptedAt !== null;

export const getActivityTime = ({ lastMessage, acceptedAt, createdAt }) =>
    Date.parse(lastMessage?.sentAt ?? acceptedAt ?? createdAt);

export const sortByLatestActivity = (connections) =>
    [...connections].sort((first, second) => getActivityTime(second) - getActivityTime(first));

export const advanceOwnReadSeq = (connection, seq) => {
    const ownReadSeq = Math.max(connection.ownReadSeq, seq);
    const laterMessageCount = Math.max(0, getLastSeq(connection) - ownReadSeq);
    return {
        ...connection,
        ownReadSeq,
        unreadCount: Math.min(connection.unreadCount, laterMessageCount),
    };
};

export const confirmOwnReadSeq = (connection, seq) => ({
    ...advanceOwnReadSeq(connection, seq),
    confirmedReadSeq: Math.max(connection.confirmedReadSeq, seq),
});

export const advanceOtherReadSeq = (connection, seq) => ({
    ...connection,
    otherReadSeq: Math.max(connection.otherReadSeq, seq),
});

/** Updates the preview and the unread count, unless they already include the message. */
export const applyMessage = (connection, { seq, senderId, kind, body, sentAt }) => {
    if (seq <= getLastSeq(connection)) {
        return connection;
    }
    const isUnread = senderId === connection.otherParty.id && seq > connection.ownReadSeq;
    return {
        ...connection,
        lastMessage: { seq, senderId, kind, body, sentAt },
        unreadCount: connection.unreadCount + Number(isUnread),
    };
};

/** A live event can overtake `response`, so no cursor of `cached` moves backwards. */
export const mergeConnection = (cached, response) => {
    const merged = {
        ...LOCAL_FIELDS,
        ...cached,
        ...response,
        confirmedReadSeq: response.ownReadSeq,
    };
    if (!cached) {
        return merged;
    }
    const { lastMessage, unreadCount } =
        getLastSeq(cached) > getLastSeq(response) ? cached : response;
    return advanceOtherReadSeq(
        advanceOwnReadSeq({ ...merged, lastMessage, unreadCount }, cached.ownReadSeq),
        cached.otherReadSeq,
    );
};
