import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeChange, listTrendValues } from '../../src/domain/clientTrends';
import { findWeek } from '../../src/domain/weeklySummary';
import { i18n } from '../../src/i18n';
import { CATEGORY_APPEARANCES, formatAmount, formatDayCount } from '../../src/utils/coachingText';
import { formatNumber, splitDuration } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CardLabel from '../CardLabel';
import MiniBars from '../charts/MiniBars';
import MetricValue from '../MetricValue';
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
    const { icon, color } = CATEGORY_APPEARANCES[category];
    const title = t(`coaching.categories.${category}`);
    const values = findWeek(summaries, weekStart)?.[category];
    const change = computeChange(summaries, category, weekStart);
    const trendValues = listTrendValues(summaries, category, weekStart);
    const headline = trendValues.at(-1);
    const trendLabel = t('trainer.client.trend', {
        category: title,
        count: trendValues.length,
        values: trendValues
            .map((value) => (value === null ? t('coaching.noData') : formatAmount(category, value)))
            .join(', '),
    });

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <CardLabel icon={icon} iconColor={color}>
                    {title}
                </CardLabel>
                {change !== null && <ChangeBadge category={category} change={change} />}
            </View>
            <View style={styles.body}>
                {values?.dayCount > 0 ? (
                    <MetricValue
                        variant="title"
                        parts={headline === null ? undefined : splitHeadline(category, headline)}
                        style={styles.headline}
                    />
                ) : (
                    <AppText variant="heading" color="textMedium" style={styles.headline}>
                        {t('coaching.noData')}
                    </AppText>
                )}
                <View accessible role="img" aria-label={trendLabel} style={styles.trend}>
                    <MiniBars
                        values={trendValues}
                        color={color}
                        height={46}
                        gap={5}
                        highlightedIndex={trendValues.length - 1}
                    />
                </View>
            </View>
            <AppText variant="detail" color="textMedium">
                {formatDetails(category, values)}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 6 },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: 22,
    },
    body: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    headline: { flex: 1 },
    trend: { width: '39%' },
});

export default SummaryCard;
