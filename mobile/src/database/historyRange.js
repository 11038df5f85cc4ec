import { selectRow } from './sql';

/** The first date with ring data, a workout, a planned meal or a weight entry, or null. */
export const getFirstHistoryDate = async (executor) => {
    const row = await selectRow(
        executor,
        `SELECT min(date) AS date FROM (
            SELECT min(date) AS date FROM daily_summaries
            UNION ALL SELECT min(date) FROM workout_logs
            UNION ALL SELECT min(date) FROM planned_meals
            UNION ALL SELECT min(date) FROM weight_entries
        )`,
    );
    return row.date;
};
