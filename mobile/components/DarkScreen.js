import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

import { ThemeProvider } from '../src/theme';
import GlowBackground from './GlowBackground';
import Screen from './Screen';

/** A `Screen` that is dark, with the violet glow, in both appearances. */
const DarkScreen = ({ glowCenterY, ...screenProps }) => {
    const isFocused = useIsFocused();

    return (
        <ThemeProvider name="dark">
            {isFocused && <StatusBar barStyle="light-content" />}
            <Screen background={<GlowBackground centerY={glowCenterY} />} {...screenProps} />
        </ThemeProvider>
    );
};

export default DarkScreen;
