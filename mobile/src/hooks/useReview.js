import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';

import { loadFindings, loadWeeklyReview } from '../services/review/weeklyReview';
import { useToday } from './useClock';
import { useServiceQuery } from './useService';
import { useStepGoal } from './useSettings';

/** Workouts, meals and weight change only on other screens, so the query refetches on focus. */
const useReviewQuery = (keyParts, loadData) =>
    useServiceQuery(['ringData', ...keyParts], loadData, {
        enabled: useIsFocused(),
        placeholderData: keepPreviousData,
    });

export const useWeeklyReview = (weekStart) => {
    const parameters = { weekStart, today: useToday(), stepGoal: useStepGoal() };
    return useReviewQuery(['weeklyReview', parameters], (context) =>
        loadWeeklyReview(context, parameters),
    );
};

export const useFindings = () => {
    const today = useToday();
    return useReviewQuery(['findings', today], (context) => loadFindings(context, today));
};
