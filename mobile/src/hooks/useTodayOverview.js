import { loadRecovery, loadTodayOverview } from '../services/todayOverview';
import { useServiceQuery } from './useService';

export const useTodayOverview = (today) =>
    useServiceQuery(['ringData', 'today', today], (context) => loadTodayOverview(context, today));

export const useRecovery = (date) =>
    useServiceQuery(['ringData', 'recovery', date], (context) => loadRecovery(context, date));
