import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBatteryLow } from '../../src/domain/battery';
import { useRing } from '../../src/hooks/useRing';
import { useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import ProgressRing from '../ProgressRing';
import Touchable from '../Touchable';

const BatteryButton = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);
    const { data: ring } = useRing();

    if (!ring) {
        return null;
    }

    return (
        <Touchable
            aria-label={t('ring.batteryLabel', { value: ring.batteryPct })}
            onPress={() => navigation.navigate('Ring')}
            style={styles.target}
        >
            <View style={styles.pill}>
                <ProgressRing
                    progress={ring.batteryPct / 100}
                    size={16}
                    thickness={3}
                    color={isBatteryLow(ring) ? 'danger' : 'positive'}
                />
                <AppText variant="detailStrong" color="textMedium" maxFontSizeMultiplier={1.3}>
                    {t('common.percent', { value: ring.batteryPct })}
                </AppText>
            </View>
        </Touchable>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        target: { justifyContent: 'center' },
        pill: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: 6,
            paddingHorizontal: 10,
            paddingVertical: 6,
            borderRadius: 18,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
        },
    });

export default BatteryButton;
