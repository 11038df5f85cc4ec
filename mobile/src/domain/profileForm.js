// Converts between a stored profile (metric numbers) and the text of its form fields.

import { parseDecimal, parseInteger } from '../utils/numberInput';
import { ALLERGENS } from './profile';
import { CM_PER_INCH, INCHES_PER_FOOT, fromKilograms, splitInches, toKilograms } from './units';

const formatFieldValue = (value) => (Number.isFinite(value) ? String(value) : '');

const parseHeightCm = ({ units, heightCm, heightFeet, heightInches }) => {
    if (units === 'metric') {
        return Math.round(parseDecimal(heightCm));
    }
    const inches = heightInches.trim() === '' ? 0 : parseDecimal(heightInches);
    const totalInches = parseInteger(heightFeet) * INCHES_PER_FOOT + inches;
    // The inch field is rounded, so an unedited height keeps its exact centimetres.
    const previousCm = parseInteger(heightCm);
    return Math.round(previousCm / CM_PER_INCH) === totalInches
        ? previousCm
        : Math.round(totalInches * CM_PER_INCH);
};

/** The weight field is rounded too, so an unedited weight keeps its exact kilograms. */
const parseWeightKg = ({ units, weight, previousWeightKg }) =>
    parseDecimal(weight) === fromKilograms(previousWeightKg, units)
        ? previousWeightKg
        : toKilograms(parseDecimal(weight), units);

export const parseOtherAllergies = (text) =>
    text
        .toLowerCase()
        .split(/[,;.\n/&+]|\b(?:and|or)\b/)
        .map((entry) => entry.trim().replace(/\s+/g, ' '))
        .filter(Boolean);

export const formatBodyFields = ({ heightCm, weightKg }, units) => {
    const { feet, inches } = splitInches(Math.round(heightCm / CM_PER_INCH));
    return {
        units,
        heightCm: formatFieldValue(heightCm),
        heightFeet: formatFieldValue(feet),
        heightInches: formatFieldValue(inches),
        weight: formatFieldValue(fromKilograms(weightKg, units)),
        previousWeightKg: weightKg,
    };
};

export const toProfileFields = (profile, units) => {
    const allergies = profile?.allergies ?? [];
    return {
        ...formatBodyFields(profile ?? {}, units),
        goal: profile?.goal ?? null,
        birthYear: formatFieldValue(profile?.birthYear),
        sex: profile?.sex ?? null,
        activityLevel: profile?.activityLevel ?? null,
        dietPref: profile?.dietPref ?? 'any',
        allergens: allergies.filter((allergy) => ALLERGENS.includes(allergy)),
        otherAllergies: allergies.filter((allergy) => !ALLERGENS.includes(allergy)).join(', '),
    };
};

export const fromProfileFields = (fields) => ({
    goal: fields.goal,
    heightCm: parseHeightCm(fields),
    weightKg: parseWeightKg(fields),
    birthYear: parseInteger(fields.birthYear),
    sex: fields.sex,
    activityLevel: fields.activityLevel,
    dietPref: fields.dietPref,
    allergies: [...new Set([...fields.allergens, ...parseOtherAllergies(fields.otherAllergies)])],
});
