import { redactError } from '../domain/crashReport';

/** Null in a build without Firebase files, where the native module is not linked. */
let firebase = null;

const loadFirebase = () => {
    try {
        const api = require('@react-native-firebase/crashlytics');
        return { api, crashlytics: api.getCrashlytics() };
    } catch {
        return null;
    }
};

const recordError = (error) => {
    if (firebase?.crashlytics.isCrashlyticsCollectionEnabled) {
        firebase.api.recordError(firebase.crashlytics, redactError(error));
    }
};

/** Must run while the entry module loads: later, Metro treats a failed `require` as fatal. */
const installHandlers = () => {
    const { ErrorUtils, HermesInternal } = globalThis;
    // Read first: getCrashlytics installs a handler that uploads error messages.
    const defaultHandler = ErrorUtils.getGlobalHandler();
    firebase = loadFirebase();
    if (!firebase) {
        return;
    }
    // The default handler turns a fatal error into a native crash, which Crashlytics records.
    ErrorUtils.setGlobalHandler((error, isFatal) =>
        isFatal ? defaultHandler(redactError(error), true) : recordError(error),
    );
    HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (_id, error) => recordError(error),
    });
    // The native SDK stores crashes while collection is off, and would send them once it is on.
    if (!firebase.crashlytics.isCrashlyticsCollectionEnabled) {
        firebase.api.deleteUnsentReports(firebase.crashlytics);
    }
};

/** Crashlytics stores the value, so it also covers the start of the next launch. */
const setCollectionEnabled = (isEnabled) => {
    if (firebase && firebase.crashlytics.isCrashlyticsCollectionEnabled !== isEnabled) {
        firebase.api.setCrashlyticsCollectionEnabled(firebase.crashlytics, isEnabled);
    }
};

export const crashReporter = { installHandlers, recordError, setCollectionEnabled };
