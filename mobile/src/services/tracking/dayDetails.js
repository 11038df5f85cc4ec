import { EMPTY_SUMMARY, listDailySummaries } from '../../database/dailySummaries';
import { listHeartSamples, listHeartSamplesByDate } from '../../database/heartSamples';
import { getLatestRing } from '../../database/ring';
import { listSleepSessions } from '../../database/sleep';
import { getLatestSleepDate } from '../../database/sleepHistory';
import { listStepBuckets } from '../../database/stepBuckets';
import { findLongestIdleStretch, listActivityHours } from '../../domain/activity';
import { assessRecovery } from '../../domain/recovery';
import { createNight } from '../../domain/sleepDetail';
import { createDayTimeline, createHeartSeries, createTimeline } from '../../domain/timeline';
import { LONG_TREND_DAYS } from '../../domain/trends';
import { addDays } from '../../utils/dates';

/** `summaries` covers the baseline of `date` and every trend period that can hold it. */
const loadSummaries = async (database, date) => {
    const summaries = await listDailySummaries(
        database,
        addDays(date, 1 - LONG_TREND_DAYS),
        addDays(date, LONG_TREND_DAYS - 1),
    );
    const summary = summaries.find((candidate) => candidate.date === date) ?? EMPTY_SUMMARY;
    return { date, summary, summaries };
};

const addNightHeartRate = async (database, night) => {
    const samples = await listHeartSamples(database, night);
    const isInWindow = ({ ts }) => night.windows.some(({ start, end }) => ts >= start && ts < end);
    return {
        ...night,
        heartSeries: createHeartSeries(samples.filter(isInWindow)),
        timeline: createTimeline(night, [
            { ts: night.start, utcOffset: night.utcOffset },
            ...samples,
            { ts: night.end, utcOffset: night.endUtcOffset },
        ]),
    };
};

export const loadSleepDetails = async ({ database }, date) => {
    const [summaryFields, sessions, latestSleepDate] = await Promise.all([
        loadSummaries(database, date),
        listSleepSessions(database, date),
        getLatestSleepDate(database),
    ]);
    const night = createNight(sessions);
    return {
        ...summaryFields,
        latestSleepDate,
        night: night && (await addNightHeartRate(database, night)),
        naps: sessions.filter(({ isNap }) => isNap),
    };
};

export const loadHeartDetails = async ({ database }, date) => {
    const [summaryFields, samples] = await Promise.all([
        loadSummaries(database, date),
        listHeartSamplesByDate(database, date),
    ]);
    const heartSeries = createHeartSeries(samples);
    return {
        ...summaryFields,
        recovery: assessRecovery(summaryFields.summaries, date),
        heartSeries,
        timeline: heartSeries && createDayTimeline(date, samples),
    };
};

export const loadActivityDetails = async ({ adapters, database }, date) => {
    const [summaryFields, buckets, samples, sessions, nextSessions, ring] = await Promise.all([
        loadSummaries(database, date),
        listStepBuckets(database, date),
        listHeartSamplesByDate(database, date),
        listSleepSessions(database, date),
        // Sleep that begins in the evening belongs to the next date.
        listSleepSessions(database, addDays(date, 1)),
        getLatestRing(database),
    ]);
    const hours = listActivityHours(date, buckets, samples);
    const syncedAt = ring?.lastSyncAt ?? adapters.clock.getTime();
    return {
        ...summaryFields,
        hours,
        wasWorn: hours.some(({ steps }) => steps !== null),
        idleStretch: findLongestIdleStretch(hours, [...sessions, ...nextSessions], syncedAt),
    };
};

/** `month` is 'YYYY-MM'. */
export const loadMonthSummaries = ({ database }, month) =>
    listDailySummaries(database, `${month}-01`, `${month}-31`);
