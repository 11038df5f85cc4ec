import moment from 'moment';

import { fromKilograms, getWeightUnit } from '../domain/units';
import { i18n } from '../i18n';
import { MINUTE_MS, MINUTES_PER_DAY } from './dates';
import { roundToDecimals } from './math';

export const MISSING_VALUE = '–';

const NO_BREAK_SPACE = '\u00A0';

const numberFormat = new Intl.NumberFormat(i18n.language);

export const formatNumber = (value, decimalCount = 0) =>
    // Adding 0 turns -0 into 0.
    numberFormat.format(roundToDecimals(value, decimalCount) + 0);

export const formatWeight = (weightKg, units) =>
    `${formatNumber(fromKilograms(weightKg, units), 2)}${NO_BREAK_SPACE}${i18n.t(`common.units.${getWeightUnit(units)}`)}`;

export const formatDate = (date, pattern = 'ddd D MMM') => moment.utc(date).format(pattern);

/** '4–10 Jan', or '28 Dec – 3 Jan' across months. */
export const formatDateRange = (firstDate, lastDate) =>
    moment.utc(firstDate).isSame(moment.utc(lastDate), 'month')
        ? `${formatDate(firstDate, 'D')}–${formatDate(lastDate, 'D MMM')}`
        : `${formatDate(firstDate, 'D MMM')} – ${formatDate(lastDate, 'D MMM')}`;

export const formatTime = (timestamp, utcOffset) =>
    moment.utc(timestamp + utcOffset * MINUTE_MS).format('HH:mm');

/** Returns the [value, unit] pairs of a duration, such as [['7', 'h'], ['09', 'm']]. */
export const splitDuration = (minutes) => {
    const hourCount = Math.floor(Math.round(minutes) / 60);
    const minuteText = String(Math.round(minutes) % 60);
    const minuteUnit = i18n.t('common.units.minuteSymbol');
    if (hourCount === 0) {
        return [[minuteText, minuteUnit]];
    }
    return [
        [String(hourCount), i18n.t('common.units.hourSymbol')],
        [minuteText.padStart(2, '0'), minuteUnit],
    ];
};

export const formatDuration = (minutes) =>
    splitDuration(minutes)
        .map((part) => part.join(''))
        .join(' ');

export const formatRelativeTime = (timestamp, now) => {
    const minutes = Math.floor((now - timestamp) / MINUTE_MS);
    if (minutes < 1) {
        return i18n.t('common.time.justNow');
    }
    if (minutes < 60) {
        return i18n.t('common.time.minutesAgo', { count: minutes });
    }
    if (minutes < MINUTES_PER_DAY) {
        return i18n.t('common.time.hoursAgo', { count: Math.floor(minutes / 60) });
    }
    return i18n.t('common.time.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
};

export const getFirstName = (displayName) => displayName.split(' ')[0];

/** Looks `error.code` up in `<namespace>.errors`, then in `common.errors`. */
export const formatError = (error, namespace = 'common') =>
    i18n.t(
        [
            `${namespace}.errors.${error.code}`,
            `common.errors.${error.code}`,
            'common.errors.unknown',
        ],
        error.details,
    );
