import { EMPTY_SUMMARY, listDailySummaries } from '../database/dailySummaries';
import { listSleepSessions } from '../database/sleep';
import { listStepBuckets } from '../database/stepBuckets';
import { BASELINE_DAYS, assessRecovery } from '../domain/recovery';
import { addDays, listDates } from '../utils/dates';

const TREND_DAYS = 7;

const listBaselineSummaries = (database, date) =>
    listDailySummaries(database, addDays(date, -BASELINE_DAYS), date);

export const loadRecovery = async ({ database }, date) =>
    assessRecovery(await listBaselineSummaries(database, date), date);

export const loadTodayOverview = async ({ database }, today) => {
    const [summaries, sessions, stepBuckets] = await Promise.all([
        listBaselineSummaries(database, today),
        listSleepSessions(database, today),
        listStepBuckets(database, today),
    ]);
    const findSummary = (date) =>
        summaries.find((summary) => summary.date === date) ?? EMPTY_SUMMARY;
    const restingHrs = listDates(addDays(today, 1 - TREND_DAYS), today).map(
        (date) => findSummary(date).restingHr,
    );
    return {
        summary: findSummary(today),
        recovery: assessRecovery(summaries, today),
        nightStages: sessions.filter(({ isInNight }) => isInNight).flatMap(({ stages }) => stages),
        restingHrTrend: restingHrs.slice(restingHrs.findIndex(Number.isFinite)),
        hourlyKcal: Array.from(
            { length: 24 },
            (_, hour) => stepBuckets.find((bucket) => bucket.hour === hour)?.activeKcal ?? null,
        ),
    };
};
