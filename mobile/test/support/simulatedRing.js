import { createNodeContext } from '../../dev/nodeContext';
import { LOG_ENCODERS } from '../../dev/ring/replyEncoders';
import { selectRows } from '../../src/database/sql';
import { pairRing } from '../../src/services/ringPairing';
import { DAY_MS } from '../../src/utils/dates';

const RING_TABLES = [
    'heart_samples',
    'step_buckets',
    'sleep_records',
    'sleep_sessions',
    'daily_summaries',
];

/** Pairs through the production driver. Replace `interceptor.interceptPacket` to inject faults. */
export const createSimulatedRingContext = async (options) => {
    const interceptor = { interceptPacket: (packet) => packet };
    const context = await createNodeContext({
        ...options,
        interceptPacket: (packet) => interceptor.interceptPacket(packet),
    });
    await pairRing(context, context.simulatedRing);
    return { ...context, interceptor };
};

/** Returns ring options under which today has the decoded `logs` and other days are empty. */
export const stubTodayLogs = (logs) => ({
    readLog: ({ logType, daysAgo, wallTime }) =>
        LOG_ENCODERS[logType](daysAgo === 0 || logType === 'sleep' ? (logs[logType] ?? []) : [], {
            daysAgo,
            dayNumber: Math.floor(wallTime / DAY_MS),
        }),
});

/** Applies `fault(packet)` to the notification with `packetIndex`, counted from now. */
export const injectFault = ({ interceptor }, packetIndex, fault) => {
    let packetCount = 0;
    interceptor.interceptPacket = (packet) => {
        packetCount += 1;
        return packetCount === packetIndex + 1 ? fault(packet) : packet;
    };
};

export const dumpRingTables = ({ database }) =>
    Promise.all(
        RING_TABLES.map((table) => selectRows(database, `SELECT * FROM ${table} ORDER BY 1, 2`)),
    );
