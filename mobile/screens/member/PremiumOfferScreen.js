import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import AppText from '../../components/AppText';
import DarkScreen from '../../components/DarkScreen';
import LegalLinks from '../../components/LegalLinks';
import BenefitList from '../../components/premium/BenefitList';
import OfferButton from '../../components/premium/OfferButton';
import OfferStatusBanner from '../../components/premium/OfferStatusBanner';
import PlanSelector from '../../components/premium/PlanSelector';
import RingIllustration from '../../components/ring/RingIllustration';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { usePremiumOffer } from '../../src/hooks/usePremiumOffer';

/** Below this window height, the artwork would push the prices off the screen. */
const MIN_HEIGHT_FOR_ARTWORK = 780;

const PremiumOfferScreen = ({ route }) => {
    const { feature = 'general' } = route.params;
    const { t } = useTranslation();
    const { height, fontScale } = useWindowDimensions();
    const offer = usePremiumOffer();
    const [selectedPlanId, setSelectedPlanId] = useState(null);
    const { data: plans, isPending: isLoadingPlans } = offer.plansQuery;
    const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
    const isCompact = height / fontScale < MIN_HEIGHT_FOR_ARTWORK;
    const scrollRef = useRef(null);
    const [bannerHeight, setBannerHeight] = useState(0);

    // A banner enlarges the footer, which would otherwise cover the last plan.
    useEffect(() => {
        if (bannerHeight > 0) {
            scrollRef.current.scrollToEnd();
        }
    }, [bannerHeight]);

    return (
        <DarkScreen
            glowCenterY={0.12}
            scrollRef={scrollRef}
            header={
                <ScreenHeader
                    backIcon="close"
                    backLabel={t('common.actions.close')}
                    action={{
                        title: t('premium.restore'),
                        isLoading: offer.isRestoring,
                        isDisabled: offer.isPurchasing || !offer.isOnline,
                        onPress: offer.restorePurchases,
                    }}
                />
            }
            footer={
                <>
                    <View
                        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
                    >
                        <OfferStatusBanner offer={offer} />
                    </View>
                    <OfferButton offer={offer} plan={selectedPlan} />
                    <View style={styles.terms}>
                        <AppText variant="caption" color="textMedium" align="center">
                            {t('premium.renewalTerms')}
                        </AppText>
                        <LegalLinks />
                    </View>
                </>
            }
        >
            {!isCompact && (
                <View style={styles.artwork}>
                    <RingIllustration size={bannerHeight > 0 ? 64 : 120} />
                </View>
            )}
            <AppText role="heading" variant={isCompact ? 'value' : 'title'} align="center">
                {t(`premium.headings.${feature}`)}
            </AppText>
            <BenefitList firstFeature={feature} />
            {isLoadingPlans && <Skeleton rowCount={2} />}
            {plans && !offer.hasVerificationFailed && !offer.isPaymentPending && (
                <PlanSelector
                    plans={plans}
                    selectedPlan={selectedPlan}
                    onSelect={setSelectedPlanId}
                />
            )}
        </DarkScreen>
    );
};

const styles = StyleSheet.create({
    artwork: { alignItems: 'center' },
    // The links' touch targets already provide the bottom spacing.
    terms: { marginTop: 2, marginBottom: -12 },
});

export default PremiumOfferScreen;
