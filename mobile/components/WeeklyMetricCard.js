import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import CardLabel from './CardLabel';
import MiniBars from './charts/MiniBars';
import MetricValue from './MetricValue';

/**
 * A week's value beside `trendValues`, one per week, which are drawn as bars unless `chart` is
 * given. `metric` holds the props of `MetricValue`; without it the card says "No data".
 */
const WeeklyMetricCard = ({
    icon,
    color,
    title,
    badge,
    metric,
    trendValues,
    formatValue,
    chart,
    details,
    onPress,
}) => {
    const { t } = useTranslation();
    const trendLabel = t('trainer.client.trend', {
        category: title,
        count: trendValues.length,
        values: trendValues
            .map((value) => (value === null ? t('coaching.noData') : formatValue(value)))
            .join(', '),
    });

    return (
        <Card onPress={onPress} style={styles.card}>
            <View style={styles.header}>
                <CardLabel icon={icon} iconColor={color}>
                    {title}
                </CardLabel>
                {badge}
            </View>
            <View style={styles.body}>
                {metric ? (
                    <MetricValue variant="title" style={styles.headline} {...metric} />
                ) : (
                    <AppText variant="heading" color="textMedium" style={styles.headline}>
                        {t('coaching.noData')}
                    </AppText>
                )}
                <View accessible role="img" aria-label={trendLabel} style={styles.trend}>
                    {chart ?? (
                        <MiniBars
                            values={trendValues}
                            color={color}
                            height={46}
                            gap={5}
                            highlightedIndex={trendValues.length - 1}
                        />
                    )}
                </View>
            </View>
            <AppText variant="detail" color="textMedium">
                {details}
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

export default WeeklyMetricCard;
