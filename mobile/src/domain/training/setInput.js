import { isInRange, roundToDecimals } from '../../utils/math';
import { parseDecimal } from '../../utils/numberInput';
import { fromKilograms, toKilograms } from '../units';
import { LONG_SET_SECONDS } from './exercises';

/**
 * A set as typed. The weight keeps the units it was typed in, so switching units never rounds it.
 *
 * @typedef {object} DraftSet
 * @property {string} id
 * @property {string} weightText Empty for no added weight.
 * @property {'metric' | 'imperial'} weightUnits
 * @property {string} amountText
 * @property {'reps' | 'seconds' | 'minutes'} amountUnit
 * @property {boolean} isDone
 * @property {?import('../../database/workoutLogs').LoggedSet} previous
 * @property {?number} [loggedWeightKg] The stored weight, when a log is edited.
 */

export const RPE_RANGE = { min: 1, max: 10 };
export const DURATION_MIN_RANGE = { min: 1, max: 600 };
export const MAX_WEIGHT = { metric: 600, imperial: 1320 };

/** The maximums are those of the server's programme payload. */
export const AMOUNT_RANGES = {
    reps: { min: 1, max: 1000 },
    seconds: { min: 1, max: 21600 },
    minutes: { min: 0.01, max: 360 },
};

export const getAmountUnit = ({ seconds }) => {
    if (!seconds) {
        return 'reps';
    }
    return seconds < LONG_SET_SECONDS ? 'seconds' : 'minutes';
};

export const toAmount = ({ reps, seconds }, amountUnit) =>
    amountUnit === 'minutes' ? roundToDecimals(seconds / 60, 2) : (reps ?? seconds);

const parseWeight = ({ weightText }) => (weightText.trim() === '' ? 0 : parseDecimal(weightText));

export const isWeightValid = (set) => parseWeight(set) <= MAX_WEIGHT[set.weightUnits];

export const isAmountValid = ({ amountText, amountUnit }) => {
    const amount = parseDecimal(amountText);
    return (
        isInRange(amount, AMOUNT_RANGES[amountUnit]) &&
        (amountUnit === 'minutes' || Number.isInteger(amount))
    );
};

export const isSetValid = (set) => isWeightValid(set) && isAmountValid(set);

/** An unedited weight keeps its stored value, which display in the other units would round. */
const getWeightKg = (set) => {
    const weight = parseWeight(set);
    const isUnedited =
        set.loggedWeightKg && fromKilograms(set.loggedWeightKg, set.weightUnits) === weight;
    return isUnedited ? set.loggedWeightKg : toKilograms(weight, set.weightUnits);
};

export const getWeightText = (set, units) =>
    set.weightUnits !== units && isWeightValid(set) && parseWeight(set) > 0
        ? String(fromKilograms(getWeightKg(set), units))
        : set.weightText;

/** The one of `reps` and `seconds` that `amountUnit` does not measure is null. */
export const parseAmount = ({ amountText, amountUnit }) => {
    const amount = parseDecimal(amountText);
    const isTimed = amountUnit !== 'reps';
    return {
        reps: isTimed ? null : amount,
        seconds: isTimed ? Math.round(amount * (amountUnit === 'minutes' ? 60 : 1)) : null,
    };
};

/** `set` must be valid. */
export const parseSet = (set) => ({
    id: set.id,
    ...parseAmount(set),
    weightKg: getWeightKg(set) || null,
});
