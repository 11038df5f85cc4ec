import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GOOD_EFFICIENCY_PCT } from '../../src/domain/sleepDetail';
import { formatDuration, splitDuration } from '../../src/utils/format';
import AppText from '../AppText';
import Badge from '../Badge';
import StageTimeline from '../charts/StageTimeline';
import { createTimeAxis, formatTimelineRange, formatTimelineTime } from '../tracking/chartProps';
import MetricCard from '../tracking/MetricCard';
import StageTotals from './StageTotals';

const NightCard = ({ night, summary }) => {
    const { t } = useTranslation();
    const { sleepMinutes, efficiencyPct } = summary;
    const { timeline } = night;

    return (
        <MetricCard
            label={t('tracking.sleep.timeAsleep')}
            metric={{ variant: 'display', parts: splitDuration(sleepMinutes) }}
            trailing={
                <View style={styles.facts}>
                    <Badge
                        text={t('tracking.sleep.efficiency', { value: efficiencyPct })}
                        color={efficiencyPct >= GOOD_EFFICIENCY_PCT ? 'positive' : 'warning'}
                    />
                    {night.windows.map((window) => (
                        <AppText key={window.start} variant="detail" color="textMedium">
                            {formatTimelineRange(timeline, window)}
                        </AppText>
                    ))}
                </View>
            }
        >
            <StageTimeline
                stages={night.stages}
                xAxis={createTimeAxis(timeline)}
                summary={t('tracking.sleep.stageSummary', {
                    start: formatTimelineTime(timeline, night.start),
                    end: formatTimelineTime(timeline, night.end),
                    duration: formatDuration(sleepMinutes),
                })}
                formatTooltip={(segment) =>
                    `${t(`tracking.stages.${segment.stage}`)} · ${formatTimelineRange(timeline, segment)}`
                }
            />
            <StageTotals totals={night.stageTotals} />
        </MetricCard>
    );
};

const styles = StyleSheet.create({
    facts: { alignItems: 'flex-end', gap: 6 },
});

export default NightCard;
