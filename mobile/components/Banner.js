import { StyleSheet, View } from 'react-native';

import { useTheme } from '../src/theme';
import { getTint } from '../src/theme/colors';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** `action` holds the props of an optional button. */
const Banner = ({ icon, color = 'warning', title, text, action }) => {
    const { fills } = useTheme();

    return (
        <View
            aria-live="polite"
            style={[styles.banner, { backgroundColor: getTint(fills[color]) }]}
        >
            <Icon name={icon} size={19} color={color} />
            <AppText variant="detail" style={styles.text}>
                {title && <AppText variant="detailStrong">{title} </AppText>}
                {text}
            </AppText>
            {action && <Button variant="text" isSmall {...action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 14,
        borderRadius: 12,
    },
    text: { flex: 1, paddingVertical: 10 },
});

export default Banner;
