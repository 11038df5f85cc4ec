import { insertRows, selectRows } from './sql';

/** A stored sample keeps its bpm; only an HRV value that arrives later is added. */
export const insertHeartSamples = (transaction, samples) =>
    insertRows(
        transaction,
        'heart_samples',
        samples,
        `ON CONFLICT DO UPDATE SET hrvMs = excluded.hrvMs
         WHERE hrvMs IS NULL AND excluded.hrvMs IS NOT NULL`,
    );

/** `end` is excluded. */
export const listHeartSamples = (executor, { start, end }) =>
    selectRows(
        executor,
        'SELECT ts, bpm, hrvMs FROM heart_samples WHERE ts >= ? AND ts < ? ORDER BY ts',
        [start, end],
    );
