import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import SignOutSheet from '../components/SignOutSheet';
import StatusScreen from '../components/StatusScreen';
import { useServiceMutation } from '../src/hooks/useService';
import { useAccount, useSession } from '../src/hooks/useSession';
import { useSheet } from '../src/hooks/useSheet';
import { resetUnreadableDatabase, restoreSession } from '../src/services/session';

const StorageErrorScreen = () => {
    const { t } = useTranslation();
    const account = useAccount();
    const error = useSession((session) => session.storageError);
    const resetSheet = useSheet();
    const signOutSheet = useSheet();
    const retry = useServiceMutation(restoreSession);
    const reset = useServiceMutation(resetUnreadableDatabase);
    const accountActions = [
        { title: t('auth.storage.reset'), variant: 'dangerText', onPress: resetSheet.open },
        { title: t('auth.signOut.action'), onPress: signOutSheet.open },
    ];

    return (
        <StatusScreen
            icon="database-alert-outline"
            color="warning"
            title={t('auth.storage.title')}
            text={t([`auth.storage.errors.${error.code}`, 'auth.storage.errors.unknown'])}
            primaryAction={{
                title: t('common.actions.retry'),
                isLoading: retry.isPending,
                onPress: () => retry.mutate(),
            }}
            secondaryActions={account ? accountActions : []}
        >
            <ConfirmSheet
                title={t('auth.storage.resetTitle')}
                text={t('auth.storage.resetText')}
                confirmTitle={t('auth.storage.resetConfirm')}
                isDestructive
                onConfirm={reset.mutate}
                {...resetSheet.props}
            />
            <SignOutSheet {...signOutSheet.props} />
        </StatusScreen>
    );
};

export default StorageErrorScreen;
