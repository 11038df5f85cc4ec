import fc from 'fast-check';

import { readWearerLog } from '../../dev/ring/wearerLogs';
import { encodeFrame, encodePacket } from '../../src/ring/colmi/framing';
import { FrameType } from '../../src/ring/colmi/protocol';
import { syncRing } from '../../src/services/syncRing';
import { MINUTES_PER_DAY, MINUTE_MS } from '../../src/utils/dates';
import { createSimulatedRingContext, dumpRingTables, injectFault } from '../support/simulatedRing';

const SEED = 20270108;

const FAULTS = {
    disconnect: (context) => context.deviceStore.setState({ isRingInRange: false }),
    packetLoss: () => null,
    corruption: (_context, packet) => packet.with(-1, packet.at(-1) + 1),
};

const syncArbitrary = fc.record({
    delayMinutes: fc.integer({ min: 0, max: MINUTES_PER_DAY }),
    packetIndex: fc.integer({ min: 0, max: 140 }),
    faultName: fc.constantFrom(...Object.keys(FAULTS)),
});

const syncWithTimeouts = async (context) => {
    const sync = syncRing(context);
    await jest.runAllTimersAsync();
    return sync;
};

/** An expected failure has a code; anything else reaches the crash reporter. */
const listCrashes = async (context) => {
    await syncWithTimeouts(context);
    return context.adapters.crashReporter.errors;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('any split of the same ring data into syncs, with faults anywhere, stores the same rows', async () => {
    const property = fc.asyncProperty(
        fc.array(syncArbitrary, { minLength: 1, maxLength: 5 }),
        async (syncs) => {
            const contexts = [
                await createSimulatedRingContext(),
                await createSimulatedRingContext(),
            ];
            const [splitContext, referenceContext] = contexts;
            await Promise.all(contexts.map((context) => syncRing(context)));

            for (const { delayMinutes, packetIndex, faultName } of syncs) {
                contexts.forEach(({ adapters }) =>
                    adapters.clock.advanceTime(delayMinutes * MINUTE_MS),
                );
                injectFault(splitContext, packetIndex, (packet) =>
                    FAULTS[faultName](splitContext, packet),
                );
                await syncWithTimeouts(splitContext);
                splitContext.deviceStore.setState({ isRingInRange: true });
            }
            splitContext.interceptor.interceptPacket = (packet) => packet;
            await Promise.all(contexts.map((context) => syncRing(context)));

            expect(await dumpRingTables(splitContext)).toEqual(
                await dumpRingTables(referenceContext),
            );
        },
    );

    await fc.assert(property, { seed: SEED, numRuns: 25 });
});

test('arbitrary bytes in place of any packet never crash the driver', async () => {
    const property = fc.asyncProperty(
        fc.nat(120),
        fc.uint8Array({ maxLength: 40, size: 'max' }),
        async (packetIndex, bytes) => {
            const context = await createSimulatedRingContext();
            injectFault(context, packetIndex, () => bytes);

            expect(await listCrashes(context)).toEqual([]);
        },
    );

    await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('arbitrary payloads under a valid checksum never crash the driver', async () => {
    const property = fc.asyncProperty(
        fc.nat(120),
        fc.uint8Array({ minLength: 13, maxLength: 13 }),
        async (packetIndex, bytes) => {
            const context = await createSimulatedRingContext();
            injectFault(context, packetIndex, ([opcode, index]) =>
                encodePacket(opcode, [index, ...bytes]),
            );

            expect(await listCrashes(context)).toEqual([]);
        },
    );

    await fc.assert(property, { seed: SEED, numRuns: 60 });
});

test('arbitrary sleep records under a valid CRC never crash the driver', async () => {
    const byteArbitrary = fc.oneof(fc.nat(5), fc.nat(255));
    const property = fc.asyncProperty(
        fc.nat(8),
        fc.array(byteArbitrary, { maxLength: 30, size: 'max' }),
        async (daysAgo, bytes) => {
            const frame = encodeFrame(FrameType.SLEEP, [1, daysAgo, bytes.length, ...bytes]);
            const readLog = (request) =>
                request.logType === 'sleep' && request.daysAgo > 0
                    ? [frame]
                    : readWearerLog(request);

            expect(
                await listCrashes(await createSimulatedRingContext({ ringOptions: { readLog } })),
            ).toEqual([]);
        },
    );

    await fc.assert(property, { seed: SEED, numRuns: 60 });
});
