import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDayNumber } from '../../src/domain/training/programme';
import { useThemedStyles } from '../../src/theme';
import { formatDayPosition } from '../../src/utils/programmeText';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const STATUS_APPEARANCES = {
    rest: { icon: 'plus', color: 'textLow' },
    workout: { icon: 'dumbbell', color: 'onBrand' },
    invalid: { icon: 'alert-circle-outline', color: 'onBrand' },
};

/** `day` is undefined for a rest day. */
const DayCell = ({ dayIndex, day, isInvalid, onPress }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const workoutStatus = isInvalid ? 'invalid' : 'workout';
    const status = day ? workoutStatus : 'rest';
    const { icon, color } = STATUS_APPEARANCES[status];

    return (
        <Touchable
            aria-label={`${formatDayPosition(dayIndex)}, ${day?.title ?? t('training.today.restDay')}`}
            onPress={() => onPress(dayIndex)}
            style={styles.target}
        >
            <View style={[styles.cell, styles[status]]}>
                <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
                    {getDayNumber(dayIndex)}
                </AppText>
                <Icon name={icon} size={17} color={color} />
            </View>
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        // Seven columns cannot each be 44 dp wide on a 320 dp screen.
        target: { flex: 1, minWidth: 0, paddingHorizontal: 2.5 },
        cell: {
            alignItems: 'center',
            gap: 1,
            paddingVertical: 6,
            borderRadius: 11,
            borderWidth: 1,
        },
        rest: { borderColor: colors.outline, backgroundColor: colors.background },
        workout: { borderColor: colors.brand, backgroundColor: colors.brand },
        invalid: { borderColor: colors.danger, backgroundColor: colors.danger },
    });

// The builder renders up to 84 cells at every keystroke.
export default memo(DayCell);
