import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayStatus } from '../../src/domain/training/enrollment';
import { DAYS_PER_WEEK, getWeekNumber } from '../../src/domain/training/programme';
import { useThemedStyles } from '../../src/theme';
import { clampValue } from '../../src/utils/math';
import AppText from '../AppText';
import Icon from '../Icon';

const STATUS_ICONS = {
    done: { name: 'check-bold', color: 'background' },
    next: { name: 'play', color: 'onBrand' },
    skipped: { name: 'skip-next', color: 'textMedium' },
};

/** Shows up to `maxWeekCount` weeks around the current one, inside a `HeroCard`. */
const ProgrammeGrid = ({ enrollment, maxWeekCount = Infinity }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const { programme, currentDay, outcomes } = enrollment;
    const weekCount = Math.min(maxWeekCount, programme.weeks);
    const firstWeek = clampValue(getWeekNumber(currentDay) - 1, 1, programme.weeks - weekCount + 1);
    const doneCount = outcomes.filter(({ status }) => status === 'done').length;

    const renderDay = (dayIndex) => {
        const status = getDayStatus(enrollment, dayIndex);
        return (
            <View key={dayIndex} style={[styles.cell, styles[status]]}>
                {STATUS_ICONS[status] && <Icon size={16} {...STATUS_ICONS[status]} />}
            </View>
        );
    };

    return (
        <View
            accessible
            role="img"
            aria-label={t('training.programme.progress', {
                doneCount,
                count: programme.days.length,
            })}
            style={styles.grid}
        >
            {Array.from({ length: weekCount }, (_, index) => firstWeek + index).map((number) => (
                <View key={number} style={styles.week}>
                    <AppText
                        variant="label"
                        color="textMedium"
                        maxFontSizeMultiplier={1}
                        style={styles.label}
                    >
                        {t('training.weekShort', { number })}
                    </AppText>
                    {Array.from({ length: DAYS_PER_WEEK }, (_, offset) =>
                        renderDay((number - 1) * DAYS_PER_WEEK + offset),
                    )}
                </View>
            ))}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        grid: { gap: 6 },
        week: { flexDirection: 'row', alignItems: 'center', gap: 5 },
        label: { width: 30 },
        cell: {
            flex: 1,
            height: 28,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: 8,
        },
        rest: { borderWidth: 1, borderColor: colors.outline },
        upcoming: { backgroundColor: `${colors.textHigh}47` },
        skipped: { backgroundColor: colors.surfaceVariant },
        next: { backgroundColor: colors.brand },
        done: { backgroundColor: colors.positive },
    });

export default ProgrammeGrid;
