import { v4 as createUuid } from 'uuid';

import { Refusal } from './refusal';

const NOTHING_SHARED = { sleep: false, recovery: false, activity: false, workouts: false };
const OTHER_PARTIES = {
    member: { role: 'trainer', displayName: 'Maya Okafor' },
    trainer: { role: 'member', displayName: 'Alex Brandt' },
};

/** Adds connections to the fake server, with the functions that routes and tests share. */
export const addConnectionRecords = (server) => {
    const getIsoTime = () => new Date(server.clock.getTime()).toISOString();
    server.connections = [];
    server.blocks = [];

    /** Connects `accountId` with `otherId`, or with a new account called `name`. */
    server.addConnection = (
        accountId,
        { name, otherId, state = 'active', sharing, ...fields } = {},
    ) => {
        const { role } = server.accounts.find(({ id }) => id === accountId);
        const { role: otherRole, displayName } = OTHER_PARTIES[role];
        const partyId =
            otherId ??
            server.createSession({ role: otherRole, displayName: name ?? displayName }).account.id;
        const connection = {
            id: createUuid(),
            [`${role}Id`]: accountId,
            [`${otherRole}Id`]: partyId,
            state,
            note: '',
            sharing: { ...NOTHING_SHARED, ...sharing },
            createdAt: getIsoTime(),
            acceptedAt: ['active', 'ended'].includes(state) ? getIsoTime() : null,
            rating: null,
            messages: [],
            readSeqs: { [accountId]: 0, [partyId]: 0 },
            ...fields,
        };
        server.connections.push(connection);
        server.publishEvent(connection, { type: 'connection' });
        return connection;
    };

    server.updateConnection = (connection, { sharing, ...changes }) => {
        Object.assign(connection, changes);
        if (connection.state === 'active') {
            connection.acceptedAt ??= getIsoTime();
            connection.sharing = { ...connection.sharing, ...sharing };
        } else {
            connection.sharing = NOTHING_SHARED;
        }
        server.publishEvent(connection, { type: 'connection' });
    };

    /** `fields` needs `senderId` and `body`. */
    server.addMessage = (connection, fields) => {
        const message = {
            id: createUuid(),
            connectionId: connection.id,
            seq: connection.messages.length + 1,
            clientId: createUuid(),
            kind: 'text',
            payload: null,
            sentAt: getIsoTime(),
            readAt: null,
            ...fields,
        };
        connection.messages.push(message);
        server.publishEvent(connection, { type: 'message', seq: message.seq, message });
        return message;
    };

    server.readMessages = (connection, readerId, seq = connection.messages.length) => {
        connection.readSeqs[readerId] = Math.max(connection.readSeqs[readerId], seq);
        server.publishEvent(connection, { type: 'read', readerId, seq });
    };

    server.isBlocked = (...accountIds) =>
        server.blocks.some(({ blockerId, blockedId }) =>
            [blockerId, blockedId].every((id) => accountIds.includes(id)),
        );

    server.listConnections = (account) =>
        server.connections.filter(
            ({ memberId, trainerId }) =>
                [memberId, trainerId].includes(account.id) &&
                !server.isBlocked(memberId, trainerId),
        );

    server.requireConnection = (account, connectionId) => {
        const connection = server.listConnections(account).find(({ id }) => id === connectionId);
        if (!connection) {
            throw new Refusal(404, 'not_found');
        }
        return connection;
    };
};
