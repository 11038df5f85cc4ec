import { getProfile } from '../../database/profile';
import { runTransaction } from '../../database/sql';
import {
    deleteWeightEntry,
    listLatestWeightEntries,
    listWeightEntries,
    upsertWeightEntries,
} from '../../database/weightEntries';
import { SMOOTHING_WINDOW_DAYS, addWeightTrend } from '../../domain/review/weightTrend';
import { addDays } from '../../utils/dates';
import { AppError } from '../../utils/errors';
import { invalidateQueries } from '../queryInvalidation';

/** Also reads the smoothing window before `firstDate`, so `trendKg` is the same in every range. */
export const loadWeightTrend = async ({ database }, firstDate, lastDate) => {
    const windowStart = addDays(firstDate, -SMOOTHING_WINDOW_DAYS);
    const entries = await listWeightEntries(database, windowStart, lastDate);
    return addWeightTrend(entries).filter(({ date }) => date >= firstDate);
};

/** Weight queries use the scope 'profile', because the latest entry is the profile's weight. */
const runWeightTransaction = async (context, operation) => {
    await runTransaction(context.database, operation);
    await invalidateQueries(context, 'profile');
};

/** Replaces an entry that has the same date. */
export const saveWeight = (context, { date, weightKg }) =>
    runWeightTransaction(context, (transaction) =>
        upsertWeightEntries(transaction, [{ date, weightKg }]),
    );

export const deleteWeight = (context, { date }) =>
    runWeightTransaction(context, async (transaction) => {
        const entries = await listLatestWeightEntries(transaction, 2);
        if (entries.length === 1 && (await getProfile(transaction))) {
            throw new AppError('only_weight_entry', 'A profile requires at least 1 weight entry');
        }
        await deleteWeightEntry(transaction, date);
    });
