import { useTranslation } from 'react-i18next';

import Banner from '../Banner';

const SaveFailureBanner = ({ onRetry }) => {
    const { t } = useTranslation();

    return (
        <Banner
            icon="alert-circle-outline"
            color="danger"
            title={t('training.session.saveFailed.title')}
            text={t('training.session.saveFailed.text')}
            action={{ title: t('common.actions.retry'), onPress: () => onRetry() }}
        />
    );
};

export default SaveFailureBanner;
