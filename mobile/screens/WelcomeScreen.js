import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import ConcentricCircles from '../components/ConcentricCircles';
import DarkScreen from '../components/DarkScreen';
import Icon from '../components/Icon';
import ProgressRing from '../components/ProgressRing';
import RingIllustration from '../components/ring/RingIllustration';
import { APP_NAME } from '../src/config';
import { clampValue } from '../src/utils/math';

const TEXT_AND_BUTTONS_HEIGHT = 490;

const WelcomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { width, height, fontScale } = useWindowDimensions();
    const artworkSize = clampValue(height - TEXT_AND_BUTTONS_HEIGHT * fontScale, 170, 350);
    const headlineSize = Math.min(36, width * 0.092);

    return (
        <DarkScreen
            footer={
                <>
                    <Button
                        title={t('auth.welcome.getStarted')}
                        onPress={() => navigation.navigate('Email', { mode: 'signUp' })}
                    />
                    <Button
                        variant="secondary"
                        title={t('auth.welcome.haveAccount')}
                        onPress={() => navigation.navigate('Email', { mode: 'signIn' })}
                    />
                    <View style={styles.privacy}>
                        <Icon name="lock-outline" size={15} color="textMedium" />
                        <AppText variant="detail" color="textMedium" style={styles.privacyText}>
                            {t('auth.welcome.privacy')}
                        </AppText>
                    </View>
                </>
            }
        >
            <View style={styles.artwork}>
                <ConcentricCircles size={artworkSize}>
                    <RingIllustration size={artworkSize * 0.68} />
                </ConcentricCircles>
            </View>
            <View style={styles.brand}>
                <ProgressRing progress={0.78} size={20} thickness={4} />
                <AppText variant="heading" color="brand">
                    {APP_NAME}
                </AppText>
            </View>
            <AppText
                role="heading"
                variant="display"
                style={{ fontSize: headlineSize, lineHeight: headlineSize * 1.14 }}
            >
                {t('auth.welcome.title')}
            </AppText>
            <AppText color="textMedium">{t('auth.welcome.text')}</AppText>
        </DarkScreen>
    );
};

const styles = StyleSheet.create({
    artwork: { flexGrow: 1, justifyContent: 'center' },
    brand: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    privacy: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        marginTop: 6,
    },
    privacyText: { flexShrink: 1 },
});

export default WelcomeScreen;
