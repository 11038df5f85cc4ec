import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../src/theme';
import AppText from './AppText';
import MetricValue from './MetricValue';

/** Equal columns with dividers. A stat has a `label` and the props of `MetricValue`. */
const StatRow = ({ stats }) => {
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.row}>
            {stats.map(({ label, ...valueProps }, index) => (
                <View key={label} accessible style={[styles.stat, index > 0 && styles.divider]}>
                    <MetricValue variant="heading" align="center" {...valueProps} />
                    <AppText
                        variant="label"
                        color="textLow"
                        align="center"
                        maxFontSizeMultiplier={1.3}
                    >
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: { flexDirection: 'row' },
        stat: {
            flex: 1,
            alignItems: 'center',
            justifyContent: 'space-between',
            gap: 2,
            paddingHorizontal: 2,
        },
        divider: { borderLeftWidth: 1, borderLeftColor: colors.outline },
    });

export default StatRow;
