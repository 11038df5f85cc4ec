import { selectRow, selectRows, upsertRows } from './sql';

/** @typedef {{date: string, weightKg: number}} WeightEntry */

/** Both ends are included. The entries come oldest first. */
export const listWeightEntries = (executor, firstDate, lastDate) =>
    selectRows(executor, 'SELECT * FROM weight_entries WHERE date BETWEEN ? AND ? ORDER BY date', [
        firstDate,
        lastDate,
    ]);

/** The entries come newest first. */
export const listLatestWeightEntries = (executor, limit) =>
    selectRows(executor, 'SELECT * FROM weight_entries ORDER BY date DESC LIMIT ?', [limit]);

export const getWeightEntry = (executor, date) =>
    selectRow(executor, 'SELECT * FROM weight_entries WHERE date = ?', [date]);

export const upsertWeightEntries = (transaction, entries) =>
    upsertRows(transaction, 'weight_entries', entries);

export const deleteWeightEntry = (transaction, date) =>
    transaction.execute('DELETE FROM weight_entries WHERE date = ?', [date]);

/** Makes `weightKg` the latest entry, unless the latest entry already has that value. */
export const recordProfileWeight = async (transaction, weightKg, today) => {
    const [latestEntry] = await listLatestWeightEntries(transaction, 1);
    if (latestEntry?.weightKg !== weightKg) {
        // After a change to an earlier time zone, the latest entry's date can be after `today`.
        const date = latestEntry?.date > today ? latestEntry.date : today;
        await upsertWeightEntries(transaction, [{ date, weightKg }]);
    }
};
