import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePremium } from '../../src/hooks/usePremium';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';
import IconTile from '../IconTile';
import FoodIllustration from './FoodIllustration';

const ILLUSTRATION_NAMES = ['pancakes', 'green-salad', 'curry-rice', 'strawberry'];

const getVariant = ({ isPremium, isNextWeek, hasEarlierPlan }) => {
    if (!isPremium) {
        return 'locked';
    }
    if (isNextWeek) {
        return 'next';
    }
    return hasEarlierPlan ? 'ended' : 'first';
};

const PlanInvitation = ({ isNextWeek, hasEarlierPlan, onGenerate }) => {
    const { t } = useTranslation();
    const { isPremium } = usePremium();
    const variant = getVariant({ isPremium, isNextWeek, hasEarlierPlan });

    return (
        <HeroCard style={styles.card}>
            <View style={styles.tiles}>
                {ILLUSTRATION_NAMES.map((name) => (
                    <IconTile key={name} size={56}>
                        <FoodIllustration name={name} size={38} />
                    </IconTile>
                ))}
            </View>
            <AppText role="heading" variant="heading">
                {t(`meals.invitation.${variant}.title`)}
            </AppText>
            <AppText color="textMedium">{t(`meals.invitation.${variant}.text`)}</AppText>
            <Button
                icon={isPremium ? undefined : 'lock-outline'}
                title={t(`meals.invitation.${variant}.action`)}
                onPress={onGenerate}
                style={styles.button}
            />
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: 4 },
    tiles: { flexDirection: 'row', gap: 8, marginBottom: 12 },
    button: { marginTop: 12 },
});

export default PlanInvitation;
