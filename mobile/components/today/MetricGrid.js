import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStepGoal } from '../../src/hooks/useSettings';
import { sizes } from '../../src/theme/tokens';
import { formatNumber, splitDuration } from '../../src/utils/format';
import AppText from '../AppText';
import MiniBars from '../charts/MiniBars';
import MiniLine from '../charts/MiniLine';
import StageStrip from '../charts/StageStrip';
import ProgressBar from '../ProgressBar';
import MetricTile from './MetricTile';

const toParts = (value, ...unit) => (value === null ? null : [[formatNumber(value), ...unit]]);

const MetricGrid = ({ overview, hasRing }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const stepGoal = useStepGoal();
    const { sleepMinutes, restingHr, steps, activeKcal } = overview.summary;

    const getTileProps = (name, parts, routeName) => ({
        parts,
        label: t(`today.tiles.${name}.label`),
        emptyText: t(hasRing ? `today.tiles.${name}.empty` : 'today.pair.title'),
        onPress: () => navigation.navigate(hasRing || parts ? routeName : 'PairRing'),
    });

    return (
        <>
            <View style={styles.row}>
                <MetricTile
                    icon="weather-night"
                    color="sleep"
                    {...getTileProps('sleep', sleepMinutes && splitDuration(sleepMinutes), 'Sleep')}
                >
                    <StageStrip stages={overview.nightStages} />
                </MetricTile>
                <MetricTile
                    icon="heart-pulse"
                    color="heart"
                    {...getTileProps(
                        'restingHr',
                        toParts(restingHr, t('common.units.bpm')),
                        'Heart',
                    )}
                >
                    <MiniLine values={overview.restingHrTrend} color="heart" />
                </MetricTile>
            </View>
            <View style={styles.row}>
                <MetricTile
                    icon="shoe-print"
                    color="activity"
                    {...getTileProps('steps', toParts(steps), 'Activity')}
                >
                    <AppText variant="caption" color="textMedium">
                        {t('today.tiles.steps.progress', {
                            percent: Math.floor((100 * steps) / stepGoal),
                            goal: formatNumber(stepGoal),
                        })}
                    </AppText>
                    <ProgressBar progress={steps / stepGoal} color="activity" />
                </MetricTile>
                <MetricTile
                    icon="fire"
                    color="activity"
                    {...getTileProps(
                        'energy',
                        toParts(activeKcal, t('common.units.kcal')),
                        'Activity',
                    )}
                >
                    <MiniBars values={overview.hourlyKcal} color="activity" gap={2} />
                </MetricTile>
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: sizes.gap },
});

export default MetricGrid;
