import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BACKFILL_WEEK_COUNT } from '../../src/domain/sharing';
import { addWeeks } from '../../src/domain/weeklySummary';
import { useCurrentWeekStart, useWeeklySummary } from '../../src/hooks/useSummaries';
import { useThemedStyles } from '../../src/theme';
import { formatDayCount } from '../../src/utils/coachingText';
import { formatNumber, splitDuration } from '../../src/utils/format';
import AppText from '../AppText';
import CardLabel from '../CardLabel';
import IconTile from '../IconTile';
import StatRow from '../StatRow';
import WeekNavigator from './WeekNavigator';

/** Shows every field of the uploaded object, so that no value is sent unseen. */
const CategoryPreview = ({ category, values: { dayCount, ...fields } }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const units = {
        averageEfficiencyPct: '%',
        averageRestingHr: t('common.units.bpm'),
        averageHrvMs: t('common.units.ms'),
        averageActiveMinutes: t('common.units.min'),
    };
    const splitValue = (name, value) =>
        name === 'averageMinutes' ? splitDuration(value) : [[formatNumber(value, 1), units[name]]];
    const stats = Object.entries(fields).map(([name, value]) => ({
        label: t(`coaching.sharing.stats.${name}`),
        parts: value === null ? undefined : splitValue(name, value),
    }));
    const coverage = dayCount > 0 ? formatDayCount(category, dayCount) : t('coaching.noData');

    return (
        <View style={styles.category}>
            <AppText variant="captionStrong" color="textMedium">
                {`${t(`coaching.categories.${category}`)} · ${coverage}`}
            </AppText>
            {dayCount > 0 && <StatRow stats={stats} />}
        </View>
    );
};

const SharePreview = ({ categories, trainerName }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const currentWeekStart = useCurrentWeekStart();
    const [weekStart, setWeekStart] = useState(currentWeekStart);
    const { data: summary } = useWeeklySummary(weekStart);

    return (
        <View style={styles.preview}>
            <CardLabel>{t('coaching.sharing.preview')}</CardLabel>
            {categories.length === 0 ? (
                <View style={styles.empty}>
                    <IconTile icon="lock-outline" size={52} />
                    <AppText color="textMedium" align="center">
                        {t('coaching.sharing.nothing', { name: trainerName })}
                    </AppText>
                </View>
            ) : (
                <WeekNavigator
                    weekStart={weekStart}
                    firstWeekStart={addWeeks(currentWeekStart, -BACKFILL_WEEK_COUNT)}
                    lastWeekStart={currentWeekStart}
                    onChange={setWeekStart}
                />
            )}
            {summary &&
                categories.map((category) => (
                    <CategoryPreview
                        key={category}
                        category={category}
                        values={summary[category]}
                    />
                ))}
            {categories.length > 0 && weekStart === currentWeekStart && (
                <AppText variant="caption" color="textLow">
                    {t('coaching.sharing.currentWeekNote')}
                </AppText>
            )}
        </View>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        preview: {
            gap: 6,
            padding: 14,
            borderRadius: sizes.cardRadius,
            backgroundColor: colors.background,
        },
        empty: { alignItems: 'center', gap: 12, padding: 16 },
        category: {
            gap: 4,
            paddingTop: 8,
            paddingBottom: 2,
            borderTopWidth: 1,
            borderTopColor: colors.outline,
        },
    });

export default SharePreview;
