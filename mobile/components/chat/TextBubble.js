import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../src/theme';
import { LIGHT_COLORS } from '../../src/theme/colors';
import AppText from '../AppText';

const TextBubble = ({ message }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={[styles.bubble, message.isOwn ? styles.own : styles.received]}>
            <AppText selectable style={message.isOwn && styles.ownText}>
                {message.body}
            </AppText>
        </View>
    );
};

const createStyles = ({ colors, isDark }) =>
    StyleSheet.create({
        bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 9, borderRadius: 20 },
        // Deep violet in both appearances: the dark theme's pale brand colour would glare at this size.
        own: { borderBottomRightRadius: 6, backgroundColor: LIGHT_COLORS.brand },
        ownText: { color: LIGHT_COLORS.onBrand },
        received: {
            borderBottomLeftRadius: 6,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
        },
    });

export default TextBubble;
