import { StyleSheet, TextInput, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import AppText from './AppText';

export const CODE_LENGTH = 6;

/** One transparent input lies over the boxes, so that paste and code autofill work. */
const CodeInput = ({ label, value, isInvalid, onChange }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.row}>
            {Array.from({ length: CODE_LENGTH }, (_, index) => (
                <View
                    key={index}
                    aria-hidden
                    style={[
                        styles.box,
                        index === value.length && styles.active,
                        isInvalid && styles.invalid,
                    ]}
                >
                    <AppText variant="value">{value[index]}</AppText>
                </View>
            ))}
            <TextInput
                aria-label={label}
                value={value}
                onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
                autoFocus
                autoComplete="one-time-code"
                inputMode="numeric"
                caretHidden
                style={[StyleSheet.absoluteFill, styles.input]}
            />
        </View>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        row: { flexDirection: 'row', gap: 8 },
        box: {
            flex: 1,
            minHeight: 60,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: sizes.controlRadius,
            borderWidth: 1.5,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
        active: { borderColor: colors.brand },
        invalid: { borderColor: colors.danger },
        // iOS sends no touches to a view with an opacity of 0.01 or less.
        input: { opacity: 0.02, color: 'transparent' },
    });

export default CodeInput;
