import { useTranslation } from 'react-i18next';

import { useRing } from '../../src/hooks/useRing';
import { DAY_MS, HOUR_MS } from '../../src/utils/dates';
import { formatNumber } from '../../src/utils/format';
import Button from '../Button';
import HeartRateCard from '../tracking/HeartRateCard';

const DayHeartRateCard = ({ details, onMeasure }) => {
    const { t } = useTranslation();
    const { data: ring } = useRing();
    const { heartSeries, timeline, date, today } = details;
    const dayLengthMs = timeline ? timeline.end - timeline.start : DAY_MS;

    return (
        <HeartRateCard
            label={t('tracking.heartRate.title')}
            series={heartSeries}
            timeline={timeline}
            emptyText={t('tracking.heartRate.empty')}
            footnote={
                dayLengthMs !== DAY_MS &&
                t('tracking.heartRate.clockChange', {
                    hours: formatNumber(dayLengthMs / HOUR_MS, 2),
                })
            }
            trailing={
                ring &&
                date === today && (
                    <Button
                        isSmall
                        variant="secondary"
                        title={t('tracking.measure.action')}
                        onPress={onMeasure}
                    />
                )
            }
        />
    );
};

export default DayHeartRateCard;
