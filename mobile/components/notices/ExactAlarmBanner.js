import { useTranslation } from 'react-i18next';

import { useAppContext } from '../../src/hooks/useAppContext';
import { useIsNoticeEnabled } from '../../src/hooks/useNotices';
import { useServiceQuery } from '../../src/hooks/useService';
import Banner from '../Banner';

/** From Android 14, the user must allow the exact alarm that ends a rest on time. */
const ExactAlarmBanner = () => {
    const { t } = useTranslation();
    const { notifications } = useAppContext().adapters;
    const isRestTimerEnabled = useIsNoticeEnabled('restTimer');
    const { data: canScheduleExactly = true } = useServiceQuery(
        ['noticeAccess', 'exactAlarm'],
        () => notifications.canScheduleExactly(),
    );

    if (canScheduleExactly || !isRestTimerEnabled) {
        return null;
    }

    return (
        <Banner
            icon="timer-alert-outline"
            text={t('notices.exactAlarm.text')}
            action={{
                title: t('notices.exactAlarm.action'),
                onPress: () => notifications.openExactAlarmSettings(),
            }}
        />
    );
};

export default ExactAlarmBanner;
