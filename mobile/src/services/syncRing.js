import { updateRing, upsertSyncGap } from '../database/ring';
import { runTransaction } from '../database/sql';
import { RingErrorCode } from '../ring/ringTransport';
import { getRingStore } from '../stores/ringStore';
import { AppError } from '../utils/errors';
import { reportError } from './crashReports';
import { invalidateQueries } from './queryInvalidation';
import { RING_CANCELLED, RING_NOT_PAIRED, runRingOperation } from './ringConnection';
import { storeRingBatch } from './storeRingBatch';

const UNREACHABLE_CODES = [RingErrorCode.UNREACHABLE, RingErrorCode.TIMEOUT];

const saveRingChanges = (context, changes) =>
    runTransaction(context.database, (transaction) => updateRing(transaction, changes));

/** Commits the rows, their derived values and the new `lastSeq` together, and returns the last. */
const commitBatch = (context, batch, previousSeq) =>
    runTransaction(context.database, async (transaction) => {
        const now = context.adapters.clock.getTime();
        if (previousSeq !== null && batch.seq > previousSeq + 1) {
            await upsertSyncGap(transaction, {
                firstSeq: previousSeq + 1,
                lastSeq: batch.seq - 1,
                detectedAt: now,
            });
        }
        await storeRingBatch(transaction, batch, now);
        const lastSeq = batch.isOpen ? batch.seq - 1 : batch.seq;
        await updateRing(transaction, { lastSeq });
        return lastSeq;
    });

const transferHistory = async (context, connection, ring, deadline) => {
    const { clock } = context.adapters;
    await saveRingChanges(context, { ...connection.status, state: 'paired' });

    let { lastSeq } = ring;
    let batchCount = 0;
    for await (const batch of connection.readBatches(lastSeq)) {
        lastSeq = await commitBatch(context, batch, lastSeq);
        batchCount += 1;
        getRingStore(context).setState({
            syncProgress: batchCount / (batchCount + batch.remainingCount),
        });
        if (batch.remainingCount > 0 && clock.getTime() >= deadline) {
            return;
        }
    }

    const driverState = await connection.updateClock();
    await saveRingChanges(context, { driverState, lastSyncAt: clock.getTime() });
};

/** Returns the code of an expected failure, or null. */
const runSync = async (context, deadline) => {
    try {
        await runRingOperation(context, (connection, ring) =>
            transferHistory(context, connection, ring, deadline).finally(() =>
                saveRingChanges(context, { lastSyncLog: connection.getSyncLog() }),
            ),
        );
        return null;
    } catch (error) {
        if (!(error instanceof AppError)) {
            throw error;
        }
        if (UNREACHABLE_CODES.includes(error.code)) {
            await saveRingChanges(context, { state: 'unreachable' });
            return RingErrorCode.UNREACHABLE;
        }
        return [RING_CANCELLED, RING_NOT_PAIRED].includes(error.code) ? null : error.code;
    }
};

/**
 * Reads everything new from the paired ring, or joins the sync that is running. Never rejects:
 * it resolves with the failure's code or null. No batch starts after the `deadline` timestamp.
 */
export const syncRing = (context, { deadline = Infinity } = {}) => {
    const store = getRingStore(context);
    if (!store.getState().activeSync) {
        const activeSync = runSync(context, deadline)
            .catch((error) => {
                reportError(context, error);
                return 'sync_not_saved';
            })
            .then(async (syncErrorCode) => {
                await invalidateQueries(context, 'ring', 'ringData');
                store.setState({ activeSync: null, syncErrorCode });
                return syncErrorCode;
            });
        store.setState({ activeSync, syncProgress: 0 });
    }
    return store.getState().activeSync;
};
