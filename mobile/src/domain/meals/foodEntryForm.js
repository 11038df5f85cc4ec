import { isInRange } from '../../utils/math';
import { parseDecimal, parseInteger } from '../../utils/numberInput';
import { mapNutrients } from '../nutrition';

export const MAX_FOOD_TITLE_LENGTH = 60;

export const getNutrientRange = (nutrient) => ({ min: 0, max: nutrient === 'kcal' ? 5000 : 999 });

/** Energy is required and reads '1,200' as thousands. A blank macro is 0. */
const parseNutrient = (nutrient, text) => {
    if (nutrient === 'kcal') {
        return parseInteger(text) || Math.round(parseDecimal(text));
    }
    return text.trim() === '' ? 0 : parseDecimal(text);
};

export const isNutrientValid = (nutrient, text) =>
    isInRange(parseNutrient(nutrient, text), getNutrientRange(nutrient));

export const parseFoodEntryForm = (values) => ({
    title: values.title.trim(),
    ...mapNutrients((nutrient) => parseNutrient(nutrient, values[nutrient])),
});

export const toFoodEntryForm = (entry) => ({
    title: entry?.title ?? '',
    ...mapNutrients((nutrient) => String(entry?.[nutrient] ?? '')),
});
