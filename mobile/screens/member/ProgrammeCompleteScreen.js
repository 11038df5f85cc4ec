import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import StatRow from '../../components/StatRow';
import StatusScreen from '../../components/StatusScreen';
import { useEnrollmentSummary } from '../../src/hooks/useTraining';
import { formatNumber, splitDuration } from '../../src/utils/format';

const ProgrammeCompleteScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { data: summary } = useEnrollmentSummary(route.params.enrollmentId);

    return (
        <StatusScreen
            icon="trophy"
            title={t('training.complete.title')}
            text={summary && t('training.complete.text', { title: summary.programme.title })}
            primaryAction={{
                title: t('training.complete.action'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Train' }),
            }}
        >
            {summary && (
                <Card style={styles.stats}>
                    <StatRow
                        stats={[
                            {
                                label: t('training.stats.workouts'),
                                value: summary.workoutCount,
                                unit: `/ ${summary.programme.days.length}`,
                            },
                            {
                                label: t('training.stats.time'),
                                parts: splitDuration(summary.durationMin),
                            },
                            {
                                label: t('training.stats.sets'),
                                value: formatNumber(summary.setCount),
                            },
                        ]}
                    />
                </Card>
            )}
        </StatusScreen>
    );
};

const styles = StyleSheet.create({
    stats: { paddingHorizontal: 4 },
});

export default ProgrammeCompleteScreen;
