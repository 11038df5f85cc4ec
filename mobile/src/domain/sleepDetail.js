import { MINUTES_PER_DAY, getMinuteOfDay } from '../utils/dates';
import { computeMean, computeSum, isInRange, roundPreservingSum } from '../utils/math';
import { getDurationMinutes, getNightWindows } from './sleep';

export const SLEEP_STAGES = ['awake', 'rem', 'light', 'deep'];
// The National Sleep Foundation's threshold of good sleep quality.
export const GOOD_EFFICIENCY_PCT = 85;
export const MIN_REGULARITY_NIGHTS = 3;

const DAY_SLEEP_MIDPOINT_RANGE = { min: 9 * 60, max: 19 * 60 };
const REGULARITY_RATINGS = [
    { rating: 'regular', maxDeviationMinutes: 30 },
    { rating: 'fair', maxDeviationMinutes: 60 },
    { rating: 'irregular', maxDeviationMinutes: Infinity },
];
const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

/** The time between two sessions of one window is awake. The time between windows is a gap. */
const listNightStages = (nightSessions, windows) =>
    nightSessions.flatMap(({ start, stages }, index) =>
        windows.some((window) => window.start === start)
            ? stages
            : [{ stage: 'awake', start: nightSessions[index - 1].end, end: start }, ...stages],
    );

const mergeAdjacentSegments = (segments) => {
    const merged = [];
    for (const segment of segments) {
        const previous = merged.at(-1);
        if (previous?.stage === segment.stage && previous.end === segment.start) {
            previous.end = segment.end;
        } else {
            merged.push({ ...segment });
        }
    }
    return merged;
};

const sumStageMinutes = (stages) => {
    const totalMinutes = computeSum(stages.map(getDurationMinutes));
    const sumMinutes = (stage) =>
        computeSum(stages.filter((segment) => segment.stage === stage).map(getDurationMinutes));
    const shares = roundPreservingSum(
        Object.fromEntries(
            SLEEP_STAGES.map((stage) => [stage, (100 * sumMinutes(stage)) / totalMinutes]),
        ),
    );
    return SLEEP_STAGES.map((stage) => ({
        stage,
        minutes: sumMinutes(stage),
        sharePct: shares[stage],
    }));
};

/** Combines the sessions of one date into its night. Returns null if it has only naps, or none. */
export const createNight = (dateSessions) => {
    const nightSessions = dateSessions.filter(({ isInNight }) => isInNight);
    if (nightSessions.length === 0) {
        return null;
    }
    const { start, utcOffset } = nightSessions[0];
    const { end, endUtcOffset } = nightSessions.at(-1);
    const windows = getNightWindows(nightSessions);
    const stages = mergeAdjacentSegments(listNightStages(nightSessions, windows));
    const midpointMinute = getMinuteOfDay((start + end) / 2, utcOffset);
    return {
        start,
        end,
        utcOffset,
        endUtcOffset,
        windows,
        stages,
        stageTotals: sumStageMinutes(stages),
        isDaySleep: isInRange(midpointMinute, DAY_SLEEP_MIDPOINT_RANGE),
    };
};

const computeCircularMean = (minutes) => {
    const angles = minutes.map((minute) => minute * RADIANS_PER_MINUTE);
    const angle = Math.atan2(computeSum(angles.map(Math.sin)), computeSum(angles.map(Math.cos)));
    return angle / RADIANS_PER_MINUTE;
};

/** Sleep that ends after 18:00 counts from the next midnight, so equal times can be a day apart. */
const alignSleepTimes = ({ date, bedtimeMinute, wakeMinute }, referenceMinute) => {
    const shift = Math.round((referenceMinute - bedtimeMinute) / MINUTES_PER_DAY) * MINUTES_PER_DAY;
    return { date, bedtimeMinute: bedtimeMinute + shift, wakeMinute: wakeMinute + shift };
};

/** `deviationMinutes` is the mean absolute deviation of the bedtimes. Null with too few nights. */
export const assessBedtimeRegularity = (summaries) => {
    const recordedNights = summaries.filter(({ sleepMinutes }) => sleepMinutes);
    if (recordedNights.length < MIN_REGULARITY_NIGHTS) {
        return null;
    }
    const referenceMinute = computeCircularMean(recordedNights.map((night) => night.bedtimeMinute));
    const nights = recordedNights.map((night) => alignSleepTimes(night, referenceMinute));
    const bedtimes = nights.map((night) => night.bedtimeMinute);
    const bedtimeMinute = computeMean(bedtimes);
    const deviationMinutes = Math.round(
        computeMean(bedtimes.map((minute) => Math.abs(minute - bedtimeMinute))),
    );
    const { rating } = REGULARITY_RATINGS.find(
        ({ maxDeviationMinutes }) => deviationMinutes <= maxDeviationMinutes,
    );
    const wakeMinute = computeMean(nights.map((night) => night.wakeMinute));
    return { nights, bedtimeMinute, wakeMinute, deviationMinutes, rating };
};
