import { getSummaries, putSummary } from '../../api/summaries';
import { getUploadedFields, listRevocations, upsertUploadedFields } from '../../database/sharing';
import { runTransaction } from '../../database/sql';
import { listDueWeeks, listSharedCategories, shouldUpload } from '../../domain/sharing';
import { findWeek } from '../../domain/weeklySummary';
import { getToday, getWeekStart } from '../../utils/dates';
import { loadWeeklySummary } from '../weeklySummary';

const uploadWeek = async (context, connection, { weekStart, categories }, storedSummary) => {
    const { api, database } = context;
    const localSummary = await loadWeeklySummary(context, weekStart);
    const uploadedFields = await getUploadedFields(database, connection.id, weekStart);
    // Read last, so that a toggle-off also stops a series of uploads that has begun.
    const sharedCategories = listSharedCategories(connection, await listRevocations(database));
    const changedCategories = categories.filter(
        (category) =>
            sharedCategories.includes(category) &&
            shouldUpload({
                local: localSummary[category],
                stored: storedSummary?.[category],
                uploaded: uploadedFields[category],
            }),
    );
    if (changedCategories.length === 0) {
        return;
    }
    const fields = Object.fromEntries(
        changedCategories.map((category) => [category, localSummary[category]]),
    );
    await putSummary(api, connection.id, weekStart, fields);
    await runTransaction(database, (transaction) =>
        upsertUploadedFields(transaction, connection.id, weekStart, {
            ...uploadedFields,
            ...fields,
        }),
    );
};

/** Uploads the finished weeks that the server lacks or that have changed since their upload. */
export const uploadSummaries = async (
    context,
    connection,
    { includesCurrentWeek = false } = {},
) => {
    const categories = listSharedCategories(connection);
    if (categories.length === 0) {
        return;
    }
    const currentWeekStart = getWeekStart(getToday(context.adapters.clock));
    const storedSummaries = await getSummaries(context.api, connection.id);
    const weeks = listDueWeeks({ categories, storedSummaries, currentWeekStart });
    if (includesCurrentWeek) {
        weeks.push({ weekStart: currentWeekStart, categories });
    }
    for (const week of weeks) {
        await uploadWeek(context, connection, week, findWeek(storedSummaries, week.weekStart));
    }
};
