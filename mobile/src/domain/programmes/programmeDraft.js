import { parseInteger } from '../../utils/numberInput';
import { normalizeText } from '../../utils/text';
import { getWeekNumber, sortDays } from '../training/programme';
import { getAmountUnit, parseAmount, toAmount } from '../training/setInput';

/**
 * A trainer's programme as typed, valid or not. It keeps the days after its last week, so that
 * lowering `weeks` loses nothing.
 *
 * @typedef {object} ProgrammeDraft
 * @property {string} id
 * @property {string} title
 * @property {import('../../api/schema').Goal} goal
 * @property {number} weeks
 * @property {number[]} lighterWeeks
 * @property {{dayIndex: number, title: string, exercises: DraftExercise[]}[]} days
 *
 * @typedef {object} DraftExercise
 * @property {string} exerciseId
 * @property {string} name
 * @property {string} setsText
 * @property {string} amountText
 * @property {'reps' | 'seconds' | 'minutes'} amountUnit
 * @property {string} restText In seconds. Empty for no rest.
 */

export const BLANK_PROGRAMME = { title: '', goal: 'build_strength', weeks: 4, days: [] };

/** @param {import('../../api/schema').ProgrammeExercise} target */
export const convertTargetToDraft = (target) => {
    const amountUnit = getAmountUnit(target);
    return {
        exerciseId: target.exerciseId,
        name: target.name,
        setsText: String(target.sets),
        amountText: String(toAmount(target, amountUnit)),
        amountUnit,
        restText: String(target.restSec),
    };
};

/** Text that is not a number becomes NaN. */
export const convertDraftToTarget = ({ exerciseId, name, setsText, restText, ...amount }) => {
    const { reps, seconds } = parseAmount(amount);
    return {
        exerciseId,
        name,
        sets: parseInteger(setsText),
        // The server leaves null fields out when it measures the payload.
        ...(reps === null ? { seconds } : { reps }),
        restSec: restText.trim() === '' ? 0 : parseInteger(restText),
    };
};

/** @returns {ProgrammeDraft} */
export const createProgrammeDraft = (id, { title, goal, weeks, lighterWeeks = [], days }) => ({
    id,
    title,
    goal,
    weeks,
    lighterWeeks,
    days: days.map((day) => ({ ...day, exercises: day.exercises.map(convertTargetToDraft) })),
});

export const listScheduledDays = ({ days, weeks }) =>
    sortDays(days.filter(({ dayIndex }) => getWeekNumber(dayIndex) <= weeks));

/** @returns {import('../../api/schema').ProgrammePayload} */
export const convertDraftToPayload = (draft) => ({
    title: normalizeText(draft.title),
    goal: draft.goal,
    weeks: draft.weeks,
    lighterWeeks: draft.lighterWeeks.filter((weekNumber) => weekNumber <= draft.weeks),
    days: listScheduledDays(draft).map(({ dayIndex, title, exercises }) => ({
        dayIndex,
        title: normalizeText(title),
        exercises: exercises.map(convertDraftToTarget),
    })),
});
