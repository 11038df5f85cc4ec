import { DAYS_PER_WEEK } from '../domain/training/programme';
import { findExercise } from './exerciseLibrary';
import { PROGRAMME_TEMPLATES } from './programmeTemplates';

const expandExercise = (template, weekIndex) => ({
    name: findExercise(template.exerciseId).name,
    ...Object.fromEntries(
        Object.entries(template).map(([field, value]) => [
            field,
            Array.isArray(value) ? value[weekIndex] : value,
        ]),
    ),
});

const expandWeek = (workouts, weekIndex) =>
    workouts.map(({ day, title, exercises }) => ({
        dayIndex: weekIndex * DAYS_PER_WEEK + day,
        title,
        exercises: exercises.map((exercise) => expandExercise(exercise, weekIndex)),
    }));

/** @type {import('../domain/training/programme').Programme[]} */
export const PROGRAMMES = PROGRAMME_TEMPLATES.map(({ workouts, ...details }) => ({
    ...details,
    days: Array.from({ length: details.weeks }, (_, index) => expandWeek(workouts, index)).flat(),
}));

/** A null `goal` lists all. The free starter is listed under every goal. */
export const listProgrammes = (goal) =>
    PROGRAMMES.filter(
        (programme) => goal === null || programme.goal === goal || !programme.premium,
    );

/** The first programme for `goal` that the member can start, or else the free starter. */
export const suggestProgramme = (goal, isPremium) =>
    PROGRAMMES.find((programme) => isPremium && programme.goal === goal) ??
    PROGRAMMES.find(({ premium }) => !premium);
