import { getLatestRing, replaceRing, updateRing } from '../database/ring';
import { runTransaction } from '../database/sql';
import { getRingStore } from '../stores/ringStore';
import { invalidateQueries } from './queryInvalidation';
import { cancelRingOperations } from './ringConnection';
import { syncRing } from './syncRing';

export const pairRing = async (context, { deviceId, name }) => {
    const { clock, ringTransport } = context.adapters;
    const latestRing = await getLatestRing(context.database);
    const previousPairing = latestRing?.deviceId === deviceId ? latestRing : null;
    const pairing = await ringTransport.pairRing(deviceId, previousPairing?.driverState);
    await runTransaction(context.database, (transaction) =>
        replaceRing(transaction, {
            ...pairing,
            deviceId,
            name,
            state: 'paired',
            pairedAt: clock.getTime(),
            lastSyncAt: null,
            lastSeq: previousPairing?.lastSeq ?? null,
        }),
    );
    await invalidateQueries(context, 'ring');
};

/** Resolves once the ring is paired; Today shows the progress of the first sync. */
export const pairRingAndStartSync = async (context, nearbyRing) => {
    await pairRing(context, nearbyRing);
    syncRing(context);
};

/** Keeps the history. */
export const unpairRing = async (context) => {
    await cancelRingOperations(context);
    await runTransaction(context.database, (transaction) =>
        updateRing(transaction, { state: 'unpaired', lastSyncLog: null }),
    );
    getRingStore(context).setState({ syncErrorCode: null });
    await invalidateQueries(context, 'ring');
};
