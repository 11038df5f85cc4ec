import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Chip from './Chip';

/** Selects one of `options`, or several when `value` is an array. */
const ChipSelector = ({ label, options, value, onChange }) => {
    const isMultiple = Array.isArray(value);
    const isSelected = (option) =>
        isMultiple ? value.includes(option.value) : value === option.value;

    const toggleOption = (option) =>
        isSelected(option)
            ? value.filter((item) => item !== option.value)
            : [...value, option.value];

    return (
        <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
            {label && (
                <AppText variant="detailStrong" color="textMedium">
                    {label}
                </AppText>
            )}
            <View style={styles.chips}>
                {options.map((option) => (
                    <Chip
                        key={option.value}
                        role={isMultiple ? 'checkbox' : 'radio'}
                        label={option.label}
                        isSelected={isSelected(option)}
                        onPress={() => onChange(isMultiple ? toggleOption(option) : option.value)}
                    />
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    group: { gap: 2 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

export default ChipSelector;
