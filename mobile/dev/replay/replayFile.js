import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const DAILY_LOG_TYPES = ['heartRate', 'hrv', 'steps'];

const REPLY_SCHEMA = {
    type: 'object',
    required: ['logType', 'packets'],
    properties: {
        logType: { enum: [...DAILY_LOG_TYPES, 'sleep'] },
        daysAgo: { type: 'integer', minimum: 0 },
        packets: {
            type: 'array',
            items: { type: 'string', pattern: '^\\s*([0-9a-fA-F]{2}[\\s:]*)*$' },
        },
    },
    if: { required: ['logType'], properties: { logType: { enum: DAILY_LOG_TYPES } } },
    then: { required: ['daysAgo'] },
};

const SYNC_SCHEMA = {
    type: 'object',
    required: ['syncedAt', 'replies'],
    properties: {
        syncedAt: { type: 'string', format: 'date-time' },
        replies: { type: 'array', items: REPLY_SCHEMA },
    },
};

const FILE_SCHEMA = {
    type: 'object',
    required: ['syncs'],
    properties: { syncs: { type: 'array', minItems: 1, items: SYNC_SCHEMA } },
};

const decodeHex = (text) => Buffer.from(text.replace(/[\s:]/g, ''), 'hex');

/** Returns the file's syncs with decoded packets. The error of an invalid file names the field. */
export const parseReplayFile = (json) => {
    const file = JSON.parse(json);
    const ajv = addFormats(new Ajv());
    if (!ajv.validate(FILE_SCHEMA, file)) {
        throw new Error(ajv.errorsText(ajv.errors, { dataVar: 'file' }));
    }
    return file.syncs.map(({ syncedAt, replies }) => ({
        syncedAt,
        replies: replies.map((reply) => ({ ...reply, packets: reply.packets.map(decodeHex) })),
    }));
};
