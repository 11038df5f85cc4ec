import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES } from './preferences';

/**
 * Services take a context as their first parameter, so they run without React.
 *
 * @typedef {ReturnType<typeof createAppContext>} AppContext
 * @typedef {AppContext & {contextId: string, accountId: string, role: string, api: import('axios').AxiosInstance, database: object}} AccountContext
 */

const appContexts = new WeakMap();

const createAppContext = (adapters) => ({
    adapters,
    // SQLite needs no network, and a request made offline must fail at once instead of pausing.
    queryClient: new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    }),
    sessionStore: createStore(() => ({
        /** @type {'loading' | 'signedOut' | 'registering' | 'signedIn' | 'storageError'} */
        status: 'loading',
        token: null,
        account: null,
        accountContext: null,
        storageError: null,
        restoration: null,
        contextRelease: null,
    })),
    preferencesStore: createStore(() => DEFAULT_PREFERENCES),
    toastStore: createStore(() => ({ toast: null, openSheetCount: 0 })),
});

/** The component tree and background tasks share one context, and so one database connection. */
export const getAppContext = (adapters) => {
    if (!appContexts.has(adapters)) {
        appContexts.set(adapters, createAppContext(adapters));
    }
    return appContexts.get(adapters);
};
