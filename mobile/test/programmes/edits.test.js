import { findExercise } from '../../src/content/exerciseLibrary';
import {
    convertDraftToPayload,
    createProgrammeDraft,
} from '../../src/domain/programmes/programmeDraft';
import {
    clearWeek,
    copyDay,
    copyWeek,
    substituteExercise,
    swapDays,
    updateDay,
    updateExercise,
} from '../../src/domain/programmes/programmeEdits';
import { PROGRAMME } from './support';

const DRAFT = createProgrammeDraft('id', PROGRAMME);
const [FIRST_TITLE, LAST_TITLE] = PROGRAMME.days.map(({ title }) => title);

const getTitlesByDayIndex = (draft) =>
    Object.fromEntries(
        convertDraftToPayload(draft).days.map(({ dayIndex, title }) => [dayIndex, title]),
    );

test.each([
    [
        'copying a week to the next leaves later weeks alone',
        copyWeek(DRAFT, 1, 2),
        { 0: FIRST_TITLE, 7: FIRST_TITLE, 16: LAST_TITLE },
    ],
    [
        'copying a week replaces the workouts of its target weeks',
        copyWeek(DRAFT, 1, 3),
        { 0: FIRST_TITLE, 7: FIRST_TITLE, 14: FIRST_TITLE },
    ],
    [
        'editing a copy leaves its source alone',
        updateDay(copyDay(DRAFT, 0, 4), 4, { title: 'Heavy' }),
        { 0: FIRST_TITLE, 4: 'Heavy', 16: LAST_TITLE },
    ],
    [
        'moving onto a workout swaps the two',
        swapDays(DRAFT, 0, 16),
        { 0: LAST_TITLE, 16: FIRST_TITLE },
    ],
    ['clearing a week keeps the others', clearWeek(DRAFT, 1), { 16: LAST_TITLE }],
    [
        'a day without title and exercises is a rest day',
        updateDay(DRAFT, 0, { title: '', exercises: [] }),
        { 16: LAST_TITLE },
    ],
    [
        'workouts after the last week are left out of the payload',
        { ...DRAFT, weeks: 2 },
        { 0: FIRST_TITLE },
    ],
])('%s', (_name, draft, expectedTitles) => {
    expect(getTitlesByDayIndex(draft)).toEqual(expectedTitles);
});

test.each([
    ['copying a lighter week marks its targets', [1], (draft) => copyWeek(draft, 1, 2), [1, 2]],
    ['copying a normal week unmarks its targets', [2, 3], (draft) => copyWeek(draft, 1, 2), [3]],
    ['clearing a lighter week unmarks it', [1, 3], (draft) => clearWeek(draft, 1), [3]],
    [
        'a lighter week after the last week is not sent',
        [1, 3],
        (draft) => ({ ...draft, weeks: 2 }),
        [1],
    ],
])('%s', (_name, lighterWeeks, editDraft, expectedWeeks) => {
    const payload = convertDraftToPayload(editDraft({ ...DRAFT, lighterWeeks }));

    expect(payload.lighterWeeks).toEqual(expectedWeeks);
});

test.each([
    ['5', { setsText: '5', amountText: '8' }],
    ['five', { setsText: '3', amountText: '10' }],
])('substituting an exercise with "%s" sets gives %j', (setsText, expectedFields) => {
    const exercises = updateExercise(DRAFT.days[0].exercises, 0, { setsText });

    const [substitute] = substituteExercise(exercises, 0, findExercise('goblet-squat'));

    expect(substitute).toMatchObject({ name: 'Goblet squat', ...expectedFields });
});
