import { Buffer } from 'buffer';
import CRC32 from 'crc-32';

import { AppError } from '../../utils/errors';
import { FORMAT_NAME, FORMAT_VERSION, MAX_FILE_MEGABYTES, MAX_LINE_BYTES } from './exportFormat';

const CHUNK_BYTES = 256 * 1024;
const NEWLINE = 0x0a;

export const createDamageError = (reason) =>
    new AppError('export_damaged', `Export file is damaged: ${reason}`);

/** Yields the non-empty lines, and null in place of a line that exceeds MAX_LINE_BYTES. */
async function* readLines(files, { path, byteCount }, onProgress) {
    let remainder = Buffer.alloc(0);
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, byteCount - offset);
        const bytes = Buffer.concat([remainder, await files.readBytes(path, offset, length)]);
        // Splitting at a newline never divides a UTF-8 sequence.
        const splitIndex =
            offset + length === byteCount ? bytes.length : bytes.lastIndexOf(NEWLINE) + 1;
        const lines = bytes.toString('utf8', 0, splitIndex).split('\n');
        yield* lines.map((line) => line.trim()).filter(Boolean);
        remainder = bytes.subarray(splitIndex);
        if (remainder.length > MAX_LINE_BYTES) {
            yield null;
            return;
        }
        onProgress((offset + length) / byteCount);
    }
}

const parseRecord = (line) => {
    try {
        return JSON.parse(line);
    } catch {
        return null;
    }
};

const verifyHeader = (header) => {
    if (header?.format !== FORMAT_NAME) {
        throw new AppError('export_foreign', `First line has no format "${FORMAT_NAME}"`);
    }
    if (header.version > FORMAT_VERSION) {
        throw new AppError('export_newer', `File version exceeds ${FORMAT_VERSION}`);
    }
};

/** Yields the pages of an export file. It throws unless the file ends with a valid checksum. */
export async function* readExportFile(files, file, onProgress) {
    if (file.byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
        throw new AppError('export_oversized', `byteCount ${file.byteCount} exceeds the limit`, {
            maxMegabytes: MAX_FILE_MEGABYTES,
        });
    }
    const lines = readLines(files, file, onProgress);
    const { value: headerLine } = await lines.next();
    verifyHeader(parseRecord(headerLine));

    let checksum = CRC32.str(headerLine);
    for await (const line of lines) {
        const record = parseRecord(line);
        if (record?.table) {
            checksum = CRC32.str(line, checksum);
            yield record;
        } else if (!(await lines.next()).done) {
            throw createDamageError('a line before the last is not a page');
        } else if (record?.checksum === checksum) {
            return;
        } else if (record) {
            throw createDamageError('the checksum differs');
        }
    }
    throw new AppError('export_truncated', 'Export file ends before its checksum line');
}
