import { useTranslation } from 'react-i18next';

import DayHeartRateCard from '../../components/heart/DayHeartRateCard';
import { HEART_METRICS } from '../../components/heart/heartMetrics';
import HeartTrendCard from '../../components/heart/HeartTrendCard';
import MeasurementSheet from '../../components/heart/MeasurementSheet';
import RecoveryCard from '../../components/heart/RecoveryCard';
import RecoveryMethodSheet from '../../components/heart/RecoveryMethodSheet';
import ScoreInputs from '../../components/heart/ScoreInputs';
import IconButton from '../../components/IconButton';
import ScreenHeader from '../../components/ScreenHeader';
import PairRingHero from '../../components/today/PairRingHero';
import DayScreen from '../../components/tracking/DayScreen';
import { useRing } from '../../src/hooks/useRing';
import { useSheet } from '../../src/hooks/useSheet';
import { useHeartDay } from '../../src/hooks/useTracking';
import { ADVICE_COLORS } from '../../src/utils/recoveryText';

const HeartContent = ({ onMeasure, ...cardProps }) => {
    const { data: ring } = useRing();
    const { details } = cardProps;
    const { recovery, summary } = details;
    const isScored = recovery.status === 'scored';

    return (
        <>
            {ring === null && !isScored ? <PairRingHero /> : <RecoveryCard {...cardProps} />}
            {isScored && <ScoreInputs recovery={recovery} summary={summary} />}
            <DayHeartRateCard details={details} onMeasure={onMeasure} />
            {HEART_METRICS.map((metric) => (
                <HeartTrendCard key={metric.name} metric={metric} {...cardProps} />
            ))}
        </>
    );
};

const HeartScreen = () => {
    const { t } = useTranslation();
    const day = useHeartDay();
    const methodSheet = useSheet();
    const measurementSheet = useSheet();

    const getRecoveryMark = ({ advice, recoveryScore }) =>
        advice && {
            color: ADVICE_COLORS[advice],
            label: `${t('today.recovery')} ${recoveryScore}`,
        };

    const header = (
        <ScreenHeader
            title={t('tracking.recovery.title')}
            trailing={
                <IconButton
                    icon="information-outline"
                    color="textMedium"
                    label={t('tracking.method.title')}
                    onPress={methodSheet.open}
                />
            }
        />
    );

    return (
        <>
            <DayScreen header={header} day={day} getMark={getRecoveryMark}>
                {day.details && (
                    <HeartContent
                        details={day.details}
                        onSelectDate={day.selectDate}
                        onMeasure={measurementSheet.open}
                    />
                )}
            </DayScreen>
            <RecoveryMethodSheet {...methodSheet.props} />
            <MeasurementSheet {...measurementSheet.props} />
        </>
    );
};

export default HeartScreen;
