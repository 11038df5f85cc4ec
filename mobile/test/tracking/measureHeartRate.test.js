import { createNodeContext } from '../../dev/nodeContext';
import { countRows } from '../../src/database/tableScan';
import { Opcode } from '../../src/ring/colmi/protocol';
import { RingErrorCode } from '../../src/ring/ringTransport';
import { pairRing } from '../../src/services/ringPairing';
import { syncRing } from '../../src/services/syncRing';
import { measureHeartRate } from '../../src/services/tracking/measureHeartRate';

const createRingContext = async (options) => {
    const context = await createNodeContext(options);
    await pairRing(context, context.simulatedRing);
    return context;
};

const createOptions = (controller = new AbortController()) => ({
    signal: controller.signal,
    onStart: jest.fn(),
});

test('resolves with the live heart rate of the ring', async () => {
    const context = await createRingContext({ ringOptions: { liveBpm: 74 } });

    expect(await measureHeartRate(context, createOptions())).toBe(74);
});

test('rejects when the ring is not worn', async () => {
    const context = await createRingContext({ ringOptions: { isWorn: false } });

    await expect(measureHeartRate(context, createOptions())).rejects.toMatchObject({
        code: RingErrorCode.NOT_WORN,
    });
});

test('an abort ends the measurement, and a queued sync still runs', async () => {
    const controller = new AbortController();
    const interceptPacket = (packet) => {
        if (packet[0] === Opcode.START_MEASUREMENT) {
            controller.abort();
        }
        return packet;
    };
    const context = await createRingContext({ interceptPacket });

    const [measurement] = await Promise.allSettled([
        measureHeartRate(context, createOptions(controller)),
        syncRing(context),
    ]);

    expect(measurement.status).toBe('rejected');
    expect(await countRows(context.database, 'heart_samples')).toBeGreaterThan(0);
});

test('a measurement that is aborted before the ring connects never starts', async () => {
    const context = await createRingContext();
    const controller = new AbortController();
    const options = createOptions(controller);

    const measurement = measureHeartRate(context, options);
    controller.abort();

    expect(await measurement).toBeNull();
    expect(options.onStart).not.toHaveBeenCalled();
});
