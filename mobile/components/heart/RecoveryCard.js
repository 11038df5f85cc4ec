import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHORT_TREND_DAYS, listTrendDays } from '../../src/domain/trends';
import { formatDate, formatNumber } from '../../src/utils/format';
import { ADVICE_COLORS, describeRecovery } from '../../src/utils/recoveryText';
import AppText from '../AppText';
import Card from '../Card';
import BarChart from '../charts/BarChart';
import { createDayChartProps } from '../tracking/chartProps';
import RecoveryRing from './RecoveryRing';

const SCORE_AXIS = { domain: [0, 100], ticks: [] };

/** Today's texts promise a score, which a past day will not get. */
const describeDay = (t, { recovery, date, today }) =>
    date === today || recovery.status === 'scored'
        ? describeRecovery(t, recovery)
        : {
              progress: 0,
              title: t('tracking.recovery.past.title'),
              text: t(`tracking.recovery.past.${recovery.status}`),
          };

const RecoveryCard = ({ details, onSelectDate }) => {
    const { t } = useTranslation();
    const { progress, color, value, caption, title, text } = describeDay(t, details);
    const bars = listTrendDays(details, SHORT_TREND_DAYS).map(
        ({ date, recoveryScore = null, advice }) => ({
            date,
            y: recoveryScore,
            label: formatDate(date, 'dd')[0],
            color: ADVICE_COLORS[advice],
            isMuted: date !== details.date,
        }),
    );
    const scores = bars
        .filter(({ y }) => y !== null)
        .map(({ date, y }) => `${formatDate(date, 'dddd')} ${y}`);
    const hasScores = scores.length > 0;
    const reason = (
        <AppText variant="detail" color="textMedium">
            {text}
        </AppText>
    );

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <RecoveryRing
                    size={104}
                    progress={progress}
                    color={color}
                    value={value}
                    caption={details.recovery.status === 'calibrating' ? caption : undefined}
                />
                <View style={styles.advice}>
                    <AppText role="heading" variant="button" color={color}>
                        {title}
                    </AppText>
                    {hasScores ? (
                        <BarChart
                            height={82}
                            bars={bars}
                            yAxis={SCORE_AXIS}
                            summary={t('tracking.recovery.summary', { scores: scores.join(', ') })}
                            {...createDayChartProps(formatNumber, onSelectDate)}
                        />
                    ) : (
                        reason
                    )}
                </View>
            </View>
            {hasScores && reason}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
    advice: { flex: 1, gap: 2 },
});

export default RecoveryCard;
