import { getPairedRing } from '../database/ring';
import { getRingStore } from '../stores/ringStore';
import { AppError } from '../utils/errors';
import { defineOperationQueue } from './operationQueue';

export const RING_CANCELLED = 'ring_cancelled';
export const RING_NOT_PAIRED = 'ring_not_paired';

const enqueueOperation = defineOperationQueue();

const connectAndRun = async (context, operation, assertNotCancelled) => {
    const store = getRingStore(context);
    assertNotCancelled();
    const ring = await getPairedRing(context.database);
    if (!ring) {
        throw new AppError(RING_NOT_PAIRED, 'No ring is paired');
    }
    let connection = null;
    try {
        connection = await context.adapters.ringTransport.openConnection(ring);
        assertNotCancelled();
        store.setState({ connection });
        return await operation(connection, ring);
    } catch (error) {
        // Cancelling closes the connection, which the operation sees as an unreachable ring.
        assertNotCancelled();
        throw error;
    } finally {
        store.setState({ connection: null });
        await connection?.close();
    }
};

/** Runs `operation(connection, ring)` after all earlier ones: a ring serves one connection. */
export const runRingOperation = (context, operation) => {
    const store = getRingStore(context);
    const { cancellationCount } = store.getState();
    const assertNotCancelled = () => {
        if (store.getState().cancellationCount !== cancellationCount) {
            throw new AppError(RING_CANCELLED, 'Ring operation was cancelled');
        }
    };
    return enqueueOperation(context, () => connectAndRun(context, operation, assertNotCancelled));
};

/** Rejects the running and queued operations. Once it resolves, none of them writes again. */
export const cancelRingOperations = async (context) => {
    const store = getRingStore(context);
    const { connection, cancellationCount } = store.getState();
    store.setState({ cancellationCount: cancellationCount + 1 });
    if (connection) {
        await Promise.all([connection.close(), enqueueOperation(context, () => {})]);
    }
};
