// Opens, restores and closes the signed-in session. Signing in is in authentication.js.

import { v4 as createUuid } from 'uuid';

import { createApiClient } from '../api/client';
import { runTransaction } from '../database/sql';
import { i18n } from '../i18n';
import { deleteAccountDatabase, openAccountDatabase } from './accountDatabase';
import { reportError } from './crashReports';
import { cancelAllNotices } from './notices/notices';
import { loadPreferences, savePreferences } from './preferences';
import { cancelRingOperations } from './ringConnection';
import { prefetchSettings } from './settings';

const SESSION_KEY = 'session';
const SIGNED_OUT = { status: 'signedOut', token: null, account: null };

const releaseAccountContext = async (accountContext) => {
    await cancelRingOperations(accountContext);
    await cancelAllNotices(accountContext);
    // Transactions are queued, so an empty one waits for all earlier writes.
    await runTransaction(accountContext.database, () => {});
    accountContext.database.close();
    accountContext.queryClient.removeQueries();
    await accountContext.adapters.files.deleteFiles();
};

/** Applies `state` and resolves once the database is closed, also if another caller began that. */
const deactivateSession = async ({ sessionStore }, state) => {
    const { accountContext } = sessionStore.getState();
    sessionStore.setState({ ...state, accountContext: null });
    if (accountContext) {
        sessionStore.setState({ contextRelease: releaseAccountContext(accountContext) });
    }
    await sessionStore.getState().contextRelease;
};

/** Forgets the token and closes the account's database, which is never erased here. */
export const closeSession = async (context) => {
    await context.adapters.secureStorage.removeItem(SESSION_KEY);
    await deactivateSession(context, SIGNED_OUT);
};

/** The client sends only this account's token, also if another account signs in meanwhile. */
export const createSessionApi = (context, session = {}) => {
    const { adapters, sessionStore, toastStore } = context;
    const isCurrent = () =>
        Boolean(session.account) && sessionStore.getState().account?.id === session.account.id;
    return createApiClient({
        baseUrl: adapters.server.baseUrl,
        adapter: adapters.server.httpAdapter,
        getToken: () => (isCurrent() ? sessionStore.getState().token : session.token),
        onUnauthorized: () => {
            if (isCurrent()) {
                toastStore.setState({
                    toast: { text: i18n.t('common.errors.unauthorized'), tone: 'error' },
                });
                closeSession(context).catch((error) => reportError(context, error));
            }
        },
    });
};

const showStorageError = (context, storageError) => {
    reportError(context, storageError);
    context.sessionStore.setState({ status: 'storageError', storageError, restoration: null });
};

const activateSession = async (context, session) => {
    const { id: accountId, role } = session.account;
    context.sessionStore.setState(session);
    if (!role) {
        context.sessionStore.setState({ status: 'registering' });
        return;
    }
    try {
        const database = await openAccountDatabase(context.adapters, accountId);
        const api = createSessionApi(context, session);
        const accountContext = {
            ...context,
            contextId: createUuid(),
            accountId,
            role,
            api,
            database,
        };
        context.queryClient.removeQueries();
        await prefetchSettings(accountContext);
        context.sessionStore.setState({ status: 'signedIn', accountContext });
    } catch (error) {
        showStorageError(context, error);
    }
};

const storeSession = ({ adapters }, { token, account }) =>
    adapters.secureStorage.setItem(SESSION_KEY, JSON.stringify({ token, account }));

export const openSession = async (context, session) => {
    await storeSession(context, session);
    await activateSession(context, session);
};

/** Runs `operation` between two account contexts of the same session. */
export const runWithClosedDatabase = async (context, operation) => {
    const { token, account } = context.sessionStore.getState();
    try {
        await deactivateSession(context, { status: 'loading' });
        await operation();
    } finally {
        await activateSession(context, { token, account });
    }
};

/** Stores a renewed token or a changed account, unless that session has ended. */
export const updateSession = async (accountContext, changes) => {
    const { sessionStore } = accountContext;
    if (sessionStore.getState().accountContext === accountContext) {
        sessionStore.setState(changes);
        await storeSession(accountContext, sessionStore.getState());
    }
};

const readStoredSession = async (context) => {
    const { secureStorage } = context.adapters;
    await loadPreferences(context);
    // iOS keychain items outlive an uninstall, and a new install must start signed out.
    if (!context.preferencesStore.getState().hasLaunched) {
        await secureStorage.removeItem(SESSION_KEY);
        await savePreferences(context, { hasLaunched: true });
    }
    return JSON.parse(await secureStorage.getItem(SESSION_KEY));
};

/** Restores the stored session once, without the network. Returns the account context or null. */
export const restoreSession = async (context) => {
    const { sessionStore } = context;
    if (!sessionStore.getState().restoration) {
        const restoration = readStoredSession(context).then(
            (session) =>
                session ? activateSession(context, session) : sessionStore.setState(SIGNED_OUT),
            (error) => showStorageError(context, error),
        );
        sessionStore.setState({ restoration });
    }
    await sessionStore.getState().restoration;
    return sessionStore.getState().accountContext;
};

/** Replaces a database that cannot be opened. Only the member's confirmation leads here. */
export const resetUnreadableDatabase = async (context) => {
    await deleteAccountDatabase(context.adapters, context.sessionStore.getState().account.id);
    await restoreSession(context);
};
