import { keepPreviousData } from '@tanstack/react-query';

import { getLatestSummaries, getSummaries } from '../api/summaries';
import { listRevocations } from '../database/sharing';
import { listSharedCategories } from '../domain/sharing';
import { loadWeeklySummary } from '../services/weeklySummary';
import { getWeekStart } from '../utils/dates';
import { useToday } from './useClock';
import { useServiceQuery } from './useService';

export const useCurrentWeekStart = () => getWeekStart(useToday());

export const useLatestSummaries = () =>
    useServiceQuery(['summaries', 'latest'], ({ api }) => getLatestSummaries(api));

export const useClientSummaries = (connectionId) =>
    useServiceQuery(['summaries', connectionId], ({ api }) => getSummaries(api, connectionId));

/** The member's own week, from the local database. */
export const useWeeklySummary = (weekStart) =>
    useServiceQuery(
        ['ringData', 'weeklySummary', weekStart],
        (context) => loadWeeklySummary(context, weekStart),
        { placeholderData: keepPreviousData },
    );

/** Omits a category that was turned off on this phone, also before the server knows. */
export const useSharedCategories = (connection) => {
    const { data: revocations } = useServiceQuery(['sharingRevocations'], ({ database }) =>
        listRevocations(database),
    );
    return listSharedCategories(connection, revocations);
};
