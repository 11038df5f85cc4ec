import { AppError } from '../utils/errors';

/** Reports an unexpected error. An AppError is an expected failure and is not reported. */
export const reportError = ({ adapters, contextId, sessionStore }, error) => {
    // A response that arrives after sign-out finds the database closed, which is no defect.
    const isContextClosed =
        contextId && contextId !== sessionStore.getState().accountContext?.contextId;
    if (!(error instanceof AppError) && !isContextClosed) {
        adapters.crashReporter.recordError(error);
    }
};

/** Collects reports only while the switch is on and the account has accepted the terms. */
export const startCrashReports = ({ adapters, preferencesStore, sessionStore }) => {
    const applyConsent = () => {
        const { status, account } = sessionStore.getState();
        // Until the stored session has been read, the consent of the last launch applies.
        if (account || status === 'signedOut') {
            // An account gets its role by the request that accepts the terms.
            adapters.crashReporter.setCollectionEnabled(
                Boolean(account?.role) && preferencesStore.getState().isCrashReportingEnabled,
            );
        }
    };
    adapters.crashReporter.installHandlers();
    applyConsent();
    sessionStore.subscribe(applyConsent);
    preferencesStore.subscribe(applyConsent);
};
