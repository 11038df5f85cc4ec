import { i18n } from '../../src/i18n';
import { formatNumber } from '../../src/utils/format';

export const formatSteps = (count) =>
    i18n.t('tracking.activity.stepCount', { count, value: formatNumber(count) });

// Hermes on iOS lacks the compact notation of Intl.NumberFormat.
export const formatStepTick = (steps) =>
    steps < 1000
        ? formatNumber(steps)
        : i18n.t('tracking.activity.thousands', { value: formatNumber(steps / 1000, 1) });
