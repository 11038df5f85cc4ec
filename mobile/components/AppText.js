import { Text } from 'react-native';

import { useTheme } from '../src/theme';

const LARGE_FONT_SIZE = 20;

/** `variant` names a typography token and `color` a colour token. */
const AppText = ({ variant = 'body', color = 'textHigh', align, isTabular, style, ...props }) => {
    const { colors, typography } = useTheme();
    const textStyle = {
        ...typography[variant],
        color: colors[color],
        textAlign: align,
        fontVariant: isTabular ? ['tabular-nums'] : undefined,
    };

    return (
        <Text
            maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
            style={[textStyle, style]}
            {...props}
        />
    );
};

export default AppText;
