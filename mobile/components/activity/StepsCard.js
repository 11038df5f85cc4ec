import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStepGoal } from '../../src/hooks/useSettings';
import { formatNumber } from '../../src/utils/format';
import AppText from '../AppText';
import BarChart from '../charts/BarChart';
import Icon from '../Icon';
import ProgressRing from '../ProgressRing';
import Touchable from '../Touchable';
import { formatHour, formatReading } from '../tracking/chartProps';
import MetricCard from '../tracking/MetricCard';
import { formatStepTick, formatSteps } from './stepText';

// A bar is centred on its index, so its hour begins half a slot earlier.
const HOUR_AXIS = {
    domain: [-0.5, 23.5],
    ticks: [0, 6, 12, 18, 24].map((hour) => ({ value: hour - 0.5, label: formatHour(hour) })),
};

const createHourBar = ({ hour, steps }) => ({ hour, y: steps, isMuted: steps === 0 });

const formatTooltip = ({ hour, y }) =>
    formatReading(y, formatSteps, `${formatHour(hour)}–${formatHour(hour + 1)}`);

const StepsCard = ({ steps, hours, onEditGoal }) => {
    const { t } = useTranslation();
    const stepGoal = useStepGoal();
    const peak = hours.reduce((max, hour) => (hour.steps > max.steps ? hour : max));
    const goalText = t('tracking.activity.goal', { goal: formatNumber(stepGoal) });
    const progressText =
        steps >= stepGoal
            ? t('tracking.activity.reached')
            : t('tracking.activity.remaining', { steps: formatNumber(stepGoal - steps) });

    return (
        <MetricCard
            label={t('tracking.activity.steps')}
            metric={{ variant: 'display', value: formatNumber(steps) }}
            detail={
                <Touchable
                    aria-label={`${progressText}, ${goalText}, ${t('tracking.stepGoal.edit')}`}
                    onPress={onEditGoal}
                    style={styles.goal}
                >
                    <AppText variant="detail" color="textMedium">
                        {progressText} ·
                    </AppText>
                    <View style={styles.link}>
                        <AppText variant="detailStrong" color="brand">
                            {goalText}
                        </AppText>
                        <Icon name="pencil-outline" size={14} color="brand" />
                    </View>
                </Touchable>
            }
            trailing={
                <ProgressRing progress={steps / stepGoal} size={76} thickness={8} color="activity">
                    <AppText variant="button" maxFontSizeMultiplier={1}>
                        {t('common.percent', { value: Math.floor((100 * steps) / stepGoal) })}
                    </AppText>
                </ProgressRing>
            }
        >
            <BarChart
                color="activity"
                bars={hours.map(createHourBar)}
                xAxis={HOUR_AXIS}
                formatY={formatStepTick}
                formatTooltip={formatTooltip}
                summary={t('tracking.activity.hourlySummary', {
                    count: steps,
                    peakSteps: formatSteps(peak.steps ?? 0),
                    time: formatHour(peak.hour),
                })}
            />
        </MetricCard>
    );
};

const styles = StyleSheet.create({
    // The touch target extends over the number above it.
    goal: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, marginTop: -26, paddingTop: 26 },
    link: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});

export default StepsCard;
