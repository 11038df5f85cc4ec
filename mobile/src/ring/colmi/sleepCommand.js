import { MINUTES_PER_DAY } from '../../utils/dates';
import { assertWellFormed, decodeFrames, encodeFrame, readUint16 } from './framing';
import { BIG_DATA_SERVICE, FrameType, SLEEP_STAGES } from './protocol';

const ALL_DAYS = 0xff;
const TODAY_ONLY = 0x00;
const RECORD_HEADER_LENGTH = 6;

/** Minutes count from the midnight before the sleep ended, so `startMinute` can be negative. */
const decodeRecord = (bytes) => {
    const startMinute = readUint16(bytes, 2);
    const endMinute = readUint16(bytes, 4);
    const segments = [];
    for (let offset = RECORD_HEADER_LENGTH; offset + 1 < bytes.length; offset += 2) {
        segments.push({ stage: SLEEP_STAGES[bytes[offset]] ?? null, minutes: bytes[offset + 1] });
    }
    return {
        daysAgo: bytes[0],
        startMinute: startMinute > endMinute ? startMinute - MINUTES_PER_DAY : startMinute,
        endMinute,
        segments,
    };
};

const decodeRecords = ({ payload }) => {
    const records = [];
    let offset = 1;
    while (records.length < payload[0]) {
        const length = 2 + payload[offset + 1];
        assertWellFormed(
            length >= RECORD_HEADER_LENGTH && offset + length <= payload.length,
            `Sleep record ${records.length} does not fit its payload of ${payload.length} bytes`,
        );
        records.push(decodeRecord(payload.slice(offset, offset + length)));
        offset += length;
    }
    return records.filter(({ endMinute }) => endMinute <= MINUTES_PER_DAY);
};

/**
 * A ring answers one or both request forms. The nap frame, if any, precedes the sleep frame.
 *
 * @param {{form: 'twoByte' | 'oneByte', isTodayOnly: boolean}} options
 * @returns {import('./deviceCommands').Command}
 */
export const createSleepCommand = ({ form, isTodayOnly }) => ({
    service: BIG_DATA_SERVICE,
    request: encodeFrame(
        FrameType.SLEEP,
        form === 'twoByte' ? [isTodayOnly ? TODAY_ONLY : ALL_DAYS, 0x01] : [ALL_DAYS],
    ),
    isComplete: (fragments) => decodeFrames(fragments).some(({ type }) => type === FrameType.SLEEP),
    decodeReply: (fragments) =>
        decodeFrames(fragments)
            .filter(({ type }) => type === FrameType.SLEEP || type === FrameType.NAPS)
            .flatMap(decodeRecords),
});
