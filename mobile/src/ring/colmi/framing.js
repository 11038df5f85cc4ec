import { AppError } from '../../utils/errors';
import { computeSum } from '../../utils/math';
import { RingErrorCode } from '../ringTransport';
import { FrameType, Opcode } from './protocol';

const PACKET_LENGTH = 16;
const ERROR_BIT = 0x80;
const FRAME_MARKER = 0xbc;
const FRAME_HEADER_LENGTH = 6;

export const assertWellFormed = (condition, message) => {
    if (!condition) {
        throw new AppError(RingErrorCode.MALFORMED_PACKET, message);
    }
};

// ── Integers ──

export const readUint16 = (bytes, offset) => bytes[offset] + bytes[offset + 1] * 0x100;

export const readUint32 = (bytes, offset) =>
    readUint16(bytes, offset) + readUint16(bytes, offset + 2) * 0x10000;

export const encodeUint16 = (value) => [value & 0xff, (value >>> 8) & 0xff];

export const encodeUint32 = (value) => [...encodeUint16(value), ...encodeUint16(value >>> 16)];

export const encodeBcd = (value) => Math.floor(value / 10) * 16 + (value % 10);

// ── Command packets ──

const computeChecksum = (packet) => computeSum(packet.subarray(0, PACKET_LENGTH - 1)) % 256;

export const encodePacket = (opcode, payload = []) => {
    const packet = new Uint8Array(PACKET_LENGTH);
    packet.set([opcode, ...payload]);
    packet[PACKET_LENGTH - 1] = computeChecksum(packet);
    return packet;
};

export const isReplyTo = (request, packet) => (packet[0] & ~ERROR_BIT) === request[0];

export const verifyReplyPacket = (packet) => {
    assertWellFormed(
        packet.length === PACKET_LENGTH && packet[PACKET_LENGTH - 1] === computeChecksum(packet),
        `Packet with opcode ${packet[0]} and length ${packet.length} has an invalid checksum`,
    );
    if (packet[0] & ERROR_BIT) {
        throw new AppError(
            RingErrorCode.REQUEST_REJECTED,
            `Ring rejected opcode ${packet[0] - ERROR_BIT}`,
        );
    }
};

// ── Big-data frames ──

/** CRC-16/MODBUS. */
export const computeCrc16 = (bytes) => {
    let crc = 0xffff;
    for (const byte of bytes) {
        crc ^= byte;
        for (let bit = 0; bit < 8; bit += 1) {
            crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
        }
    }
    return crc;
};

export const encodeFrame = (type, payload) =>
    Uint8Array.from([
        FRAME_MARKER,
        type,
        ...encodeUint16(payload.length),
        ...encodeUint16(computeCrc16(payload)),
        ...payload,
    ]);

/** Returns the complete frames in `fragments`, and ignores an incomplete last frame. */
export const decodeFrames = (fragments) => {
    const bytes = fragments.flatMap((fragment) => [...fragment]);
    const frames = [];
    let offset = 0;
    while (offset + FRAME_HEADER_LENGTH <= bytes.length) {
        const [marker, type] = bytes.slice(offset, offset + 2);
        assertWellFormed(marker === FRAME_MARKER, `Frame at offset ${offset} has no marker`);
        const endOffset = offset + FRAME_HEADER_LENGTH + readUint16(bytes, offset + 2);
        if (endOffset > bytes.length) {
            break;
        }
        const payload = bytes.slice(offset + FRAME_HEADER_LENGTH, endOffset);
        assertWellFormed(
            computeCrc16(payload) === readUint16(bytes, offset + 4),
            `Frame of type ${type} has an invalid CRC`,
        );
        frames.push({ type, payload });
        offset = endOffset;
    }
    return frames;
};

export const isAllowedRequest = ([firstByte, secondByte]) =>
    firstByte === FRAME_MARKER
        ? secondByte === FrameType.SLEEP
        : Object.values(Opcode).includes(firstByte);
