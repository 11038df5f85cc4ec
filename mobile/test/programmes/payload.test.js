import fc from 'fast-check';

import { createDailyProgramme } from '../../dev/sampleData/trainerProgrammes';
import { EXERCISES } from '../../src/content/exerciseLibrary';
import { PROGRAMMES } from '../../src/content/programmes';
import { MAX_PAYLOAD_BYTES, countPayloadBytes } from '../../src/domain/messages';
import {
    convertDraftToPayload,
    createProgrammeDraft,
} from '../../src/domain/programmes/programmeDraft';
import { updateDay, updateExercise } from '../../src/domain/programmes/programmeEdits';
import {
    WEEKS_RANGE,
    listProgrammeViolations,
} from '../../src/domain/programmes/programmeValidation';
import { createDefaultTarget } from '../../src/domain/training/exercises';
import { formatLocatedViolation } from '../../src/utils/programmeText';
import { findRequestViolation } from '../fakes/api/contract';
import { SEND_ROUTE } from '../support/chat';
import { PROGRAMME, SQUAT } from './support';

const createDraft = (changes) => createProgrammeDraft('id', { ...PROGRAMME, ...changes });

const createDayDraft = (changes) => createDraft({ days: [{ ...PROGRAMME.days[0], ...changes }] });

const createExerciseDraft = (changes) => {
    const draft = createDraft();
    return updateDay(draft, 0, { exercises: updateExercise(draft.days[0].exercises, 0, changes) });
};

const findSchemaViolation = (draft) =>
    findRequestViolation(...SEND_ROUTE.split(' '), {
        clientId: '7f0c1c52-3f0e-4a57-9d0b-5a5c3f1e2b11',
        kind: 'programme',
        payload: convertDraftToPayload(draft),
    });

const listMessages = (draft) => listProgrammeViolations(draft).map(formatLocatedViolation);

describe.each(PROGRAMMES)('the bundled programme $title', (programme) => {
    const draft = createProgrammeDraft('id', programme);

    test('converts to a payload that openapi.json and the size limit accept', () => {
        const json = JSON.stringify(convertDraftToPayload(draft));

        expect(listMessages(draft)).toEqual([]);
        expect(findSchemaViolation(draft)).toBeNull();
        expect(Buffer.byteLength(json)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTES);
    });

    test('keeps every workout through the conversion', () => {
        expect(convertDraftToPayload(draft).days).toEqual(programme.days);
    });

    test('keeps its lighter weeks through the conversion', () => {
        expect(convertDraftToPayload(draft).lighterWeeks).toEqual(programme.lighterWeeks);
    });
});

test("openapi.json accepts each library exercise's default target", () => {
    const drafts = EXERCISES.map((exercise) =>
        createDayDraft({ exercises: [createDefaultTarget(exercise)] }),
    );

    expect(drafts.map(findSchemaViolation).filter(Boolean)).toEqual([]);
});

test('the maximum of weeks is that of openapi.json', () => {
    expect(findSchemaViolation(createDraft({ weeks: WEEKS_RANGE.max }))).toBeNull();
    expect(findSchemaViolation(createDraft({ weeks: WEEKS_RANGE.max + 1 }))).not.toBeNull();
});

const DRAFT_FACTORIES = {
    title: (length) => createDraft({ title: '💪'.repeat(length) }),
    workouts: (count) => createDraft({ days: PROGRAMME.days.slice(0, count) }),
    workoutTitle: (length) => createDayDraft({ title: ` ${'a'.repeat(length)} ` }),
    exercises: (count) => createDayDraft({ exercises: Array(count).fill(SQUAT) }),
    sets: (value) => createExerciseDraft({ setsText: String(value) }),
    reps: (value) => createExerciseDraft({ amountText: String(value) }),
    seconds: (value) => createExerciseDraft({ amountText: String(value), amountUnit: 'seconds' }),
    minutes: (value) => createExerciseDraft({ amountText: String(value), amountUnit: 'minutes' }),
    rest: (value) => createExerciseDraft({ restText: String(value) }),
};

