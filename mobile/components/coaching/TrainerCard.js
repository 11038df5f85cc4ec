import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../src/theme/tokens';
import { formatLanguages, formatRating, formatSpecialty } from '../../src/utils/coachingText';
import AppText from '../AppText';
import Card from '../Card';
import PartyAvatar from './PartyAvatar';
import PartyName from './PartyName';
import RatingSummary from './RatingSummary';
import SpecialtyBadges from './SpecialtyBadges';

const TrainerCard = ({ trainer }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const languages = formatLanguages(trainer.languages);
    const note = trainer.isAcceptingClients ? trainer.priceNote : t('coaching.notAccepting');
    const specialties = trainer.specialties.map(formatSpecialty);

    return (
        <Card
            aria-label={[
                trainer.displayName,
                formatRating(trainer),
                languages,
                ...specialties,
                note,
            ]
                .filter(Boolean)
                .join(', ')}
            onPress={() => navigation.navigate('TrainerDetail', { trainerId: trainer.id })}
            style={styles.card}
        >
            <View style={styles.header}>
                <PartyAvatar party={trainer} size={52} />
                <View style={styles.fill}>
                    <PartyName party={trainer} isVerified numberOfLines={2} />
                    <View style={styles.details}>
                        <AppText
                            variant="detail"
                            color="textMedium"
                            numberOfLines={2}
                            style={styles.fill}
                        >
                            {languages}
                        </AppText>
                        <RatingSummary trainer={trainer} />
                    </View>
                </View>
            </View>
            <View style={styles.footer}>
                <SpecialtyBadges specialties={trainer.specialties} />
                {note !== '' && (
                    <AppText
                        variant="detailStrong"
                        color={trainer.isAcceptingClients ? 'textHigh' : 'textLow'}
                        style={styles.note}
                    >
                        {note}
                    </AppText>
                )}
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: sizes.gap, marginBottom: sizes.gap },
    header: { flexDirection: 'row', alignItems: 'center', gap: sizes.gap },
    fill: { flex: 1 },
    details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
    },
    note: { flexShrink: 1 },
});

export default TrainerCard;
