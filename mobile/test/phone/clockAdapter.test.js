import { clock } from '../../src/adapters/clock';

afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test.each([
    ['Asia/Kathmandu', '2027-01-08T18:20:30.900Z', 345],
    ['America/St_Johns', '2027-01-01T01:00:00.100Z', -210],
    ['Pacific/Kiritimati', '2027-07-08T22:05:00.000Z', 840],
])('getUtcOffset follows a change to %s that only Intl reports', (timeZone, isoTime, expected) => {
    jest.useFakeTimers({ now: Date.parse(isoTime) });
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });

    expect(clock.getUtcOffset()).toBe(expected);
});
