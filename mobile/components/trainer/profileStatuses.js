export const STATUS_APPEARANCES = {
    incomplete: { icon: 'account-edit-outline', color: 'brand' },
    pending: { icon: 'clock-outline', color: 'warning' },
    verified: { icon: 'check-decagram', color: 'info' },
    rejected: { icon: 'alert-circle-outline', color: 'danger' },
    expired: { icon: 'calendar-alert', color: 'danger' },
};
