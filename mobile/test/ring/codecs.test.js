import {
    encodeHeartRateLog,
    encodeHrvLog,
    encodeSleepLog,
    encodeStepsLog,
} from '../../dev/ring/replyEncoders';
import { createBatteryCommand, createSetTimeCommand } from '../../src/ring/colmi/deviceCommands';
import {
    computeCrc16,
    decodeFrames,
    encodeFrame,
    encodePacket,
    isAllowedRequest,
    verifyReplyPacket,
} from '../../src/ring/colmi/framing';
import {
    createHeartRateLogCommand,
    createHrvLogCommand,
    createStepsLogCommand,
} from '../../src/ring/colmi/logCommands';
import { isColmiName } from '../../src/ring/colmi/protocol';
import { createSleepCommand } from '../../src/ring/colmi/sleepCommand';
import { toDayNumber } from '../../src/utils/dates';

const DAY = { dayNumber: toDayNumber('2027-01-08'), daysAgo: 2 };
const SLEEP_COMMAND = createSleepCommand({ form: 'twoByte' });

const toHex = (bytes) => Buffer.from(bytes).toString('hex');

describe('framing', () => {
    test('the checksum is the byte sum modulo 256', () => {
        expect(encodePacket(0x15, [0xff, 0xff]).at(-1)).toBe(0x13);
    });

    test('the CRC matches the CRC-16/MODBUS check value', () => {
        expect(computeCrc16(Buffer.from('123456789'))).toBe(0x4b37);
    });

    test('a changed byte fails the checksum', () => {
        expect(() => verifyReplyPacket(encodePacket(0x03, [80]).with(1, 81))).toThrow(
            'invalid checksum',
        );
    });

    test('the error bit is a rejection', () => {
        expect(() => verifyReplyPacket(encodePacket(0xb9, [0xee]))).toThrow('rejected opcode 57');
    });

    test('a changed payload byte fails the CRC', () => {
        expect(() => decodeFrames([encodeFrame(0x27, [1, 2, 3]).with(7, 9)])).toThrow(
            'invalid CRC',
        );
    });

    test('a later fragment may begin with the frame marker', () => {
        const frame = encodeFrame(0x27, [1, 0xbc, 0x27]);

        expect(decodeFrames([frame.slice(0, 7), frame.slice(7)])).toEqual([
            { type: 0x27, payload: [1, 0xbc, 0x27] },
        ]);
    });

    test.each([
        ['factory reset', encodePacket(0xff, [0x66, 0x66])],
        ['power off', encodePacket(0x08, [0x01])],
        ['firmware update', encodeFrame(0x01, [])],
    ])('a %s request is not allowed', (_name, request) => {
        expect(isAllowedRequest(request)).toBe(false);
    });
});

describe('requests', () => {
    test.each([
        [
            'set time in BCD',
            createSetTimeCommand(Date.parse('2027-11-28T19:30:45Z')),
            '0127112819304501',
        ],
        ['heart rate by ring seconds', createHeartRateLogCommand(DAY), '150027406b00'],
        ['HRV by days ago', createHrvLogCommand(DAY), '390200'],
        ['steps by days ago', createStepsLogCommand(DAY), '43020f005f01'],
        ['all sleep', SLEEP_COMMAND, 'bc2702008180ff01'],
        [
            'all sleep in the one-byte form',
            createSleepCommand({ form: 'oneByte' }),
            'bc270100ff00ff',
        ],
    ])('%s', (_name, { request }, expectedPrefix) => {
        expect(toHex(request).slice(0, expectedPrefix.length)).toBe(expectedPrefix);
    });
});

describe('replies', () => {
    test('battery', () => {
        expect(createBatteryCommand().decodeReply([encodePacket(0x03, [47, 1])])).toEqual({
            batteryPct: 47,
            isCharging: true,
        });
    });

    test('the heart rate slot width comes from the header', () => {
        const slots = [{ minute: 1430, slotMinutes: 10, value: 61 }];

        expect(createHeartRateLogCommand(DAY).decodeReply(encodeHeartRateLog(slots, DAY))).toEqual(
            slots,
        );
    });

    test('an HRV reply for another day is malformed', () => {
        const packets = encodeHrvLog([{ minute: 0, slotMinutes: 30, value: 40 }], { daysAgo: 3 });

        expect(() => createHrvLogCommand(DAY).decodeReply(packets)).toThrow('another day');
    });

    test('a missing log packet is malformed', () => {
        const [header, , secondPacket] = encodeHrvLog(
            [{ minute: 0, slotMinutes: 30, value: 40 }],
            DAY,
        );

        expect(() => createHrvLogCommand(DAY).isComplete([header, secondPacket])).toThrow(
            'Expected log packet 1, got 2',
        );
    });

    test('a steps row has little-endian values and energy in hundredths of a kcal', () => {
        const packets = [
            encodePacket(0x43, [0xf0, 1, 1]),
            encodePacket(0x43, [0x27, 0x01, 0x08, 36, 0, 1, 0x10, 0x27, 0xd2, 0x04]),
        ];

        expect(createStepsLogCommand(DAY).decodeReply(packets)).toEqual([
            { minute: 540, kcal: 100, steps: 1234 },
        ]);
    });

    test('a steps row with another date is dropped', () => {
        const packets = encodeStepsLog([{ minute: 0, steps: 10, kcal: 1 }], {
            dayNumber: DAY.dayNumber - 7,
        });

        expect(createStepsLogCommand(DAY).decodeReply(packets)).toEqual([]);
    });

    test('a sleep start after its end belongs to the previous day', () => {
        const frame = encodeFrame(0x27, [1, 0, 8, 0x64, 0x05, 0xb4, 0x00, 3, 200, 4, 40]);

        expect(SLEEP_COMMAND.decodeReply([frame])).toEqual([
            {
                daysAgo: 0,
                startMinute: -60,
                endMinute: 180,
                segments: [
                    { stage: 'deep', minutes: 200 },
                    { stage: 'rem', minutes: 40 },
                ],
            },
        ]);
    });

    test('a nap frame alone does not complete a sleep reply', () => {
        expect(SLEEP_COMMAND.isComplete(encodeSleepLog([]).slice(0, 1))).toBe(false);
    });
});

test.each([
    ['R02_4F1A', true],
    ['R11C_0A0B', true],
    ['COLMI Ring 2 Pro', true],
    ['Hello Ring 7', true],
    ['R99 54DC', false],
    ['SENNHEISER', false],
])('the name %s is a Colmi name: %s', (name, isExpected) => {
    expect(isColmiName(name)).toBe(isExpected);
});
