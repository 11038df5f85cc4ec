import { roundToDecimals } from '../utils/math';

const KG_PER_POUND = 0.45359237;
const IMPERIAL_LOCALE_PATTERN = /[-_](US|LR|MM)\b/;

export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
export const UNIT_SYSTEMS = ['metric', 'imperial'];

export const getDefaultUnits = (locale) =>
    IMPERIAL_LOCALE_PATTERN.test(locale) ? 'imperial' : 'metric';

export const getWeightUnit = (units) => (units === 'imperial' ? 'lb' : 'kg');

/** Three decimals keep a weight typed in pounds unchanged when it is shown again. */
export const toKilograms = (weight, units) =>
    units === 'imperial' ? roundToDecimals(weight * KG_PER_POUND, 3) : weight;

export const fromKilograms = (weightKg, units) =>
    units === 'imperial'
        ? roundToDecimals(weightKg / KG_PER_POUND, 1)
        : roundToDecimals(weightKg, 2);

export const splitInches = (totalInches) => ({
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: totalInches % INCHES_PER_FOOT,
});
