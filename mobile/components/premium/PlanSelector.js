import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../src/theme';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import SelectionMark from '../SelectionMark';

const MONTHS_PER_YEAR = 12;

const PlanSelector = ({ plans, selectedPlan, onSelect }) => {
    const { t } = useTranslation();
    const styles = useThemedStyles(createStyles);
    const formatMonthlyPrice = ({ price, currency }) =>
        t('premium.monthlyPrice', {
            price: price / MONTHS_PER_YEAR,
            formatParams: { price: { currency } },
        });

    return (
        <View role="radiogroup" aria-label={t('premium.planLabel')} style={styles.group}>
            {plans.map((plan) => (
                <Card
                    key={plan.id}
                    role="radio"
                    aria-checked={plan === selectedPlan}
                    onPress={() => onSelect(plan.id)}
                    style={[styles.card, plan === selectedPlan && styles.selected]}
                >
                    <ListRow
                        leading={<SelectionMark isSelected={plan === selectedPlan} />}
                        title={t(`premium.plans.${plan.period}.name`)}
                        subtitle={plan.period === 'year' && formatMonthlyPrice(plan)}
                        trailing={<AppText variant="section">{plan.displayPrice}</AppText>}
                    />
                </Card>
            ))}
        </View>
    );
};

const createStyles = ({ colors, sizes }) =>
    StyleSheet.create({
        group: { gap: sizes.gap },
        card: { paddingVertical: 2 },
        selected: {
            borderWidth: 2,
            borderColor: colors.brand,
            paddingVertical: 1,
            paddingHorizontal: 15,
        },
    });

export default PlanSelector;
