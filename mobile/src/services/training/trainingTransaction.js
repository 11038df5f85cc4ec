import { runTransaction } from '../../database/sql';
import { AppError } from '../../utils/errors';
import { reportError } from '../crashReports';
import { invalidateQueries } from '../queryInvalidation';

/** Commits `operation` and refreshes the screens. A database error becomes `write_failed`. */
export const runTrainingTransaction = async (context, operation) => {
    const result = await runTransaction(context.database, operation).catch((error) => {
        reportError(context, error);
        throw error instanceof AppError
            ? error
            : new AppError('write_failed', 'Training transaction was rolled back');
    });
    await invalidateQueries(context, 'training');
    return result;
};
