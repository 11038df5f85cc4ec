import { replaceDailySummaries } from '../../src/database/dailySummaries';
import { runTransaction } from '../../src/database/sql';
import { addWeeks } from '../../src/domain/weeklySummary';
import { getWeekStart, listDates } from '../../src/utils/dates';
import { TODAY } from './context';

export const CURRENT_WEEK = getWeekStart(TODAY);
export const LAST_WEEK = addWeeks(CURRENT_WEEK, -1);

const DAILY_VALUES = {
    sleepMinutes: 420,
    efficiencyPct: 90,
    recoveryScore: 70,
    restingHr: 55,
    hrvMs: 50,
    steps: 8000,
    activeMinutes: 80,
};

/** Stores the same values for each date of the range. */
export const storeDailySummaries = ({ database }, firstDate, lastDate, values) =>
    runTransaction(database, (transaction) =>
        replaceDailySummaries(
            transaction,
            firstDate,
            lastDate,
            listDates(firstDate, lastDate).map((date) => ({ date, ...DAILY_VALUES, ...values })),
        ),
    );

export const createSleepFields = (averageMinutes, dayCount = 7) => ({
    sleep: { dayCount, averageMinutes, averageEfficiencyPct: averageMinutes && 90 },
});

export const createRecoveryFields = (averageScore, dayCount = 7) => ({
    recovery: { dayCount, averageScore, averageRestingHr: 55, averageHrvMs: 50 },
});

export const listRequests = (server, routePrefix) =>
    server.requests.filter(({ routeName }) => routeName.startsWith(routePrefix));
