import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';

import { useTheme } from '../src/theme';

const Icon = ({ name, size = 22, color = 'textHigh', style }) => {
    const { colors } = useTheme();

    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={colors[color]}
            style={style}
        />
    );
};

export default Icon;
