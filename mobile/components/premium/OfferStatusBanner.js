import { useTranslation } from 'react-i18next';

import { PurchaseErrorCode } from '../../src/domain/premium';
import { formatError } from '../../src/utils/format';
import Banner from '../Banner';
import OfflineBanner from '../OfflineBanner';

const OfferStatusBanner = ({ offer }) => {
    const { t } = useTranslation();
    const error = offer.error ?? offer.plansQuery.error;

    if (!offer.isOnline) {
        return (
            <OfflineBanner
                text={t(
                    offer.hasVerificationFailed ? 'premium.unverified.offline' : 'premium.offline',
                )}
            />
        );
    }
    if (offer.hasVerificationFailed) {
        return (
            <Banner
                icon="sync-alert"
                title={t('premium.unverified.title')}
                text={t('premium.unverified.text')}
            />
        );
    }
    if (error ? error.code === PurchaseErrorCode.PENDING : offer.isPaymentPending) {
        return (
            <Banner icon="clock-outline" color="info" text={t('premium.errors.purchase_pending')} />
        );
    }
    if (!error) {
        return null;
    }

    const isCancelled = error.code === PurchaseErrorCode.CANCELLED;
    return (
        <Banner
            icon={isCancelled ? 'information-outline' : 'alert-circle-outline'}
            color={isCancelled ? 'info' : 'warning'}
            text={formatError(error, 'premium')}
        />
    );
};

export default OfferStatusBanner;
