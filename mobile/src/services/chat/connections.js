import {
    deleteBlock,
    getConnections,
    patchConnection,
    postConnection,
    postReport,
    putBlock,
} from '../../api/connections';
import {
    deleteOtherConnections,
    getConnection,
    listConnections,
    upsertConnections,
} from '../../database/connections';
import { runTransaction } from '../../database/sql';
import { mergeConnection, sortByLatestActivity } from '../../domain/connections';
import { requestNoticePermission } from '../notices/notices';
import { invalidateQueries } from '../queryInvalidation';
import { defineOperationQueue } from '../operationQueue';
import { runChatTask } from './runChatTask';

// One request at a time, so that an older response never overwrites a newer one.
const enqueueRequest = defineOperationQueue();

/**
 * Reads the cache, latest activity first.
 *
 * @returns {Promise<import('../../domain/connections').Connection[]>}
 */
export const loadConnections = async ({ database }) =>
    sortByLatestActivity(await listConnections(database));

/** Stores `applyChange(connection)`, unless the connection is no longer cached. */
export const updateCachedConnection = async (context, connectionId, applyChange) => {
    await runTransaction(context.database, async (transaction) => {
        const connection = await getConnection(transaction, connectionId);
        if (connection) {
            await upsertConnections(transaction, [applyChange(connection)]);
        }
    });
    await invalidateQueries(context, 'connections');
};

export const saveDraft = (context, { connectionId, draft }) =>
    updateCachedConnection(context, connectionId, (cached) => ({ ...cached, draft }));

const downloadConnections = async (context) => {
    const responses = await getConnections(context.api);
    const connections = await runTransaction(context.database, async (transaction) => {
        await deleteOtherConnections(
            transaction,
            responses.map(({ id }) => id),
        );
        const cachedById = new Map(
            (await listConnections(transaction)).map((cached) => [cached.id, cached]),
        );
        const merged = responses.map((response) =>
            mergeConnection(cachedById.get(response.id), response),
        );
        await upsertConnections(transaction, merged);
        return merged;
    });
    await invalidateQueries(context, 'connections');
    return connections;
};

/** Replaces the cache with the server's list, and returns it. */
export const refreshConnections = (context) => enqueueRequest(context, downloadConnections);

const submitChange = (context, sendRequest) =>
    enqueueRequest(context, async () => {
        const response = await sendRequest();
        const connection = await runTransaction(context.database, async (transaction) => {
            const merged = mergeConnection(await getConnection(transaction, response.id), response);
            await upsertConnections(transaction, [merged]);
            return merged;
        });
        await invalidateQueries(context, 'connections');
        return connection;
    });

export const requestConnection = async (context, { trainerId, note = '' }) => {
    const connection = await submitChange(context, () =>
        postConnection(context.api, { trainerId, note }),
    );
    runChatTask(context, requestNoticePermission);
    return connection;
};

const defineAction = (action) => (context, connectionId) =>
    submitChange(context, () => patchConnection(context.api, connectionId, { action }));

export const acceptRequest = defineAction('accept');
export const declineRequest = defineAction('decline');
export const cancelRequest = defineAction('cancel');
export const endConnection = defineAction('end');

/** A category that `sharing` omits keeps its value. */
export const changeSharing = (context, { connectionId, sharing }) =>
    submitChange(context, () => patchConnection(context.api, connectionId, { sharing }));

export const reportAccount = ({ api }, { accountId, reason, details }) =>
    postReport(api, { accountId, reason, details });

export const blockAccount = (context, accountId) =>
    enqueueRequest(context, async () => {
        await putBlock(context.api, accountId);
        await runTransaction(context.database, async (transaction) => {
            const keptIds = (await listConnections(transaction))
                .filter(({ otherParty }) => otherParty.id !== accountId)
                .map(({ id }) => id);
            await deleteOtherConnections(transaction, keptIds);
        });
        await invalidateQueries(context, 'connections', 'blocks', 'trainers');
    });

export const unblockAccount = async (context, accountId) => {
    await deleteBlock(context.api, accountId);
    await invalidateQueries(context, 'chatSync', 'blocks', 'trainers');
};
