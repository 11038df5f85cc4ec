import { decodeFrames, encodePacket, readUint32 } from '../../src/ring/colmi/framing';
import {
    BIG_DATA_SERVICE,
    COMMAND_SERVICE,
    DEVICE_INFORMATION_SERVICE,
    Opcode,
} from '../../src/ring/colmi/protocol';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/dates';
import { readWearerLog } from './wearerLogs';

const FRAGMENT_SIZE_PACKET = encodePacket(0x2f, [0xf4]);
const MEASUREMENT_WARM_UP_PACKETS = 50;

const decodeBcd = (byte) => Number(byte.toString(16));

/**
 * A Colmi ring at the byte level. `readLog({logType, daysAgo, wallTime})` supplies the packets of
 * a log. The returned object is mutable, so a test or the dev panel can change the ring's state.
 */
export const createSimulatedRing = ({ clock, readLog = readWearerLog, ...overrides }) => {
    const ring = {
        deviceId: 'C4:7C:8D:6A:4F:1A',
        name: 'R02_4F1A',
        rssi: -52,
        firmware: 'R02_3.00.17_240903',
        serviceUuids: [
            COMMAND_SERVICE.uuid,
            BIG_DATA_SERVICE.uuid,
            DEVICE_INFORMATION_SERVICE.uuid,
        ],
        batteryPct: 82,
        isWorn: true,
        liveBpm: 68,
        hasHrv: true,
        /** The payload length of the sleep request that the ring answers. */
        sleepRequestLength: 2,
        utcOffset: 0,
        // Logging is off on a new ring.
        settings: { [Opcode.HEART_RATE_SETTING]: [0x02, 30], [Opcode.HRV_SETTING]: [0x00] },
        ...overrides,
    };

    const getWallTime = () => clock.getTime() + ring.utcOffset * MINUTE_MS;

    const answerLog = (logType, daysAgo) => readLog({ logType, daysAgo, wallTime: getWallTime() });

    const answerSetTime = (request) => {
        const [year, month, ...dayAndTime] = [...request.subarray(1, 7)].map(decodeBcd);
        const wallTime = Date.UTC(2000 + year, month - 1, ...dayAndTime);
        ring.utcOffset = Math.round((wallTime - clock.getTime()) / MINUTE_MS);
        const capabilities = [1, 0, 0, 2, 0, 0, 0, 0, 1, 0, 0x20, 0, 0, ring.hasHrv ? 0x30 : 0x10];
        return [FRAGMENT_SIZE_PACKET, encodePacket(Opcode.SET_TIME, capabilities)];
    };

    const answerSetting = ([opcode, action, ...values]) => {
        if (action === 0x02) {
            ring.settings[opcode] = values.slice(0, ring.settings[opcode].length);
        }
        return [encodePacket(opcode, [action, ...ring.settings[opcode]])];
    };

    const answerHeartRateLog = (request) => {
        const dayNumber = Math.floor((readUint32(request, 1) * SECOND_MS) / DAY_MS);
        return answerLog('heartRate', Math.floor(getWallTime() / DAY_MS) - dayNumber);
    };

    const answerMeasurement = ([opcode, type]) =>
        ring.isWorn
            ? [...new Array(MEASUREMENT_WARM_UP_PACKETS).fill(0), ring.liveBpm].map((bpm) =>
                  encodePacket(opcode, [type, 0, bpm]),
              )
            : [encodePacket(opcode, [type, 1])];

    const commandHandlers = {
        [Opcode.SET_TIME]: answerSetTime,
        [Opcode.BATTERY]: () => [encodePacket(Opcode.BATTERY, [ring.batteryPct, 0])],
        [Opcode.HEART_RATE_SETTING]: answerSetting,
        [Opcode.HEART_RATE_LOG]: answerHeartRateLog,
        [Opcode.HRV_SETTING]: (request) => (ring.hasHrv ? answerSetting(request) : []),
        [Opcode.HRV_LOG]: (request) => (ring.hasHrv ? answerLog('hrv', request[1]) : []),
        [Opcode.STEPS_LOG]: (request) => answerLog('steps', request[1]),
        [Opcode.START_MEASUREMENT]: answerMeasurement,
        [Opcode.STOP_MEASUREMENT]: () => [],
    };

    /** Returns the notifications with which the ring answers `request`. */
    ring.answerRequest = (serviceUuid, request) => {
        if (serviceUuid === COMMAND_SERVICE.uuid) {
            return commandHandlers[request[0]](request);
        }
        const [{ payload }] = decodeFrames([request]);
        return payload.length === ring.sleepRequestLength ? answerLog('sleep', payload[0]) : [];
    };

    return ring;
};
