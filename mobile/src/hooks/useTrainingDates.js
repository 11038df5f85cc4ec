import { listTrainingDates } from '../services/training/schedule';
import { useServiceQuery } from './useService';

/** The dates with a logged or a projected workout. The array is empty while they load. */
export const useTrainingDates = (firstDate, lastDate) =>
    useServiceQuery(['training', 'dates', firstDate, lastDate], (context) =>
        listTrainingDates(context, firstDate, lastDate),
    ).data ?? [];
