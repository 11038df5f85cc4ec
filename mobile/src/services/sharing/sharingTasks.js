import { getRingStore } from '../../stores/ringStore';
import { SECOND_MS } from '../../utils/dates';
import { combineSubscriptions, runOnEachResume, subscribeToReconnect } from '../appEvents';
import { refreshConnections } from '../chat/connections';
import { defineOperationQueue } from '../operationQueue';
import { reportError } from '../crashReports';
import { sendRevocations } from './revocations';
import { uploadSummaries } from './summaryUploads';

export const REVOCATION_RETRY_MS = 30 * SECOND_MS;

/** One operation at a time, so that a retried toggle-off never overtakes a later toggle-on. */
export const enqueueSharingOperation = defineOperationQueue();

const createErrorHandler = (context) => (error) => reportError(context, error);

const uploadDueSummaries = async (context) => {
    await sendRevocations(context);
    for (const connection of await refreshConnections(context)) {
        await uploadSummaries(context, connection).catch(createErrorHandler(context));
    }
};

export const syncRevocations = (context) =>
    enqueueSharingOperation(context, sendRevocations).catch(createErrorHandler(context));

/** Uses no timer and never rejects. The next run repeats whatever failed. */
export const syncSharing = (context) =>
    enqueueSharingOperation(context, uploadDueSummaries).catch(createErrorHandler(context));

export const startSharingTasks = (context) => {
    const retryTimer = setInterval(() => syncRevocations(context), REVOCATION_RETRY_MS);
    return combineSubscriptions([
        runOnEachResume(context, syncRevocations),
        subscribeToReconnect(context, () => syncSharing(context)),
        // Each app open starts a ring sync, also without a ring, and it can complete last week.
        getRingStore(context).subscribe((state, previousState) => {
            if (previousState.activeSync && !state.activeSync) {
                syncSharing(context);
            }
        }),
        () => clearInterval(retryTimer),
    ]);
};
