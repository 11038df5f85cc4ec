import { useTranslation } from 'react-i18next';

import { formatError } from '../src/utils/format';
import EmptyState from './EmptyState';

/** Shows why `query` failed, with a button that refetches it. */
const ErrorState = ({ query, errorNamespace }) => {
    const { t } = useTranslation();
    const isOffline = query.error.code === 'offline';

    return (
        <EmptyState
            icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
            color="warning"
            title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
            text={isOffline ? t('common.offlineText') : formatError(query.error, errorNamespace)}
            action={{ title: t('common.actions.retry'), onPress: () => query.refetch() }}
        />
    );
};

export default ErrorState;
