import { deleteRevocation, insertRevocation, listRevocations } from '../../database/sharing';
import { runTransaction } from '../../database/sql';
import { changeSharing } from '../chat/connections';
import { invalidateQueries } from '../queryInvalidation';

export const queueRevocation = async (context, revocation) => {
    await runTransaction(context.database, (transaction) =>
        insertRevocation(transaction, revocation),
    );
    await invalidateQueries(context, 'sharingRevocations');
};

const sendRevocation = async (context, { connectionId, category }) => {
    try {
        await changeSharing(context, { connectionId, sharing: { [category]: false } });
    } catch (error) {
        // A block or an account deletion has removed the connection, and its summaries with it.
        if (error.code !== 'not_found') {
            throw error;
        }
    }
};

/** A revocation stays stored until the server confirms it. */
export const sendRevocations = async (context) => {
    for (const revocation of await listRevocations(context.database)) {
        await sendRevocation(context, revocation);
        await runTransaction(context.database, (transaction) =>
            deleteRevocation(transaction, revocation),
        );
        await invalidateQueries(context, 'sharingRevocations');
    }
};
