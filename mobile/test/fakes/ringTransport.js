import { assertRingReachable, createSimulatedBluetooth } from '../../dev/ring/simulatedBluetooth';

export const FAKE_RING = { deviceId: 'fake-ring', name: 'R02_4F1A', rssi: -50 };

/** A RingTransport that holds ready-made batches. Tests can change `batches` and `status`. */
export const createFakeRingTransport = (deviceStore, batches = []) => {
    const bluetooth = createSimulatedBluetooth({ deviceStore, rings: [FAKE_RING] });
    const transport = {
        batches,
        status: { firmware: '3.00.17', batteryPct: 82, isCharging: false },
        measureHeartRate: async () => 68,
        getState: bluetooth.getState,
        requestAccess: bluetooth.requestAccess,
        subscribeToState: bluetooth.subscribeToState,
        startScan: jest.fn(({ onRing }) => bluetooth.startScan({ onDevice: onRing })),
        pairRing: async () => {
            assertRingReachable(deviceStore);
            return { ...transport.status, driverState: {} };
        },
        openConnection: jest.fn(async () => {
            assertRingReachable(deviceStore);
            return {
                status: transport.status,
                readBatches: (lastSeq) =>
                    transport.batches.filter(({ seq }) => seq > (lastSeq ?? -1)),
                updateClock: async () => ({}),
                measureHeartRate: () => transport.measureHeartRate(),
                getSyncLog: () => ({ replies: [] }),
                close: async () => {},
            };
        }),
    };
    return transport;
};
