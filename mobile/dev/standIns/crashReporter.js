import { redactError } from '../../src/domain/crashReport';

/** `errors` has every reported error in full. `sentReports` has what a phone would upload. */
export const createCrashReporterStandIn = () => {
    const errors = [];
    const sentReports = [];
    let isCollectionEnabled = false;
    return {
        errors,
        sentReports,
        installHandlers: () => {},
        recordError: (error) => {
            errors.push(error);
            if (isCollectionEnabled) {
                sentReports.push(redactError(error).stack);
            }
        },
        setCollectionEnabled: (isEnabled) => {
            isCollectionEnabled = isEnabled;
        },
    };
};
