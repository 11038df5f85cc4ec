import { v4 as createUuid } from 'uuid';

import { upsertEnrollments } from '../../src/database/enrollments';
import { runTransaction } from '../../src/database/sql';
import { upsertWorkoutLog } from '../../src/database/workoutLogs';
import {
    createEnrollment,
    finishCurrentDay,
    getCurrentWorkout,
} from '../../src/domain/training/enrollment';
import { estimateMinutes, getWeekNumber, isLighterWeek } from '../../src/domain/training/programme';
import { proposeIncrease } from '../../src/domain/training/progression';
import { HOUR_MS, MINUTE_MS, addDays, getToday } from '../../src/utils/dates';
import { createRandom } from '../random';
import { findProgramme } from './findProgramme';

const FINISH_HOUR = 19;

/** [programme id, days since its start]. The last one has a workout on exactly that day. */
const FREE_ENROLLMENTS = [
    ['fresh-start', 88],
    ['fresh-start', 53],
    ['fresh-start', 18],
];
const PREMIUM_ENROLLMENTS = [
    ['everyday-fit', 88],
    ['strength-foundations', 39],
];

const FIRST_WEIGHTS_KG = {
    'back-squat': 55,
    'barbell-row': 40,
    'bench-press': 45,
    'biceps-curl': 7,
    'chest-press': 30,
    deadlift: 70,
    'face-pull': 12.5,
    'farmers-carry': 20,
    'goblet-squat': 14,
    'incline-dumbbell-press': 12,
    'lat-pulldown': 35,
    'leg-curl': 25,
    'leg-press': 80,
    'overhead-press': 27.5,
    'romanian-deadlift': 45,
    'seated-row': 35,
    'walking-lunge': 8,
};

/** `baselines` holds the latest performance of each exercise, and is updated. */
const createSampleLog = (enrollment, { baselines, random, utcOffset }) => {
    const workout = getCurrentWorkout(enrollment);
    const isLighter = isLighterWeek(enrollment.programme, getWeekNumber(workout.dayIndex));
    const rpe = isLighter ? random.drawInteger(5, 6) : random.drawInteger(6, 9);
    const exercises = workout.exercises.map(({ exerciseId, name, sets, reps, seconds }) => {
        const baseline = baselines.get(exerciseId);
        const lastWeightKg = baseline?.sets[0].weightKg ?? FIRST_WEIGHTS_KG[exerciseId];
        const weightKg =
            lastWeightKg && lastWeightKg + (isLighter ? 0 : proposeIncrease(baseline, 'metric'));
        const missedRepCount = rpe >= 8 ? Math.max(0, random.drawInteger(-2, 2)) : 0;
        const exercise = {
            exerciseId,
            name,
            targetSets: sets,
            targetReps: reps,
            sets: Array.from({ length: sets }, (_, index) => ({
                id: createUuid(),
                reps: reps && reps - (index === sets - 1 ? missedRepCount : 0),
                seconds,
                weightKg,
            })),
        };
        baselines.set(exerciseId, { ...exercise, rpe });
        return exercise;
    });
    return {
        id: createUuid(),
        enrollmentId: enrollment.id,
        title: workout.title,
        date: enrollment.dueOn,
        finishedAt: Date.parse(enrollment.dueOn) + FINISH_HOUR * HOUR_MS - utcOffset * MINUTE_MS,
        rpe,
        durationMin: estimateMinutes(workout) + random.drawInteger(-3, 6),
        exercises,
    };
};

export const seedTrainingHistory = ({ adapters: { clock }, database }, { isPremium }) =>
    runTransaction(database, async (transaction) => {
        const today = getToday(clock);
        const options = {
            baselines: new Map(),
            random: createRandom(1),
            utcOffset: clock.getUtcOffset(),
        };
        for (const [programmeId, dayCount] of isPremium ? PREMIUM_ENROLLMENTS : FREE_ENROLLMENTS) {
            let enrollment = createEnrollment(
                createUuid(),
                findProgramme(programmeId),
                addDays(today, -dayCount),
            );
            while (enrollment.state === 'active' && enrollment.dueOn < today) {
                await upsertWorkoutLog(transaction, createSampleLog(enrollment, options));
                enrollment = finishCurrentDay(enrollment, enrollment.dueOn);
            }
            await upsertEnrollments(transaction, [enrollment]);
        }
    });
