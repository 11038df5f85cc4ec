const { ErrorUtils } = globalThis;
const originalHandler = ErrorUtils.getGlobalHandler();

/** Like the library's, `getCrashlytics` replaces the global handler, or throws if not linked. */
const installCrashReporter = ({ isLinked = true, isCollectionEnabled = true } = {}) => {
    const api = {
        getCrashlytics: () => {
            if (!isLinked) {
                throw new Error('Native module is not linked');
            }
            ErrorUtils.setGlobalHandler((error) => api.recordError(null, error));
            return { isCrashlyticsCollectionEnabled: isCollectionEnabled };
        },
        setCrashlyticsCollectionEnabled: async (crashlytics, isEnabled) => {
            crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
        },
        deleteUnsentReports: jest.fn(async () => {}),
        recordError: jest.fn(),
    };
    const defaultHandler = jest.fn();
    ErrorUtils.setGlobalHandler(defaultHandler);
    globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
    jest.resetModules();
    jest.doMock('@react-native-firebase/crashlytics', () => api);
    const { crashReporter } = require('../../src/adapters/crashReporter');
    crashReporter.installHandlers();
    return { api, crashReporter, defaultHandler };
};

const listRecordedMessages = (api) => api.recordError.mock.calls.map(([, error]) => error.message);

afterEach(() => {
    ErrorUtils.setGlobalHandler(originalHandler);
    delete globalThis.HermesInternal;
});

test('a non-fatal uncaught error is recorded without its message', () => {
    const { api } = installCrashReporter();

    ErrorUtils.reportError(new RangeError('bpm 173'));

    expect(listRecordedMessages(api)).toEqual(['RangeError']);
});

test('a fatal error reaches the native crash without its message', () => {
    const { api, defaultHandler } = installCrashReporter();

    ErrorUtils.reportFatalError(new RangeError('bpm 173'));

    expect(defaultHandler.mock.calls).toEqual([[new Error('RangeError'), true]]);
    expect(defaultHandler.mock.lastCall[0].stack).not.toContain('bpm');
    expect(api.recordError).not.toHaveBeenCalled();
});

test('an unhandled rejection is recorded without its message', () => {
    const { api } = installCrashReporter();
    const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, new RangeError('bpm 173'));

    expect(listRecordedMessages(api)).toEqual(['RangeError']);
});

test('errors are recorded only once collection is enabled', () => {
    const { api, crashReporter } = installCrashReporter({ isCollectionEnabled: false });

    crashReporter.recordError(new RangeError());
    crashReporter.setCollectionEnabled(true);
    crashReporter.recordError(new TypeError());

    expect(listRecordedMessages(api)).toEqual(['TypeError']);
});

test('crashes that were stored while collection was off are deleted', () => {
    const { api } = installCrashReporter({ isCollectionEnabled: false });

    expect(api.deleteUnsentReports).toHaveBeenCalled();
});

test('a build without Firebase drops reports and keeps the default handler', () => {
    const { api, crashReporter, defaultHandler } = installCrashReporter({ isLinked: false });

    crashReporter.setCollectionEnabled(true);
    crashReporter.recordError(new Error());

    expect(api.recordError).not.toHaveBeenCalled();
    expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
