import initSqlJs from 'sql.js';

import { createSampleProfile } from '../../dev/sampleData/profile';
import { createStandIns } from '../../dev/standIns';
import { createDeviceStore } from '../../dev/standIns/deviceStore';
import { createFixedClock } from '../../dev/standIns/fixedClock';
import { createSqlJsDatabaseFiles } from '../../dev/standIns/sqlJsDatabase';
import { getAppContext } from '../../src/services/appContext';
import { completeOnboarding } from '../../src/services/profile';
import { pairRing } from '../../src/services/ringPairing';
import { openSession, restoreSession } from '../../src/services/session';
import { createFakeServer } from '../fakes/api';
import { FAKE_RING, createFakeRingTransport } from '../fakes/ringTransport';
import { registerCleanup } from './cleanup';

/** A Friday. */
export const TODAY = '2027-01-08';

/** Cache timers would keep Jest running. */
const disableCacheTimers = (adapters) => {
    getAppContext(adapters).queryClient.setQueryDefaults([], { gcTime: Infinity });
    return adapters;
};

/**
 * The adapters of a fresh install, plus its `deviceStore`. The test fails if it breaks the API
 * contract, or leaves a reported error in `crashReporter.errors`.
 */
export const createTestAdapters = ({ isoTime = `${TODAY}T09:30:00Z`, device, batches } = {}) => {
    const clock = createFixedClock(isoTime);
    const deviceStore = createDeviceStore(device);
    const adapters = {
        ...createStandIns(deviceStore),
        clock,
        databaseFiles: createSqlJsDatabaseFiles({ loadSqlJs: initSqlJs }),
        deviceStore,
        ringTransport: createFakeRingTransport(deviceStore, batches),
        server: createFakeServer({ clock, deviceStore }),
    };
    registerCleanup(() => {
        expect(adapters.server.contractViolations).toEqual([]);
        expect(adapters.crashReporter.errors).toEqual([]);
    });
    return disableCacheTimers(adapters);
};

/** Signs `account` in, and returns its account context. */
export const signInAccount = async (adapters, account) => {
    const appContext = getAppContext(adapters);
    await restoreSession(appContext);
    await openSession(appContext, adapters.server.createSession(account));
    return appContext.sessionStore.getState().accountContext;
};

/** A signed-in member who has finished onboarding and has no ring. */
export const createMemberContext = async ({
    account,
    profile,
    units = 'metric',
    ...adapterOptions
} = {}) => {
    const context = await signInAccount(createTestAdapters(adapterOptions), account);
    await completeOnboarding(context, {
        profile: { ...createSampleProfile(context.adapters.clock), ...profile },
        units,
    });
    return context;
};

export const createPairedContext = async (options) => {
    const context = await createMemberContext(options);
    await pairRing(context, FAKE_RING);
    return context;
};

export const createTrainerContext = (adapterOptions) =>
    signInAccount(createTestAdapters(adapterOptions), {
        role: 'trainer',
        displayName: 'Maya Okafor',
    });

/** Returns the adapters of the next launch: the storage is the same, the memory is not. */
export const restartApp = (context) => {
    context.database.close();
    return disableCacheTimers({ ...context.adapters });
};
