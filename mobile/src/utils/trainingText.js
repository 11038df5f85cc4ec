import { LONG_SET_SECONDS } from '../domain/training/exercises';
import { fromKilograms, getWeightUnit } from '../domain/units';
import { i18n } from '../i18n';
import { formatNumber } from './format';

export const padTwoDigits = (value) => String(value).padStart(2, '0');

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

export const formatWeightUnit = (units) => i18n.t(`common.units.${getWeightUnit(units)}`);

export const formatLoad = (weightKg, units) =>
    `${formatNumber(fromKilograms(weightKg, units), 2)} ${formatWeightUnit(units)}`;

/** '1:24', or '1:02:08' from an hour on. */
export const formatClock = (totalSeconds) => {
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = padTwoDigits(Math.floor(totalSeconds) % 60);
    return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

const formatSeconds = (seconds) =>
    seconds < LONG_SET_SECONDS
        ? i18n.t('training.seconds', { value: seconds })
        : i18n.t('training.minutes', { value: formatNumber(seconds / 60, 1) });

/** '4 × 8', '3 × 45 s', or '20 min' for a single timed set. */
export const formatTarget = ({ sets, reps, seconds }) =>
    seconds && sets === 1 ? formatSeconds(seconds) : `${sets} × ${reps ?? formatSeconds(seconds)}`;

export const formatTargetWithRest = (target) =>
    joinDetails(
        formatTarget(target),
        target.sets > 1 &&
            target.restSec > 0 &&
            i18n.t('training.rest', { time: formatClock(target.restSec) }),
    );

/** '60 kg × 8', '12 reps' or '45 s'. */
export const formatSet = ({ weightKg, reps, seconds }, units) => {
    if (weightKg) {
        return `${formatLoad(weightKg, units)} × ${reps ?? formatSeconds(seconds)}`;
    }
    return reps ? i18n.t('training.reps', { count: reps }) : formatSeconds(seconds);
};

export const formatMuscles = (muscles) =>
    muscles.map((muscle) => i18n.t(`training.muscles.${muscle}`)).join(', ');

/** A stat for `StatRow`. A bodyweight workout has no volume, which shows as a gap. */
export const describeVolume = (volumeKg, units) => ({
    label: i18n.t('training.stats.volume'),
    ...(volumeKg > 0 && {
        value: formatNumber(fromKilograms(volumeKg, units)),
        unit: formatWeightUnit(units),
    }),
});
