import { useTranslation } from 'react-i18next';

import { computeChange, listTrendValues } from '../../src/domain/clientTrends';
import { findWeek } from '../../src/domain/weeklySummary';
import { i18n } from '../../src/i18n';
import { CATEGORY_APPEARANCES, formatAmount, formatDayCount } from '../../src/utils/coachingText';
import { formatNumber, splitDuration } from '../../src/utils/format';
import WeeklyMetricCard from '../WeeklyMetricCard';
import ChangeBadge from './ChangeBadge';

const DETAIL_FIELDS = {
    recovery: ['averageRestingHr', 'averageHrvMs'],
    sleep: ['averageEfficiencyPct'],
    workouts: ['totalMinutes', 'averageRpe'],
    activity: ['averageActiveMinutes'],
};

const formatDetails = (category, values) => {
    if (!values?.dayCount) {
        return i18n.t(values ? 'trainer.client.noDataText' : 'trainer.client.notSentText');
    }
    const details = DETAIL_FIELDS[category]
        .filter((name) => values[name] !== null)
        .map((name) =>
            i18n.t(`trainer.client.details.${name}`, { value: formatNumber(values[name], 1) }),
        );
    return [...details, formatDayCount(category, values.dayCount)].join(' · ');
};

const splitHeadline = (category, value) =>
    category === 'sleep'
        ? splitDuration(value)
        : [[formatNumber(value), category === 'activity' && i18n.t('trainer.client.steps')]];

const SummaryCard = ({ category, summaries, weekStart }) => {
    const { t } = useTranslation();
    const values = findWeek(summaries, weekStart)?.[category];
    const change = computeChange(summaries, category, weekStart);
    const trendValues = listTrendValues(summaries, category, weekStart);
    const headline = trendValues.at(-1);
    const parts = headline === null ? undefined : splitHeadline(category, headline);

    return (
        <WeeklyMetricCard
            {...CATEGORY_APPEARANCES[category]}
            title={t(`coaching.categories.${category}`)}
            badge={change !== null && <ChangeBadge category={category} change={change} />}
            metric={values?.dayCount > 0 && { parts }}
            trendValues={trendValues}
            formatValue={(value) => formatAmount(category, value)}
            details={formatDetails(category, values)}
        />
    );
};

export default SummaryCard;
