import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MACROS } from '../../src/domain/nutrition';
import { useThemedStyles } from '../../src/theme';
import { formatNumber } from '../../src/utils/format';
import { formatAmount } from '../../src/utils/mealText';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import ProgressRing from '../ProgressRing';
import { MACRO_COLORS } from './mealColors';

const MacroProgress = ({ macro, eatenG, targetG }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const texts = {
        name: t(`meals.nutrients.${macro}`),
        eaten: formatNumber(eatenG),
        target: formatNumber(targetG),
    };

    return (
        <View accessible aria-label={t('meals.summary.spokenMacro', texts)} style={styles.macro}>
            <View style={styles.line}>
                <AppText variant="detail" color="textMedium">
                    {texts.name}
                </AppText>
                <AppText variant="detail" color="textMedium" isTabular>
                    <AppText variant="detailStrong">{texts.eaten}</AppText>
                    {t('meals.summary.macroTarget', texts)}
                </AppText>
            </View>
            <ProgressBar progress={eatenG / Math.max(1, targetG)} color={MACRO_COLORS[macro]} />
        </View>
    );
};

const DaySummaryCard = ({ eaten, targets }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useThemedStyles(createStyles);
    const remainingKcal = targets.kcal - eaten.kcal;

    return (
        <Card style={styles.card}>
            <View style={styles.progress}>
                <ProgressRing progress={eaten.kcal / targets.kcal} size={116} color="positive">
                    <View accessible>
                        <AppText
                            variant="value"
                            align="center"
                            isTabular
                            maxFontSizeMultiplier={1.1}
                        >
                            {formatNumber(Math.abs(remainingKcal))}
                        </AppText>
                        <AppText
                            variant="label"
                            color="textLow"
                            align="center"
                            maxFontSizeMultiplier={1.1}
                        >
                            {t(remainingKcal < 0 ? 'meals.summary.over' : 'meals.summary.left')}
                        </AppText>
                    </View>
                </ProgressRing>
                <View style={styles.macros}>
                    {MACROS.map((macro) => (
                        <MacroProgress
                            key={macro}
                            macro={macro}
                            eatenG={eaten[macro]}
                            targetG={targets[macro]}
                        />
                    ))}
                </View>
            </View>
            <View style={[styles.line, styles.footer]}>
                <AppText variant="detail" color="textMedium" style={styles.target}>
                    {t('meals.summary.dailyTarget')}{' '}
                    <AppText variant="detailStrong">{formatAmount(targets.kcal, 'kcal')}</AppText>
                </AppText>
                <Button
                    variant="text"
                    isSmall
                    title={t('meals.summary.explain')}
                    onPress={() => navigation.navigate('NutritionTargets')}
                />
            </View>
        </Card>
    );
};

const createStyles = ({ colors }) =>
    StyleSheet.create({
        card: { gap: 14, paddingBottom: 2 },
        progress: { flexDirection: 'row', alignItems: 'center', gap: 16 },
        macros: { flex: 1, gap: 10 },
        macro: { gap: 4 },
        line: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignItems: 'center',
            justifyContent: 'space-between',
        },
        footer: { columnGap: 8, borderTopWidth: 1, borderTopColor: colors.outline },
        target: { flexGrow: 1, flexBasis: 90 },
    });

export default DaySummaryCard;
