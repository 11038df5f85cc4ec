import { computeSum } from '../utils/math';
import { getAge } from './profile';

/** @typedef {{kcal: number, proteinG: number, carbG: number, fatG: number}} Nutrition */

export const MACROS = ['proteinG', 'carbG', 'fatG'];

export const MIN_DAILY_KCAL = 1200;
export const PROTEIN_G_PER_KG = 1.6;
export const FAT_KCAL_PCT = 25;

// Mifflin–St Jeor has no constant for 'other', which takes the midpoint.
const SEX_CONSTANTS = { female: -161, male: 5, other: -78 };
const ACTIVITY_FACTORS = { 1: 1.2, 2: 1.375, 3: 1.55, 4: 1.725 };
const KCAL_PER_GRAM = { proteinG: 4, carbG: 4, fatG: 9 };
const GOAL_ADJUSTMENTS_KCAL = { lose_fat: -500, build_strength: 250 };

/** @returns {Nutrition} */
export const mapNutrients = (getValue) =>
    Object.fromEntries(['kcal', ...MACROS].map((nutrient) => [nutrient, getValue(nutrient)]));

export const sumNutrition = (items) =>
    mapNutrients((nutrient) => Math.round(computeSum(items.map((item) => item[nutrient]))));

/** The values of `terms` are whole kcal that add up to `kcal`. */
export const computeEnergyBudget = (profile, today) => {
    const age = getAge(profile.birthYear, today);
    const sexConstant = SEX_CONSTANTS[profile.sex];
    const activityFactor = ACTIVITY_FACTORS[profile.activityLevel];
    const bmr = 10 * profile.weightKg + 6.25 * profile.heightCm - 5 * age + sexConstant;
    const maintenanceKcal = Math.round(bmr * activityFactor);
    const goalKcal = GOAL_ADJUSTMENTS_KCAL[profile.goal] ?? 0;
    const kcal = Math.max(MIN_DAILY_KCAL, maintenanceKcal + goalKcal);
    const terms = {
        resting: Math.round(bmr),
        activity: maintenanceKcal - Math.round(bmr),
        goal: goalKcal,
        floor: kcal - maintenanceKcal - goalKcal,
    };
    return { age, sexConstant, bmr, activityFactor, terms, kcal };
};

/** @returns {Nutrition} */
export const computeTargets = (profile, today) => {
    const { kcal } = computeEnergyBudget(profile, today);
    const proteinG = PROTEIN_G_PER_KG * profile.weightKg;
    const fatKcal = (kcal * FAT_KCAL_PCT) / 100;
    const carbKcal = Math.max(0, kcal - fatKcal - proteinG * KCAL_PER_GRAM.proteinG);
    return {
        kcal,
        proteinG: Math.round(proteinG),
        carbG: Math.round(carbKcal / KCAL_PER_GRAM.carbG),
        fatG: Math.round(fatKcal / KCAL_PER_GRAM.fatG),
    };
};
