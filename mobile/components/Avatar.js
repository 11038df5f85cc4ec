import { Image, StyleSheet, View } from 'react-native';

import { useTheme } from '../src/theme';
import { getTint } from '../src/theme/colors';
import { computeSum } from '../src/utils/math';
import AppText from './AppText';

const NAME_COLORS = ['brand', 'info', 'positive', 'warning', 'danger'];

const getNameColor = (name) =>
    NAME_COLORS[
        computeSum([...name].map((character) => character.codePointAt(0))) % NAME_COLORS.length
    ];

const formatInitials = (name) =>
    name
        .split(' ')
        .slice(0, 2)
        .map((word) => [...word][0])
        .join('')
        .toUpperCase();

/** The initials stay visible while the photo loads, and when it cannot be loaded. */
const Avatar = ({ name, photoUrl, size = 44, color = getNameColor(name) }) => {
    const { fills } = useTheme();
    const circleStyle = {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: getTint(fills[color]),
    };

    return (
        <View aria-hidden style={[styles.circle, circleStyle]}>
            <AppText
                variant="button"
                color={color}
                allowFontScaling={false}
                style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
            >
                {formatInitials(name)}
            </AppText>
            {photoUrl && <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} />}
        </View>
    );
};

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default Avatar;
