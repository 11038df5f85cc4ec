import { runRingOperation } from '../ringConnection';

/**
 * Resolves with a live bpm, which is not stored. `onStart` runs once the ring is connected.
 * Aborting `signal` ends this measurement and leaves queued syncs alone.
 */
export const measureHeartRate = (context, { signal, onStart }) =>
    runRingOperation(context, async (connection) => {
        if (signal.aborted) {
            return null;
        }
        signal.addEventListener('abort', connection.close);
        try {
            onStart();
            return await connection.measureHeartRate();
        } finally {
            signal.removeEventListener('abort', connection.close);
        }
    });
