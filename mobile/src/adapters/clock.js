export const clock = {
    getTime: () => Date.now(),
    getUtcOffset: () => 0 - new Date().getTimezoneOffset(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
