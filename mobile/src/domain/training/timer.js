import { SECOND_MS } from '../../utils/dates';
import { findEntryOfSet, getElapsedMs, listEntrySets, listSets } from './draft';
import { markSetDone, updateSet } from './draftEdits';
import { isIntervalExercise } from './exercises';
import { isSetValid, parseSet, toAmount } from './setInput';

/**
 * A timer is its end time, so it stays correct while the app is suspended or closed.
 *
 * @typedef {object} Timer
 * @property {'work' | 'rest'} phase
 * @property {string} setId The set being timed, or the set that follows the rest.
 * @property {number} endsAt
 * @property {number} totalSeconds
 * @property {boolean} [startsNextSet] Whether the set's timer starts when this rest ends.
 */

export const REST_EXTENSION_SECONDS = 15;

const createTimer = (phase, setId, totalSeconds, now) => ({
    phase,
    setId,
    totalSeconds,
    endsAt: now + totalSeconds * SECOND_MS,
});

/** Searches from `entry` onwards, then wraps round to exercises that were passed over. */
const findNextSet = (draft, entry) => {
    const laterEntries = draft.entries.slice(draft.entries.indexOf(entry));
    const laterSets = laterEntries.flatMap((laterEntry) => listEntrySets(draft, laterEntry));
    return [...laterSets, ...listSets(draft)].find(({ isDone }) => !isDone);
};

export const clearTimer = (draft) => ({ ...draft, timer: null });

export const startSetTimer = (draft, setId, now) => {
    const set = draft.sets[setId];
    return isSetValid(set)
        ? { ...draft, timer: createTimer('work', setId, parseSet(set).seconds, now) }
        : clearTimer(draft);
};

/**
 * Marks the set done, opens the next set's exercise and starts the rest before it. Another set's
 * running timer is left alone.
 */
export const completeSet = (draft, setId, now) => {
    const updatedDraft = {
        ...markSetDone(draft, setId),
        activeMs: getElapsedMs(draft, now),
        lastSetAt: now,
    };
    if (draft.timer?.phase === 'work' && draft.timer.setId !== setId) {
        return updatedDraft;
    }
    const entry = findEntryOfSet(draft, setId);
    const nextSet = findNextSet(updatedDraft, entry);
    const { restSec } = entry.target;
    return {
        ...updatedDraft,
        openEntryId: nextSet ? findEntryOfSet(draft, nextSet.id).id : entry.id,
        timer: nextSet && restSec > 0 ? createTimer('rest', nextSet.id, restSec, now) : null,
    };
};

const endWork = (draft, now) => {
    const { setId } = draft.timer;
    if (!isSetValid(draft.sets[setId])) {
        return clearTimer(draft);
    }
    const entry = findEntryOfSet(draft, setId);
    const updatedDraft = completeSet(draft, setId, now);
    const nextSet = listEntrySets(updatedDraft, entry).find(({ isDone }) => !isDone);
    if (!nextSet || !isIntervalExercise(entry.target.exerciseId)) {
        return updatedDraft;
    }
    return updatedDraft.timer
        ? { ...updatedDraft, timer: { ...updatedDraft.timer, startsNextSet: true } }
        : startSetTimer(updatedDraft, nextSet.id, now);
};

const endRest = (draft, now) =>
    draft.timer.startsNextSet ? startSetTimer(draft, draft.timer.setId, now) : clearTimer(draft);

const endPhase = (draft) =>
    (draft.timer.phase === 'work' ? endWork : endRest)(draft, draft.timer.endsAt);

/** Plays through every phase that has ended by `now`. */
export const advanceTimer = (draft, now) =>
    draft.timer && draft.timer.endsAt <= now ? advanceTimer(endPhase(draft), now) : draft;

/** The running timer and those that will follow it without a press. */
export const listUpcomingTimers = (draft) =>
    draft.timer ? [draft.timer, ...listUpcomingTimers(endPhase(draft))] : [];

export const getRemainingSeconds = ({ endsAt, totalSeconds }, now) =>
    Math.min(totalSeconds, Math.max(0, Math.ceil((endsAt - now) / SECOND_MS)));

// A press can arrive just after its phase has ended, so the three controls below check the phase.

export const skipRest = (draft, now) =>
    draft.timer?.phase === 'rest' ? endRest(draft, now) : draft;

export const extendRest = (draft) => {
    const { timer } = draft;
    if (timer?.phase !== 'rest') {
        return draft;
    }
    const totalSeconds = timer.totalSeconds + REST_EXTENSION_SECONDS;
    const endsAt = timer.endsAt + REST_EXTENSION_SECONDS * SECOND_MS;
    return { ...draft, timer: { ...timer, totalSeconds, endsAt } };
};

/** Completes the timed set with the time that has passed. */
export const endSetEarly = (draft, now) => {
    const { timer } = draft;
    if (timer?.phase !== 'work') {
        return draft;
    }
    const seconds = Math.max(1, timer.totalSeconds - getRemainingSeconds(timer, now));
    const amountText = String(toAmount({ seconds }, draft.sets[timer.setId].amountUnit));
    return endWork(updateSet(draft, timer.setId, { amountText }), now);
};
