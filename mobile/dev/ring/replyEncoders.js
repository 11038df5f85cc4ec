// The ring's side of the protocol: the inverse of the decoders in src/ring/colmi.

import { encodeWallTime } from '../../src/ring/colmi/deviceCommands';
import {
    encodeFrame,
    encodePacket,
    encodeUint16,
    encodeUint32,
} from '../../src/ring/colmi/framing';
import { FrameType, NO_DATA, Opcode, SLEEP_STAGES } from '../../src/ring/colmi/protocol';
import { DAY_MS, MINUTES_PER_DAY, SECOND_MS } from '../../src/utils/dates';

const SLOTS_PER_PACKET = 13;
const FRAGMENT_LENGTH = 20;
const MAX_NAP_MINUTES = 180;
const METRES_PER_STEP = 0.75;
const STAGE_CODES = Object.fromEntries(
    Object.entries(SLEEP_STAGES).map(([code, stage]) => [stage, Number(code)]),
);

const splitBytes = (bytes, length) =>
    Array.from({ length: Math.ceil(bytes.length / length) }, (_, index) =>
        bytes.slice(index * length, (index + 1) * length),
    );

const encodeSlotLog = (opcode, echo, slots) => {
    if (slots.length === 0) {
        return [encodePacket(opcode, [NO_DATA])];
    }
    const [{ slotMinutes }] = slots;
    const values = new Array(MINUTES_PER_DAY / slotMinutes).fill(0);
    slots.forEach(({ minute, value }) => {
        values[minute / slotMinutes] = value;
    });
    const chunks = splitBytes([...echo, ...values], SLOTS_PER_PACKET);
    return [
        encodePacket(opcode, [0, chunks.length + 1, slotMinutes]),
        ...chunks.map((chunk, index) => encodePacket(opcode, [index + 1, ...chunk])),
    ];
};

export const encodeHeartRateLog = (slots, { dayNumber }) =>
    encodeSlotLog(Opcode.HEART_RATE_LOG, encodeUint32((dayNumber * DAY_MS) / SECOND_MS), slots);

export const encodeHrvLog = (slots, { daysAgo }) => encodeSlotLog(Opcode.HRV_LOG, [daysAgo], slots);

export const encodeStepsLog = (rows, { dayNumber }) => {
    if (rows.length === 0) {
        return [encodePacket(Opcode.STEPS_LOG, [NO_DATA])];
    }
    const rowPackets = rows.map(({ minute, steps, kcal }, index) =>
        encodePacket(Opcode.STEPS_LOG, [
            ...encodeWallTime(dayNumber * DAY_MS).slice(0, 3),
            minute / 15,
            index,
            rows.length,
            ...encodeUint16(Math.round(kcal * 100)),
            ...encodeUint16(steps),
            ...encodeUint16(Math.round(steps * METRES_PER_STEP)),
        ]),
    );
    return [encodePacket(Opcode.STEPS_LOG, [0xf0, rows.length, 1]), ...rowPackets];
};

const encodeSleepRecord = ({ daysAgo, startMinute, endMinute, segments }) => [
    daysAgo,
    4 + 2 * segments.length,
    ...encodeUint16((startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY),
    ...encodeUint16(endMinute),
    ...segments.flatMap(({ stage, minutes }) => [STAGE_CODES[stage] ?? 0, minutes]),
];

const encodeSleepFrame = (type, records) =>
    splitBytes(
        encodeFrame(type, [records.length, ...records.flatMap(encodeSleepRecord)]),
        FRAGMENT_LENGTH,
    );

export const encodeSleepLog = (records) => {
    const isNap = ({ startMinute, endMinute }) => endMinute - startMinute <= MAX_NAP_MINUTES;
    return [
        ...encodeSleepFrame(FrameType.NAPS, records.filter(isNap)),
        ...encodeSleepFrame(
            FrameType.SLEEP,
            records.filter((record) => !isNap(record)),
        ),
    ];
};

export const LOG_ENCODERS = {
    heartRate: encodeHeartRateLog,
    hrv: encodeHrvLog,
    steps: encodeStepsLog,
    sleep: encodeSleepLog,
};
