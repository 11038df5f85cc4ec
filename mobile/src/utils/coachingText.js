import { SUMMARY_CATEGORIES, addWeeks, getWeekEnd } from '../domain/weeklySummary';
import { i18n } from '../i18n';
import { formatDateRange, formatDuration, formatNumber } from './format';
import { countCodePoints, normalizeText } from './text';

export const CATEGORY_APPEARANCES = {
    sleep: { icon: 'weather-night', color: 'sleep' },
    recovery: { icon: 'heart-pulse', color: 'heart' },
    activity: { icon: 'shoe-print', color: 'activity' },
    workouts: { icon: 'dumbbell', color: 'brand' },
};

const NIGHTLY_CATEGORIES = ['sleep', 'recovery'];

export const formatSpecialty = (specialty) => i18n.t(`coaching.specialties.${specialty}`);

/** The server accepts every ISO 639-1 code, and the app names only those that it offers. */
export const formatLanguages = (codes) =>
    codes.map((code) => i18n.t(`coaching.languages.${code}`, code.toUpperCase())).join(', ');

export const formatRating = ({ rating, ratingCount }) =>
    rating === null
        ? i18n.t('coaching.rating.new')
        : i18n.t('coaching.rating.spoken', { rating: rating.toFixed(1), count: ratingCount });

export const formatSharingCount = (categories) =>
    i18n.t('coaching.own.sharing', { count: categories.length, max: SUMMARY_CATEGORIES.length });

export const formatWeekLabel = (weekStart, currentWeekStart) => {
    const range = formatDateRange(weekStart, getWeekEnd(weekStart));
    if (weekStart === currentWeekStart) {
        return i18n.t('coaching.weeks.current', { range });
    }
    return weekStart === addWeeks(currentWeekStart, -1)
        ? i18n.t('coaching.weeks.previous', { range })
        : range;
};

export const formatDayCount = (category, count) =>
    i18n.t(NIGHTLY_CATEGORIES.includes(category) ? 'coaching.nightCount' : 'coaching.dayCount', {
        count,
    });

/** A category's headline value, or a change of it, without a sign. */
export const formatAmount = (category, value) =>
    category === 'sleep' ? formatDuration(Math.abs(value)) : formatNumber(Math.abs(value));

/** A react-hook-form validator. */
export const createLengthValidator = (max) => (text) => {
    const length = countCodePoints(normalizeText(text));
    return (
        length <= max ||
        i18n.t('coaching.tooLong', { max: formatNumber(max), length: formatNumber(length) })
    );
};
