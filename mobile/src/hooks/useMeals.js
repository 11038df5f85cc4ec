import { useState } from 'react';

import { DEFAULT_WORKOUT_TIME } from '../domain/meals/workoutMeals';
import { applyTemplatePlan, generateMealPlan } from '../services/meals/generateMealPlan';
import { loadMealWeek } from '../services/meals/mealWeek';
import { loadShoppingList } from '../services/meals/shoppingList';
import { useToday } from './useClock';
import { usePremium } from './usePremium';
import { useProfile } from './useProfile';
import { useServiceMutation, useServiceQuery } from './useService';
import { useSetting } from './useSettings';
import { useSheet } from './useSheet';

/** The profile is part of the key, so no cached result outlives an allergy edit. */
const useWeekQuery = (name, loadWeekData, weekStart) => {
    const today = useToday();
    const { data: profile, isPending } = useProfile();
    return useServiceQuery(
        ['meals', name, weekStart, today, profile],
        (context) => loadWeekData(context, weekStart),
        { enabled: !isPending },
    );
};

/** `data` is null when the member has no profile. */
export const useMealWeek = (weekStart) => useWeekQuery('week', loadMealWeek, weekStart);

export const useShoppingList = (weekStart) =>
    useWeekQuery('shoppingList', loadShoppingList, weekStart);

export const useWorkoutTime = () => useSetting('mealWorkoutTime', DEFAULT_WORKOUT_TIME);

/** Render a `PlanErrorSheet` with `errorSheetProps`. */
export const usePlanGeneration = (weekStart) => {
    const { requirePremium, openOffer } = usePremium();
    const errorSheet = useSheet();
    const [failure, setFailure] = useState(null);
    const options = {
        showsErrorToast: false,
        onError: (error, failedWeekStart) => {
            if (error.code === 'premium_required') {
                openOffer('mealPlans');
            } else {
                setFailure({ error, weekStart: failedWeekStart });
                errorSheet.open();
            }
        },
    };
    const generation = useServiceMutation(generateMealPlan, options);
    const fallback = useServiceMutation(applyTemplatePlan, options);

    return {
        generatePlan: () => requirePremium('mealPlans', () => generation.mutate(weekStart)),
        isGenerating: generation.isPending && generation.variables === weekStart,
        errorSheetProps: {
            ...errorSheet.props,
            error: failure?.error,
            onUseTemplate: () => fallback.mutate(failure.weekStart),
        },
    };
};

/** Render a `SwapSheet` with `sheetProps`. */
export const useMealSwap = () => {
    const { requirePremium } = usePremium();
    const sheet = useSheet();
    const [meal, setMeal] = useState(null);
    const openSwap = (replacedMeal) =>
        requirePremium('mealPlans', () => {
            setMeal(replacedMeal);
            sheet.open();
        });
    return { openSwap, sheetProps: { ...sheet.props, meal } };
};
