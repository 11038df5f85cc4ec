import { runTransaction } from '../../database/sql';
import { invalidateQueries } from '../queryInvalidation';

export const runMealTransaction = async (context, operation) => {
    await runTransaction(context.database, operation);
    await invalidateQueries(context, 'meals');
};
