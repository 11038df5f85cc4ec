import { SUMMARY_CATEGORIES, addWeeks } from './weeklySummary';

export const BACKFILL_WEEK_COUNT = 4;
// The server refuses a week that began 52 weeks ago or earlier, counted in UTC.
const MAX_CATCH_UP_WEEK_COUNT = 50;

/** A revocation is a toggle-off that the server has not confirmed yet. */
export const listSharedCategories = (connection, revocations = []) =>
    SUMMARY_CATEGORIES.filter(
        (category) =>
            connection.state === 'active' &&
            connection.sharing[category] &&
            !revocations.some(
                (revocation) =>
                    revocation.connectionId === connection.id && revocation.category === category,
            ),
    );

/**
 * The finished weeks to upload, oldest first, each with its categories: the last 4, and after a
 * longer pause every week since the category's latest upload. `storedSummaries` is newest first.
 */
export const listDueWeeks = ({ categories, storedSummaries, currentWeekStart }) => {
    const backfillStart = addWeeks(currentWeekStart, -BACKFILL_WEEK_COUNT);
    const isDue = (weekStart, category) => {
        const latestSummary = storedSummaries.find((summary) => summary[category]);
        return (
            weekStart >= backfillStart || (latestSummary && weekStart >= latestSummary.weekStart)
        );
    };
    return Array.from({ length: MAX_CATCH_UP_WEEK_COUNT }, (_, index) => {
        const weekStart = addWeeks(currentWeekStart, index - MAX_CATCH_UP_WEEK_COUNT);
        return {
            weekStart,
            categories: categories.filter((category) => isDue(weekStart, category)),
        };
    }).filter((week) => week.categories.length > 0);
};

const hasSameValues = (expected, actual) =>
    Object.keys(expected).every((name) => expected[name] === actual?.[name]);

/**
 * Compares one category of one week. `uploaded` is what this database sent last. Values from
 * elsewhere are replaced only by values of more days, so a phone without history erases nothing.
 */
export const shouldUpload = ({ local, stored, uploaded }) => {
    if (!stored) {
        return true;
    }
    return hasSameValues(stored, uploaded)
        ? !hasSameValues(stored, local)
        : local.dayCount > stored.dayCount;
};
