import { StyleSheet, View } from 'react-native';

import { useTheme } from '../src/theme';
import { getTint } from '../src/theme/colors';
import Icon from './Icon';

/** A tinted square around `icon`, or around `children` such as an illustration. */
const IconTile = ({ icon, color = 'brand', size = 44, children }) => {
    const { fills } = useTheme();
    const tileStyle = {
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: getTint(fills[color]),
    };

    return (
        <View style={[styles.tile, tileStyle]}>
            {children ?? <Icon name={icon} size={size / 2} color={color} />}
        </View>
    );
};

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});

export default IconTile;
