import { HOUR_MS, MINUTES_PER_DAY, MINUTE_MS, getMinuteOfDay } from '../utils/dates';
import { isBatteryLow } from './battery';

const QUIET_START_MINUTE = 22 * 60;
const QUIET_END_MINUTE = 7 * 60;
const SYNC_OVERDUE_MS = 48 * HOUR_MS;
// A night is scored while it still grows, so the score is final only some time after its end.
const MIN_AWAKE_MS = 30 * MINUTE_MS;
// Well above the low threshold, around which a reading fluctuates.
const RECHARGED_PCT = 30;

/** Returns `timestamp`, or the end of the quiet hours in which it lies. */
const skipQuietHours = (timestamp, utcOffset) => {
    const minute = getMinuteOfDay(timestamp, utcOffset);
    const isQuiet = minute >= QUIET_START_MINUTE || minute < QUIET_END_MINUTE;
    const remainingMinutes = (QUIET_END_MINUTE - minute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    return isQuiet ? timestamp + remainingMinutes * MINUTE_MS : timestamp;
};

export const getSyncOverdueTime = ({ lastSyncAt, pairedAt }, utcOffset) =>
    skipQuietHours((lastSyncAt ?? pairedAt) + SYNC_OVERDUE_MS, utcOffset);

/**
 * Decides which notices are due, once per score and once per discharge. `scoredNight` has the
 * `date` and `end` of today's night, or is null. `history` is the one that the last call returned.
 */
export const planRingNotices = ({ ring, scoredNight, history, now, utcOffset, isAppActive }) => {
    const isDaytime = skipQuietHours(now, utcOffset) === now;
    const isScoreNew = scoredNight !== null && scoredNight.date !== history.recoveryDate;
    const isScoreSeen = isScoreNew && isAppActive;
    const isRecoveryDue =
        isScoreNew &&
        !isAppActive &&
        isDaytime &&
        ring.lastSyncAt - scoredNight.end >= MIN_AWAKE_MS;
    const isBatteryDue = isBatteryLow(ring) && isDaytime && !history.isBatteryReported;
    return {
        isRecoveryDue,
        isBatteryDue,
        history: {
            recoveryDate: isRecoveryDue || isScoreSeen ? scoredNight.date : history.recoveryDate,
            isBatteryReported:
                isBatteryDue || (history.isBatteryReported && ring.batteryPct < RECHARGED_PCT),
        },
    };
};
