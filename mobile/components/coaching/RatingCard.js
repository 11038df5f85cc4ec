import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServiceMutation } from '../../src/hooks/useService';
import { useToast } from '../../src/hooks/useToast';
import { rateTrainer } from '../../src/services/coaching/ratings';
import { getFirstName } from '../../src/utils/format';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';

const STAR_COUNTS = [1, 2, 3, 4, 5];

const RatingCard = ({ trainer }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const { mutate, isPending, variables } = useServiceMutation(rateTrainer, {
        errorNamespace: 'coaching',
        // Mutations of one scope run in order, so the last press is the one that is stored.
        scope: { id: 'rating' },
        onSuccess: () => showToast(t('coaching.rating.saved')),
    });
    const ownRating = isPending ? variables.stars : trainer.ownRating;

    return (
        <Card style={styles.card}>
            <AppText variant="row" align="center">
                {t(ownRating ? 'coaching.rating.own' : 'coaching.rating.prompt', {
                    name: getFirstName(trainer.displayName),
                })}
            </AppText>
            <View role="radiogroup" aria-label={t('coaching.rating.own')} style={styles.stars}>
                {STAR_COUNTS.map((stars) => (
                    <IconButton
                        key={stars}
                        role="radio"
                        aria-checked={stars === ownRating}
                        label={t('coaching.rating.stars', { count: stars })}
                        icon={stars <= ownRating ? 'star' : 'star-outline'}
                        color={stars <= ownRating ? 'fat' : 'textLow'}
                        size={32}
                        onPress={() => mutate({ trainerId: trainer.id, stars })}
                    />
                ))}
            </View>
            <AppText variant="detail" color="textMedium" align="center">
                {t('coaching.rating.hint')}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: 2 },
    stars: { flexDirection: 'row' },
});

export default RatingCard;