test.each([
    ['title', 1, 0, 'Give this programme a title'],
    ['title', 80, 81, 'A title can have 80 characters, and this one has 81'],
    ['workouts', 1, 0, 'Plan at least one workout first'],
    ['workoutTitle', 1, 0, 'Week 1, day 1: Give this workout a name'],
    ['workoutTitle', 80, 81, 'Week 1, day 1: A title can have 80 characters'],
    ['exercises', 1, 0, 'Week 1, day 1: Add an exercise, or make it a rest day'],
    ['exercises', 30, 31, 'Week 1, day 1: A workout can have 30 exercises'],
    ['sets', 1, 0, 'Week 1, day 1 · Back squat: Enter whole sets between 1 and 50'],
    ['sets', 50, 51, 'Enter whole sets between 1 and 50'],
    ['reps', 1, 0, 'Enter whole reps between 1 and 1,000'],
    ['reps', 1000, 1001, 'Enter whole reps between 1 and 1,000'],
    ['seconds', 21600, 21601, 'Enter whole seconds between 1 and 21,600'],
    ['minutes', 360, 361, 'Enter up to 360 minutes'],
    ['rest', 0, -1, 'Enter the rest in whole seconds, up to 3,600'],
    ['rest', 3600, 3601, 'Enter the rest in whole seconds, up to 3,600'],
])(
    'the app and openapi.json accept %s at %i and refuse %i',
    (field, validValue, invalidValue, expectedText) => {
        const [validDraft, invalidDraft] = [validValue, invalidValue].map(DRAFT_FACTORIES[field]);

        expect(listMessages(validDraft)).toEqual([]);
        expect(findSchemaViolation(validDraft)).toBeNull();
        expect(listMessages(invalidDraft)).toEqual([expect.stringContaining(expectedText)]);
        expect(findSchemaViolation(invalidDraft)).not.toBeNull();
    },
);

test('the app and openapi.json agree on any text in a number field', () => {
    const field = fc.constantFrom('sets', 'reps', 'minutes', 'rest');
    const text = fc.string({ unit: fc.constantFrom(...'01359., -e'), maxLength: 5 });

    fc.assert(
        fc.property(field, text, (fieldName, fieldText) => {
            const draft = DRAFT_FACTORIES[fieldName](fieldText);

            expect(listMessages(draft).length === 0).toBe(findSchemaViolation(draft) === null);
        }),
    );
});

test.each([
    [{ setsText: ' 04 ' }, { sets: 4 }],
    [{ amountText: '2,5', amountUnit: 'minutes' }, { seconds: 150 }],
    [{ restText: '' }, { restSec: 0 }],
])('the typed fields %j become %j', (changes, expectedFields) => {
    const { days } = convertDraftToPayload(createExerciseDraft(changes));

    expect(days[0].exercises[0]).toMatchObject(expectedFields);
});

describe('the size limit', () => {
    /** Pads the titles of a smaller programme, with two-byte letters where they fit. */
    const createDraftOfSize = (byteCount) => {
        const draft = createDraft(createDailyProgramme(7));
        const missingByteCount = byteCount - countPayloadBytes(convertDraftToPayload(draft));
        for (let index = 0; index < Math.floor(missingByteCount / 2); index += 1) {
            draft.days[index % draft.days.length].title += 'é';
        }
        return { ...draft, title: draft.title + 'a'.repeat(missingByteCount % 2) };
    };

    test.each([
        [65536, []],
        [65537, [expect.stringContaining('too big to send: 65 KB, and the limit is 64 KB')]],
    ])('counts UTF-8 bytes, at %i', (byteCount, expectedMessages) => {
        const draft = createDraftOfSize(byteCount);

        expect(Buffer.byteLength(JSON.stringify(convertDraftToPayload(draft)))).toBe(byteCount);
        expect(listMessages(draft)).toEqual(expectedMessages);
    });

    test('is met after removing the suggested number of exercises', () => {
        const days = createDailyProgramme(1).days.map((day) => ({
            ...day,
            exercises: Array(12).fill(SQUAT),
        }));
        const draft = createDraft({ weeks: 12, days });
        const [{ count }] = listProgrammeViolations(draft);

        for (let index = 0; index < count; index += 1) {
            draft.days[index % days.length].exercises.pop();
        }

        expect(listMessages(draft)).toEqual([]);
    });
});
