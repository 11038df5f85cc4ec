import { CALIBRATION_NIGHTS } from '../domain/recovery';
import { i18n } from '../i18n';
import { MISSING_VALUE, formatDuration } from './format';

export const ADVICE_COLORS = { trainHard: 'positive', asPlanned: 'warning', takeItEasy: 'danger' };

/** One sentence that explains a scored recovery. */
export const formatRecoveryReason = ({ reason, sleepMinutes, hrvChangePct, restingHrChangePct }) =>
    i18n.t(`today.reasons.${reason}`, {
        sleep: formatDuration(sleepMinutes),
        hrvPct: Math.round(Math.abs(hrvChangePct)),
        restingHrPct: Math.round(Math.abs(restingHrChangePct)),
    });

/** Returns the progress, colour and texts of the recovery ring for each status. */
export const describeRecovery = (t, recovery) => {
    if (recovery.status === 'calibrating') {
        const { nightCount } = recovery;
        return {
            progress: nightCount / CALIBRATION_NIGHTS,
            color: 'brand',
            value: nightCount,
            caption: t('today.calibrating.caption', { count: nightCount }),
            title: t('today.calibrating.title', { nightCount, total: CALIBRATION_NIGHTS }),
            text: t('today.calibrating.text', { count: CALIBRATION_NIGHTS - nightCount }),
        };
    }
    if (recovery.status === 'noNight') {
        return {
            progress: 0,
            value: MISSING_VALUE,
            caption: t('today.recovery'),
            title: t('today.noNight.title'),
            text: t('today.noNight.text'),
        };
    }
    return {
        progress: recovery.score / 100,
        color: ADVICE_COLORS[recovery.advice],
        value: recovery.score,
        caption: t('today.recovery'),
        title: t(`today.advice.${recovery.advice}`),
        text: formatRecoveryReason(recovery),
    };
};
