import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';
import RingIllustration from '../ring/RingIllustration';

const PairRingHero = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <HeroCard style={styles.card}>
            <View style={styles.texts}>
                <AppText role="heading" variant="heading">
                    {t('today.pair.title')}
                </AppText>
                <AppText variant="detail" color="textMedium">
                    {t('today.pair.text')}
                </AppText>
                <Button
                    isSmall
                    title={t('today.pair.action')}
                    onPress={() => navigation.navigate('PairRing')}
                    style={styles.button}
                />
            </View>
            <View>
                <RingIllustration size={124} />
            </View>
        </HeroCard>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 160 },
    texts: { flex: 1, gap: 4 },
    button: { alignSelf: 'flex-start', marginTop: 8, paddingHorizontal: 26 },
});

export default PairRingHero;
