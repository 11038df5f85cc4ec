import { redactError } from '../../src/domain/crashReport';
import { getAppContext } from '../../src/services/appContext';
import { reportError, startCrashReports } from '../../src/services/crashReports';
import { savePreferences } from '../../src/services/preferences';
import { closeSession } from '../../src/services/session';
import { createTestAdapters, signInAccount } from '../support/context';

describe('redactError', () => {
    test('keeps the name, the code and the frames of a Hermes stack', () => {
        const message = 'bpm 173\n    at C4:7C:8D:6A:40:12';
        const frame = '    at storeRingBatch (address at index.android.bundle:1:52817)';
        const error = Object.assign(new TypeError(message), {
            code: 'SQLITE_CONSTRAINT',
            stack: `TypeError: ${message}\n${frame}`,
        });

        expect(redactError(error)).toMatchObject({
            message: 'TypeError SQLITE_CONSTRAINT',
            stack: `TypeError SQLITE_CONSTRAINT\n${frame}`,
        });
    });

    test('drops a code that is free text', () => {
        const error = Object.assign(new Error(), { code: 'weight 80.5 kg' });

        expect(redactError(error).message).toBe('Error');
    });

    test.each([['bpm 173'], [{ bpm: 173 }], [undefined]])('drops the thrown value %p', (value) => {
        expect(redactError(value).stack).toBe('NonErrorValue');
    });
});

describe('consent', () => {
    const launchSignedIn = async (account) => {
        const context = getAppContext(createTestAdapters());
        startCrashReports(context);
        await signInAccount(context.adapters, account);
        return context;
    };

    const isReportSent = (context) => {
        const { errors, sentReports } = context.adapters.crashReporter;
        reportError(context, new Error('Unexpected failure'));
        errors.pop();
        return sentReports.length === 1;
    };

    test('an account that accepted the terms sends reports', async () => {
        expect(isReportSent(await launchSignedIn())).toBe(true);
    });

    test('an account that has not accepted the terms sends none', async () => {
        expect(isReportSent(await launchSignedIn({ role: null }))).toBe(false);
    });

    test('the switch turns reports off', async () => {
        const context = await launchSignedIn();

        await savePreferences(context, { isCrashReportingEnabled: false });

        expect(isReportSent(context)).toBe(false);
    });

    test('sign-out turns reports off', async () => {
        const context = await launchSignedIn();

        await closeSession(context);

        expect(isReportSent(context)).toBe(false);
    });
});
