import { buildThreadRows } from '../../src/domain/messages';
import { formatMessageDate } from '../../src/utils/messageText';

const CONNECTION = { otherParty: { id: 'other' }, otherReadSeq: 1 };

const buildRows = (entries, utcOffset = 0) => {
    const messages = entries.map(([senderId, time], index) => ({
        seq: index + 1,
        senderId,
        sentAt: Date.parse(`2027-01-07T${time}Z`),
    }));
    return buildThreadRows({ messages, outboxMessages: [] }, CONNECTION, utcOffset);
};

test('starts a date heading at local midnight', () => {
    const rows = buildRows(
        [
            ['other', '21:00'],
            ['other', '22:59'],
            ['other', '23:00'],
        ],
        60,
    );

    expect(rows.map(({ dateHeading }) => dateHeading)).toEqual(['2027-01-07', null, '2027-01-08']);
});

test('groups consecutive messages that are under two minutes apart', () => {
    const rows = buildRows([
        ['other', '09:00'],
        ['other', '09:01'],
        ['other', '09:03'],
    ]);

    expect(rows.map(({ hasFooter }) => hasFooter)).toEqual([false, true, true]);
});

test('keeps the footer of a read message that a sent one follows', () => {
    const rows = buildRows([
        ['own', '09:00'],
        ['own', '09:00'],
    ]);

    expect(rows).toMatchObject([
        { message: { status: 'read' }, hasFooter: true },
        { message: { status: 'sent' }, hasFooter: true },
    ]);
});

test.each([
    ['2027-01-08', 'Today'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-04', 'Mon 4 Jan'],
    ['2026-12-30', '30 Dec 2026'],
])('formats %s as %s', (date, expectedText) => {
    expect(formatMessageDate(date, '2027-01-08')).toBe(expectedText);
});
