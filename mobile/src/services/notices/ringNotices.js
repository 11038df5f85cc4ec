import { shallow } from 'zustand/vanilla/shallow';

import { listDailySummaries } from '../../database/dailySummaries';
import { getPairedRing } from '../../database/ring';
import { getSettings, upsertSettings } from '../../database/settings';
import { listSleepSessions } from '../../database/sleep';
import { runTransaction } from '../../database/sql';
import { isBatteryLow } from '../../domain/battery';
import { getSyncOverdueTime, planRingNotices } from '../../domain/ringNotices';
import { i18n } from '../../i18n';
import { getToday } from '../../utils/dates';
import { cancelNotice, scheduleNotice, showNotice } from './notices';

const EMPTY_HISTORY = { recoveryDate: null, isBatteryReported: false };

const ROUTES_BY_KIND = {
    recoveryReady: { name: 'Heart' },
    batteryLow: { name: 'Ring' },
    syncOverdue: { name: 'Ring' },
};

const createNotice = (kind) => ({
    kind,
    id: kind,
    title: i18n.t(`notices.${kind}.title`),
    body: i18n.t(`notices.${kind}.body`),
    route: ROUTES_BY_KIND[kind],
});

const getScoredNight = async (executor, date) => {
    const [{ recoveryScore = null } = {}] = await listDailySummaries(executor, date, date);
    const session = (await listSleepSessions(executor, date)).findLast(
        ({ isInNight }) => isInNight,
    );
    return session && recoveryScore !== null ? { date, end: session.end } : null;
};

/** One transaction reads and stores the history, so concurrent calls show a notice only once. */
const claimDueNotices = ({ adapters: { appState, clock }, database }) =>
    runTransaction(database, async (transaction) => {
        const ring = await getPairedRing(transaction);
        if (!ring) {
            return { ring };
        }
        const { ringNoticeHistory = EMPTY_HISTORY } = await getSettings(transaction);
        const plan = planRingNotices({
            ring,
            scoredNight: await getScoredNight(transaction, getToday(clock)),
            history: ringNoticeHistory,
            now: clock.getTime(),
            utcOffset: clock.getUtcOffset(),
            isAppActive: appState.isActive(),
        });
        if (!shallow(plan.history, ringNoticeHistory)) {
            await upsertSettings(transaction, { ringNoticeHistory: plan.history });
        }
        return { ring, ...plan };
    });

/** Shows, reschedules and removes the ring's notices to match what is stored. */
export const updateRingNotices = async (context) => {
    const { clock } = context.adapters;
    const { ring, isRecoveryDue, isBatteryDue } = await claimDueNotices(context);
    if (!ring) {
        await Promise.all(Object.keys(ROUTES_BY_KIND).map((id) => cancelNotice(context, id)));
        return;
    }
    if (isRecoveryDue) {
        await showNotice(context, createNotice('recoveryReady'));
    }
    if (isBatteryDue) {
        await showNotice(context, createNotice('batteryLow'));
    } else if (!isBatteryLow(ring)) {
        await cancelNotice(context, 'batteryLow');
    }
    // Scheduled in advance, because the cause can be that the system no longer runs the app.
    const timestamp = getSyncOverdueTime(ring, clock.getUtcOffset());
    if (timestamp > clock.getTime()) {
        await cancelNotice(context, 'syncOverdue');
        await scheduleNotice(context, { ...createNotice('syncOverdue'), timestamp });
    }
};
