import { DAY_MS, HOUR_MS } from '../utils/dates';
import { insertRows, selectRows } from './sql';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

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
        'SELECT ts, bpm, hrvMs, utcOffset FROM heart_samples WHERE ts >= ? AND ts < ? ORDER BY ts',
        [start, end],
    );

/** `date` has no index, so the `ts` bounds limit the scan to the date in any time zone. */
export const listHeartSamplesByDate = (executor, date) =>
    selectRows(
        executor,
        `SELECT ts, bpm, utcOffset FROM heart_samples
         WHERE ts >= ? AND ts < ? AND date = ? ORDER BY ts`,
        [Date.parse(date) - MAX_UTC_OFFSET_MS, Date.parse(date) + DAY_MS + MAX_UTC_OFFSET_MS, date],
    );
