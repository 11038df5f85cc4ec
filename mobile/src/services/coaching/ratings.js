import { putRating } from '../../api/trainers';
import { invalidateQueries } from '../queryInvalidation';

export const rateTrainer = async (context, { trainerId, stars }) => {
    await putRating(context.api, trainerId, stars);
    await invalidateQueries(context, 'trainers', 'chatSync');
};
