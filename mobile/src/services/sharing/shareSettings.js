import { getConnection } from '../../database/connections';
import { insertRevocation } from '../../database/sharing';
import { runTransaction } from '../../database/sql';
import { changeSharing } from '../chat/connections';
import { invalidateQueries } from '../queryInvalidation';
import { sendRevocations } from './revocations';
import { enqueueSharingOperation, syncRevocations, syncSharing } from './sharingTasks';
import { uploadSummaries } from './summaryUploads';

/** Needs the server. Resolves before the last weeks have been uploaded. */
export const enableSharing = async (context, { connectionId, category }) => {
    await enqueueSharingOperation(context, async () => {
        await sendRevocations(context);
        await changeSharing(context, { connectionId, sharing: { [category]: true } });
    });
    syncSharing(context);
};

/** Stops uploads at once, also offline. The server's copies go when it receives the revocation. */
export const disableSharing = async (context, revocation) => {
    await runTransaction(context.database, (transaction) =>
        insertRevocation(transaction, revocation),
    );
    await invalidateQueries(context, 'sharingRevocations');
    await syncRevocations(context);
};

export const shareCurrentWeek = async (context, connectionId) => {
    const connection = await getConnection(context.database, connectionId);
    await enqueueSharingOperation(context, () =>
        uploadSummaries(context, connection, { includesCurrentWeek: true }),
    );
};
