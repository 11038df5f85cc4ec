import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../../src/i18n';
import { CATEGORY_APPEARANCES } from '../../src/utils/coachingText';
import { MINUTE_MS } from '../../src/utils/dates';
import { formatDuration, formatNumber, formatTime } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import CardLabel from '../CardLabel';
import ProgressBar from '../ProgressBar';

/** `countUnit` selects the noun of the day counts. */
const DISPLAY_BY_COMPARISON = {
    lateBedtime: {
        ...CATEGORY_APPEARANCES.sleep,
        countUnit: 'days',
        formatThreshold: (minute) => formatTime(minute * MINUTE_MS, 0),
    },
    shortSleep: {
        ...CATEGORY_APPEARANCES.workouts,
        countUnit: 'workoutDays',
        formatThreshold: formatDuration,
    },
    workoutDay: { ...CATEGORY_APPEARANCES.recovery, countUnit: 'days' },
    highSteps: {
        ...CATEGORY_APPEARANCES.activity,
        countUnit: 'days',
        formatThreshold: formatNumber,
    },
};

const formatMean = (outcomeField, mean) =>
    outcomeField === 'sleepMinutes' ? formatDuration(mean) : formatNumber(mean, 1);

const formatDifference = ({ outcomeField, difference }) =>
    outcomeField === 'sleepMinutes'
        ? formatDuration(Math.abs(difference))
        : i18n.t('review.points', { count: Math.abs(difference) });

const EffectDetails = ({ name, effect }) => {
    const { t } = useTranslation();
    const { color, countUnit, formatThreshold } = DISPLAY_BY_COMPARISON[name];
    const textKey = `review.findings.${name}`;
    const maxMean = Math.max(effect.exposed.mean, effect.unexposed.mean);

    return (
        <>
            <AppText role="heading" variant="heading">
                {t(`${textKey}.${effect.difference > 0 ? 'higher' : 'lower'}`, {
                    amount: formatDifference(effect),
                })}
            </AppText>
            {['exposed', 'unexposed'].map((groupName) => (
                <View key={groupName} accessible style={styles.group}>
                    <View style={styles.groupHeader}>
                        <AppText variant="detail" color="textMedium" style={styles.groupLabel}>
                            <AppText variant="detailStrong">
                                {t(`${textKey}.${groupName}`, {
                                    threshold: formatThreshold?.(effect.threshold),
                                })}
                            </AppText>
                            {' · '}
                            {t(`review.findings.${countUnit}.total`, {
                                count: effect[groupName].dayCount,
                            })}
                        </AppText>
                        <AppText variant="section" isTabular>
                            {formatMean(effect.outcomeField, effect[groupName].mean)}
                        </AppText>
                    </View>
                    <ProgressBar
                        progress={effect[groupName].mean / maxMean}
                        color={groupName === 'exposed' ? color : 'textLow'}
                    />
                </View>
            ))}
            <AppText variant="detail" color="textMedium">
                {t(`${textKey}.caveat`)}
            </AppText>
        </>
    );
};

const EvidenceStatus = ({ name, status, dayCount, missingDayCount }) => {
    const { t } = useTranslation();
    const { color, countUnit } = DISPLAY_BY_COMPARISON[name];
    const texts = {
        total: t(`review.findings.${countUnit}.total`, { count: dayCount }),
        missing: t(`review.findings.${countUnit}.missing`, { count: missingDayCount }),
        requirement: t(`review.findings.${name}.requirement`),
    };

    return (
        <>
            <AppText role="heading" variant="section">
                {t(`review.findings.${status}.title`, texts)}
            </AppText>
            {missingDayCount > 0 && (
                <ProgressBar progress={dayCount / (dayCount + missingDayCount)} color={color} />
            )}
            <AppText variant="detail" color="textMedium">
                {t(`review.findings.${status}.text`, texts)}
            </AppText>
        </>
    );
};

const FindingCard = ({ result }) => {
    const { t } = useTranslation();
    const { icon, color } = DISPLAY_BY_COMPARISON[result.name];

    return (
        <Card style={styles.card}>
            <CardLabel icon={icon} iconColor={color}>
                {t(`review.findings.${result.name}.title`)}
            </CardLabel>
            {result.effect ? <EffectDetails {...result} /> : <EvidenceStatus {...result} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 10 },
    group: { gap: 5 },
    groupHeader: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    groupLabel: { flex: 1 },
});

export default FindingCard;
