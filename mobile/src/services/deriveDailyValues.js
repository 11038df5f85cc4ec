import { listDailySummaries, replaceDailySummaries } from '../database/dailySummaries';
import { listHeartSamples } from '../database/heartSamples';
import { listSleepRecords, replaceSleepSessions } from '../database/sleep';
import { sumStepBucketsByDate } from '../database/stepBuckets';
import { BASELINE_DAYS, assessRecovery, summarizeNightHeart } from '../domain/recovery';
import { deriveSleepSessions, getNightWindows, summarizeSleep } from '../domain/sleep';
import { DAY_MS, addDays } from '../utils/dates';

// Covers every UTC offset, and a night that began on the previous date.
const SLEEP_MARGIN_MS = 2 * DAY_MS;

const deriveSessions = async (transaction, firstDate, lastDate) => {
    const records = await listSleepRecords(transaction, {
        start: Date.parse(firstDate) - SLEEP_MARGIN_MS,
        end: Date.parse(lastDate) + SLEEP_MARGIN_MS,
    });
    return deriveSleepSessions(records).filter(({ date }) => date >= firstDate && date <= lastDate);
};

const summarizeNight = async (transaction, dateSessions) => {
    const samples = [];
    for (const window of getNightWindows(dateSessions)) {
        samples.push(...(await listHeartSamples(transaction, window)));
    }
    return { ...summarizeSleep(dateSessions), ...summarizeNightHeart(samples) };
};

/** Rebuilds sessions and summaries in the date range, and the scores that depend on them. */
export const deriveDailyValues = async (transaction, firstDate, lastDate) => {
    const sessions = await deriveSessions(transaction, firstDate, lastDate);
    await replaceSleepSessions(transaction, firstDate, lastDate, sessions);

    const stepTotals = await sumStepBucketsByDate(transaction, firstDate, lastDate);
    const rebuiltSummaries = [];
    for (const date of new Set([...stepTotals, ...sessions].map((row) => row.date))) {
        const dateSessions = sessions.filter((session) => session.date === date);
        rebuiltSummaries.push({
            date,
            ...stepTotals.find((total) => total.date === date),
            ...(await summarizeNight(transaction, dateSessions)),
        });
    }

    const lastScoredDate = addDays(lastDate, BASELINE_DAYS);
    const storedSummaries = await listDailySummaries(
        transaction,
        addDays(firstDate, -BASELINE_DAYS),
        lastScoredDate,
    );
    const changedSummaries = [
        ...rebuiltSummaries,
        ...storedSummaries.filter(({ date }) => date > lastDate),
    ];
    const history = [
        ...storedSummaries.filter(({ date }) => date < firstDate),
        ...changedSummaries,
    ];
    const scoredSummaries = changedSummaries.map((summary) => {
        const { score = null, advice = null } = assessRecovery(history, summary.date);
        return { ...summary, recoveryScore: score, advice };
    });
    await replaceDailySummaries(transaction, firstDate, lastScoredDate, scoredSummaries);
};
