import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { PRODUCT_IDS } from '../../src/domain/premium';
import { useAppContext } from '../../src/hooks/useAppContext';
import { useNow } from '../../src/hooks/useClock';
import { usePremium } from '../../src/hooks/usePremium';
import { useUnverifiedPurchase } from '../../src/hooks/usePremiumOffer';
import { useServiceMutation } from '../../src/hooks/useService';
import { useToast } from '../../src/hooks/useToast';
import {
    completePurchase,
    openSubscriptionSettings,
    restorePremium,
} from '../../src/services/premium/purchases';
import { useTheme } from '../../src/theme';
import { toLocalDate } from '../../src/utils/dates';
import { formatDate } from '../../src/utils/format';
import Badge from '../Badge';
import Button from '../Button';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';

const MUTATION_OPTIONS = { errorNamespace: 'premium' };

const SubscriptionRow = ({ entitlement }) => {
    const { t } = useTranslation();
    const { clock } = useAppContext().adapters;
    const now = useNow();
    const expiresAt = Date.parse(entitlement.expiresAt);
    const date = formatDate(toLocalDate(expiresAt, clock.getUtcOffset()), 'D MMM YYYY');
    const period = entitlement.productId === PRODUCT_IDS.year ? 'year' : 'month';

    return (
        <ListRow
            icon="crown-outline"
            title={t(`premium.plans.${period}.status`)}
            subtitle={
                expiresAt > now
                    ? t('premium.settings.renewal', { date })
                    : t('premium.settings.renewalUnconfirmed')
            }
            trailing={<Badge text={t('premium.settings.active')} color="positive" />}
        />
    );
};

const PremiumRows = () => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const showToast = useToast();
    const { isPremium, entitlement, openOffer } = usePremium();
    const { purchase, isPaymentPending, hasVerificationFailed } = useUnverifiedPurchase();
    const retryMutation = useServiceMutation(completePurchase, MUTATION_OPTIONS);
    const manageMutation = useServiceMutation(openSubscriptionSettings, MUTATION_OPTIONS);
    const restoreMutation = useServiceMutation(restorePremium, {
        ...MUTATION_OPTIONS,
        onSuccess: () => showToast(t('premium.restored')),
    });

    return (
        <RowGroup label={t('premium.settings.label')}>
            {isPremium ? (
                <SubscriptionRow entitlement={entitlement} />
            ) : (
                <ListRow
                    icon="crown-outline"
                    title={t('premium.settings.getPremium')}
                    subtitle={t(
                        isPaymentPending
                            ? 'premium.settings.paymentPending'
                            : 'premium.settings.benefits',
                    )}
                    onPress={() => openOffer()}
                />
            )}
            {hasVerificationFailed && (
                <ListRow
                    icon="sync-alert"
                    title={t('premium.settings.unverified')}
                    trailing={
                        <Button
                            variant="text"
                            isSmall
                            title={t('common.actions.retry')}
                            isLoading={retryMutation.isPending}
                            onPress={() => retryMutation.mutate(purchase)}
                        />
                    }
                />
            )}
            {isPremium && (
                <ListRow
                    icon="credit-card-outline"
                    title={t('premium.settings.manage')}
                    onPress={() => manageMutation.mutate()}
                />
            )}
            <ListRow
                icon="restore"
                title={t('premium.settings.restore')}
                trailing={restoreMutation.isPending && <ActivityIndicator color={colors.brand} />}
                hasChevron={false}
                isDisabled={restoreMutation.isPending}
                onPress={() => restoreMutation.mutate()}
            />
        </RowGroup>
    );
};

export default PremiumRows;
