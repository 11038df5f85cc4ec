import { addDays } from '../utils/dates';
import {
    clampValue,
    computeMean,
    computeSum,
    roundPreservingSum,
    roundToDecimals,
} from '../utils/math';

export const BASELINE_DAYS = 14;
export const CALIBRATION_NIGHTS = 3;
export const BASE_SCORE = 50;
export const SLEEP_TARGET_MINUTES = 480;
export const TRAIN_HARD_SCORE = 72;
export const AS_PLANNED_SCORE = 53;

const ELEVATED_RESTING_HR_PCT = 10;
const MIN_SAMPLE_COUNT = 3;
// An input that costs fewer points than this is not named as a reason.
const NOTABLE_POINTS = 3;
const MAX_SLEEP_POINTS = 25;

export const summarizeNightHeart = (samples) => {
    const sortedBpms = samples.map(({ bpm }) => bpm).sort((first, second) => first - second);
    const lowestTenth = sortedBpms.slice(0, Math.ceil(sortedBpms.length / 10));
    const hrvValues = samples.map(({ hrvMs }) => hrvMs).filter(Number.isFinite);
    return {
        restingHr: samples.length >= MIN_SAMPLE_COUNT ? Math.round(computeMean(lowestTenth)) : null,
        hrvMs:
            hrvValues.length >= MIN_SAMPLE_COUNT
                ? roundToDecimals(computeMean(hrvValues), 1)
                : null,
    };
};

/** A missing value or baseline counts as no change. */
const computeChangePct = (value, baseline) =>
    value && baseline ? (100 * (value - baseline)) / baseline : 0;

const getAdvice = (score, isRestingHrElevated) => {
    if (isRestingHrElevated || score < AS_PLANNED_SCORE) {
        return 'takeItEasy';
    }
    return score >= TRAIN_HARD_SCORE ? 'trainHard' : 'asPlanned';
};

const getReason = (advice, points, isRestingHrElevated) => {
    if (isRestingHrElevated) {
        return 'highRestingHr';
    }
    if (advice === 'trainHard') {
        if (points.hrv >= NOTABLE_POINTS) {
            return 'highHrv';
        }
        return points.restingHr >= NOTABLE_POINTS ? 'lowRestingHr' : 'goodSleep';
    }
    const [largestLoss] = [
        { reason: 'shortSleep', lostPoints: MAX_SLEEP_POINTS - points.sleep },
        { reason: 'lowHrv', lostPoints: -points.hrv },
        { reason: 'highRestingHr', lostPoints: -points.restingHr },
    ].sort((first, second) => second.lostPoints - first.lostPoints);
    return largestLoss.lostPoints >= NOTABLE_POINTS ? largestLoss.reason : 'nearUsual';
};

const scoreNight = ({ sleepMinutes, hrvMs, restingHr }, baselineNights) => {
    const baseline = {
        hrvMs: computeMean(baselineNights.map((night) => night.hrvMs)),
        restingHr: computeMean(baselineNights.map((night) => night.restingHr)),
    };
    const hrvChangePct = computeChangePct(hrvMs, baseline.hrvMs);
    const restingHrChangePct = computeChangePct(restingHr, baseline.restingHr);
    const points = roundPreservingSum({
        sleep: 50 * (Math.min(sleepMinutes / SLEEP_TARGET_MINUTES, 1) - 0.5),
        hrv: hrvChangePct / 2,
        restingHr: -restingHrChangePct / 2,
    });
    const unclampedScore = BASE_SCORE + computeSum(Object.values(points));
    const score = clampValue(unclampedScore, 0, 100);
    const isRestingHrElevated = restingHrChangePct >= ELEVATED_RESTING_HR_PCT;
    const advice = getAdvice(score, isRestingHrElevated);
    return {
        score,
        advice,
        reason: getReason(advice, points, isRestingHrElevated),
        points: { ...points, clamp: score - unclampedScore },
        baseline,
        sleepMinutes,
        hrvChangePct,
        restingHrChangePct,
    };
};

/**
 * Assesses `date` from daily summaries that cover it and the BASELINE_DAYS before it.
 * `status` is 'calibrating' (with `nightCount`), 'noNight' or 'scored'. BASE_SCORE plus the
 * values of `points` equals `score`.
 */
export const assessRecovery = (summaries, date) => {
    const firstDate = addDays(date, -BASELINE_DAYS);
    const nights = summaries.filter(
        (summary) => summary.sleepMinutes && summary.date >= firstDate && summary.date <= date,
    );
    if (nights.length < CALIBRATION_NIGHTS) {
        return { status: 'calibrating', nightCount: nights.length };
    }
    const night = nights.find((summary) => summary.date === date);
    if (!night) {
        return { status: 'noNight' };
    }
    const baselineNights =
        nights.length === CALIBRATION_NIGHTS ? nights : nights.filter((other) => other !== night);
    return { status: 'scored', ...scoreNight(night, baselineNights) };
};
