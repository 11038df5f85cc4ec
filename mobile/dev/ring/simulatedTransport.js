import { createColmiTransport } from '../../src/ring/colmi/colmiTransport';
import { Opcode } from '../../src/ring/colmi/protocol';
import { createSimulatedBluetooth } from './simulatedBluetooth';
import { createSimulatedRing } from './simulatedRing';

const DEFAULT_PACKET_DELAY_MS = 8;
const MEASUREMENT_DELAY_FACTOR = 60;

/** The production driver over two simulated rings, of which the second is unsupported. */
export const createSimulatedTransport = ({ clock, deviceStore }) => {
    const ring = createSimulatedRing({ clock, utcOffset: clock.getUtcOffset() });
    const unsupportedRing = createSimulatedRing({
        clock,
        deviceId: 'E1:09:55:30:B2:7C',
        name: 'R06_B27C',
        rssi: -86,
        serviceUuids: [],
    });

    const delayPacket = (packet) => {
        const { packetDelayMs = DEFAULT_PACKET_DELAY_MS } = deviceStore.getState();
        const factor = packet[0] === Opcode.START_MEASUREMENT ? MEASUREMENT_DELAY_FACTOR : 1;
        return new Promise((resolve) => setTimeout(resolve, packetDelayMs * factor, packet));
    };

    const bluetooth = createSimulatedBluetooth({
        deviceStore,
        rings: [ring, unsupportedRing],
        interceptPacket: delayPacket,
    });
    return { ring, ringTransport: createColmiTransport({ bluetooth, clock }) };
};
