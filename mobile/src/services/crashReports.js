import { AppError } from '../utils/errors';

/** Reports an unexpected error. An AppError is an expected failure and is not reported. */
export const reportError = ({ adapters }, error) => {
    if (!(error instanceof AppError)) {
        adapters.crashReporter.recordError(error);
    }
};
