import { toDayNumber } from '../../utils/dates';
import { computeMean, computeSum, roundToDecimals } from '../../utils/math';
import { testGroupDifference } from './statistics';

export const FINDINGS_WINDOW_DAYS = 180;
const MIN_DAY_COUNT = 28;
const MIN_GROUP_DAY_COUNT = 8;

// Below the usual 5%, because the comparisons run again on every new day.
const FAMILY_ERROR_RATE = 0.02;

/** A difference below `minDifference` is too small to report, whatever its p-value. */
const OUTCOMES = {
    recoveryScore: { decimalCount: 0, minDifference: 2 },
    rpe: { decimalCount: 1, minDifference: 0.3 },
    sleepMinutes: { decimalCount: 0, minDifference: 10 },
};

/**
 * A day is exposed when its exposure is at or above a threshold, or below it with `isExposedBelow`.
 * From `fullDayCount` days on, a comparison without a finding no longer asks for more days.
 */
const COMPARISONS = [
    {
        name: 'lateBedtime',
        getExposure: (day) => day.bedtimeMinute,
        thresholdStep: 5,
        outcomeField: 'recoveryScore',
        fullDayCount: 90,
    },
    {
        name: 'shortSleep',
        getExposure: (day) => day.sleepMinutes,
        isExposedBelow: true,
        thresholdStep: 5,
        outcomeField: 'rpe',
        fullDayCount: 45,
    },
    {
        name: 'workoutDay',
        getExposure: (_, previousDay) => previousDay?.workoutFlag,
        thresholdStep: 1,
        outcomeField: 'recoveryScore',
        fullDayCount: 90,
    },
    {
        name: 'highSteps',
        getExposure: (_, previousDay) => previousDay?.steps,
        thresholdStep: 500,
        outcomeField: 'sleepMinutes',
        fullDayCount: 90,
    },
];

/** Bonferroni-corrected, and stricter for few days, where the result changes most from day to day. */
const computeSignificanceLevel = (dayCount, fullDayCount) =>
    (FAMILY_ERROR_RATE / COMPARISONS.length) * Math.min(1, dayCount / fullDayCount) ** 3;

const indexDays = ({ dailySummaries, workoutLogs }) =>
    new Map(
        dailySummaries.map((summary) => {
            const logs = workoutLogs.filter(({ date }) => date === summary.date);
            const rpe = computeMean(logs.map((log) => log.rpe));
            return [
                toDayNumber(summary.date),
                { ...summary, rpe, workoutFlag: Number(logs.length > 0) },
            ];
        }),
    );

const listObservations = (daysByNumber, { getExposure, outcomeField }) =>
    [...daysByNumber]
        .map(([dayNumber, day]) => ({
            dayNumber,
            exposure: getExposure(day, daysByNumber.get(dayNumber - 1)),
            outcome: day[outcomeField],
        }))
        .filter(({ exposure, outcome }) => Number.isFinite(exposure) && Number.isFinite(outcome));

const evaluateSplit = (exposures, threshold) => {
    const upper = exposures.filter((exposure) => exposure >= threshold);
    const lower = exposures.filter((exposure) => exposure < threshold);
    return {
        threshold,
        missingDayCount: computeSum(
            [upper, lower].map(({ length }) => Math.max(0, MIN_GROUP_DAY_COUNT - length)),
        ),
        separation: upper.length * lower.length * (computeMean(upper) - computeMean(lower)) ** 2,
    };
};

/**
 * Otsu's method, among the splits whose groups are large enough. It never reads the outcomes, so
 * trying several thresholds adds no false positives.
 */
const findBestSplit = (exposures, thresholdStep) => {
    const thresholds = new Set(
        exposures.map((exposure) => Math.floor(exposure / thresholdStep) * thresholdStep),
    );
    return [...thresholds]
        .map((threshold) => evaluateSplit(exposures, threshold))
        .sort(
            (first, second) =>
                first.missingDayCount - second.missingDayCount ||
                second.separation - first.separation,
        )[0];
};

/** Returns null unless the difference between the groups is significant and large enough. */
const findEffect = (observations, threshold, { outcomeField, isExposedBelow, fullDayCount }) => {
    const { decimalCount, minDifference } = OUTCOMES[outcomeField];
    const groupedObservations = observations.map(({ dayNumber, exposure, outcome }) => ({
        dayNumber,
        outcome,
        isExposed: isExposedBelow ? exposure < threshold : exposure >= threshold,
    }));
    const [exposed, unexposed] = [true, false].map((isExposed) => {
        const outcomes = groupedObservations
            .filter((observation) => observation.isExposed === isExposed)
            .map(({ outcome }) => outcome);
        return {
            dayCount: outcomes.length,
            mean: roundToDecimals(computeMean(outcomes), decimalCount),
        };
    });
    const difference = roundToDecimals(exposed.mean - unexposed.mean, decimalCount);
    const result = testGroupDifference(groupedObservations);

    // The screen shows the difference of the plain means, so its sign must be the tested one.
    return result.pValue < computeSignificanceLevel(observations.length, fullDayCount) &&
        difference * Math.sign(result.difference) >= minDifference
        ? { outcomeField, threshold, exposed, unexposed, difference }
        : null;
};

const assessComparison = (daysByNumber, comparison) => {
    const { name, thresholdStep, fullDayCount } = comparison;
    const observations = listObservations(daysByNumber, comparison);
    const dayCount = observations.length;
    const exposures = observations.map(({ exposure }) => exposure);
    const split = findBestSplit(exposures, thresholdStep);

    const missingDayCount = Math.max(MIN_DAY_COUNT - dayCount, split?.missingDayCount ?? 0);
    if (missingDayCount > 0) {
        return { name, status: 'collecting', dayCount, missingDayCount };
    }
    const effect = findEffect(observations, split.threshold, comparison);
    if (effect) {
        return { name, status: 'found', dayCount, effect };
    }
    return dayCount < fullDayCount
        ? { name, status: 'inconclusive', dayCount, missingDayCount: fullDayCount - dayCount }
        : { name, status: 'notFound', dayCount, missingDayCount: 0 };
};

/**
 * Returns one result per comparison. `status` is 'found', with `effect`, or else 'collecting',
 * 'inconclusive' or 'notFound', with `missingDayCount`.
 */
export const assessFindings = (history) => {
    const daysByNumber = indexDays(history);
    return COMPARISONS.map((comparison) => assessComparison(daysByNumber, comparison));
};

export const isFound = ({ status }) => status === 'found';
