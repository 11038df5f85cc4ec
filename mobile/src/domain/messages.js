import { MINUTE_MS, toLocalDate } from '../utils/dates';

/**
 * @typedef {object} ThreadMessage
 * @property {string} [clientId] Absent for a draft.
 * @property {'text' | 'check_in' | 'programme'} kind
 * @property {string} body
 * @property {object | null} payload
 * @property {number} [seq] Absent until the server has stored the message.
 * @property {number} [timestamp] Absent for a draft.
 * @property {boolean} isOwn
 * @property {'received' | 'queued' | 'sent' | 'read' | 'notSent' | 'draft'} status
 */

/** In code points. */
export const MAX_BODY_LENGTH = 2000;
export const MAX_PAYLOAD_BYTES = 64 * 1024;

const MAX_GROUP_INTERVAL_MS = 2 * MINUTE_MS;

export const countPayloadBytes = (payload) =>
    new TextEncoder().encode(JSON.stringify(payload)).length;

export const describeOutboxMessage = (message) => ({
    ...message,
    timestamp: message.queuedAt,
    isOwn: true,
    status: message.errorCode ? 'notSent' : 'queued',
});

const describeStoredMessage = (message, { otherParty, otherReadSeq }) => {
    const isOwn = message.senderId !== otherParty.id;
    const ownStatus = message.seq <= otherReadSeq ? 'read' : 'sent';
    return { ...message, timestamp: message.sentAt, isOwn, status: isOwn ? ownStatus : 'received' };
};

const isGroupedWithNext = (message, nextMessage) =>
    message.status !== 'notSent' &&
    nextMessage?.status === message.status &&
    nextMessage.date === message.date &&
    nextMessage.timestamp - message.timestamp < MAX_GROUP_INTERVAL_MS;

/**
 * Lists the stored messages, then the outbox. The first row of a date has a `dateHeading`, and
 * consecutive messages with one status share the footer of the last.
 */
export const buildThreadRows = ({ messages, outboxMessages }, connection, utcOffset) =>
    [
        ...messages.map((message) => describeStoredMessage(message, connection)),
        ...outboxMessages.map(describeOutboxMessage),
    ]
        .map((message) => ({ ...message, date: toLocalDate(message.timestamp, utcOffset) }))
        .map((message, index, thread) => ({
            key: `${message.isOwn}:${message.clientId}`,
            message,
            dateHeading: thread[index - 1]?.date === message.date ? null : message.date,
            hasFooter: !isGroupedWithNext(message, thread[index + 1]),
        }));

/** The row that shows a draft while the composer is unavailable. Null for a blank draft. */
export const buildDraftRow = ({ id: connectionId, draft }) => {
    const body = draft.trim();
    const message = {
        connectionId,
        kind: 'text',
        body,
        payload: null,
        isOwn: true,
        status: 'draft',
    };
    return body ? { key: 'draft', message, dateHeading: null, hasFooter: true } : null;
};
