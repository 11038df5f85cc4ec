import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../src/theme';
import AppText from '../AppText';

/** Names a chart's band. `children` stand at the right. */
const UsualRangeLegend = ({ color, min, max, children }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();

    return (
        <View style={styles.row}>
            <View style={styles.legend}>
                <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                <AppText variant="detail" color="textMedium" style={styles.text}>
                    {t('tracking.trend.usualRange', { min, max })}
                </AppText>
            </View>
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 6 },
    legend: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 7 },
    swatch: { width: 14, height: 10, borderRadius: 3, opacity: 0.25 },
    text: { flexShrink: 1 },
});

export default UsualRangeLegend;
