import { HOUR_MS, MINUTE_MS, getMinuteOfDay } from '../utils/dates';
import { computeMean } from '../utils/math';

export const IDLE_STEP_LIMIT = 100;

const STEPS_PER_ACTIVE_MINUTE = 100;

/** The ring logs no active minutes per hour. */
export const estimateActiveMinutes = (hourSteps) =>
    Math.min(60, Math.round(hourSteps / STEPS_PER_ACTIVE_MINUTE));

/**
 * Returns the 24 wall-clock hours by which the ring counts. It logs no row for an hour without
 * steps, so `steps` is 0 where a heart sample shows that it was worn, and null otherwise.
 */
export const listActivityHours = (date, stepBuckets, heartSamples) => {
    const utcOffsetByHour = new Map(
        heartSamples.map(({ ts, utcOffset }) => [
            Math.floor(getMinuteOfDay(ts, utcOffset) / 60),
            utcOffset,
        ]),
    );
    return Array.from({ length: 24 }, (_, hour) => {
        const bucket = stepBuckets.find((candidate) => candidate.hour === hour);
        const utcOffset = bucket?.utcOffset ?? utcOffsetByHour.get(hour);
        if (utcOffset === undefined) {
            return { hour, steps: null };
        }
        const start = Date.parse(date) + hour * HOUR_MS - utcOffset * MINUTE_MS;
        return { hour, steps: bucket?.steps ?? 0, start, end: start + HOUR_MS };
    });
};

/**
 * The longest run of worn, awake hours below IDLE_STEP_LIMIT, or null if there is none. An hour
 * that ends after `syncedAt` is incomplete and does not count.
 */
export const findLongestIdleStretch = (hours, sleepSessions, syncedAt) => {
    const isIdle = ({ steps, start, end }) =>
        steps < IDLE_STEP_LIMIT &&
        end <= syncedAt &&
        !sleepSessions.some((session) => session.start < end && session.end > start);

    let longest = null;
    let run = [];
    for (const wornHour of hours.filter(({ steps }) => steps !== null)) {
        if (!isIdle(wornHour)) {
            run = [];
            continue;
        }
        run = run.at(-1)?.end >= wornHour.start ? [...run, wornHour] : [wornHour];
        const hourCount = (wornHour.end - run[0].start) / HOUR_MS;
        if (hourCount > (longest?.hourCount ?? 0)) {
            longest = { hourCount, startHour: run[0].hour, endHour: wornHour.hour + 1 };
        }
    }
    return longest;
};

/** Excludes `today`, whose incomplete count would lower the mean. Null without a finished day. */
export const computeAverageSteps = (summaries, today) =>
    computeMean(summaries.filter(({ date }) => date !== today).map(({ steps }) => steps));
