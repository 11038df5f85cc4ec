// Histories with known statistical properties, which measure the findings' error rates.

import { replaceDailySummaries } from '../../src/database/dailySummaries';
import { runTransaction } from '../../src/database/sql';
import { upsertWorkoutLog } from '../../src/database/workoutLogs';
import { assessFindings, isFound } from '../../src/domain/review/findings';
import { addDays, getToday, listDates } from '../../src/utils/dates';
import { clampValue } from '../../src/utils/math';
import { createRandom } from '../random';

const USUAL_BEDTIME_MINUTE = -60;
const DRIFT_AUTOCORRELATION = 0.97;
const LATE_NIGHT_DELAY_MINUTES = 150;
// A standard normal value exceeds this on 3 days in 7.
const WORKOUT_THRESHOLD = 0.18;

/** A stationary first-order autoregressive series with mean 0 and standard deviation 1. */
const createAutoregressiveSeries = (random, length, autocorrelation) => {
    let value = random.drawNormal(0, 1);
    return Array.from({ length }, () => {
        value = random.drawNormal(autocorrelation * value, Math.sqrt(1 - autocorrelation ** 2));
        return value;
    });
};

/** `driftFraction` is the fraction of the variance that comes from a slow drift. */
const createNoise = (random, length, { autocorrelation = 0, driftFraction = 0 }) => {
    const drift = createAutoregressiveSeries(random, length, DRIFT_AUTOCORRELATION);
    return createAutoregressiveSeries(random, length, autocorrelation).map(
        (value, index) =>
            Math.sqrt(1 - driftFraction) * value + Math.sqrt(driftFraction) * drift[index],
    );
};

/**
 * All series are independent, except that recovery (standard deviation 10) is `effectPoints` lower
 * after a late night. A late night is any after the usual bedtime or, with `lateFraction`, one of
 * that fraction of nights whose bedtime is delayed.
 */
export const createSyntheticHistory = (
    seed,
    {
        dayCount = 90,
        lastDate = '2027-01-08',
        effectPoints = 0,
        lateFraction = 0,
        missingFraction = 0,
        ...noiseOptions
    } = {},
) => {
    const random = createRandom(seed);
    const dates = listDates(addDays(lastDate, 1 - dayCount), lastDate);
    const [bedtime, sleep, steps, recovery, workout, effort] = Array.from({ length: 6 }, () =>
        createNoise(random, dayCount, noiseOptions),
    );
    const dailySummaries = dates.map((date, index) => {
        const delayMinutes = random.drawFraction() < lateFraction ? LATE_NIGHT_DELAY_MINUTES : 0;
        const isLate = lateFraction > 0 ? delayMinutes > 0 : bedtime[index] > 0;
        const score = 65 + 10 * recovery[index] - (isLate ? effectPoints : 0);
        return {
            date,
            bedtimeMinute: Math.round(USUAL_BEDTIME_MINUTE + 35 * bedtime[index] + delayMinutes),
            sleepMinutes: Math.round(430 + 45 * sleep[index]),
            steps: Math.round(8000 * Math.exp(0.35 * steps[index])),
            recoveryScore: clampValue(Math.round(score), 0, 100),
        };
    });
    const workoutLogs = dates.map((date, index) => ({
        date,
        rpe: clampValue(Math.round(7 + 1.2 * effort[index]), 1, 10),
    }));

    return {
        dailySummaries: dailySummaries.filter(() => random.drawFraction() >= missingFraction),
        workoutLogs: workoutLogs.filter((_, index) => workout[index] > WORKOUT_THRESHOLD),
    };
};

export const createWorkoutLog = ({ date, rpe = 7 }) => ({
    id: date,
    title: 'Workout',
    date,
    finishedAt: Date.parse(date),
    rpe,
    durationMin: 45,
    exercises: [],
});

/** Stores a synthetic history that ends today. */
export const seedSyntheticHistory = ({ adapters, database }, seed, options) =>
    runTransaction(database, async (transaction) => {
        const lastDate = getToday(adapters.clock);
        const { dailySummaries, workoutLogs } = createSyntheticHistory(seed, {
            ...options,
            lastDate,
        });
        await replaceDailySummaries(transaction, dailySummaries[0].date, lastDate, dailySummaries);
        for (const log of workoutLogs) {
            await upsertWorkoutLog(transaction, createWorkoutLog(log));
        }
    });

/** The fraction of histories with any finding or, given `effectPoints`, with the planted one. */
export const measureFindingRate = ({ firstSeed, historyCount, ...options }) => {
    const isCounted = ({ name, effect }) =>
        !options.effectPoints || (name === 'lateBedtime' && effect.difference < 0);
    const seeds = Array.from({ length: historyCount }, (_, index) => firstSeed + index);
    const positiveSeeds = seeds.filter((seed) =>
        assessFindings(createSyntheticHistory(seed, options)).filter(isFound).some(isCounted),
    );
    return positiveSeeds.length / historyCount;
};
