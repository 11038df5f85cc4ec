import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../src/theme';
import { sizes } from '../src/theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
    primary: { background: 'brand', foreground: 'onBrand' },
    secondary: { background: 'surfaceVariant', foreground: 'textHigh' },
    danger: { background: 'danger', foreground: 'onBrand' },
    text: { foreground: 'brand' },
    dangerText: { foreground: 'danger' },
};

const Button = ({
    title,
    icon,
    variant = 'primary',
    isSmall = false,
    isLoading = false,
    onPress,
    style,
    ...props
}) => {
    const { colors } = useTheme();
    const { background, foreground } = VARIANTS[variant];

    return (
        <Touchable
            aria-label={title}
            aria-busy={isLoading}
            onPress={isLoading ? undefined : onPress}
            style={[
                styles.button,
                isSmall ? styles.small : styles.regular,
                background ? { backgroundColor: colors[background] } : styles.unfilled,
                style,
            ]}
            {...props}
        >
            {isLoading && <ActivityIndicator color={colors[foreground]} />}
            {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
            <AppText
                variant={isSmall ? 'row' : 'button'}
                color={foreground}
                align="center"
                style={styles.title}
            >
                {title}
            </AppText>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingVertical: 6,
    },
    regular: {
        minHeight: sizes.controlHeight,
        borderRadius: sizes.controlRadius,
        paddingHorizontal: 20,
    },
    small: { borderRadius: 12, paddingHorizontal: 16 },
    unfilled: { paddingHorizontal: 0 },
    title: { flexShrink: 1 },
});

export default Button;
