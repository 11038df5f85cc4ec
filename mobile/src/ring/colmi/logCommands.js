// Commands for the logs that are read one day at a time. A `minute` counts from ring midnight.

import { DAY_MS, MINUTES_PER_DAY, SECOND_MS } from '../../utils/dates';
import { createCommand, encodeWallTime } from './deviceCommands';
import { assertWellFormed, encodeUint32, readUint16, readUint32 } from './framing';
import { NO_DATA, Opcode } from './protocol';

const SECONDS_PER_DAY = DAY_MS / SECOND_MS;
const STEPS_HEADER = 0xf0;
const ALL_QUARTER_HOURS = [0x0f, 0x00, 0x5f, 0x01];

const isEmptyLog = ([header]) => header[1] === NO_DATA;

// ── Heart rate and HRV: a header, then numbered packets with one byte per slot ──

const isSlotLogComplete = (packets) => {
    if (isEmptyLog(packets)) {
        return true;
    }
    const expectedIndex = packets.length - 1;
    const actualIndex = packets.at(-1)[1];
    assertWellFormed(
        actualIndex === expectedIndex,
        `Expected log packet ${expectedIndex}, got ${actualIndex}`,
    );
    return packets.length >= packets[0][2];
};

/** The data begins with `echoLength` bytes that repeat the requested day. */
const decodeSlotLog = (packets, echoLength, isRequestedDay) => {
    if (packets.length === 1) {
        return [];
    }
    const slotMinutes = packets[0][3];
    const bytes = packets.slice(1).flatMap((packet) => [...packet.subarray(2, 15)]);
    assertWellFormed(slotMinutes > 0, 'Log header has a slot width of 0 minutes');
    assertWellFormed(isRequestedDay(bytes), 'Log reply echoes another day than the request');
    return bytes
        .slice(echoLength)
        .map((value, index) => ({ minute: index * slotMinutes, slotMinutes, value }))
        .filter(({ minute, value }) => value > 0 && minute < MINUTES_PER_DAY);
};

export const createHeartRateLogCommand = ({ dayNumber }) =>
    createCommand({
        opcode: Opcode.HEART_RATE_LOG,
        payload: encodeUint32(dayNumber * SECONDS_PER_DAY),
        isComplete: isSlotLogComplete,
        decodeReply: (packets) =>
            decodeSlotLog(
                packets,
                4,
                (bytes) => Math.floor(readUint32(bytes, 0) / SECONDS_PER_DAY) === dayNumber,
            ),
    });

export const createHrvLogCommand = ({ daysAgo }) =>
    createCommand({
        opcode: Opcode.HRV_LOG,
        payload: [daysAgo],
        isComplete: isSlotLogComplete,
        decodeReply: (packets) => decodeSlotLog(packets, 1, (bytes) => bytes[0] === daysAgo),
    });

// ── Steps: a header, then one dated packet per row ──

const isStepsLogComplete = (packets) => {
    if (isEmptyLog(packets)) {
        return true;
    }
    const [header, ...rows] = packets;
    assertWellFormed(
        header[1] === STEPS_HEADER && rows.every((row, index) => row[5] === index),
        `Steps log is out of order at packet ${rows.length}`,
    );
    return rows.length >= header[2];
};

const decodeStepsLog = ([header, ...rows], dayNumber) => {
    const [year, month, day] = encodeWallTime(dayNumber * DAY_MS);
    const energyUnitsPerKcal = header[3] === 1 ? 100 : 1000;
    return rows
        .filter((row) => row[1] === year && row[2] === month && row[3] === day)
        .map((row) => ({
            minute: row[4] * 15,
            kcal: readUint16(row, 7) / energyUnitsPerKcal,
            steps: readUint16(row, 9),
        }))
        .filter(({ minute }) => minute < MINUTES_PER_DAY);
};

export const createStepsLogCommand = ({ dayNumber, daysAgo }) =>
    createCommand({
        opcode: Opcode.STEPS_LOG,
        payload: [daysAgo, ...ALL_QUARTER_HOURS],
        isComplete: isStepsLogComplete,
        decodeReply: (packets) => decodeStepsLog(packets, dayNumber),
    });
