import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConnections } from '../../src/hooks/useConnections';
import { usePremium } from '../../src/hooks/usePremium';
import { useSheet } from '../../src/hooks/useSheet';
import { useToast } from '../../src/hooks/useToast';
import { formatError, getFirstName } from '../../src/utils/format';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import CheckInSheet from './CheckInSheet';

const NoTrainerSheet = ({ request, ...sheetProps }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const textKey = request ? 'review.checkIn.requested' : 'review.checkIn.noTrainer';

    return (
        <ConfirmSheet
            title={t(`${textKey}.title`)}
            text={t(`${textKey}.text`, { name: request?.otherParty.displayName })}
            confirmTitle={t(`${textKey}.action`)}
            cancelTitle={t('common.actions.notNow')}
            onConfirm={() => navigation.popTo('Tabs', { screen: 'Trainers' })}
            {...sheetProps}
        />
    );
};

const CheckInButton = ({ weekStart }) => {
    const { t } = useTranslation();
    const showToast = useToast();
    const { requirePremium } = usePremium();
    const { data: connections = [], error, isPending, refetch } = useConnections();
    const formSheet = useSheet();
    const noTrainerSheet = useSheet();
    const activeConnections = connections.filter(({ state }) => state === 'active');

    const startCheckIn = () => {
        if (error) {
            showToast(formatError(error), { tone: 'error' });
            refetch();
        } else if (activeConnections.length === 0) {
            noTrainerSheet.open();
        } else {
            requirePremium('messaging', formSheet.open);
        }
    };

    return (
        <>
            <Button
                icon="clipboard-check-outline"
                variant={activeConnections.length > 0 ? 'primary' : 'secondary'}
                title={
                    activeConnections.length === 1
                        ? t('review.checkIn.openNamed', {
                              name: getFirstName(activeConnections[0].otherParty.displayName),
                          })
                        : t('review.checkIn.open')
                }
                isLoading={isPending}
                onPress={startCheckIn}
            />
            <CheckInSheet
                weekStart={weekStart}
                connections={activeConnections}
                {...formSheet.props}
            />
            <NoTrainerSheet
                request={connections.find(({ state }) => state === 'requested')}
                {...noTrainerSheet.props}
            />
        </>
    );
};

export default CheckInButton;
