import { i18n } from '../i18n';
import { formatDuration } from './format';

export const ADVICE_COLORS = { trainHard: 'positive', asPlanned: 'warning', takeItEasy: 'danger' };

/** One sentence that explains a scored recovery. */
export const formatRecoveryReason = ({ reason, sleepMinutes, hrvChangePct, restingHrChangePct }) =>
    i18n.t(`today.reasons.${reason}`, {
        sleep: formatDuration(sleepMinutes),
        hrvPct: Math.round(Math.abs(hrvChangePct)),
        restingHrPct: Math.round(Math.abs(restingHrChangePct)),
    });
