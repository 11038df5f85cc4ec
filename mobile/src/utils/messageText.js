import { i18n } from '../i18n';
import { countDaysBetween } from './dates';
import { formatDate } from './format';

const RELATIVE_DAY_KEYS = ['common.time.today', 'common.time.yesterday'];

/** The body, after the name of the kind for a check-in or a programme. */
export const formatMessageText = ({ kind, body }) =>
    kind === 'text' ? body : [i18n.t(`chat.kinds.${kind}`), body].filter(Boolean).join(' · ');

export const formatMessageDate = (date, today) => {
    const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(date, today)];
    if (relativeDayKey) {
        return i18n.t(relativeDayKey);
    }
    return date.slice(0, 4) === today.slice(0, 4)
        ? formatDate(date)
        : formatDate(date, 'D MMM YYYY');
};
