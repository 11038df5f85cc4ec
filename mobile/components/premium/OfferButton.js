import { useTranslation } from 'react-i18next';

import Button from '../Button';

/** While a purchase is unverified or pending, the button cannot start a second one. */
const OfferButton = ({ offer, plan }) => {
    const { t } = useTranslation();
    const isDisabled = !offer.isOnline || offer.isRestoring;

    if (offer.hasVerificationFailed) {
        return (
            <Button
                title={t('common.actions.retry')}
                isDisabled={isDisabled}
                isLoading={offer.isPurchasing}
                onPress={offer.retryVerification}
            />
        );
    }
    if (!plan) {
        const { isFetching, refetch } = offer.plansQuery;
        return (
            <Button
                title={t(isFetching ? 'premium.loadingPrices' : 'common.actions.retry')}
                isDisabled={isDisabled}
                isLoading={isFetching}
                onPress={() => refetch()}
            />
        );
    }
    return (
        <Button
            title={t(`premium.plans.${plan.period}.subscribe`, { price: plan.displayPrice })}
            isDisabled={isDisabled || offer.isPaymentPending}
            isLoading={offer.isPurchasing}
            onPress={() => offer.purchasePlan(plan)}
        />
    );
};

export default OfferButton;
