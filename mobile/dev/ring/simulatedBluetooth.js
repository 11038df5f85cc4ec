import { BLUETOOTH_STATE_ERROR_CODES, RingErrorCode } from '../../src/ring/ringTransport';
import { AppError } from '../../src/utils/errors';
import { subscribeToValue } from '../standIns/deviceStore';

const selectState = ({ hasBluetoothPermission, isBluetoothOn }) => {
    if (!hasBluetoothPermission) {
        return 'unauthorized';
    }
    return isBluetoothOn ? 'on' : 'off';
};

export const assertRingReachable = (deviceStore) => {
    const state = selectState(deviceStore.getState());
    if (state !== 'on') {
        throw new AppError(BLUETOOTH_STATE_ERROR_CODES[state], `Bluetooth state is ${state}`);
    }
    if (!deviceStore.getState().isRingInRange) {
        throw new AppError(RingErrorCode.UNREACHABLE, 'Simulated ring is out of range');
    }
};

const createLink = ({ deviceStore, ring, interceptPacket }) => {
    const listenersByService = new Map();

    const deliverPackets = async (serviceUuid, packets) => {
        for (const packet of packets) {
            if (!listenersByService.has(serviceUuid)) {
                return;
            }
            const deliveredPacket = await interceptPacket(packet);
            assertRingReachable(deviceStore);
            if (deliveredPacket) {
                listenersByService.get(serviceUuid)?.onValue(deliveredPacket);
            }
        }
    };

    return {
        serviceUuids: ring.serviceUuids,
        readValue: async () => new TextEncoder().encode(ring.firmware),
        writeValue: async (serviceUuid, _uuid, request) => {
            assertRingReachable(deviceStore);
            deliverPackets(serviceUuid, ring.answerRequest(serviceUuid, request)).catch((error) =>
                listenersByService.get(serviceUuid)?.onError(error),
            );
        },
        subscribeToValues: (serviceUuid, _uuid, listeners) =>
            listenersByService.set(serviceUuid, listeners),
        disconnect: async () => listenersByService.clear(),
    };
};

/**
 * Stands in for src/adapters/bluetooth.js. Each notification passes through `interceptPacket`,
 * which can delay it, replace it, or drop it by returning null.
 */
export const createSimulatedBluetooth = ({
    deviceStore,
    rings,
    interceptPacket = (packet) => packet,
}) => {
    const getState = async () => selectState(deviceStore.getState());
    return {
        getState,
        requestAccess: getState,
        subscribeToState: (listener) => subscribeToValue(deviceStore, selectState, listener),
        startScan: ({ onDevice }) => {
            const advertiseRings = () => {
                if (deviceStore.getState().isRingInRange) {
                    rings.forEach(({ deviceId, name, rssi }) => onDevice({ deviceId, name, rssi }));
                }
            };
            advertiseRings();
            return deviceStore.subscribe(advertiseRings);
        },
        connectToDevice: async (deviceId) => {
            assertRingReachable(deviceStore);
            const ring = rings.find((candidate) => candidate.deviceId === deviceId);
            if (!ring) {
                throw new AppError(RingErrorCode.UNREACHABLE, 'deviceId matches no simulated ring');
            }
            return createLink({ deviceStore, ring, interceptPacket });
        },
    };
};
