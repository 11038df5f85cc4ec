import { StyleSheet, View } from 'react-native';

import { useTheme } from '../src/theme';
import { getTint } from '../src/theme/colors';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ text, icon, color = 'brand', style }) => {
    const { fills } = useTheme();

    return (
        <View style={[styles.badge, { backgroundColor: getTint(fills[color]) }, style]}>
            {icon && <Icon name={icon} size={14} color={color} />}
            <AppText variant="captionStrong" color={color} style={styles.text}>
                {text}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 9,
        paddingVertical: 3,
        borderRadius: 12,
    },
    text: { flexShrink: 1 },
});

export default Badge;
