import { useTranslation } from 'react-i18next';

import {
    AS_PLANNED_SCORE,
    BASELINE_DAYS,
    BASE_SCORE,
    CALIBRATION_NIGHTS,
    TRAIN_HARD_SCORE,
} from '../../src/domain/recovery';
import { ADVICE_COLORS } from '../../src/utils/recoveryText';
import AppText from '../AppText';
import Badge from '../Badge';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import TopicList from '../TopicList';

const TOPICS = [
    { name: 'sleep', icon: 'weather-night', color: 'sleep' },
    { name: 'hrv', icon: 'sine-wave', color: 'info' },
    { name: 'restingHr', icon: 'heart-pulse', color: 'heart' },
    { name: 'usual', icon: 'chart-bell-curve', color: 'brand' },
];

const SCORE_RANGES = {
    trainHard: [TRAIN_HARD_SCORE, 100],
    asPlanned: [AS_PLANNED_SCORE, TRAIN_HARD_SCORE - 1],
    takeItEasy: [0, AS_PLANNED_SCORE - 1],
};

const RecoveryMethodSheet = (sheetProps) => {
    const { t } = useTranslation();

    return (
        <BottomSheet
            title={t('tracking.method.title')}
            text={t('tracking.method.text', { baseScore: BASE_SCORE })}
            {...sheetProps}
        >
            <Banner
                icon="information-outline"
                color="info"
                title={t('tracking.method.disclaimer.title')}
                text={t('tracking.method.disclaimer.text')}
            />
            <TopicList
                isPlain
                textKey="tracking.method"
                textValues={{ baselineDays: BASELINE_DAYS, calibrationNights: CALIBRATION_NIGHTS }}
                topics={TOPICS}
            />
            <RowGroup label={t('tracking.method.advice')}>
                {Object.entries(SCORE_RANGES).map(([advice, range]) => (
                    <ListRow
                        key={advice}
                        title={t(`today.advice.${advice}`)}
                        trailing={<Badge text={range.join('–')} color={ADVICE_COLORS[advice]} />}
                    />
                ))}
            </RowGroup>
            <AppText variant="detail" color="textMedium">
                {t('tracking.method.elevatedRestingHr')}
            </AppText>
        </BottomSheet>
    );
};

export default RecoveryMethodSheet;
