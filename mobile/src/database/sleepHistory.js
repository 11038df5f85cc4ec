import { selectRow } from './sql';

/** Returns the date of the latest session or nap, or null. */
export const getLatestSleepDate = async (executor) =>
    (await selectRow(executor, 'SELECT max(date) AS date FROM sleep_sessions')).date;
