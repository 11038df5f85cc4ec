export const SLOT_COLORS = {
    breakfast: 'fat',
    lunch: 'activity',
    dinner: 'carbs',
    snack: 'positive',
};

export const MACRO_COLORS = { proteinG: 'protein', carbG: 'carbs', fatG: 'fat' };
