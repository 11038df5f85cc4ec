import { BPM_RANGE } from '../../domain/heartSamples';
import { AppError } from '../../utils/errors';
import { isInRange } from '../../utils/math';
import { RingErrorCode } from '../ringTransport';
import { encodeBcd, encodePacket } from './framing';
import { COMMAND_SERVICE, Opcode } from './protocol';

const ENGLISH = 0x01;
const HRV_CAPABILITY_BIT = 0x20;
const READ_SETTING = 0x01;
const WRITE_SETTING = 0x02;
const ENABLED = 0x01;
const HEART_RATE_MEASUREMENT = 0x01;
const NOT_WORN = 0x01;

export const HEART_RATE_LOGGING = { opcode: Opcode.HEART_RATE_SETTING, values: [ENABLED, 5] };
export const HRV_LOGGING = { opcode: Opcode.HRV_SETTING, values: [ENABLED] };

/**
 * A command is a request with the pure functions that recognise and decode its reply.
 *
 * @typedef {object} Command
 * @property {typeof COMMAND_SERVICE} service
 * @property {Uint8Array} request
 * @property {(packets: Uint8Array[]) => boolean} isComplete
 * @property {(packets: Uint8Array[]) => unknown} decodeReply
 */

/** @returns {Command} By default, the reply is one packet without a value. */
export const createCommand = ({
    opcode,
    payload,
    isComplete = () => true,
    decodeReply = () => null,
}) => ({
    service: COMMAND_SERVICE,
    request: encodePacket(opcode, payload),
    isComplete,
    decodeReply,
});

/** Year since 2000, month, day, hour, minute and second, each in BCD. */
export const encodeWallTime = (wallTime) => {
    const date = new Date(wallTime);
    return [
        date.getUTCFullYear() - 2000,
        date.getUTCMonth() + 1,
        date.getUTCDate(),
        date.getUTCHours(),
        date.getUTCMinutes(),
        date.getUTCSeconds(),
    ].map(encodeBcd);
};

export const createSetTimeCommand = (wallTime) =>
    createCommand({
        opcode: Opcode.SET_TIME,
        payload: [...encodeWallTime(wallTime), ENGLISH],
        decodeReply: ([packet]) => ({
            hasSleep: packet[9] === 1,
            hasHrv: (packet[14] & HRV_CAPABILITY_BIT) !== 0,
        }),
    });

export const createBatteryCommand = () =>
    createCommand({
        opcode: Opcode.BATTERY,
        decodeReply: ([packet]) => ({
            batteryPct: Math.min(packet[1], 100),
            isCharging: packet[2] === 1,
        }),
    });

/** The reply decodes to whether the ring has the setting's `values`. */
export const createCheckLoggingCommand = ({ opcode, values }) =>
    createCommand({
        opcode,
        payload: [READ_SETTING],
        decodeReply: ([packet]) => values.every((value, index) => packet[2 + index] === value),
    });

export const createEnableLoggingCommand = ({ opcode, values }) =>
    createCommand({ opcode, payload: [WRITE_SETTING, ...values] });

/** The ring reports twice a second, with a value of 0 until it has a result. */
export const createStartMeasurementCommand = () =>
    createCommand({
        opcode: Opcode.START_MEASUREMENT,
        payload: [HEART_RATE_MEASUREMENT],
        isComplete: (packets) => {
            const [, , errorCode, bpm] = packets.at(-1);
            return errorCode === NOT_WORN || (errorCode === 0 && isInRange(bpm, BPM_RANGE));
        },
        decodeReply: (packets) => {
            const [, , errorCode, bpm] = packets.at(-1);
            if (errorCode === NOT_WORN) {
                throw new AppError(RingErrorCode.NOT_WORN, 'Ring reported no skin contact');
            }
            return bpm;
        },
    });

export const createStopMeasurementCommand = () =>
    createCommand({ opcode: Opcode.STOP_MEASUREMENT, payload: [HEART_RATE_MEASUREMENT] });
