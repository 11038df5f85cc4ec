import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme, useThemedStyles } from '../../src/theme';
import { MISSING_VALUE } from '../../src/utils/format';
import { setColumns } from './setColumns';

const SetInput = ({ label, isInvalid, onBlur, ...inputProps }) => {
    const { colors, isDark } = useTheme();
    const styles = useThemedStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    return (
        <TextInput
            aria-label={label}
            placeholder={MISSING_VALUE}
            placeholderTextColor={colors.textLow}
            cursorColor={colors.brand}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            returnKeyType="done"
            selectTextOnFocus
            maxLength={8}
            maxFontSizeMultiplier={1.2}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
                setIsFocused(false);
                onBlur?.();
            }}
            style={[
                setColumns.input,
                styles.input,
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
            {...inputProps}
        />
    );
};

const createStyles = ({ colors, fonts, sizes }) =>
    StyleSheet.create({
        input: {
            minHeight: sizes.touchTarget,
            padding: 0,
            borderRadius: 11,
            borderWidth: 1.5,
            borderColor: 'transparent',
            backgroundColor: colors.surfaceVariant,
            fontFamily: fonts.semiBold,
            fontSize: 16,
            textAlign: 'center',
            color: colors.textHigh,
        },
        focused: { borderColor: colors.brand },
        invalid: { borderColor: colors.danger },
    });

export default SetInput;
