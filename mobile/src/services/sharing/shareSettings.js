import { getConnection } from '../../database/connections';
import { changeSharing } from '../chat/connections';
import { queueRevocation, sendRevocations } from './revocations';
import { enqueueSharingOperation, syncRevocations, syncSharing } from './sharingTasks';
import { uploadSummaries } from './summaryUploads';

/** Needs the server. Resolves before the last weeks have been uploaded. */
export const enableSharing = async (context, { connectionId, category }) => {
    await enqueueSharingOperation(context, async () => {
        await sendRevocations(context);
        try {
            await changeSharing(context, { connectionId, sharing: { [category]: true } });
        } catch (error) {
            // The toggle returns to off, but the server may have applied the request.
            await queueRevocation(context, { connectionId, category });
            throw error;
        }
    });
    syncSharing(context);
};

/** Stops uploads at once, also offline. The server's copies go when it receives the revocation. */
export const disableSharing = async (context, revocation) => {
    await queueRevocation(context, revocation);
    await syncRevocations(context);
};

export const shareCurrentWeek = (context, connectionId) =>
    enqueueSharingOperation(context, async () => {
        // Read inside the queue, because an earlier operation can turn a category off.
        const connection = await getConnection(context.database, connectionId);
        await uploadSummaries(context, connection, { includesCurrentWeek: true });
    });
