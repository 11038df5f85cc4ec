import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme, useThemedStyles } from '../../src/theme';
import { formatDuration } from '../../src/utils/format';
import AppText from '../AppText';

const StageTotals = ({ totals }) => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useThemedStyles(createStyles);

    return (
        <View style={styles.row}>
            {totals.map(({ stage, minutes, sharePct }) => (
                <View key={stage} accessible style={styles.total}>
                    <View style={styles.name}>
                        <View style={[styles.dot, { backgroundColor: colors[stage] }]} />
                        <AppText variant="caption" color="textMedium">
                            {t(`tracking.stages.${stage}`)}
                        </AppText>
                    </View>
                    <AppText variant="row">{formatDuration(minutes)}</AppText>
                    <AppText variant="caption" color="textLow">
                        {t('common.percent', { value: sharePct })}
                    </AppText>
                </View>
            ))}
        </View>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        row: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            gap: 8,
            paddingTop: 12,
            borderTopWidth: 1,
            borderTopColor: colors.outline,
        },
        total: { flexGrow: 1, gap: 1 },
        name: { flexDirection: 'row', alignItems: 'center', gap: 5 },
        dot: { width: 7, height: 7, borderRadius: 4 },
    });

export default StageTotals;
