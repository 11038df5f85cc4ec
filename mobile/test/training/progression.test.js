import { findExercise } from '../../src/content/exerciseLibrary';
import { createSubstituteTarget } from '../../src/domain/training/exercises';
import { reduceTarget } from '../../src/domain/training/progression';
import { toKilograms } from '../../src/domain/units';
import { loadAddedEntry } from '../../src/services/training/entryPlanning';
import { loadLogDetail } from '../../src/services/training/history';
import { createMemberContext } from '../support/context';
import {
    SQUAT,
    createEnrolledContext,
    listDraftSets,
    openPlannedWorkout,
    saveSquatLog,
} from './fixtures';

const listPrefilledWeights = async ({ logs, units, isLighter, lighterWeeks }) => {
    const context = await createEnrolledContext({ exercises: [SQUAT], lighterWeeks }, { units });
    for (const log of logs) {
        await saveSquatLog(context, log);
    }
    await openPlannedWorkout(context, { isLighter });
    return listDraftSets(context).map(({ weightText }) => weightText);
};

test.each([
    ['is empty the first time', { logs: [] }, ''],
    ['rises after every rep at RPE 8', { logs: [{ rpe: 8 }] }, '62.5'],
    ['rises although an extra set fell short', { logs: [{ reps: [8, 8, 8, 4] }] }, '62.5'],
    [
        'rises by 5 lb in imperial units',
        { units: 'imperial', logs: [{ weightKg: toKilograms(135, 'imperial') }] },
        '140',
    ],
    ['is rounded to lb plates after kg', { units: 'imperial', logs: [{ weightKg: 62.5 }] }, '145'],
    [
        'is rounded to kg plates after lb',
        { logs: [{ weightKg: toKilograms(135, 'imperial') }] },
        '62.5',
    ],
    ['is rounded to lb plates when it holds', { units: 'imperial', logs: [{ rpe: 9 }] }, '130'],
    ['is not rounded when typed in kg', { logs: [{ weightKg: 61.25 }] }, '63.75'],
    [
        'is not rounded when typed in lb',
        { units: 'imperial', logs: [{ weightKg: toKilograms(137.5, 'imperial') }] },
        '142.5',
    ],
    ['rises by 1 kg under 10 kg', { logs: [{ weightKg: 6 }] }, '7'],
    ['holds after RPE 9', { logs: [{ rpe: 9 }] }, '60'],
    ['holds after a missed rep', { logs: [{ reps: [8, 8, 7] }] }, '60'],
    ['holds after a missed set', { logs: [{ reps: [8, 8] }] }, '60'],
    ['holds in a lighter week', { logs: [{}], lighterWeeks: [1] }, '60'],
    [
        'ignores a lighter day',
        { logs: [{ daysAgo: 4 }, { weightKg: 55, isLighter: true }] },
        '62.5',
    ],
    [
        'follows the latest date, not the latest entry',
        { logs: [{}, { daysAgo: 9, weightKg: 40 }] },
        '62.5',
    ],
])('the prefilled weight %s', async (_name, options, expectedText) => {
    expect(await listPrefilledWeights(options)).toEqual(Array(3).fill(expectedText));
});

test('a lighter day has half the sets, at a loadable weight about 10% lower', async () => {
    expect(await listPrefilledWeights({ logs: [{}], isLighter: true })).toEqual(['55', '55']);
});

test('a second lighter day does not lower the weight again', async () => {
    const logs = [{ weightKg: 55, isLighter: true }];

    expect(await listPrefilledWeights({ logs, isLighter: true })).toEqual(['55', '55']);
});

test('a lighter day shortens a single timed set', () => {
    expect(reduceTarget({ sets: 1, seconds: 1200 })).toEqual({ sets: 1, seconds: 720 });
});

test('an exercise added by hand repeats the reps of each set from last time', async () => {
    const context = await createMemberContext();
    await saveSquatLog(context, { reps: [10, 8, 6, 4] });

    const { sets } = await loadAddedEntry(context, {
        exercise: findExercise('back-squat'),
        loadMode: 'increase',
    });

    expect(sets.map(({ amountText }) => amountText)).toEqual(['10', '8', '6', '4']);
});

test.each([
    ['stationary-bike', 1500],
    ['plank', 30],
])('a 25-minute walk swapped for %s lasts %i seconds', (exerciseId, seconds) => {
    const target = { exerciseId: 'brisk-walk', sets: 1, seconds: 1500, restSec: 0 };

    expect(createSubstituteTarget(target, findExercise(exerciseId))).toMatchObject({
        exerciseId,
        sets: 1,
        seconds,
    });
});

test.each([
    ['more weight', { weightKg: 62.5, reps: [5] }, 1],
    ['more reps at the best weight', { reps: [9] }, 1],
    ['the same set', {}, 0],
    ['more reps at a lower weight', { weightKg: 50, reps: [12] }, 0],
    ['the earliest attempt', { daysAgo: 9, weightKg: 100 }, 0],
])('personal records after %s', async (_name, fields, expectedCount) => {
    const context = await createMemberContext();
    await saveSquatLog(context, { daysAgo: 5 });
    const { id } = await saveSquatLog(context, fields);

    expect((await loadLogDetail(context, id)).records).toHaveLength(expectedCount);
});
