import { addConnectionRecords } from './connectionRecords';
import { addEventSockets } from './eventSockets';
import { Refusal } from './refusal';

const OPEN_STATES = ['requested', 'active'];
const TRANSITIONS = {
    accept: ['requested', 'active'],
    decline: ['requested', 'declined'],
    cancel: ['requested', 'ended'],
    end: ['active', 'ended'],
};

const getDisplayName = (server, accountId) =>
    server.accounts.find(({ id }) => id === accountId).displayName;

const describeConnection = (server, account, { messages, readSeqs, rating, ...fields }) => {
    const isMember = account.role === 'member';
    const otherId = isMember ? fields.trainerId : fields.memberId;
    const { seq, senderId, kind, body, sentAt } = messages.at(-1) ?? {};
    const laterMessages = messages.slice(readSeqs[account.id]);
    return {
        ...fields,
        otherParty: {
            id: otherId,
            displayName: getDisplayName(server, otherId),
            photoUrl: null,
            isVerified: isMember,
        },
        lastMessage: seq ? { seq, senderId, kind, body, sentAt } : null,
        unreadCount: laterMessages.filter((message) => message.senderId === otherId).length,
        ownReadSeq: readSeqs[account.id],
        otherReadSeq: readSeqs[otherId],
        ownRating: isMember ? rating : null,
    };
};

const isListed = ({ state, acceptedAt }, { role }) =>
    acceptedAt !== null || state === 'requested' || (state === 'declined' && role === 'member');

const enforceConnectionLimit = (server, memberId) => {
    const connections = server.listConnections({ id: memberId });
    if (connections.filter(({ state }) => state === 'active').length >= 3) {
        throw new Refusal(403, 'connection_limit');
    }
};

const applyAction = (server, connection, action) => {
    const [sourceState, state] = TRANSITIONS[action];
    if (connection.state === state) {
        return;
    }
    if (connection.state !== sourceState) {
        throw new Refusal(409, 'invalid_transition');
    }
    if (state === 'active') {
        enforceConnectionLimit(server, connection.memberId);
    }
    server.updateConnection(connection, { state });
};

const requireActiveState = (connection) => {
    if (connection.state !== 'active') {
        throw new Refusal(409, 'connection_not_active');
    }
};

const findOpenConnection = (server, account, otherId) =>
    server
        .listConnections(account)
        .find(
            ({ state, memberId, trainerId }) =>
                OPEN_STATES.includes(state) && [memberId, trainerId].includes(otherId),
        );

const createConnectionRoutes = (server) => ({
    'GET /connections': ({ account }) =>
        server
            .listConnections(account)
            .filter((connection) => isListed(connection, account))
            .map((connection) => describeConnection(server, account, connection)),
    'POST /connections': ({ account, body }) => {
        if (findOpenConnection(server, account, body.trainerId)) {
            throw new Refusal(409, 'already_connected');
        }
        enforceConnectionLimit(server, account.id);
        const connection = server.addConnection(account.id, {
            otherId: body.trainerId,
            state: 'requested',
            note: body.note,
        });
        return describeConnection(server, account, connection);
    },
    'PATCH /connections/{connection_id}': ({ account, params, body }) => {
        const connection = server.requireConnection(account, params.connection_id);
        if (body.action) {
            applyAction(server, connection, body.action);
        } else {
            if (Object.values(body.sharing).includes(true)) {
                requireActiveState(connection);
            }
            server.updateConnection(connection, { sharing: body.sharing });
        }
        return describeConnection(server, account, connection);
    },
});

const createMessageRoutes = (server) => ({
    'GET /connections/{connection_id}/messages': ({ account, params, query }) => {
        const { messages } = server.requireConnection(account, params.connection_id);
        const { after, before = Infinity, limit = 50 } = query;
        const matches = messages.slice(after, before - 1);
        return {
            items: after === undefined ? matches.slice(-limit) : matches.slice(0, limit),
            hasMore: matches.length > limit,
        };
    },
    'POST /connections/{connection_id}/messages': ({ account, params, body }) => {
        const connection = server.requireConnection(account, params.connection_id);
        const storedMessage = connection.messages.find(
            ({ clientId }) => clientId === body.clientId,
        );
        if (storedMessage) {
            return storedMessage;
        }
        requireActiveState(connection);
        if (account.role === 'member') {
            server.requirePremium(account);
        }
        return server.addMessage(connection, { ...body, senderId: account.id });
    },
    'PUT /connections/{connection_id}/read-cursor': ({ account, params, body }) => {
        const connection = server.requireConnection(account, params.connection_id);
        server.readMessages(connection, account.id, body.seq);
    },
});

const createModerationRoutes = (server) => ({
    'POST /reports': () => {},
    'GET /blocks': ({ account }) =>
        server.blocks
            .filter(({ blockerId }) => blockerId === account.id)
            .map(({ blockedId, createdAt }) => ({
                accountId: blockedId,
                displayName: getDisplayName(server, blockedId),
                createdAt,
            })),
    'PUT /blocks/{account_id}': ({ account, params }) => {
        const connection = findOpenConnection(server, account, params.account_id);
        server.blocks.push({
            blockerId: account.id,
            blockedId: params.account_id,
            createdAt: new Date(server.clock.getTime()).toISOString(),
        });
        if (connection) {
            server.updateConnection(connection, { state: 'ended' });
        }
    },
    'DELETE /blocks/{account_id}': ({ account, params }) => {
        server.blocks = server.blocks.filter(
            ({ blockerId, blockedId }) =>
                blockerId !== account.id || blockedId !== params.account_id,
        );
    },
});

export const createChatRoutes = (server) => {
    addEventSockets(server);
    addConnectionRecords(server);
    return {
        ...createConnectionRoutes(server),
        ...createMessageRoutes(server),
        ...createModerationRoutes(server),
    };
};
