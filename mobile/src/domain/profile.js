export const GOALS = ['lose_fat', 'build_strength', 'endurance', 'general_health'];
export const SEXES = ['female', 'male', 'other'];
export const ACTIVITY_LEVELS = [1, 2, 3, 4];
export const DIETS = ['any', 'vegetarian', 'vegan', 'pescatarian'];

/** The 14 allergens of EU Regulation 1169/2011. */
export const ALLERGENS = [
    'gluten',
    'milk',
    'eggs',
    'peanuts',
    'nuts',
    'soy',
    'fish',
    'crustaceans',
    'molluscs',
    'sesame',
    'celery',
    'mustard',
    'sulphites',
    'lupin',
];

export const HEIGHT_CM_RANGE = { min: 100, max: 250 };
export const WEIGHT_KG_RANGE = { min: 30, max: 300 };
export const AGE_RANGE = { min: 13, max: 100 };
export const STEP_GOAL_RANGE = { min: 1000, max: 50000 };
export const DEFAULT_STEP_GOAL = 8000;
export const MAX_OTHER_ALLERGIES = 20;
export const MAX_ALLERGY_LENGTH = 40;

const ADULT_AGE = 18;
const UNDERWEIGHT_BMI = 18.5;

export const getAge = (birthYear, today) => Number(today.slice(0, 4)) - birthYear;

/** @returns {'underAge' | 'underweight' | null} */
export const getFatLossCaution = ({ goal, birthYear, heightCm, weightKg }, today) => {
    if (goal !== 'lose_fat') {
        return null;
    }
    if (getAge(birthYear, today) < ADULT_AGE) {
        return 'underAge';
    }
    return weightKg / (heightCm / 100) ** 2 < UNDERWEIGHT_BMI ? 'underweight' : null;
};
