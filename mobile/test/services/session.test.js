import { getProfile } from '../../src/database/profile';
import { getAppContext } from '../../src/services/appContext';
import { renewSession, signOut } from '../../src/services/authentication';
import { restoreSession } from '../../src/services/session';
import { createMemberContext, restartApp, signInAccount } from '../support/context';
import { flushPromises } from '../support/timers';

const SAM = { email: 'sam@example.com' };

const launchApp = async (adapters) => {
    const appContext = getAppContext(adapters);
    await restoreSession(appContext);
    return appContext.sessionStore.getState();
};

afterEach(() => jest.useRealTimers());

test('a stored session opens offline', async () => {
    const context = await createMemberContext({ device: { isOnline: false } });

    expect((await launchApp(restartApp(context))).status).toBe('signedIn');
});

test('a reinstall ignores the session that the keychain retained', async () => {
    const adapters = restartApp(await createMemberContext());
    await adapters.keyValueStorage.removeItem('preferences');

    expect((await launchApp(adapters)).status).toBe('signedOut');
});

test('sign-out revokes the token', async () => {
    const context = await createMemberContext();

    await signOut(context);
    await flushPromises();

    expect(context.adapters.server.accountsByToken.size).toBe(0);
});

test('a 401 signs out', async () => {
    const context = await createMemberContext();
    context.adapters.server.accountsByToken.clear();

    await renewSession(context).catch(flushPromises);

    expect(context.sessionStore.getState().status).toBe('signedOut');
});

test('a request that takes over 10 s fails as offline', async () => {
    const context = await createMemberContext();
    context.adapters.server.latencyMs = 10001;
    jest.useFakeTimers();

    const renewal = renewSession(context).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(10000);

    expect(await renewal).toBe('offline');
});

test("signing in again opens the account's data", async () => {
    const context = await createMemberContext({ account: SAM });
    await signOut(context);

    const { database } = await signInAccount(context.adapters, SAM);

    expect(await getProfile(database)).toMatchObject({ heightCm: 180 });
});

test("a late request of one account never carries the next account's token", async () => {
    const firstContext = await createMemberContext({ account: SAM });
    await signOut(firstContext);
    await signInAccount(firstContext.adapters);

    await expect(renewSession(firstContext)).rejects.toMatchObject({ status: 401 });
});

test('each account gets its own 256-bit database key', async () => {
    const { adapters, ...context } = await createMemberContext();
    const openDatabase = jest.spyOn(adapters.databaseFiles, 'openDatabase');
    for (const email of ['first@example.com', 'second@example.com']) {
        await signOut({ ...context, adapters });
        await signInAccount(adapters, { email });
    }

    const keys = new Set(openDatabase.mock.calls.map(([, key]) => key));

    expect([...keys].map((key) => Buffer.from(key, 'base64').length)).toEqual([32, 32]);
});

test('a keychain failure neither signs out nor loses data', async () => {
    const adapters = restartApp(await createMemberContext());
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(
        new Error('Keychain is locked'),
    );

    const firstLaunch = await launchApp(adapters);
    const { accountContext } = await launchApp(adapters);

    adapters.crashReporter.errors.splice(0);
    expect(firstLaunch.status).toBe('storageError');
    expect(await getProfile(accountContext.database)).not.toBeNull();
});
