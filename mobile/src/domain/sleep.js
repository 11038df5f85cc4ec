import { MINUTE_MS, addDays, getMinuteOfDay, toLocalDate } from '../utils/dates';
import { computeSum } from '../utils/math';

const SESSION_GAP_MINUTES = 30;
const NIGHT_GAP_MINUTES = 120;
const MIN_SLEEP_MINUTES = 180;
const NEXT_DATE_MINUTE = 18 * 60;

export const getDurationMinutes = ({ start, end }) => (end - start) / MINUTE_MS;

const sumDurations = (intervals) => computeSum(intervals.map(getDurationMinutes));

const sumAsleepMinutes = (sessions) => computeSum(sessions.map((item) => item.asleepMinutes));

const computeEfficiencyPct = (asleepMinutes, intervals) =>
    Math.round((100 * asleepMinutes) / sumDurations(intervals));

/** Groups sorted intervals that are less than `gapMinutes` apart. */
const groupIntervals = (intervals, gapMinutes) => {
    const groups = [];
    for (const interval of intervals) {
        const group = groups.at(-1);
        if (group && interval.start - group.at(-1).end < gapMinutes * MINUTE_MS) {
            group.push(interval);
        } else {
            groups.push([interval]);
        }
    }
    return groups;
};

/** Where records overlap, the one that began first counts. */
const flattenRecords = (records) => {
    const segments = [];
    for (const record of records) {
        for (const { stage, start, end } of record.segments) {
            const previousEnd = segments.at(-1)?.end ?? start;
            if (end > previousEnd) {
                segments.push({ stage, start: Math.max(start, previousEnd), end, record });
            }
        }
    }
    return segments;
};

const createSession = (asleepSegments, allSegments) => {
    const { start, record: firstRecord } = asleepSegments[0];
    const { end, record: lastRecord } = asleepSegments.at(-1);
    const asleepMinutes = sumDurations(asleepSegments);
    return {
        start,
        end,
        utcOffset: firstRecord.utcOffset,
        endUtcOffset: lastRecord.endUtcOffset,
        isNap: asleepMinutes < MIN_SLEEP_MINUTES,
        asleepMinutes,
        efficiencyPct: computeEfficiencyPct(asleepMinutes, [{ start, end }]),
        stages: allSegments
            .filter((segment) => segment.start >= start && segment.end <= end)
            .map((segment) => ({ stage: segment.stage, start: segment.start, end: segment.end })),
    };
};

const getEndDate = ({ end, endUtcOffset }) => toLocalDate(end, endUtcOffset);

const getNightDate = (lastSession) =>
    getMinuteOfDay(lastSession.end, lastSession.endUtcOffset) >= NEXT_DATE_MINUTE
        ? addDays(getEndDate(lastSession), 1)
        : getEndDate(lastSession);

/**
 * Derives sessions and naps from stage records sorted by start. Each gets the `date` that it
 * belongs to, and `isInNight` when it counts with that date's night.
 */
export const deriveSleepSessions = (records) => {
    const segments = flattenRecords(records);
    const asleepSegments = segments.filter(({ stage }) => stage !== 'awake');
    const sessions = groupIntervals(asleepSegments, SESSION_GAP_MINUTES).map((group) =>
        createSession(group, segments),
    );
    return groupIntervals(sessions, NIGHT_GAP_MINUTES).flatMap((group) => {
        const isInNight = sumAsleepMinutes(group) >= MIN_SLEEP_MINUTES;
        return group.map((session) => ({
            ...session,
            isInNight,
            date: isInNight ? getNightDate(group.at(-1)) : getEndDate(session),
        }));
    });
};

/** Returns one interval per night, from its first minute asleep to the end of its last. */
export const getNightWindows = (dateSessions) =>
    groupIntervals(
        dateSessions.filter((session) => session.isInNight),
        NIGHT_GAP_MINUTES,
    ).map((group) => ({ start: group[0].start, end: group.at(-1).end }));

/** `bedtimeMinute` and `wakeMinute` count from the local midnight of the date: 23:00 is -60. */
export const summarizeSleep = (dateSessions) => {
    const nightSessions = dateSessions.filter((session) => session.isInNight);
    const sleepMinutes = sumAsleepMinutes(nightSessions);
    const napMinutes = sumAsleepMinutes(dateSessions) - sleepMinutes || null;
    if (nightSessions.length === 0) {
        return { napMinutes };
    }
    const { start, utcOffset, date } = nightSessions[0];
    const { end, endUtcOffset } = nightSessions.at(-1);
    return {
        napMinutes,
        sleepMinutes,
        efficiencyPct: computeEfficiencyPct(sleepMinutes, getNightWindows(nightSessions)),
        bedtimeMinute: (start - Date.parse(date)) / MINUTE_MS + utcOffset,
        wakeMinute: (end - Date.parse(date)) / MINUTE_MS + endUtcOffset,
    };
};
