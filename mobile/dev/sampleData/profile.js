import { getToday } from '../../src/utils/dates';

const SAMPLE_AGE = 30;

export const createSampleProfile = (clock) => ({
    goal: 'lose_fat',
    heightCm: 180,
    weightKg: 80,
    birthYear: new Date(getToday(clock)).getUTCFullYear() - SAMPLE_AGE,
    sex: 'male',
    activityLevel: 3,
    dietPref: 'any',
    allergies: [],
});
