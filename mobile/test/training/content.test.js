import { v4 as createUuid } from 'uuid';

import { BODY_PARTS } from '../../components/training/MuscleMap';
import { EXERCISES, EXERCISE_CATEGORIES, findExercise } from '../../src/content/exerciseLibrary';
import { PROGRAMMES, listProgrammes } from '../../src/content/programmes';
import { PROGRAMME_TEMPLATES } from '../../src/content/programmeTemplates';
import { GOALS } from '../../src/domain/profile';
import { listEquipment } from '../../src/domain/training/exercises';
import { isLighterWeek, listWeekDays } from '../../src/domain/training/programme';
import { i18n } from '../../src/i18n';
import { computeSum } from '../../src/utils/math';
import { findRequestViolation } from '../fakes/api/contract';

const REP_SECONDS = 4;

const computeWeekWorkload = (programme, weekNumber) =>
    computeSum(
        listWeekDays(programme, weekNumber)
            .flatMap(({ exercises }) => exercises)
            .map(({ sets, reps, seconds }) => sets * (seconds ?? reps * REP_SECONDS)),
    );

test('the library has at least 60 exercises, with unique ids and names', () => {
    expect(EXERCISES.length).toBeGreaterThanOrEqual(60);
    expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(EXERCISES.length);
    expect(new Set(EXERCISES.map(({ name }) => name)).size).toBe(EXERCISES.length);
});

test('every exercise has a category, named equipment, a main muscle and short cues', () => {
    const incompleteExercises = EXERCISES.filter(
        ({ category, equipment, primaryMuscles, cues }) =>
            !EXERCISE_CATEGORIES.includes(category) ||
            !i18n.exists(`training.equipment.${equipment}`) ||
            primaryMuscles.length === 0 ||
            cues.length < 2 ||
            cues.some((cue) => cue.length > 80),
    );

    expect(incompleteExercises).toEqual([]);
});

test('every muscle has a name and a part of the muscle map', () => {
    const unknownMuscles = EXERCISES.flatMap(({ primaryMuscles, secondaryMuscles }) => [
        ...primaryMuscles,
        ...secondaryMuscles,
    ]).filter(
        (muscle) => !BODY_PARTS.includes(muscle) || !i18n.exists(`training.muscles.${muscle}`),
    );

    expect(unknownMuscles).toEqual([]);
});

test('every exercise has other library exercises as substitutes', () => {
    const invalidExercises = EXERCISES.filter(
        ({ id, substituteIds }) =>
            substituteIds.length === 0 ||
            substituteIds.includes(id) ||
            !substituteIds.every(findExercise),
    );

    expect(invalidExercises).toEqual([]);
});

test('there are at least 8 programmes with unique ids', () => {
    expect(PROGRAMMES.length).toBeGreaterThanOrEqual(8);
    expect(new Set(PROGRAMMES.map(({ id }) => id)).size).toBe(PROGRAMMES.length);
});

test.each(GOALS)('%s has a programme at home and one away from home', (goal) => {
    const isHome = PROGRAMMES.filter((programme) => programme.goal === goal).map(
        ({ setting }) => setting === 'home',
    );

    expect(new Set(isHome)).toEqual(new Set([true, false]));
});

test.each([null, ...GOALS])('the filter %s lists the one free programme', (goal) => {
    expect(listProgrammes(goal).filter(({ premium }) => !premium)).toMatchObject([
        { id: 'fresh-start' },
    ]);
});

test('programmes outside the gym need at most dumbbells', () => {
    const equipment = PROGRAMMES.filter(({ setting }) => setting !== 'gym').flatMap(listEquipment);

    expect(new Set(equipment)).toEqual(new Set(['dumbbell']));
});

test.each(PROGRAMME_TEMPLATES)(
    '$title has one value for each of its 4 to 8 weeks',
    ({ weeks, workouts }) => {
        const weeklyValues = workouts
            .flatMap(({ exercises }) => exercises)
            .flatMap((exercise) => Object.values(exercise).filter(Array.isArray));

        expect([4, 5, 6, 7, 8]).toContain(weeks);
        expect(weeklyValues.filter((values) => values.length !== weeks)).toEqual([]);
    },
);

describe.each(PROGRAMMES)('$title', (programme) => {
    test("has the format of the server's programme payload", () => {
        const { title, goal, weeks, days } = programme;
        const message = {
            clientId: createUuid(),
            kind: 'programme',
            payload: { title, goal, weeks, days },
        };

        expect(
            findRequestViolation('POST', '/connections/{connection_id}/messages', message),
        ).toBeFalsy();
    });

    test('measures each exercise as the library does, in whole numbers', () => {
        const invalidTargets = programme.days
            .flatMap(({ exercises }) => exercises)
            .filter(
                ({ exerciseId, reps, seconds }) =>
                    !Number.isInteger(findExercise(exerciseId).defaultSeconds ? seconds : reps),
            );

        expect(invalidTargets).toEqual([]);
    });

    test('asks for more in its last full week than in its first', () => {
        const lastFullWeek = programme.weeks - (isLighterWeek(programme, programme.weeks) ? 1 : 0);

        expect(computeWeekWorkload(programme, lastFullWeek)).toBeGreaterThan(
            computeWeekWorkload(programme, 1),
        );
    });

    test('cuts the work by at least a fifth in each lighter week', () => {
        const ratios = programme.lighterWeeks.map(
            (number) =>
                computeWeekWorkload(programme, number) / computeWeekWorkload(programme, number - 1),
        );

        expect(ratios).not.toEqual([]);
        expect(Math.max(...ratios)).toBeLessThanOrEqual(0.8);
    });
});
