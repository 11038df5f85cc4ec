import { getPairedRing } from '../database/ring';
import { getRingStore } from '../stores/ringStore';
import { AppError } from '../utils/errors';
import { defineOperationQueue } from './operationQueue';

export const RING_CANCELLED = 'ring_cancelled';
export const RING_NOT_PAIRED = 'ring_not_paired';

const enqueueOperation = defineOperationQueue();

const assertNotCancelled = (signal) => {
    if (signal.aborted) {
        throw new AppError(RING_CANCELLED, 'Ring operation was cancelled');
    }
};

const connectAndRun = async (context, operation, signal) => {
    const store = getRingStore(context);
    assertNotCancelled(signal);
    const ring = await getPairedRing(context.database);
    if (!ring) {
        throw new AppError(RING_NOT_PAIRED, 'No ring is paired');
    }
    let connection = null;
    try {
        connection = await context.adapters.ringTransport.openConnection(ring, signal);
        assertNotCancelled(signal);
        store.setState({ isConnected: true });
        return await operation(connection, ring);
    } catch (error) {
        // Cancelling closes the connection, which the operation sees as an unreachable ring.
        assertNotCancelled(signal);
        throw error;
    } finally {
        store.setState({ isConnected: false });
        await connection?.close();
    }
};

/** Runs `operation(connection, ring)` after all earlier ones: a ring serves one connection. */
export const runRingOperation = (context, operation) => {
    const store = getRingStore(context);
    const abortController = store.getState().abortController ?? new AbortController();
    store.setState({ abortController });
    return enqueueOperation(context, () =>
        connectAndRun(context, operation, abortController.signal),
    );
};

/** Rejects the running and queued operations. Once it resolves, none of them writes again. */
export const cancelRingOperations = async (context) => {
    const store = getRingStore(context);
    const { abortController, isConnected } = store.getState();
    store.setState({ abortController: null });
    abortController?.abort();
    // An operation that is still connecting can take 10 s to end, and writes nothing.
    if (isConnected) {
        await enqueueOperation(context, () => {});
    }
};
