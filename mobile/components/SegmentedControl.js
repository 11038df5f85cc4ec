import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const SegmentedControl = ({ label, options, value, onChange }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View role="radiogroup" aria-label={label} style={styles.control}>
            <View style={styles.track} />
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.segment, isSelected && styles.selected]}>
                            <AppText
                                variant="detailStrong"
                                color={isSelected ? 'textHigh' : 'textMedium'}
                                align="center"
                            >
                                {option.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

const createStyles = ({ colors, isDark }) =>
    StyleSheet.create({
        control: { flexDirection: 'row', paddingHorizontal: 3 },
        // The track is lower than the touch targets that it holds.
        track: {
            position: 'absolute',
            top: 4,
            bottom: 4,
            left: 0,
            right: 0,
            borderRadius: 12,
            backgroundColor: colors.surfaceVariant,
        },
        target: { flexGrow: 1, justifyContent: 'center', paddingVertical: 7 },
        segment: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: 10 },
        selected: { backgroundColor: isDark ? colors.background : colors.surface },
    });

export default SegmentedControl;
