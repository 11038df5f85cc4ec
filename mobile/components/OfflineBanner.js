import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../src/hooks/useIsOnline';
import Banner from './Banner';

/** Renders only while offline. `text` says what that means on this screen. */
const OfflineBanner = ({ text }) => {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    return isOnline ? null : (
        <Banner icon="cloud-off-outline" title={t('common.offlineBanner')} text={text} />
    );
};

export default OfflineBanner;
