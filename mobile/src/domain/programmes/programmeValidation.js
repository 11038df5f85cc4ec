// The limits are those of the server's programme payload.

import { isInRange } from '../../utils/math';
import { countCodePoints, normalizeText } from '../../utils/text';
import { MAX_PAYLOAD_BYTES, countPayloadBytes } from '../messages';
import { MAX_EXERCISE_COUNT, MAX_TITLE_LENGTH, SETS_RANGE } from '../training/programme';
import { AMOUNT_RANGES, isAmountValid } from '../training/setInput';
import { convertDraftToPayload, convertDraftToTarget, listScheduledDays } from './programmeDraft';

/**
 * `code` selects the user's text, and the other properties fill its placeholders.
 *
 * @typedef {{code: string, field?: string, dayIndex?: number, exerciseName?: string}} Violation
 */

export const WEEKS_RANGE = { min: 1, max: 12 };

const REST_SECONDS_RANGE = { min: 0, max: 3600 };
const BYTES_PER_KILOBYTE = 1024;

const findTitleViolation = (title, emptyCode) => {
    const length = countCodePoints(normalizeText(title));
    if (length > MAX_TITLE_LENGTH) {
        return { code: 'title_too_long', field: 'title', length, max: MAX_TITLE_LENGTH };
    }
    return length === 0 ? { code: emptyCode, field: 'title' } : null;
};

const findSizeViolation = (payload) => {
    const byteCount = countPayloadBytes(payload);
    if (byteCount <= MAX_PAYLOAD_BYTES) {
        return null;
    }
    const exercises = payload.days.flatMap((day) => day.exercises);
    const bytesPerExercise = countPayloadBytes(exercises) / exercises.length;
    return {
        code: 'payload_too_large',
        kilobytes: Math.ceil(byteCount / BYTES_PER_KILOBYTE),
        max: MAX_PAYLOAD_BYTES / BYTES_PER_KILOBYTE,
        count: Math.ceil((byteCount - MAX_PAYLOAD_BYTES) / bytesPerExercise),
    };
};

/** @returns {Violation[]} */
export const listExerciseViolations = (exercise) => {
    const { sets, restSec } = convertDraftToTarget(exercise);
    return [
        !isInRange(sets, SETS_RANGE) && { code: 'invalid_sets', field: 'setsText', ...SETS_RANGE },
        !isAmountValid(exercise) && {
            code: `invalid_${exercise.amountUnit}`,
            field: 'amountText',
            ...AMOUNT_RANGES[exercise.amountUnit],
        },
        !isInRange(restSec, REST_SECONDS_RANGE) && {
            code: 'invalid_rest',
            field: 'restText',
            ...REST_SECONDS_RANGE,
        },
    ].filter(Boolean);
};

/** @returns {Violation[]} */
export const listDayViolations = ({ dayIndex, title, exercises }) =>
    [
        exercises.length === 0 && { code: 'no_exercises' },
        exercises.length > MAX_EXERCISE_COUNT && {
            code: 'too_many_exercises',
            max: MAX_EXERCISE_COUNT,
        },
        findTitleViolation(title, 'workout_title_required'),
        ...exercises.flatMap((exercise) =>
            listExerciseViolations(exercise).map((violation) => ({
                ...violation,
                exerciseName: exercise.name,
            })),
        ),
    ]
        .filter(Boolean)
        .map((violation) => ({ ...violation, dayIndex }));

/** @returns {Violation[]} Empty if the server accepts the draft's payload. */
export const listProgrammeViolations = (draft) => {
    const days = listScheduledDays(draft);
    return [
        findTitleViolation(draft.title, 'title_required'),
        days.length === 0 && { code: 'no_workouts' },
        ...days.flatMap(listDayViolations),
        findSizeViolation(convertDraftToPayload(draft)),
    ].filter(Boolean);
};
