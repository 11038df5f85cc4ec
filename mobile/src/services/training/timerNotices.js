import { findEntryOfSet } from '../../domain/training/draft';
import { listUpcomingTimers } from '../../domain/training/timer';
import { i18n } from '../../i18n';
import { cancelNotice, scheduleNotice } from '../notices/notices';

// iOS keeps at most 64 scheduled notifications per app.
const MAX_NOTICE_COUNT = 32;

const createNotice = (draft, { phase, setId, endsAt }, laterPhaseCount) => {
    const { target, setIds } = findEntryOfSet(draft, setId);
    const values = { name: target.name, number: setIds.indexOf(setId) + 1, total: setIds.length };
    return {
        kind: 'restTimer',
        // Counted from the end, so that a notice keeps its id as earlier phases pass.
        id: `restTimer-${laterPhaseCount}`,
        timestamp: endsAt,
        title: i18n.t(`training.notices.${phase}.title`),
        body: i18n.t(`training.notices.${phase}.body`, values),
        route: { name: 'WorkoutSession' },
    };
};

const listNotices = (draft) => {
    const timers = draft ? listUpcomingTimers(draft) : [];
    return timers
        .slice(0, MAX_NOTICE_COUNT)
        .map((timer, index) => createNotice(draft, timer, timers.length - 1 - index));
};

/**
 * Schedules a notice for the end of every upcoming phase, because no JavaScript runs behind the
 * lock screen. `draft` is null once the workout has ended.
 */
export const updateTimerNotices = async (context, previousDraft, draft) => {
    const [previousNotices, notices] = [previousDraft, draft].map(listNotices);
    if (JSON.stringify(previousNotices) !== JSON.stringify(notices)) {
        await Promise.all([
            ...previousNotices.map(({ id }) => cancelNotice(context, id)),
            ...notices.map((notice) => scheduleNotice(context, notice)),
        ]);
    }
};
