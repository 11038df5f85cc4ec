import { useNavigation, useRoute } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';

import { SHORT_TREND_DAYS, listTrendDays } from '../domain/trends';
import {
    loadActivityDetails,
    loadHeartDetails,
    loadMonthSummaries,
    loadSleepDetails,
} from '../services/tracking/dayDetails';
import { useToday } from './useClock';
import { useServiceQuery } from './useService';

/**
 * Loads the day in the route's `date` param, or today without one. `details` holds the previous
 * day until the selected one has loaded, so that the screen does not flash.
 */
const useSelectedDay = (queryName, loadDetails) => {
    const navigation = useNavigation();
    const today = useToday();
    const dateParam = useRoute().params?.date;
    const date = dateParam && dateParam < today ? dateParam : today;
    const query = useServiceQuery(
        ['ringData', queryName, date],
        (context) => loadDetails(context, date),
        { placeholderData: keepPreviousData },
    );
    return {
        date,
        today,
        query,
        details: query.data && { ...query.data, today },
        // Without a param, the screen follows today past midnight.
        selectDate: (newDate) =>
            navigation.setParams({ date: newDate === today ? undefined : newDate }),
    };
};

export const useSleepDay = () => useSelectedDay('sleepDetails', loadSleepDetails);

export const useHeartDay = () => useSelectedDay('heartDetails', loadHeartDetails);

export const useActivityDay = () => useSelectedDay('activityDetails', loadActivityDetails);

export const useMonthSummaries = (month) =>
    useServiceQuery(['ringData', 'monthSummaries', month], (context) =>
        loadMonthSummaries(context, month),
    );

export const useTrendPeriod = (details) => {
    const [dayCount, setDayCount] = useState(SHORT_TREND_DAYS);
    return { dayCount, setDayCount, days: listTrendDays(details, dayCount) };
};
