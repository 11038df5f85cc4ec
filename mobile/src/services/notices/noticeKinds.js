/**
 * Each kind has a switch in the account's settings and its own Android channel.
 * A time-critical notice interrupts, and is scheduled to the second where the system allows it.
 */
export const NOTICE_KINDS = {
    recoveryReady: { roles: ['member'], isOnByDefault: true, isTimeCritical: false },
    batteryLow: { roles: ['member'], isOnByDefault: true, isTimeCritical: false },
    syncOverdue: { roles: ['member'], isOnByDefault: true, isTimeCritical: false },
    coaching: { roles: ['member', 'trainer'], isOnByDefault: true, isTimeCritical: false },
    restTimer: { roles: ['member'], isOnByDefault: true, isTimeCritical: true },
    workoutReminder: { roles: ['member'], isOnByDefault: false, isTimeCritical: false },
};

export const getNoticeSettingName = (kind) => `notices.${kind}`;

export const isKindEnabled = (settings, kind) =>
    settings[getNoticeSettingName(kind)] ?? NOTICE_KINDS[kind].isOnByDefault;
