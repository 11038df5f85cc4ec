import { getSettings } from '../../database/settings';
import { i18n } from '../../i18n';
import { reportError } from '../crashReports';
import { savePreferences } from '../preferences';
import { invalidateQueries } from '../queryInvalidation';
import { saveSettings } from '../settings';
import { NOTICE_KINDS, getNoticeSettingName, isKindEnabled } from './noticeKinds';

/**
 * @typedef {object} Notice
 * @property {keyof typeof NOTICE_KINDS} kind
 * @property {string} id A notice replaces the earlier one with the same id.
 * @property {string} title Appears on the lock screen, like `body`, so it holds no health value.
 * @property {string} body
 * @property {{name: string, params?: object}} route The screen that a press opens.
 */

const queuesByAdapter = new WeakMap();

/** Keeps call order, so that a cancellation cannot overtake its notice. Never rejects. */
const enqueueOperation = (context, operation) => {
    const { notifications } = context.adapters;
    const result = Promise.resolve(queuesByAdapter.get(notifications))
        .then(() => operation(notifications))
        .catch((error) => reportError(context, error));
    queuesByAdapter.set(notifications, result);
    return result;
};

const isNoticeEnabled = async ({ database }, kind) =>
    isKindEnabled(await getSettings(database), kind);

const enqueueNotice = (context, notice, deliverNotification) =>
    enqueueOperation(context, async () => {
        const isSignedOut = context.sessionStore.getState().status === 'signedOut';
        if (!isSignedOut && (await isNoticeEnabled(context, notice.kind))) {
            await deliverNotification({
                ...notice,
                channelName: i18n.t(`notices.kinds.${notice.kind}.title`),
                isTimeCritical: NOTICE_KINDS[notice.kind].isTimeCritical,
            });
        }
    });

/** @param {Notice} notice */
export const showNotice = (context, notice) =>
    enqueueNotice(context, notice, context.adapters.notifications.showNotification);

/** Removes the notice, whether it is scheduled or already shown. */
export const cancelNotice = (context, id) =>
    enqueueOperation(context, (notifications) => notifications.cancelNotification(id));

/**
 * A `timestamp` that is not in the future only cancels the earlier notice with that id.
 *
 * @param {Notice & {timestamp: number}} notice
 */
export const scheduleNotice = (context, notice) =>
    notice.timestamp > context.adapters.clock.getTime()
        ? enqueueNotice(context, notice, context.adapters.notifications.scheduleNotification)
        : cancelNotice(context, notice.id);

export const cancelAllNotices = (context) =>
    enqueueOperation(context, (notifications) => notifications.cancelAllNotifications());

/** @returns {Promise<'granted' | 'denied' | 'undetermined'>} */
export const getNoticePermission = async ({ adapters, preferencesStore }) => {
    if (await adapters.notifications.hasPermission()) {
        return 'granted';
    }
    // Android reports a permission that was never requested as denied.
    return preferencesStore.getState().hasRequestedNoticePermission ? 'denied' : 'undetermined';
};

/** Shows the system's prompt once per install. Resolves whether notices are permitted. */
export const requestNoticePermission = async (context) => {
    const { appState, notifications } = context.adapters;
    const permission = await getNoticePermission(context);
    if (permission !== 'undetermined' || !appState.isActive()) {
        return permission === 'granted';
    }
    await savePreferences(context, { hasRequestedNoticePermission: true });
    const isGranted = await notifications.requestPermission();
    await invalidateQueries(context, 'noticeAccess');
    return isGranted;
};

export const setNoticeEnabled = async (context, { kind, isEnabled }) => {
    // Requested first, because saving the setting schedules the kind's notices.
    if (isEnabled) {
        await requestNoticePermission(context);
    }
    await saveSettings(context, { [getNoticeSettingName(kind)]: isEnabled });
    if (!isEnabled) {
        await enqueueOperation(context, (notifications) => notifications.cancelScheduledKind(kind));
    }
};
