import { replaceDailySummaries } from '../../src/database/dailySummaries';
import { runTransaction } from '../../src/database/sql';
import { addDays, getToday, listDates } from '../../src/utils/dates';

const USUAL_NIGHT = { sleepMinutes: 460, restingHr: 52, hrvMs: 58 };
const POOR_NIGHT = { sleepMinutes: 336, restingHr: 54, hrvMs: 48 };

/** Stores a week of usual nights, and `todayValues` for today. */
const seedUsualWeek = ({ adapters, database }, todayValues) => {
    const today = getToday(adapters.clock);
    const dates = listDates(addDays(today, -7), today);
    const summaries = dates.map((date) => ({
        date,
        ...(date === today ? todayValues : USUAL_NIGHT),
    }));
    return runTransaction(database, (transaction) =>
        replaceDailySummaries(transaction, dates[0], today, summaries),
    );
};

/** Today's advice is "Take it easy". */
export const seedLowRecovery = (context) => seedUsualWeek(context, POOR_NIGHT);

export const seedMissingNight = (context) => seedUsualWeek(context, {});
