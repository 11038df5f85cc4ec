import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme, useThemedStyles } from '../src/theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Icon from './Icon';

const TextField = ({
    label,
    icon,
    unit,
    hint,
    error,
    isInvalid = Boolean(error),
    onBlur,
    style,
    ...inputProps
}) => {
    const { colors, isDark } = useTheme();
    const styles = useThemedStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    const handleBlur = () => {
        setIsFocused(false);
        onBlur?.();
    };

    return (
        <View style={[styles.field, style]}>
            {label && (
                <AppText variant="detailStrong" color="textMedium">
                    {label}
                </AppText>
            )}
            <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
                {icon && <Icon name={icon} color="textLow" />}
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.textLow}
                    cursorColor={colors.brand}
                    keyboardAppearance={isDark ? 'dark' : 'light'}
                    maxFontSizeMultiplier={2}
                    // iOS number pads have no return key, and get a Done button from this.
                    returnKeyType={inputProps.multiline ? undefined : 'done'}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={[styles.input, inputProps.multiline && styles.multiline]}
                    {...inputProps}
                />
                {unit && <AppText color="textMedium">{unit}</AppText>}
            </View>
            <FieldError message={error} />
            {hint && !error && (
                <AppText variant="detail" color="textLow">
                    {hint}
                </AppText>
            )}
        </View>
    );
};

const createStyles = ({ colors, fonts, sizes }) =>
    StyleSheet.create({
        field: { gap: 6 },
        box: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: 8,
            paddingHorizontal: 14,
            borderRadius: sizes.controlRadius,
            borderWidth: 1.5,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        focused: { borderColor: colors.brand },
        invalid: { borderColor: colors.danger },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: 49,
            paddingHorizontal: 0,
            paddingVertical: 12,
            fontFamily: fonts.medium,
            fontSize: 16,
            color: colors.textHigh,
        },
        multiline: { minHeight: 104, textAlignVertical: 'top' },
    });

export default TextField;
