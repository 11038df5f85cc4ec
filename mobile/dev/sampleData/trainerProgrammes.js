import { EXERCISES } from '../../src/content/exerciseLibrary';
import { createProgrammeDraft } from '../../src/domain/programmes/programmeDraft';
import { createDefaultTarget } from '../../src/domain/training/exercises';
import { DAYS_PER_WEEK } from '../../src/domain/training/programme';
import { saveProgrammeDraft } from '../../src/services/programmes/programmeDrafts';
import { findProgramme } from './findProgramme';

const SAMPLE_TITLES = {
    'fresh-start': 'Back to training',
    'first-5k': 'Parkrun in 8 weeks',
    'strength-foundations': 'Spring strength block',
};

/** Twelve weeks with `exerciseCount` exercises on every day. */
export const createDailyProgramme = (exerciseCount) => ({
    title: 'Every day',
    goal: 'lose_fat',
    weeks: 12,
    days: Array.from({ length: 12 * DAYS_PER_WEEK }, (_, dayIndex) => ({
        dayIndex,
        title: 'Circuit',
        exercises: EXERCISES.slice(0, exerciseCount).map(createDefaultTarget),
    })),
});

/** The title serves as the id, so seeding twice stores one row. */
export const seedTrainerProgramme = (context, programme) =>
    saveProgrammeDraft(context, {
        ...createProgrammeDraft(programme.title, programme),
        updatedAt: context.adapters.clock.getTime(),
    });

export const seedDailyProgramme = (context, exerciseCount) =>
    seedTrainerProgramme(context, createDailyProgramme(exerciseCount));

export const seedTrainerProgrammes = (context) =>
    Promise.all(
        Object.entries(SAMPLE_TITLES).map(([programmeId, title]) =>
            seedTrainerProgramme(context, { ...findProgramme(programmeId), title }),
        ),
    );
