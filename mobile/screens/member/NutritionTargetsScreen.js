import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CardLabel from '../../components/CardLabel';
import HeroCard from '../../components/HeroCard';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { MACRO_COLORS } from '../../components/meals/mealColors';
import MetricValue from '../../components/MetricValue';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import {
    FAT_KCAL_PCT,
    MACROS,
    MIN_DAILY_KCAL,
    PROTEIN_G_PER_KG,
    computeEnergyBudget,
    computeTargets,
} from '../../src/domain/nutrition';
import { CM_PER_INCH, fromKilograms, splitInches } from '../../src/domain/units';
import { useToday } from '../../src/hooks/useClock';
import { useProfile } from '../../src/hooks/useProfile';
import { useUnits } from '../../src/hooks/useSettings';
import { formatNumber } from '../../src/utils/format';
import { formatAmount } from '../../src/utils/mealText';

const TERM_TILES = {
    resting: { icon: 'bed-outline', color: 'sleep' },
    activity: { icon: 'run', color: 'activity' },
    goal: { icon: 'flag-outline', color: 'positive' },
    floor: { icon: 'shield-check-outline', color: 'info' },
};
const MACRO_ICONS = { proteinG: 'egg-outline', carbG: 'barley', fatG: 'water-outline' };

const formatAddend = (value) => `${value < 0 ? '−' : '+'}\u00a0${formatNumber(Math.abs(value))}`;

const FormulaRow = ({ tile, amount, ...rowProps }) => (
    <ListRow
        accessible
        leading={<IconTile size={40} {...tile} />}
        trailing={
            <AppText variant="row" isTabular>
                {amount}
            </AppText>
        }
        {...rowProps}
    />
);

const TargetArithmetic = ({ profile }) => {
    const { t } = useTranslation();
    const today = useToday();
    const units = useUnits();
    const { age, sexConstant, bmr, activityFactor, terms } = computeEnergyBudget(profile, today);
    const targets = computeTargets(profile, today);
    const values = {
        age,
        activityFactor,
        heightCm: profile.heightCm,
        weightKg: formatNumber(profile.weightKg, 2),
        pounds: fromKilograms(profile.weightKg, 'imperial'),
        ...splitInches(Math.round(profile.heightCm / CM_PER_INCH)),
        sexConstant: formatAddend(sexConstant),
        resting: formatNumber(bmr, 2),
        maintenance: formatNumber(terms.resting + terms.activity),
        activity: t(`profile.activityLevels.${profile.activityLevel}.label`),
        goal: t(`profile.goals.${profile.goal}.label`),
        minKcal: formatNumber(MIN_DAILY_KCAL),
        proteinPerKg: PROTEIN_G_PER_KG,
        fatPct: FAT_KCAL_PCT,
    };

    return (
        <>
            <HeroCard style={styles.hero}>
                <CardLabel icon="fire">{t('meals.summary.dailyTarget')}</CardLabel>
                <MetricValue
                    variant="display"
                    value={formatNumber(targets.kcal)}
                    unit={t('common.units.kcal')}
                />
            </HeroCard>
            <RowGroup label={t('meals.nutrients.kcal')}>
                {Object.entries(terms)
                    .filter(([, kcal]) => kcal !== 0)
                    .map(([term, kcal]) => (
                        <FormulaRow
                            key={term}
                            tile={TERM_TILES[term]}
                            title={t(`meals.targets.terms.${term}.title`, values)}
                            subtitle={t(`meals.targets.terms.${term}.text`, values)}
                            amount={term === 'resting' ? formatNumber(kcal) : formatAddend(kcal)}
                        />
                    ))}
            </RowGroup>
            <RowGroup label={t('meals.targets.macros')}>
                {MACROS.map((macro) => (
                    <FormulaRow
                        key={macro}
                        tile={{ icon: MACRO_ICONS[macro], color: MACRO_COLORS[macro] }}
                        title={t(`meals.nutrients.${macro}`)}
                        subtitle={t(`meals.targets.formulas.${macro}`, values)}
                        amount={formatAmount(targets[macro], 'g')}
                    />
                ))}
            </RowGroup>
            {units === 'imperial' && (
                <AppText variant="detail" color="textMedium">
                    {t('meals.targets.conversion', values)}
                </AppText>
            )}
            <AppText variant="detail" color="textMedium">
                {t('meals.targets.note')}
            </AppText>
        </>
    );
};

const NutritionTargetsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { data: profile } = useProfile();

    return (
        <Screen header={<ScreenHeader title={t('meals.targets.title')} />}>
            {profile && <TargetArithmetic profile={profile} />}
            <Button
                variant="secondary"
                title={t('meals.targets.edit')}
                onPress={() => navigation.navigate('EditProfile')}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    hero: { gap: 2 },
});

export default NutritionTargetsScreen;
