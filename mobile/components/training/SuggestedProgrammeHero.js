import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { suggestProgramme } from '../../src/content/programmes';
import { usePremium } from '../../src/hooks/usePremium';
import { useProfile } from '../../src/hooks/useProfile';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';

const SuggestedProgrammeHero = ({ onOpen }) => {
    const { t } = useTranslation();
    const { isPremium } = usePremium();
    const { data: profile, isPending } = useProfile();
    const programme = suggestProgramme(profile?.goal, isPremium);

    return isPending ? null : (
        <HeroCard style={styles.card}>
            <AppText variant="label" color="textMedium">
                {t('training.catalogue.suggested')}
            </AppText>
            <AppText role="heading" variant="value">
                {programme.title}
            </AppText>
            <AppText variant="detail" color="textMedium">
                {programme.description}
            </AppText>
            <Button
                isSmall
                title={t('training.catalogue.view')}
                onPress={() => onOpen(programme)}
                style={styles.button}
            />
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    card: { gap: 3 },
    button: { alignSelf: 'flex-start', marginTop: 10 },
});

export default SuggestedProgrammeHero;
