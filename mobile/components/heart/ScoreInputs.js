import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BASE_SCORE, SLEEP_TARGET_MINUTES } from '../../src/domain/recovery';
import { formatNumber, splitDuration } from '../../src/utils/format';
import AppText from '../AppText';
import Badge from '../Badge';
import ListRow from '../ListRow';
import MetricValue from '../MetricValue';
import RowGroup from '../RowGroup';
import { HEART_METRICS } from './heartMetrics';

const describePoints = (points) => {
    if (points === 0) {
        return { text: '0', color: 'textMedium' };
    }
    return points > 0
        ? { text: `+${points}`, color: 'positive' }
        : { text: `−${-points}`, color: 'danger' };
};

const InputRow = ({ title, subtitle, parts, points }) => {
    const { t } = useTranslation();
    const badgeProps = describePoints(points);
    const pointsText = t('tracking.inputs.points', {
        value: badgeProps.text,
        count: Math.abs(points),
    });

    return (
        <ListRow
            accessible
            role="group"
            aria-label={[title, parts?.flat().join(' '), subtitle, pointsText]
                .filter(Boolean)
                .join(', ')}
            title={title}
            subtitle={subtitle}
            trailing={
                <>
                    {parts && <MetricValue variant="heading" parts={parts} />}
                    <Badge {...badgeProps} style={styles.points} />
                </>
            }
        />
    );
};

const ScoreInputs = ({ recovery, summary }) => {
    const { t } = useTranslation();
    const { points, baseline } = recovery;

    const describeHeartInput = ({ field, unitKey }) => {
        if (summary[field] === null) {
            return { subtitle: t('tracking.inputs.missing') };
        }
        const unit = t(unitKey);
        return {
            parts: [[formatNumber(summary[field]), unit]],
            subtitle:
                baseline[field] === null
                    ? t('tracking.inputs.noBaseline')
                    : t('tracking.inputs.usual', { value: formatNumber(baseline[field]), unit }),
        };
    };

    return (
        <>
            <View style={styles.header}>
                <AppText role="heading" variant="label" color="textLow" style={styles.title}>
                    {t('tracking.inputs.title')}
                </AppText>
                <AppText variant="caption" color="textMedium">
                    {t('tracking.inputs.base', { value: BASE_SCORE })}
                </AppText>
            </View>
            <RowGroup>
                <InputRow
                    title={t('common.tabs.Sleep')}
                    subtitle={t('tracking.inputs.sleepTarget', {
                        hours: SLEEP_TARGET_MINUTES / 60,
                    })}
                    parts={splitDuration(summary.sleepMinutes)}
                    points={points.sleep}
                />
                {HEART_METRICS.map((metric) => (
                    <InputRow
                        key={metric.name}
                        title={t(`tracking.${metric.name}.title`)}
                        points={points[metric.name]}
                        {...describeHeartInput(metric)}
                    />
                ))}
                {points.clamp !== 0 && (
                    <InputRow
                        title={t('tracking.inputs.clamp.title')}
                        subtitle={t('tracking.inputs.clamp.text')}
                        points={points.clamp}
                    />
                )}
            </RowGroup>
        </>
    );
};

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 2 },
    title: { flex: 1 },
    points: { minWidth: 42, justifyContent: 'center' },
});

export default ScoreInputs;
