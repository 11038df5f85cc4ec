import initSqlJs from 'sql.js';

import { createColmiTransport } from '../src/ring/colmi/colmiTransport';
import { openAccountDatabase } from '../src/services/accountDatabase';
import { getAppContext } from '../src/services/appContext';
import { createSimulatedBluetooth } from './ring/simulatedBluetooth';
import { createSimulatedRing } from './ring/simulatedRing';
import { createStandIns } from './standIns';
import { createDeviceStore } from './standIns/deviceStore';
import { createFixedClock } from './standIns/fixedClock';
import { createSqlJsDatabaseFiles } from './standIns/sqlJsDatabase';

const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';

/**
 * A member's context without a server, for the replay command, benchmarks and driver tests. It
 * runs the production driver over `simulatedRing`, which is not paired yet.
 */
export const createNodeContext = async ({
    isoTime = '2027-01-08T19:30:00+01:00',
    ringOptions,
    interceptPacket,
} = {}) => {
    const clock = createFixedClock(isoTime);
    const deviceStore = createDeviceStore();
    const simulatedRing = createSimulatedRing({ clock, ...ringOptions });
    const bluetooth = createSimulatedBluetooth({
        deviceStore,
        rings: [simulatedRing],
        interceptPacket,
    });
    const adapters = {
        ...createStandIns(deviceStore),
        clock,
        databaseFiles: createSqlJsDatabaseFiles({ loadSqlJs: initSqlJs }),
        ringTransport: createColmiTransport({ bluetooth, clock }),
    };
    const database = await openAccountDatabase(adapters, ACCOUNT_ID);
    return {
        ...getAppContext(adapters),
        accountId: ACCOUNT_ID,
        role: 'member',
        database,
        deviceStore,
        simulatedRing,
    };
};
